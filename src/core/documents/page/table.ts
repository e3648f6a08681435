import { sumBy } from "@/core/collections";
import { type Box, createLine } from "@/core/drawing/figures";
import { LINE_HEIGHT_EM } from "@/core/drawing/labelFit";
import { estimateTextWidth } from "@/core/drawing/textWidth";
import {
  drawFigures,
  type Graphic,
  type TextStyle,
  THIN_LINE,
} from "./graphics";
import { drawTextLines, wrapText } from "./textLayout";

export interface TableStyle {
  width: number;
  fontSize: number;
  /** The height of a row of one line. */
  rowHeight: number;
  /** The space at both ends of a row and between its cells. */
  gap: number;
  maxLineCount: number;
}

export interface Cell {
  text: string;
  /** The one cell without a width takes the rest of the row. */
  width?: number;
  style?: Partial<TextStyle>;
}

export interface Row {
  height: number;
  draw(box: Box): Graphic[];
}

export interface Section {
  /** Repeated in every column that the section continues in. */
  headerRows: Row[];
  rows: Row[];
}

export function measureCellWidth(texts: string[], fontSize: number): number {
  return Math.ceil(
    texts.reduce(
      (max, text) => Math.max(max, estimateTextWidth(text, fontSize)),
      0,
    ),
  );
}

export function sumRowHeights(rows: Row[]): number {
  return sumBy(rows, (row) => row.height);
}

/** Creates a ruled row that grows with its wrapped text. */
export function createRow(cells: Cell[], table: TableStyle): Row {
  const { fontSize, gap } = table;
  const flexibleWidth =
    table.width - gap - sumBy(cells, ({ width = 0 }) => width + gap);
  const cellLines = cells.map(({ text, width = flexibleWidth, style }) =>
    wrapText(text, width, style?.fontSize ?? fontSize, table.maxLineCount),
  );
  const lineCount = Math.max(...cellLines.map((lines) => lines.length));

  return {
    height: table.rowHeight + (lineCount - 1) * LINE_HEIGHT_EM * fontSize,
    draw(box) {
      const bottom = box.y + box.height;
      const graphics: Graphic[] = [
        drawFigures(
          [createLine(box.x, bottom, box.x + box.width, bottom)],
          THIN_LINE,
        ),
      ];
      let left = box.x + gap;
      cells.forEach(({ text, width = flexibleWidth, style }, index) => {
        const x = style?.anchor === "end" ? left + width : left;
        if (text !== "") {
          graphics.push(
            ...drawTextLines(cellLines[index], x, box.y + box.height / 2, {
              fontSize,
              ...style,
            }),
          );
        }
        left += width + gap;
      });
      return graphics;
    },
  };
}

/** Distributes the rows over columns, and never leaves a header without a row. */
export function splitIntoColumns(
  sections: Section[],
  columnHeight: number,
): Row[][] {
  const columns: Row[][] = [[]];
  let freeHeight = columnHeight;
  for (const { headerRows, rows } of sections) {
    rows.forEach((row, index) => {
      let addedRows = index === 0 ? [...headerRows, row] : [row];
      if (sumRowHeights(addedRows) > freeHeight) {
        columns.push([]);
        freeHeight = columnHeight;
        addedRows = [...headerRows, row];
      }
      columns[columns.length - 1].push(...addedRows);
      freeHeight -= sumRowHeights(addedRows);
    });
  }
  return columns;
}

export function drawRows(rows: Row[], { x, y, width }: Box): Graphic[] {
  let bottom = y;
  return rows.flatMap(({ height, draw }) => {
    bottom += height;
    return draw({ x, y: bottom - height, width, height });
  });
}
