import type { z } from "zod";
import { partFieldsSchema } from "@/core/model/part";
import { convertRangeInMessage } from "@/core/units/formatLength";
import { parseLength } from "@/core/units/parseLength";
import { parseNumber } from "@/core/units/parseNumber";
import type { Unit } from "@/core/units/unit";
import type { LineResult, PartCells } from "./splitPartLine";

const partValuesSchema = partFieldsSchema.pick({
  widthMm: true,
  heightMm: true,
  quantity: true,
  name: true,
});
export type PartValues = z.infer<typeof partValuesSchema>;

const UNIT_SUFFIX_PATTERN = /[^\d¼-¾⅐-⅞]*$/;
const FEET_SUFFIX_PATTERN = /^ ?(?:['′‘’]|ft|feet|foot)$/i;

/**
 * In "70×50 cm" the unit applies to both lengths. Feet are the exception, since
 * "24×8'" mixes inches and feet.
 */
function inheritUnit(lengthText: string, otherLengthText: string): string {
  const getSuffix = (text: string) => UNIT_SUFFIX_PATTERN.exec(text)?.[0] ?? "";
  const otherSuffix = getSuffix(otherLengthText);
  return getSuffix(lengthText) === "" && !FEET_SUFFIX_PATTERN.test(otherSuffix)
    ? lengthText + otherSuffix
    : lengthText;
}

function createCellError(label: string, text: string, reason: string) {
  const subject = reason.includes(text) ? label : `${label} “${text}”`;
  return { success: false, message: `${subject}: ${reason}` } as const;
}

export function parsePartCells(
  cells: PartCells,
  unit: Unit,
): LineResult<PartValues> {
  const width = parseLength(inheritUnit(cells.width, cells.height), unit);
  if (!width.success)
    return createCellError("Width", cells.width, width.message);
  const height = parseLength(inheritUnit(cells.height, cells.width), unit);
  if (!height.success)
    return createCellError("Height", cells.height, height.message);
  const quantity = parseNumber(cells.quantity, { ambiguousMarks: ".," });
  if (!quantity.success)
    return createCellError("Quantity", cells.quantity, quantity.message);

  const { data, error } = partValuesSchema.safeParse({
    widthMm: width.value,
    heightMm: height.value,
    quantity: quantity.value,
    name: cells.name,
  });
  return error
    ? {
        success: false,
        message: convertRangeInMessage(error.issues[0].message, unit),
      }
    : { success: true, value: data };
}
