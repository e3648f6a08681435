import { z } from "zod";
import {
  MAX_DIMENSION_MM,
  MAX_NAME_LENGTH,
  MAX_PRICE,
  MAX_QUANTITY,
  MIN_DIMENSION_MM,
} from "./limits";

export const idSchema = z.string().min(1);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().int().nonnegative();

export const optionalNameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `A name can have up to ${MAX_NAME_LENGTH} characters`);

export const nameSchema = optionalNameSchema.min(1, "Enter a name");

export function createRangeSchema(
  label: string,
  min: number,
  max: number,
  suffix = "",
) {
  const message = `${label} must be ${min}–${max}${suffix}`;
  return z.number(message).min(min, message).max(max, message);
}

export function createLengthSchema(
  label: string,
  minMm = MIN_DIMENSION_MM,
  maxMm = MAX_DIMENSION_MM,
) {
  return createRangeSchema(label, minMm, maxMm, " mm");
}

export function createQuantitySchema(label: string, min = 1) {
  return createRangeSchema(label, min, MAX_QUANTITY).int(
    `${label} must be a whole number`,
  );
}

export const priceSchema = createRangeSchema("Price", 0, MAX_PRICE);
