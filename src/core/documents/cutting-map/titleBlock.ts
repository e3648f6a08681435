import { sumBy } from "@/core/collections";
import type { Box } from "@/core/drawing/figures";
import { formatStockLocation } from "@/core/inventory/stockText";
import { CUT_MODE_NAMES, formatCatalogName } from "@/core/model/displayNames";
import { formatOptionName } from "@/core/model/layoutOption";
import { formatDate } from "@/core/units/formatDate";
import { formatLengthWithUnit, formatSize } from "@/core/units/formatLength";
import type { SheetSource } from "../documentSource";
import {
  drawBox,
  drawText,
  type Graphic,
  THICK_LINE,
  THIN_LINE,
} from "../page/graphics";
import {
  drawFittedText,
  drawTextLines,
  fitFontSize,
  MIN_FONT_SIZE,
  wrapText,
} from "../page/textLayout";

export const TITLE_BLOCK_HEIGHT = 64;
export const CAPTION_STYLE = {
  fontSize: MIN_FONT_SIZE,
  isBold: true,
  isMuted: true,
};

const BRAND_WIDTH = 132;
const SHEET_NUMBER_WIDTH = 92;
const PADDING = 7;

/** `weight` is the field's share of its row's width. */
type Field = [caption: string, value: string, weight: number];

export function drawField(caption: string, value: string, box: Box): Graphic[] {
  const left = box.x + PADDING;
  const maxWidth = box.width - 2 * PADDING;
  const fontSize = fitFontSize(value, maxWidth, 10);
  const lines = value === "" ? [] : wrapText(value, maxWidth, fontSize, 2);
  return [
    drawBox(box, THIN_LINE),
    drawText(caption, left, box.y + 8.5, CAPTION_STYLE),
    ...drawTextLines(lines, left, box.y + 21.5, { fontSize, isBold: true }),
  ];
}

function drawFieldRow(fields: Field[], box: Box): Graphic[] {
  const widthPerWeight = box.width / sumBy(fields, ([, , weight]) => weight);
  let right = box.x;
  return fields.flatMap(([caption, value, weight]) => {
    const width = weight * widthPerWeight;
    right += width;
    return drawField(caption, value, { ...box, x: right - width, width });
  });
}

function listFieldRows(source: SheetSource, scaleText: string): Field[][] {
  const {
    details: { project },
    option,
    sheet,
    unit,
  } = source;
  const location =
    sheet.stockItemId === null
      ? "New sheet"
      : formatStockLocation(source.stockItem);
  return [
    [
      ["PROJECT", project.name, 18],
      ["STOCK", location, 21],
      [
        "LAYOUT",
        `${formatOptionName(option.index)}, ${CUT_MODE_NAMES[project.cutMode].toLowerCase()} cuts`,
        15,
      ],
    ],
    [
      ["MATERIAL", formatCatalogName(source.material, unit), 18],
      ["SHEET SIZE", `${formatSize(sheet, unit)} ${unit}`, 10.6],
      ["KERF", formatLengthWithUnit(option.kerfMm, unit), 5.2],
      ["TRIM", formatLengthWithUnit(sheet.trimMm, unit), 5.2],
      ["SCALE", scaleText, 7.5],
      ["DATE", formatDate(source.createdAt), 7.5],
    ],
  ];
}

export function drawTitleBlock(
  source: SheetSource,
  box: Box,
  pageName: string,
  scaleText: string,
): Graphic[] {
  const { x, y, width, height } = box;
  const numberBox = {
    ...box,
    x: x + width - SHEET_NUMBER_WIDTH,
    width: SHEET_NUMBER_WIDTH,
  };
  return [
    { kind: "logo", x: x + 5, y: y + 7, size: 50 },
    drawText("Sawmap", x + 57, y + 26, { fontSize: 15.5, isBold: true }),
    drawText(pageName, x + 57, y + 42, { fontSize: 8.5 }),
    ...listFieldRows(source, scaleText).flatMap((fields, rowIndex) =>
      drawFieldRow(fields, {
        x: x + BRAND_WIDTH,
        y: y + (rowIndex * height) / 2,
        width: width - BRAND_WIDTH - SHEET_NUMBER_WIDTH,
        height: height / 2,
      }),
    ),
    ...drawField("SHEET", "", numberBox),
    drawFittedText(
      `${source.sheetNumber} of ${source.option.sheets.length}`,
      numberBox.x + SHEET_NUMBER_WIDTH / 2,
      y + 37,
      SHEET_NUMBER_WIDTH - 2 * PADDING,
      { fontSize: 21, anchor: "middle", isBold: true },
    ),
    drawBox(box, THICK_LINE),
  ];
}
