import { z } from "zod";
import { UNITS } from "@/core/units/unit";
import { createLengthSchema } from "./fields";
import { bandAllowanceSchema, cutModeSchema, kerfSchema } from "./project";

export const currencySymbolSchema = z
  .string()
  .trim()
  .min(1, "Enter a symbol")
  .max(5, "A symbol can have up to 5 characters");

export const minRemnantSchema = createLengthSchema("Smallest remnant");

/** A missing or invalid key parses to its default. */
export const settingsSchema = z.object({
  unit: z.enum(UNITS).catch("mm"),
  currencySymbol: currencySymbolSchema.catch("€"),
  appearance: z.enum(["system", "light", "dark"]).catch("system"),
  defaultKerfMm: kerfSchema.catch(4),
  defaultCutMode: cutModeSchema.catch("combined"),
  minRemnantMm: minRemnantSchema.catch(200),
  bandAllowancePct: bandAllowanceSchema.catch(10),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS = settingsSchema.parse({});
