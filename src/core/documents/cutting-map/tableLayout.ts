import { sumBy } from "@/core/collections";
import { listPieceGroups } from "@/core/drawing/pieceGroups";
import type { SheetSource } from "../documentSource";
import { type Row, splitIntoColumns, type TableStyle } from "../page/table";
import { createKeySection, listKeyEntries } from "./keySection";
import {
  createPartsSection,
  createTotalsSection,
  listPartTexts,
  listTotals,
  measurePartColumns,
} from "./tableSections";

interface Density extends Omit<TableStyle, "width"> {
  columnCount: number;
  minWidth: number;
  /** Kept free for the shop record. */
  reservedHeight: number;
}

const COMPACT: Density = {
  columnCount: 1,
  minWidth: 190,
  reservedHeight: 0,
  fontSize: 6.5,
  rowHeight: 10,
  gap: 4,
  maxLineCount: 2,
};

const SPACIOUS: Density = {
  ...COMPACT,
  reservedHeight: 60,
  fontSize: 7.5,
  rowHeight: 17,
  gap: 5,
  maxLineCount: 4,
};

/** In order of preference; a second column takes its width from the drawing. */
const DENSITIES: Density[] = [
  SPACIOUS,
  { ...SPACIOUS, rowHeight: 15 },
  { ...COMPACT, fontSize: 7, rowHeight: 13, gap: 5, maxLineCount: 3 },
  COMPACT,
  { ...COMPACT, columnCount: 2, minWidth: 150, rowHeight: 12 },
  { ...COMPACT, columnCount: 2, minWidth: 150 },
];

export interface TableLayout {
  table: TableStyle;
  /** The one or two columns beside the drawing. */
  sideColumns: Row[][];
  /** The columns that continue on extra pages. */
  extraColumns: Row[][];
}

/** Lays out the parts table, the totals and the key as generously as `columnHeight` allows. */
export function layOutTables(
  source: SheetSource,
  columnHeight: number,
): TableLayout {
  const groups = listPieceGroups(source.sheet.placements, source.partsById);
  const partTexts = listPartTexts(groups, source);
  const totals = listTotals(source);
  const keyEntries = listKeyEntries(
    groups.map(({ part }) => part),
    source,
  );
  const rowCount = partTexts.length + totals.length + keyEntries.length;

  function createSections(density: Density) {
    const columnWidths = measurePartColumns(partTexts, density.fontSize);
    const contentWidth =
      density.gap + sumBy(columnWidths, (width) => width + density.gap);
    const table = {
      ...density,
      width: Math.max(density.minWidth, contentWidth),
    };
    return {
      table,
      parts: createPartsSection(source, partTexts, columnWidths, table),
      summary: [
        createTotalsSection(totals, table),
        createKeySection(keyEntries, table),
      ],
    };
  }

  for (const density of DENSITIES) {
    const height = columnHeight - density.reservedHeight;
    if (rowCount * density.rowHeight > density.columnCount * height) continue;
    const { table, parts, summary } = createSections(density);
    const columns = splitIntoColumns([parts, ...summary], height);
    if (columns.length <= density.columnCount)
      return { table, sideColumns: columns, extraColumns: [] };
  }

  // The table continues anyway, so the drawing keeps its full size, with the key beside it.
  const { table, parts, summary } = createSections(COMPACT);
  const [firstColumn, ...extraColumns] = splitIntoColumns(
    [...summary, parts],
    columnHeight,
  );
  return { table, sideColumns: [firstColumn], extraColumns };
}
