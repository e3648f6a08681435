import type { ProgressHandler } from "@/core/progress";
import type { SheetSource } from "../documentSource";
import { type PrintDocument, renderDocument, renderPage } from "../page/html";
import { getLandscapePaper } from "../page/paper";
import { listSheetRanges, type SheetRange } from "../sheetRanges";
import { countSheetPages, drawSheetPages } from "./sheetPages";

export function listCuttingMapRanges(sheets: SheetSource[]): SheetRange[] {
  return listSheetRanges(sheets.map(countSheetPages));
}

/** `sheets` must not be empty. */
export async function renderCuttingMaps(
  sheets: SheetSource[],
  onProgress?: ProgressHandler,
): Promise<PrintDocument> {
  const [{ details, unit }] = sheets;
  const paper = getLandscapePaper(unit);
  const renderedPages: string[] = [];
  for (const [index, sheet] of sheets.entries()) {
    for (const page of drawSheetPages(sheet))
      renderedPages.push(renderPage(page, paper));
    await onProgress?.((index + 1) / sheets.length);
  }
  return renderDocument(
    `${details.project.name}: cutting maps`,
    renderedPages,
    paper,
  );
}
