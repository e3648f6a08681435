import { groupBy } from "@/core/collections";
import { createUnplacedCounter } from "@/core/layout/draftSheet";
import { getTrimmedRect, orientSize } from "@/core/layout/rect";
import type { LayoutSheet, Size, UnplacedPart } from "@/core/model/layout";
import { computeCutSize, type ResolvedPart } from "@/core/model/resolvedPart";
import type { StockSupply } from "./stockSupply";
import type { CalculationInput } from "./types";

/** Returns a test of whether `part` fits a space in an allowed orientation. */
export function createFitTest(
  part: ResolvedPart,
  canRotate = !part.grainLocked,
): (space: Size) => boolean {
  const { widthMm, heightMm } = orientSize(computeCutSize(part), false);
  return (space) =>
    (widthMm <= space.widthMm && heightMm <= space.heightMm) ||
    (canRotate && heightMm <= space.widthMm && widthMm <= space.heightMm);
}

function findReason(
  part: ResolvedPart,
  supplies: StockSupply[],
  usableSizes: Size[],
): UnplacedPart["reason"] {
  if (supplies.length === 0) return "no-sheet";
  if (usableSizes.some(createFitTest(part))) return "not-enough-sheets";
  if (supplies.some(createFitTest(part))) return "too-large-after-trim";
  if (usableSizes.some(createFitTest(part, true)))
    return "too-large-when-locked";
  if (supplies.some(createFitTest(part, true))) return "too-large-after-trim";
  return "larger-than-sheet";
}

/** Lists the pieces of `input` that are missing from `sheets`, with the cause. */
export function listUnplacedParts(
  input: CalculationInput,
  sheets: LayoutSheet[],
): UnplacedPart[] {
  const countUnplaced = createUnplacedCounter(sheets);
  const suppliesByMaterial = groupBy(
    input.supplies,
    (supply) => supply.materialId,
  );
  const usableSizesByMaterial = new Map(
    [...suppliesByMaterial].map(([materialId, supplies]) => [
      materialId,
      supplies.map(getTrimmedRect),
    ]),
  );
  return input.parts.flatMap((part) => {
    const quantity = countUnplaced(part);
    if (quantity === 0) return [];
    const reason = findReason(
      part,
      suppliesByMaterial.get(part.materialId) ?? [],
      usableSizesByMaterial.get(part.materialId) ?? [],
    );
    return { partId: part.id, quantity, reason };
  });
}
