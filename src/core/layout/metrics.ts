"worklet";

import { getRequired, sumBy } from "@/core/collections";
import type { Layout } from "@/core/model/layout";
import type { LayoutMetrics } from "@/core/model/layoutOption";
import type { Shape } from "@/core/model/part";
import { listCuts } from "./cuts";
import { computeAreaM2, computeShapeAreaM2 } from "./rect";

function computePercent(numerator: number, denominator: number): number {
  return denominator > 0 ? (100 * numerator) / denominator : 0;
}

/** Measures a whole layout, or one sheet when `sheets` holds only that sheet. */
export function computeLayoutMetrics(
  { sheets, kerfMm }: Pick<Layout, "sheets" | "kerfMm">,
  partsById: ReadonlyMap<string, { shape: Shape }>,
): LayoutMetrics {
  const newSheets = sheets.filter((sheet) => sheet.kind === "sheet");
  const placements = sheets.flatMap((sheet) => sheet.placements);
  const cuts = sheets.flatMap((sheet) => listCuts(sheet, kerfMm));
  const remnants = sheets.flatMap((sheet) =>
    sheet.offcuts.filter((offcut) => offcut.reusable),
  );

  const stockAreaM2 = sumBy(sheets, computeAreaM2);
  const remnantAreaM2 = sumBy(remnants, computeAreaM2);
  const partsAreaM2 = sumBy(placements, (placement) =>
    computeShapeAreaM2(
      getRequired(partsById, placement.partId).shape,
      placement,
    ),
  );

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
    pieceCount: placements.length,
    cutCount: cuts.length,
    cutLengthM: sumBy(cuts, (cut) => cut.lengthMm) / 1000,
  };
}
