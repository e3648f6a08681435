import { listOffcuts } from "@/core/layout/cutTree";
import { deriveCutTree } from "@/core/layout/deriveCutTree";
import type { DraftSheet } from "@/core/layout/draftSheet";
import type { CutDirection, LayoutSheet } from "@/core/model/layout";
import { buildDraftSheet, type RectTuple } from "../editor/builders";

const MIN_REMNANT_MM = 200;

/** Builds the sheet that the editor saves for pieces at `rects`. */
export function buildEditedSheet(
  rects: RectTuple[],
  {
    kerfMm = 4,
    direction = "vertical",
    ...overrides
  }: Partial<DraftSheet> & { kerfMm?: number; direction?: CutDirection } = {},
): LayoutSheet {
  const sheet = buildDraftSheet(rects, overrides);
  const settings = { kerfMm, minRemnantMm: MIN_REMNANT_MM };
  const cutTree = deriveCutTree(sheet, settings, direction);
  return { ...sheet, cutTree, offcuts: listOffcuts(cutTree, MIN_REMNANT_MM) };
}
