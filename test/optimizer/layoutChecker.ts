// Imports only types from src/, so that it shares no mistake with the optimizer.

import assert from "node:assert";
import type { CalculationInput } from "@/core/calculation/types";
import type {
  Layout,
  LayoutSheet,
  Placement,
  SheetStock,
} from "@/core/model/layout";
import type { ResolvedPart } from "@/core/model/resolvedPart";
import { checkSheet, countTicks } from "./sheetChecker";

const STOCK_KEYS = [
  "materialId",
  "kind",
  "stockItemId",
  "widthMm",
  "heightMm",
  "trimMm",
] as const;

/** Lists the allowed `[x, y]` extents in ticks; the unrotated ones come first. */
function listExtents(part: ResolvedPart): number[][] {
  const [top, right, bottom, left] = (
    ["top", "right", "bottom", "left"] as const
  ).map((side) =>
    part.deductBandThickness
      ? ((part.bands.perimeter ?? part.bands[side])?.thicknessMm ?? 0)
      : 0,
  );
  const unrotated = [
    part.heightMm - top - bottom,
    part.widthMm - left - right,
  ].map(countTicks);
  return part.grainLocked ? [unrotated] : [unrotated, [...unrotated].reverse()];
}

function getUsableExtents({ widthMm, heightMm, trimMm }: SheetStock): number[] {
  return [widthMm - 2 * trimMm, heightMm - 2 * trimMm].map(countTicks);
}

function listFittingExtents(part: ResolvedPart, stock: SheetStock): number[][] {
  const [width, height] = getUsableExtents(stock);
  return listExtents(part).filter(
    ([x, y]) =>
      part.materialId === stock.materialId && x <= width && y <= height,
  );
}

function findPart(
  input: CalculationInput,
  { partId }: Placement,
): ResolvedPart {
  const part = input.parts.find(({ id }) => id === partId);
  assert(part, `Unknown partId=${partId}`);
  return part;
}

function checkPlacements(input: CalculationInput, sheet: LayoutSheet): void {
  for (const placement of sheet.placements) {
    const part = findPart(input, placement);
    assert.equal(
      part.materialId,
      sheet.materialId,
      "A piece is on another material",
    );
    assert(
      !(placement.rotated && part.grainLocked),
      "A locked piece is rotated",
    );
    assert.deepEqual(
      [placement.widthMm, placement.heightMm].map(countTicks),
      listExtents(part)[Number(placement.rotated)],
      "A piece does not have its cut size",
    );
  }
}

/** The first cuts may run the other way only if a piece must span the sheet. */
function checkCutMode(input: CalculationInput, sheet: LayoutSheet): void {
  if (input.cutMode === "combined" || sheet.cutTree.kind !== "split") return;
  const isHorizontal =
    sheet.widthMm >= sheet.heightMm === (input.cutMode === "length");
  if ((sheet.cutTree.direction === "horizontal") === isHorizontal) return;
  const axis = Number(isHorizontal);
  const hasSpanningPiece = sheet.placements.some((placement) =>
    listFittingExtents(findPart(input, placement), sheet).every(
      (extents) => extents[axis] === getUsableExtents(sheet)[axis],
    ),
  );
  assert(hasSpanningPiece, `The first cuts break cutMode=${input.cutMode}`);
}

/** Returns the supplies of which sheets are left. */
function checkStock(
  { supplies }: CalculationInput,
  { sheets }: Layout,
): SheetStock[] {
  const isFrom = (sheet: SheetStock, supply: SheetStock) =>
    STOCK_KEYS.every((key) => sheet[key] === supply[key]);
  const countUnused = (stock: SheetStock) =>
    supplies
      .filter((supply) => isFrom(stock, supply))
      .reduce((sum, { count }) => sum + (count ?? Infinity), 0) -
    sheets.filter((sheet) => isFrom(sheet, stock)).length;
  assert(
    sheets.every((sheet) => countUnused(sheet) >= 0),
    "More sheets are used than are in stock",
  );
  return supplies.filter((supply) => countUnused(supply) > 0);
}

function checkQuantities(
  input: CalculationInput,
  layout: Layout,
  unusedStock: SheetStock[],
): void {
  const placements = layout.sheets.flatMap((sheet) => sheet.placements);
  for (const part of input.parts) {
    const instances = placements
      .filter(({ partId }) => partId === part.id)
      .map(({ instance }) => instance);
    const unplacedCount =
      layout.unplacedParts.find(({ partId }) => partId === part.id)?.quantity ??
      0;
    assert(
      unplacedCount >= 0 && instances.length + unplacedCount === part.quantity,
      "Pieces do not add up to the quantity",
    );
    assert.equal(
      new Set(instances).size,
      instances.length,
      "An instance is placed twice",
    );
    assert(
      unplacedCount === 0 ||
        unusedStock.every(
          (stock) => listFittingExtents(part, stock).length === 0,
        ),
      "A piece is unplaced although an unused sheet fits it",
    );
  }
}

/** Throws an error that names the first rule that `layout` breaks. */
export function checkLayout(input: CalculationInput, layout: Layout): void {
  for (const sheet of layout.sheets) {
    checkSheet(sheet, input);
    checkPlacements(input, sheet);
    checkCutMode(input, sheet);
  }
  checkQuantities(input, layout, checkStock(input, layout));
}
