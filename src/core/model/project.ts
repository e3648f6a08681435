import { z } from "zod";
import { catalogSchema } from "./catalog";
import {
  createLengthSchema,
  createQuantitySchema,
  createRangeSchema,
  idSchema,
  nameSchema,
  priceSchema,
  timestampSchema,
} from "./fields";
import { MAX_KERF_MM, MAX_TRIM_MM } from "./limits";

export const cutModeSchema = z.enum(["length", "cross", "combined"]);
export type CutMode = z.infer<typeof cutModeSchema>;

export const kerfSchema = createLengthSchema("Kerf", 0, MAX_KERF_MM);
export const bandAllowanceSchema = createRangeSchema("Allowance", 0, 100, "%");

/** The project settings that determine geometry; a change discards layouts. */
export const cutSettingsSchema = z.object({
  cutMode: cutModeSchema,
  kerfMm: kerfSchema,
  trimMm: createLengthSchema("Trim", 0, MAX_TRIM_MM),
  trimRemnants: z.boolean(),
  deductBandThickness: z.boolean(),
  useRemnantsFirst: z.boolean(),
});
export type CutSettings = z.infer<typeof cutSettingsSchema>;

export const projectSchema = cutSettingsSchema.extend({
  id: idSchema,
  name: nameSchema,
  cutCostPerM: priceSchema,
  status: z.enum(["draft", "calculated", "edited"]),
  selectedOptionIndex: z.number().int().min(0).max(2).nullable(),
  updatedAt: timestampSchema,
  /** Set by "Mark as cut"; the project is read-only while it is set. */
  cutAt: timestampSchema.nullable(),
  /** The catalog entries and band allowance as they were at `cutAt`. */
  catalogSnapshot: catalogSchema
    .extend({ bandAllowancePct: bandAllowanceSchema })
    .nullable(),
});
export type Project = z.infer<typeof projectSchema>;

export const projectSheetInputSchema = z.object({
  /** Null for a sheet to buy. The stock item may since have been deleted. */
  stockItemId: idSchema.nullable(),
  materialId: idSchema,
  widthMm: createLengthSchema("Width"),
  heightMm: createLengthSchema("Height"),
  grainAlongWidth: z.boolean(),
  /** Null means "As many as needed". */
  count: createQuantitySchema("Count").nullable(),
});
export type ProjectSheetInput = z.infer<typeof projectSheetInputSchema>;

export const projectSheetSchema = projectSheetInputSchema.extend({
  id: idSchema,
  projectId: idSchema,
  /** True for the standard sheet that a material's first part brought. */
  isAutomatic: z.boolean(),
});
export type ProjectSheet = z.infer<typeof projectSheetSchema>;
