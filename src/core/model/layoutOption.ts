import { z } from "zod";
import { idSchema } from "./fields";
import type { Layout } from "./layout";

const layoutMetricsSchema = z.object({
  efficiencyPct: z.number(),
  netEfficiencyPct: z.number(),
  stockAreaM2: z.number(),
  newSheetAreaM2: z.number(),
  partsAreaM2: z.number(),
  remnantAreaM2: z.number(),
  wasteAreaM2: z.number(),
  largestRemnantAreaM2: z.number(),
  newSheetCount: z.number(),
  /** Inventory remnants that the layout consumes. */
  usedRemnantCount: z.number(),
  /** Remnants that the layout produces. */
  remnantCount: z.number(),
  pieceCount: z.number(),
  cutCount: z.number(),
  cutLengthM: z.number(),
});
export type LayoutMetrics = z.infer<typeof layoutMetricsSchema>;

/** A stored layout option without its geometry. */
export const layoutOptionSummarySchema = layoutMetricsSchema.extend({
  id: idSchema,
  projectId: idSchema,
  index: z.number().int().min(0).max(2),
  guideProgress: z
    .object({
      sheetIndex: z.number().int().nonnegative(),
      stepIndex: z.number().int().nonnegative(),
    })
    .nullable(),
});
export type LayoutOptionSummary = z.infer<typeof layoutOptionSummarySchema>;

export type LayoutOption = LayoutOptionSummary & Layout;

/** Returns "Option A" for `optionIndex` 0. */
export function formatOptionName(optionIndex: number): string {
  return `Option ${"ABC"[optionIndex]}`;
}
