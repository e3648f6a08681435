import { sumBy } from "@/core/collections";
import { formatShapeSize } from "@/core/drawing/labelForms";
import type { PieceGroup } from "@/core/drawing/pieceGroups";
import { isGuillotine } from "@/core/layout/cutTree";
import { computeLayoutMetrics } from "@/core/layout/metrics";
import { computeAreaM2 } from "@/core/layout/rect";
import { listBandedEdges } from "@/core/model/part";
import { computeCutSize } from "@/core/model/resolvedPart";
import { formatSize } from "@/core/units/formatLength";
import {
  formatArea,
  formatCount,
  formatDistance,
  formatPercent,
} from "@/core/units/formatNumber";
import { roundAreas } from "@/core/units/rounding";
import { formatEdgeCodes } from "../bandMarks";
import type { SheetSource } from "../documentSource";
import { drawBox, drawText, MEDIUM_LINE, SHADE_COLOR } from "../page/graphics";
import {
  type Cell,
  createRow,
  measureCellWidth,
  type Row,
  type Section,
  type TableStyle,
} from "../page/table";
import { formatPieceName } from "../pieceName";
import { CAPTION_STYLE } from "./titleBlock";

const PART_COLUMNS: {
  caption: string;
  isFlexible?: boolean;
  style?: Cell["style"];
}[] = [
  { caption: "NO", style: { isBold: true } },
  { caption: "NAME", isFlexible: true },
  { caption: "CUT SIZE" },
  { caption: "BANDS" },
  { caption: "QTY", style: { isBold: true, anchor: "end" } },
];
const NAME_WIDTH_RANGE = { min: 30, max: 64 };

export function createTitleRow(
  title: string,
  { fontSize, rowHeight, gap }: TableStyle,
): Row {
  return {
    height: Math.max(rowHeight, 13),
    draw: (box) => [
      drawBox(box, { ...MEDIUM_LINE, fill: SHADE_COLOR }),
      drawText(title, box.x + gap, box.y + box.height / 2, {
        fontSize: fontSize + 1,
        isBold: true,
      }),
    ],
  };
}

/** Lists the cell texts of the parts table, row by row. */
export function listPartTexts(
  groups: PieceGroup[],
  { unit }: SheetSource,
): string[][] {
  return groups.map(({ part, scale, placements }) => [
    String(part.number),
    formatPieceName(part, scale),
    formatShapeSize(part.shape, computeCutSize(part, scale), unit),
    formatEdgeCodes(listBandedEdges(part)) || "–",
    String(placements.length),
  ]);
}

/** Returns the width that each column of the parts table needs. Only names wrap. */
export function measurePartColumns(
  partTexts: string[][],
  fontSize: number,
): number[] {
  return PART_COLUMNS.map(({ caption, isFlexible }, index) => {
    const width = measureCellWidth(
      partTexts.map((texts) => texts[index]),
      fontSize,
    );
    return isFlexible
      ? Math.min(NAME_WIDTH_RANGE.max, Math.max(NAME_WIDTH_RANGE.min, width))
      : Math.max(width, measureCellWidth([caption], CAPTION_STYLE.fontSize));
  });
}

export function createPartsSection(
  { sheet }: SheetSource,
  partTexts: string[][],
  columnWidths: number[],
  table: TableStyle,
): Section {
  const createPartRow = (texts: string[], rowStyle?: Cell["style"]) =>
    createRow(
      PART_COLUMNS.map(({ isFlexible, style }, index) => ({
        text: texts[index],
        width: isFlexible ? undefined : columnWidths[index],
        style: rowStyle ? { ...style, ...rowStyle } : style,
      })),
      table,
    );
  return {
    headerRows: [
      createTitleRow(`Parts on this sheet: ${sheet.placements.length}`, table),
      createPartRow(
        PART_COLUMNS.map(({ caption }) => caption),
        CAPTION_STYLE,
      ),
    ],
    rows: partTexts.map((texts) => createPartRow(texts)),
  };
}

type Total = [label: string, value: string];

export function listTotals({
  sheet,
  remnants,
  option,
  partsById,
  unit,
}: SheetSource): Total[] {
  const metrics = computeLayoutMetrics(
    { sheets: [sheet], kerfMm: option.kerfMm },
    partsById,
  );
  const digitCount = unit === "mm" ? 3 : 2;
  const areasM2 = roundAreas(
    [metrics.partsAreaM2, ...remnants.map(computeAreaM2), metrics.wasteAreaM2],
    unit,
    digitCount,
  );
  const areaTexts = areasM2.map((areaM2) =>
    formatArea(areaM2, unit, digitCount),
  );
  const sheetAreaM2 = sumBy(areasM2, (areaM2) => areaM2);
  const totals: Total[] = [
    ["Parts", areaTexts[0]],
    ...remnants.map((remnant, index): Total => {
      const code = remnant.savedItem?.code
        ? ` (${remnant.savedItem.code})`
        : "";
      return [
        `Remnant R${remnant.number}${code}, ${formatSize(remnant, unit)}`,
        areaTexts[1 + index],
      ];
    }),
    ["Waste", areaTexts[1 + remnants.length]],
    ["Whole sheet", formatArea(sheetAreaM2, unit, digitCount)],
    [
      `Cut length, ${formatCount(metrics.cutCount, "cut")}`,
      formatDistance(metrics.cutLengthM, unit),
    ],
    [
      "Efficiency / net",
      `${formatPercent(metrics.efficiencyPct)} / ${formatPercent(metrics.netEfficiencyPct)}`,
    ],
  ];
  if (!isGuillotine(sheet.cutTree))
    totals.push(["Not a guillotine layout", "cuts estimated"]);
  const unplacedCount = sumBy(option.unplacedParts, (part) => part.quantity);
  if (unplacedCount > 0)
    totals.push([
      "Not placed on any sheet",
      formatCount(unplacedCount, "part"),
    ]);
  return totals;
}

export function createTotalsSection(
  totals: Total[],
  table: TableStyle,
): Section {
  return {
    headerRows: [createTitleRow("Sheet totals", table)],
    rows: totals.map(([label, value]) =>
      createRow(
        [
          { text: label },
          {
            text: value,
            width: measureCellWidth([value], table.fontSize),
            style: { anchor: "end", isBold: true },
          },
        ],
        table,
      ),
    ),
  };
}
