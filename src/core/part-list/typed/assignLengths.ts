import { type InputUnit, parseLength } from "@/core/units/parseLength";
import { INTEGER_PATTERN } from "@/core/units/parseNumber";
import { createFailure, createSuccess } from "../lineResult";
import type { LineResult, PartCells } from "../types";
import { appendUnit, getUnitSuffix, hasUnit, isInFeet } from "../unitNames";
import { describeStrayCount } from "./ambiguities";

/** Feet are never shared, since "24×8'" mixes inches and feet. */
function findSharedUnit(length = ""): string | undefined {
  return hasUnit(length) && !isInFeet(length)
    ? getUnitSuffix(length)
    : undefined;
}

/**
 * Shares the unit of "70×50 cm" between the lengths. Of three lengths, the
 * smallest is the thickness, which comes last or, as in "3/4×12×36", first.
 */
export function assignLengths(
  cells: PartCells,
  unit: InputUnit,
): LineResult<PartCells> {
  const sharedUnit =
    findSharedUnit(cells.height) ??
    findSharedUnit(cells.width) ??
    findSharedUnit(cells.thickness);
  const first = appendUnit(cells.width, sharedUnit);
  const second = appendUnit(cells.height, sharedUnit);
  if (!cells.thickness)
    return createSuccess({ ...cells, width: first, height: second });

  const third = appendUnit(cells.thickness, sharedUnit);
  // An invalid length fails both comparisons, and `parsePartCells` reports it.
  const [firstMm, secondMm, thirdMm] = [first, second, third].map((text) => {
    const result = parseLength(text, unit);
    return result.success ? result.value : Number.NaN;
  });
  if (secondMm < Math.min(firstMm, thirdMm)) {
    return createFailure(
      "This size has three lengths. Put the thickness last, or leave it out",
    );
  }
  const mayStartWithQuantity =
    firstMm < thirdMm &&
    cells.quantity === "" &&
    INTEGER_PATTERN.test(cells.width);
  if (mayStartWithQuantity) {
    // In "2 × 600 mm × 400 mm", the only number without a unit is the quantity.
    return findSharedUnit(cells.height)
      ? createSuccess({
          width: second,
          height: third,
          quantity: cells.width,
          name: cells.name,
          isQuantityPositional: true,
        })
      : createFailure(describeStrayCount(cells.width));
  }
  return createSuccess(
    firstMm < thirdMm
      ? { ...cells, thickness: first, width: second, height: third }
      : { ...cells, width: first, height: second, thickness: third },
  );
}
