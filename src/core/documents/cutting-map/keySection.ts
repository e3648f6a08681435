import { groupBy } from "@/core/collections";
import {
  type Box,
  createLine,
  getCenter,
  listHatchLines,
} from "@/core/drawing/figures";
import { LINE_HEIGHT_EM } from "@/core/drawing/labelFit";
import { formatCatalogName } from "@/core/model/displayNames";
import type { Groove } from "@/core/model/part";
import type { ResolvedPart } from "@/core/model/resolvedPart";
import { formatLength } from "@/core/units/formatLength";
import type { Unit } from "@/core/units/unit";
import { getBandStyle, listBandTypes } from "../bandMarks";
import type { SheetSource } from "../documentSource";
import {
  drawBox,
  drawFigures,
  drawGrainArrow,
  drawText,
  type Graphic,
  type PathStyle,
  THIN_LINE,
} from "../page/graphics";
import type { Row, Section, TableStyle } from "../page/table";
import { drawTextLines, wrapText } from "../page/textLayout";
import { GROOVE_LINE, HATCH_LINE, REMNANT_LINE } from "./mapShapes";
import { createTitleRow } from "./tableSections";

const SYMBOL_WIDTH = 26;
const MAX_LINE_COUNT = 4;

export interface KeyEntry {
  text: string;
  drawSymbol(box: Box): Graphic[];
}

const GRAIN_ENTRY: KeyEntry = {
  text: "Locked grain direction",
  drawSymbol: (box) => [drawGrainArrow(getCenter(box), box.width)],
};
const REMNANT_ENTRY: KeyEntry = {
  text: "Remnant: keep",
  drawSymbol: (box) => [drawBox(box, REMNANT_LINE)],
};
const WASTE_ENTRY: KeyEntry = {
  text: "Waste",
  drawSymbol: (box) => [
    drawFigures(listHatchLines(box, 3.5), HATCH_LINE),
    drawBox(box, THIN_LINE),
  ],
};
const SIDES_ENTRY: KeyEntry = {
  text: "Top, right, bottom, left of the part",
  drawSymbol: (box) => {
    const { x, y } = getCenter(box);
    return [
      drawText("TRBL", x, y, { fontSize: 7, anchor: "middle", isBold: true }),
    ];
  },
};

function createLineEntry(text: string, style: PathStyle): KeyEntry {
  return {
    text,
    drawSymbol: (box) => {
      const { y } = getCenter(box);
      return [drawFigures([createLine(box.x, y, box.x + box.width, y)], style)];
    },
  };
}

function formatGroove(
  { widthMm, depthMm, offsetMm }: Groove,
  unit: Unit,
): string {
  return `${formatLength(widthMm, unit)} wide, ${formatLength(depthMm, unit)} deep, ${formatLength(offsetMm, unit)} from finished edge`;
}

/** All grooves share one line pattern, so different ones name their parts. */
function listGrooveEntries(parts: ResolvedPart[], unit: Unit): KeyEntry[] {
  const grooves = parts.flatMap(({ number, grooves }) =>
    grooves.map((groove) => ({ number, groove })),
  );
  const groups = groupBy(grooves, ({ groove }) => formatGroove(groove, unit));
  return [...groups].map(([description, group]) => {
    const numbers = [...new Set(group.map(({ number }) => number))].join(", ");
    const subject = groups.size === 1 ? "Groove" : `Groove in no. ${numbers}`;
    return createLineEntry(`${subject}: ${description}`, GROOVE_LINE);
  });
}

/** Lists only the symbols that the sheet's drawing uses. */
export function listKeyEntries(
  parts: ResolvedPart[],
  { remnants, bandIds, unit }: SheetSource,
): KeyEntry[] {
  const bandEntries = listBandTypes(parts).map((band) =>
    createLineEntry(
      `Edge band: ${formatCatalogName(band, unit)}`,
      getBandStyle(bandIds.indexOf(band.id)),
    ),
  );
  const entries = [...bandEntries, ...listGrooveEntries(parts, unit)];
  if (parts.some((part) => part.grainLocked)) entries.push(GRAIN_ENTRY);
  if (remnants.length > 0) entries.push(REMNANT_ENTRY);
  entries.push(WASTE_ENTRY);
  if (bandEntries.length > 0) entries.push(SIDES_ENTRY);
  return entries;
}

function createKeyRow(
  { text, drawSymbol }: KeyEntry,
  { width, fontSize, rowHeight, gap }: TableStyle,
): Row {
  const textOffset = SYMBOL_WIDTH + 2 * gap;
  const lines = wrapText(
    text,
    width - textOffset - gap,
    fontSize,
    MAX_LINE_COUNT,
  );
  const symbolHeight = 0.62 * rowHeight;
  return {
    height: rowHeight + (lines.length - 1) * LINE_HEIGHT_EM * fontSize,
    draw(box) {
      const { y } = getCenter(box);
      return [
        ...drawSymbol({
          x: box.x + gap,
          y: y - symbolHeight / 2,
          width: SYMBOL_WIDTH,
          height: symbolHeight,
        }),
        ...drawTextLines(lines, box.x + textOffset, y, { fontSize }),
      ];
    },
  };
}

export function createKeySection(
  entries: KeyEntry[],
  table: TableStyle,
): Section {
  return {
    headerRows: [createTitleRow("Key", table)],
    rows: entries.map((entry) => createKeyRow(entry, table)),
  };
}
