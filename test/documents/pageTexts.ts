import type { Page } from "@/core/documents/page/graphics";
import { getTextBox } from "@/core/documents/page/textLayout";
import type { Extent } from "@/core/drawing/figures";
import { listOverlaps } from "./textOverlaps";

function listTextGraphics(page: Page) {
  return page.filter((graphic) => graphic.kind === "text");
}

export function listTexts(page: Page): string[] {
  return listTextGraphics(page).map(({ text }) => text);
}

/** Describes each text that is under 6 pt, leaves the paper or overlaps another. */
export function listLegibilityErrors(page: Page, paper: Extent): string[] {
  const texts = listTextGraphics(page);
  const boxes = texts.map((graphic) => ({
    ...getTextBox(graphic),
    text: graphic.text,
  }));
  return [
    ...texts
      .filter(({ style }) => !(style.fontSize >= 6))
      .map(({ text }) => `${text} is under 6 pt`),
    ...boxes
      .filter(
        ({ x, y, width, height }) =>
          !(
            x >= 0 &&
            y >= 0 &&
            x + width <= paper.width &&
            y + height <= paper.height
          ),
      )
      .map(({ text }) => `${text} leaves the paper`),
    ...listOverlaps(boxes).map((pair) => pair.join(" overlaps ")),
  ];
}
