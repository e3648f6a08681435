import { sumBy } from "@/core/collections";
import type { ProgressHandler } from "@/core/progress";
import type { SheetSource } from "../documentSource";
import type { Page } from "../page/graphics";
import { type PrintDocument, renderDocument, renderPage } from "../page/html";
import {
  listSheetRanges,
  type NumberRange,
  type SheetRange,
  selectRange,
} from "../sheetRanges";
import { countLabels, listLabelContents } from "./labelContent";
import { drawLabel } from "./labelDrawing";
import { countLabelsPerPage, getLabelBox, LABEL_FORMATS } from "./labelFormats";

// `sheets` must not be empty in any of these functions.

export function listLabelRanges(sheets: SheetSource[]): SheetRange[] {
  return listSheetRanges(
    sheets.map(countLabels),
    countLabelsPerPage(LABEL_FORMATS[sheets[0].unit]),
  );
}

/** The labels of one sheet follow those of the previous one on the same page. */
export function* generateLabelPages(
  sheets: SheetSource[],
  labelRange?: NumberRange,
): Generator<Page> {
  const [{ details, bandIds, unit }] = sheets;
  const format = LABEL_FORMATS[unit];
  const context = { format, bandIds, projectName: details.project.name };
  let labels: Page[] = [];
  for (const sheet of sheets) {
    for (const content of selectRange(listLabelContents(sheet), labelRange)) {
      labels.push(
        drawLabel(content, getLabelBox(format, labels.length), context),
      );
      if (labels.length < countLabelsPerPage(format)) continue;
      yield labels.flat();
      labels = [];
    }
  }
  if (labels.length > 0) yield labels.flat();
}

/** `labelRange` selects among the labels of a single sheet. */
export async function renderLabels(
  sheets: SheetSource[],
  onProgress?: ProgressHandler,
  labelRange?: NumberRange,
): Promise<PrintDocument> {
  const [{ details, unit }] = sheets;
  const format = LABEL_FORMATS[unit];
  const labelCount = labelRange
    ? labelRange.lastNumber - labelRange.firstNumber + 1
    : sumBy(sheets, countLabels);
  const pageCount = Math.ceil(labelCount / countLabelsPerPage(format));
  const renderedPages: string[] = [];
  for (const page of generateLabelPages(sheets, labelRange)) {
    renderedPages.push(renderPage(page, format.paper));
    await onProgress?.(renderedPages.length / pageCount);
  }
  return renderDocument(
    `${details.project.name}: Sawmap labels for ${format.name}`,
    renderedPages,
    format.paper,
  );
}
