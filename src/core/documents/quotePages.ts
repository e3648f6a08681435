import { getRequired, indexById, sumBy } from "@/core/collections";
import { formatCost, formatTotalCost } from "@/core/costing/money";
import {
  computeQuote,
  listQuoteLines,
  type Quote,
  type QuoteTerms,
} from "@/core/costing/quote";
import { insetBox } from "@/core/drawing/figures";
import { formatShapeSize } from "@/core/drawing/labelForms";
import { listPieceGroups } from "@/core/drawing/pieceGroups";
import { formatCatalogName } from "@/core/model/displayNames";
import { computeFinishedSize } from "@/core/model/resolvedPart";
import { formatDate } from "@/core/units/formatDate";
import { formatCount } from "@/core/units/formatNumber";
import type { DocumentSource } from "./documentSource";
import { drawBox, drawText, type Page, SHADE_COLOR } from "./page/graphics";
import { type PrintDocument, renderDocument, renderPage } from "./page/html";
import { PORTRAIT_PAPERS } from "./page/paper";
import {
  type Cell,
  createRow,
  drawRows,
  type Row,
  type Section,
  splitIntoColumns,
  type TableStyle,
} from "./page/table";
import { drawFittedText } from "./page/textLayout";
import { formatPieceName } from "./pieceName";

const PAGE_MARGIN = 48;
const GAP = 8;
const CAPTION_STYLE = { fontSize: 7, isBold: true, isMuted: true };

/** A column is described by its caption cell. */
const COST_COLUMNS: Cell[] = [
  { text: "ITEM" },
  { text: "QUANTITY", width: 90, style: { anchor: "end" } },
  { text: "AMOUNT", width: 120, style: { anchor: "end", isBold: true } },
];
const PART_COLUMNS: Cell[] = [
  { text: "NO", width: 24, style: { isBold: true } },
  { text: "NAME" },
  { text: "MATERIAL", width: 150 },
  { text: "FINISHED SIZE", width: 115 },
  { text: "QTY", width: 26, style: { anchor: "end", isBold: true } },
];

function createTextRow(
  text: string,
  height: number,
  style: Cell["style"],
): Row {
  return {
    height,
    draw: ({ x, y, width }) => [
      drawFittedText(text, x + GAP, y + height - 10, width - 2 * GAP, {
        fontSize: 10,
        ...style,
      }),
    ],
  };
}

function createTableSection(
  title: string,
  columns: Cell[],
  rowTexts: string[][],
  table: TableStyle,
): Section {
  const captions = columns.map((column) => ({
    ...column,
    style: { ...column.style, ...CAPTION_STYLE },
  }));
  return {
    headerRows: [
      createTextRow(title, 44, { fontSize: 12, isBold: true }),
      createRow(captions, { ...table, rowHeight: 18 }),
    ],
    rows: rowTexts.map((texts) =>
      createRow(
        columns.map((column, index) => ({ ...column, text: texts[index] })),
        table,
      ),
    ),
  };
}

function listHeadingRows(
  { details, createdAt }: DocumentSource,
  customerName: string,
): Row[] {
  const titleRow: Row = {
    height: 48,
    draw: ({ x, y, width }) => [
      drawText("Quote", x + GAP, y + 16, { fontSize: 28, isBold: true }),
      { kind: "logo", x: x + width - 104, y, size: 34 },
      drawText("Sawmap", x + width - GAP, y + 17, {
        fontSize: 14,
        anchor: "end",
        isBold: true,
      }),
    ],
  };
  return [
    titleRow,
    createTextRow(details.project.name, 20, { fontSize: 14, isBold: true }),
    ...(customerName
      ? [createTextRow(`For ${customerName}`, 18, { fontSize: 11 })]
      : []),
    createTextRow(formatDate(createdAt), 17, { isMuted: true }),
  ];
}

function listTotalRows(
  { option, settings }: DocumentSource,
  quote: Quote,
): Row[] {
  const totalRow: Row = {
    height: 38,
    draw: (box) => [
      drawBox(box, { fill: SHADE_COLOR }),
      drawText(
        quote.isComplete ? "Total" : "Total (incomplete)",
        box.x + GAP,
        box.y + 19,
        { fontSize: 12, isBold: true },
      ),
      drawText(
        formatTotalCost(quote, settings.currencySymbol),
        box.x + box.width - GAP,
        box.y + 19,
        {
          fontSize: 16,
          anchor: "end",
          isBold: true,
        },
      ),
    ],
  };
  const unplacedCount = sumBy(option.unplacedParts, (part) => part.quantity);
  const notes = [];
  if (!quote.isComplete)
    notes.push("Lines without a price are missing from the total.");
  if (unplacedCount > 0)
    notes.push(
      `Not included: ${formatCount(unplacedCount, "part")} that could not be placed.`,
    );
  return [
    totalRow,
    ...notes.map((note) =>
      createTextRow(note, 22, { fontSize: 8.5, isMuted: true }),
    ),
  ];
}

function listPartTexts({
  details,
  option,
  settings: { unit },
}: DocumentSource): string[][] {
  const materialsById = indexById(details.catalog.materials);
  const groups = listPieceGroups(
    option.sheets.flatMap((sheet) => sheet.placements),
    indexById(details.parts),
  );
  return groups.map(({ part, scale, placements }) => [
    String(part.number),
    formatPieceName(part, scale),
    formatCatalogName(getRequired(materialsById, part.materialId), unit),
    `${formatShapeSize(part.shape, computeFinishedSize(part, scale), unit)} ${unit}`,
    String(placements.length),
  ]);
}

export function drawQuotePages(
  source: DocumentSource,
  terms: QuoteTerms,
): Page[] {
  const { option, details, settings } = source;
  const body = insetBox(
    { x: 0, y: 0, ...PORTRAIT_PAPERS[settings.unit] },
    PAGE_MARGIN,
  );
  const table = {
    width: body.width,
    fontSize: 10,
    rowHeight: 26,
    gap: GAP,
    maxLineCount: 4,
  };
  const quote = computeQuote(
    listQuoteLines(option, details, settings, terms.materialBasis),
    terms.markupPct,
  );
  const costTexts = quote.lines.map((line) => [
    line.label,
    line.quantityText,
    formatCost(line.cost, settings.currencySymbol),
  ]);

  const pageRows = splitIntoColumns(
    [
      { headerRows: [], rows: listHeadingRows(source, terms.customerName) },
      createTableSection("Material and work", COST_COLUMNS, costTexts, table),
      { headerRows: [], rows: listTotalRows(source, quote) },
      createTableSection("Parts", PART_COLUMNS, listPartTexts(source), {
        ...table,
        fontSize: 8.5,
        rowHeight: 18,
      }),
    ],
    body.height,
  );
  return pageRows.map((rows, pageIndex) => [
    ...drawRows(rows, body),
    drawText(
      `Page ${pageIndex + 1} of ${pageRows.length}`,
      body.x + body.width - GAP,
      body.y + body.height + 16,
      {
        fontSize: 7.5,
        anchor: "end",
        isMuted: true,
      },
    ),
  ]);
}

export function renderQuote(
  source: DocumentSource,
  terms: QuoteTerms,
): PrintDocument {
  const paper = PORTRAIT_PAPERS[source.settings.unit];
  const renderedPages = drawQuotePages(source, terms).map((page) =>
    renderPage(page, paper),
  );
  return renderDocument(
    `${source.details.project.name}: quote`,
    renderedPages,
    paper,
  );
}
