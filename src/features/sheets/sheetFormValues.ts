import { z } from "zod";
import type { Material } from "@/core/model/catalog";
import {
  type ProjectSheetInput,
  projectSheetInputSchema,
} from "@/core/model/project";

export const sheetFormSchema = projectSheetInputSchema.extend({
  materialId: z.string("Choose a material"),
  /** Null until the user chooses a direction. */
  grainAlongWidth: z.boolean().nullable(),
});
export type SheetFormValues = z.infer<typeof sheetFormSchema>;

/** An unknown `materialId` gives the first material that is not archived. */
export function findInitialMaterial(
  materials: Material[],
  materialId: string | undefined,
): Material | undefined {
  return (
    materials.find(({ id }) => id === materialId) ??
    materials.find(({ isArchived }) => !isArchived)
  );
}

export function createNewSheetValues(
  materials: Material[],
  materialId: string | undefined,
): Partial<SheetFormValues> {
  return {
    stockItemId: null,
    materialId: findInitialMaterial(materials, materialId)?.id,
    widthMm: undefined,
    heightMm: undefined,
    grainAlongWidth: null,
    count: null,
  };
}

/** The grain runs along the longer side, unless it was chosen for a grain material. */
export function resolveGrainDirection(
  values: SheetFormValues,
  material: Material | undefined,
): ProjectSheetInput {
  const chosenDirection = material?.hasGrain ? values.grainAlongWidth : null;
  const isHeightLonger = values.heightMm > values.widthMm;
  return { ...values, grainAlongWidth: chosenDirection ?? !isHeightLonger };
}
