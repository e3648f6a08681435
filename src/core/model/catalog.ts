import { z } from "zod";
import {
  createLengthSchema,
  createRangeSchema,
  idSchema,
  nameSchema,
  priceSchema,
} from "./fields";
import { MAX_THICKNESS_MM } from "./limits";

export const materialInputSchema = z.object({
  name: nameSchema,
  thicknessMm: createLengthSchema("Thickness", 0.1, MAX_THICKNESS_MM),
  hasGrain: z.boolean(),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  sheetWidthMm: createLengthSchema("Width"),
  sheetHeightMm: createLengthSchema("Height"),
  /** Stored per `priceUnit`, so that it reads back as typed. */
  price: priceSchema.nullable(),
  priceUnit: z.enum(["sheet", "m2", "ft2"]),
});
export type MaterialInput = z.infer<typeof materialInputSchema>;

export const materialSchema = materialInputSchema.extend({
  id: idSchema,
  isArchived: z.boolean(),
});
export type Material = z.infer<typeof materialSchema>;

export const edgeBandTypeInputSchema = z.object({
  name: nameSchema,
  thicknessMm: createLengthSchema("Thickness", 0, 50),
  widthMm: createLengthSchema("Width", 1, MAX_THICKNESS_MM),
  rollLengthM: createRangeSchema("Roll length", 1, 10_000, " m"),
  pricePerM: priceSchema.nullable(),
});
export type EdgeBandTypeInput = z.infer<typeof edgeBandTypeInputSchema>;

export const edgeBandTypeSchema = edgeBandTypeInputSchema.extend({
  id: idSchema,
  isArchived: z.boolean(),
});
export type EdgeBandType = z.infer<typeof edgeBandTypeSchema>;

export const catalogSchema = z.object({
  materials: z.array(materialSchema),
  edgeBandTypes: z.array(edgeBandTypeSchema),
});
export type Catalog = z.infer<typeof catalogSchema>;
