import type { QuoteTerms } from "@/core/costing/quote";
import { renderCuttingMaps } from "@/core/documents/cutting-map/cuttingMaps";
import {
  type DocumentSource,
  listSheetSources,
  type ProgressHandler,
} from "@/core/documents/documentSource";
import { formatFileName } from "@/core/documents/fileName";
import { renderLabels } from "@/core/documents/labels/labelSheets";
import { renderOutlinesDxf } from "@/core/documents/outlinesDxf";
import { renderPartsCsv } from "@/core/documents/partsCsv";
import { renderQuote } from "@/core/documents/quotePages";
import type { SheetRange } from "@/core/documents/sheetRanges";
import type { Exporter } from "@/platform/services";

/** The PDFs that grow with the number of sheets. */
const SHEET_DOCUMENTS = {
  maps: { name: "Cutting maps", render: renderCuttingMaps },
  labels: { name: "Labels", render: renderLabels },
};
export type SheetDocumentKind = keyof typeof SHEET_DOCUMENTS;

export type ExportRequest = { source: DocumentSource } & (
  | { kind: SheetDocumentKind; range?: SheetRange }
  | { kind: "quote"; terms: QuoteTerms }
  | { kind: "parts" | "outlines" }
);
export type DocumentKind = ExportRequest["kind"];

export async function shareDocument(
  exporter: Exporter,
  request: ExportRequest,
  onProgress: ProgressHandler,
): Promise<void> {
  const { source } = request;
  const projectName = source.details.project.name;
  switch (request.kind) {
    case "maps":
    case "labels": {
      const { name, render } = SHEET_DOCUMENTS[request.kind];
      const { range } = request;
      const allSheets = listSheetSources(source);
      const sheets = range
        ? allSheets.slice(range.firstNumber - 1, range.lastNumber)
        : allSheets;
      const documentName = range
        ? `${name} ${range.firstNumber}-${range.lastNumber}`
        : name;
      return exporter.sharePdf({
        fileName: formatFileName(projectName, documentName, "pdf"),
        ...(await render(sheets, onProgress)),
      });
    }
    case "quote":
      return exporter.sharePdf({
        fileName: formatFileName(projectName, "Quote", "pdf"),
        ...renderQuote(source, request.terms),
      });
    case "parts":
      return exporter.shareFile({
        fileName: formatFileName(projectName, "Parts", "csv"),
        content: renderPartsCsv(source.details, source.settings.unit),
        mimeType: "text/csv",
      });
    case "outlines":
      return exporter.shareFile({
        fileName: formatFileName(projectName, "Outlines", "dxf"),
        content: await renderOutlinesDxf(listSheetSources(source), onProgress),
        mimeType: "application/dxf",
      });
  }
}
