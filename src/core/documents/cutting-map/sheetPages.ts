import { type Box, insetBox } from "@/core/drawing/figures";
import type { SheetSource } from "../documentSource";
import {
  drawBox,
  type Graphic,
  MEDIUM_LINE,
  type Page,
  THICK_LINE,
} from "../page/graphics";
import { splitIntoPages } from "../page/pagination";
import { getLandscapePaper } from "../page/paper";
import {
  drawRows,
  type Row,
  sumRowHeights,
  type TableStyle,
} from "../page/table";
import { drawMap } from "./mapDrawing";
import { layOutTables } from "./tableLayout";
import { createTitleRow } from "./tableSections";
import { drawField, drawTitleBlock, TITLE_BLOCK_HEIGHT } from "./titleBlock";

const PAGE_MARGIN = 20;
const SIGNATURE_HEIGHT = 40;
/** Two columns hold this many parts and remnants, whatever the length of their names. */
const SINGLE_PAGE_ROW_COUNT = 24;

function layOutSheet(source: SheetSource) {
  const paper = getLandscapePaper(source.unit);
  const frame = insetBox({ x: 0, y: 0, ...paper }, PAGE_MARGIN);
  const body = { ...frame, height: frame.height - TITLE_BLOCK_HEIGHT };
  const { table, sideColumns, extraColumns } = layOutTables(
    source,
    body.height,
  );
  const extraPages = splitIntoPages(
    extraColumns,
    Math.floor(body.width / table.width),
  );
  return { paper, body, table, sideColumns, extraPages };
}

function drawColumns(columns: Row[][], firstBox: Box): Graphic[] {
  return columns.flatMap((rows, index) => {
    const box = { ...firstBox, x: firstBox.x + index * firstBox.width };
    return [...drawRows(rows, box), drawBox(box, MEDIUM_LINE)];
  });
}

/** Draws the signature fields at the foot of `column`, if its `rows` leave room. */
function drawShopRecord(
  rows: Row[],
  column: Box,
  table: TableStyle,
): Graphic[] {
  const titleRow = createTitleRow("Shop record", table);
  if (sumRowHeights([...rows, titleRow]) + SIGNATURE_HEIGHT > column.height)
    return [];
  const y = column.y + column.height - SIGNATURE_HEIGHT;
  const width = column.width / 2;
  return [
    ...drawRows([titleRow], { ...column, y: y - titleRow.height }),
    ...["CUT BY", "CHECKED BY"].flatMap((caption, index) =>
      drawField(caption, "", {
        x: column.x + index * width,
        y,
        width,
        height: SIGNATURE_HEIGHT,
      }),
    ),
  ];
}

/** Lays out the tables only of a crowded sheet, so that counting a large job is instant. */
export function countSheetPages(source: SheetSource): number {
  const partIds = new Set(source.sheet.placements.map(({ partId }) => partId));
  if (partIds.size + source.remnants.length <= SINGLE_PAGE_ROW_COUNT) return 1;
  return 1 + layOutSheet(source).extraPages.length;
}

/** Draws the sheet's page, followed by the pages that its parts table continues on. */
export function drawSheetPages(source: SheetSource): Page[] {
  const { paper, body, table, sideColumns, extraPages } = layOutSheet(source);
  const titleBox = {
    ...body,
    y: body.y + body.height,
    height: TITLE_BLOCK_HEIGHT,
  };
  const columnBox = { ...body, width: table.width };
  const mapWidth = body.width - sideColumns.length * table.width;
  const map = drawMap(source, { ...body, width: mapWidth }, paper);

  return [
    [
      ...map.graphics,
      ...drawColumns(sideColumns, { ...columnBox, x: body.x + mapWidth }),
      ...drawShopRecord(
        sideColumns[sideColumns.length - 1],
        { ...columnBox, x: body.x + body.width - table.width },
        table,
      ),
      ...drawTitleBlock(source, titleBox, "Cutting map", map.scaleText),
      drawBox(body, THICK_LINE),
    ],
    ...extraPages.map((columns) => [
      ...drawColumns(columns, columnBox),
      ...drawTitleBlock(source, titleBox, "Parts, continued", "–"),
      drawBox(body, THICK_LINE),
    ]),
  ];
}
