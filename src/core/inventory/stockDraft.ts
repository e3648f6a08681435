import { z } from "zod";
import type { Material } from "@/core/model/catalog";
import { type StockItemInput, stockItemInputSchema } from "@/core/model/stock";

const stockDraftSchema = stockItemInputSchema.extend({
  /** Null until the user chooses a direction. */
  grainAlongWidth: z.boolean().nullable(),
});
export type StockDraft = z.infer<typeof stockDraftSchema>;

/** The grain of a remnant can run along either side, so it has no default. */
export function isGrainChoiceMissing(
  draft: StockDraft,
  materials: Material[],
): boolean {
  return (
    draft.kind === "remnant" &&
    draft.grainAlongWidth === null &&
    materials.some(({ id, hasGrain }) => hasGrain && id === draft.materialId)
  );
}

export function createStockDraftSchema(materials: Material[]) {
  return stockDraftSchema.refine(
    (draft) => !isGrainChoiceMissing(draft, materials),
    { path: ["grainAlongWidth"], message: "Choose the grain direction" },
  );
}

/** Without a choice, the grain runs along the longer side. */
export function resolveStockDraft(draft: StockDraft): StockItemInput {
  const isHeightLonger = draft.heightMm > draft.widthMm;
  return {
    ...draft,
    grainAlongWidth: draft.grainAlongWidth ?? !isHeightLonger,
  };
}
