"worklet";

import { getRequired, groupBy, sumBy } from "@/core/collections";
import type { Layout, LayoutSheet } from "@/core/model/layout";
import type { LayoutMetrics } from "@/core/model/layoutOption";
import type { Shape } from "@/core/model/part";
import { listCuts } from "./cuts";
import { computeAreaM2, computeShapeAreaM2 } from "./rect";

type ShapesByPartId = ReadonlyMap<string, { shape: Shape }>;
type SheetsAndKerf = Pick<Layout, "sheets" | "kerfMm">;
type CutMetrics = Pick<LayoutMetrics, "cutCount" | "cutLengthM">;
export type AreaMetrics = Omit<LayoutMetrics, keyof CutMetrics>;

export function computePercent(numerator: number, denominator: number): number {
  return denominator > 0 ? (100 * numerator) / denominator : 0;
}

/** Sums the true area of the pieces on `sheets`, at their cut size. */
export function computePartsAreaM2(
  sheets: LayoutSheet[],
  partsById: ShapesByPartId,
): number {
  return sumBy(sheets, ({ placements }) =>
    sumBy(placements, (placement) =>
      computeShapeAreaM2(
        getRequired(partsById, placement.partId).shape,
        placement,
      ),
    ),
  );
}

export function computeAreaMetrics(
  sheets: LayoutSheet[],
  partsById: ShapesByPartId,
): AreaMetrics {
  const newSheets = sheets.filter((sheet) => sheet.kind === "sheet");
  const remnants = sheets.flatMap((sheet) =>
    sheet.offcuts.filter((offcut) => offcut.reusable),
  );
  const stockAreaM2 = sumBy(sheets, computeAreaM2);
  const remnantAreaM2 = sumBy(remnants, computeAreaM2);
  const partsAreaM2 = computePartsAreaM2(sheets, partsById);

  return {
    efficiencyPct: computePercent(partsAreaM2, stockAreaM2),
    netEfficiencyPct: computePercent(partsAreaM2, stockAreaM2 - remnantAreaM2),
    stockAreaM2,
    newSheetAreaM2: sumBy(newSheets, computeAreaM2),
    partsAreaM2,
    remnantAreaM2,
    wasteAreaM2: Math.max(0, stockAreaM2 - partsAreaM2 - remnantAreaM2),
    largestRemnantAreaM2: remnants.reduce(
      (max, remnant) => Math.max(max, computeAreaM2(remnant)),
      0,
    ),
    newSheetCount: newSheets.length,
    usedRemnantCount: sheets.length - newSheets.length,
    remnantCount: remnants.length,
    pieceCount: sumBy(sheets, (sheet) => sheet.placements.length),
  };
}

/** Sheets that share one `cutTree` object are measured once. */
export function computeCutMetrics({
  sheets,
  kerfMm,
}: SheetsAndKerf): CutMetrics {
  let cutCount = 0;
  let cutLengthMm = 0;
  for (const copies of groupBy(sheets, (sheet) => sheet.cutTree).values()) {
    const cuts = listCuts(copies[0], kerfMm);
    cutCount += copies.length * cuts.length;
    cutLengthMm += copies.length * sumBy(cuts, (cut) => cut.lengthMm);
  }
  return { cutCount, cutLengthM: cutLengthMm / 1000 };
}

/** Measures a whole layout, or one sheet when `sheets` holds only that sheet. */
export function computeLayoutMetrics(
  layout: SheetsAndKerf,
  partsById: ShapesByPartId,
): LayoutMetrics {
  return {
    ...computeAreaMetrics(layout.sheets, partsById),
    ...computeCutMetrics(layout),
  };
}
