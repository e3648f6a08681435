import type { InputUnit } from "@/core/units/parseLength";
import { indexKeywords, normalizeKeyword } from "./keywords";

const UNIT_BY_KEYWORD = indexKeywords<InputUnit>({
  mm: "mm, мм, millimeter, millimeters, millimetre, millimetres, milímetros",
  cm: "cm, cms, см, centimeter, centimeters, centimetre, centimetres, centímetros, zentimeter",
  dm: "dm, дм, decimeter, decimeters, decimetre, decimetres",
  m: "m, м, meter, meters, metre, metres, metros, метра, метров",
  in: "in, ins, inch, inches, zoll, pouces, pulgadas, pollici, polegadas, дюйм, дюйма, дюймы, дюймов",
  ft: "ft, foot, feet",
  yd: "yd, yds, yard, yards",
});

/** Reads a unit that stands alone, such as "(cm)", "In." or an inch mark. */
export function parseUnitName(text: string): InputUnit | undefined {
  if (/^["″”]$/.test(text)) return "in";
  if (/^['′‘’]$/.test(text)) return "ft";
  return UNIT_BY_KEYWORD.get(normalizeKeyword(text));
}

/** Returns the text after the last digit of `length`: "cm" for "70 cm". */
export function getUnitSuffix(length: string): string {
  return /[^\d¼-¾⅐-⅞]{0,12}$/.exec(length)?.[0].trim() ?? "";
}

export function hasUnit(length: string): boolean {
  return getUnitSuffix(length) !== "";
}

export function isInFeet(length: string): boolean {
  return parseUnitName(getUnitSuffix(length)) === "ft";
}

/** A length that has a unit of its own keeps it. */
export function appendUnit(length: string, unit: string | undefined): string {
  return unit && length && !hasUnit(length) ? `${length} ${unit}` : length;
}
