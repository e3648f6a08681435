import { materialInputSchema } from "@/core/model/catalog";
import { MAX_THICKNESS_MM } from "@/core/model/limits";
import {
  hasSingleDimension,
  partFieldsSchema,
  type Shape,
} from "@/core/model/part";
import { convertRangeInMessage } from "@/core/units/formatLength";
import { type InputUnit, parseLength } from "@/core/units/parseLength";
import { parseNumber } from "@/core/units/parseNumber";
import { indexKeywords, normalizeKeyword } from "./keywords";
import { createCellFailure, createFailure, createSuccess } from "./lineResult";
import { ANY_PIECES_WORD, TIMES } from "./patterns";
import type { LineResult, PartCells, PartValues } from "./types";

const partValuesSchema = partFieldsSchema
  .pick({ widthMm: true, heightMm: true, quantity: true, name: true })
  .extend({ thicknessMm: materialInputSchema.shape.thicknessMm.optional() });

const SHAPE_BY_KEYWORD = indexKeywords<Shape>({
  rect: "rectangle, rect, rectangular, прямоугольник",
  square: "square, квадрат",
  triangle: "triangle, треугольник",
  circle: "circle, round, круг",
});
const QUANTITY_MARK_PATTERN = new RegExp(
  `^${TIMES} ?| ?(?:${ANY_PIECES_WORD}|${TIMES})$`,
  "i",
);

export function parsePartCells(
  cells: PartCells,
  unit: InputUnit,
): LineResult<PartValues> {
  const { shape: shapeText = "", thickness: thicknessText = "" } = cells;
  const shape = shapeText
    ? SHAPE_BY_KEYWORD.get(normalizeKeyword(shapeText))
    : "rect";
  if (!shape) {
    return createCellFailure(
      "Shape",
      shapeText,
      "Write Rectangle, Square, Triangle or Circle",
    );
  }
  const width = parseLength(cells.width, unit);
  if (!width.success)
    return createCellFailure("Width", cells.width, width.message);
  const height =
    cells.height === "" && hasSingleDimension(shape)
      ? width
      : parseLength(cells.height, unit);
  if (!height.success)
    return createCellFailure("Height", cells.height, height.message);
  const quantity =
    cells.quantity === ""
      ? createSuccess(1)
      : parseNumber(cells.quantity.replace(QUANTITY_MARK_PATTERN, ""), {
          ambiguousMarks: ".,",
        });
  if (!quantity.success)
    return createCellFailure("Quantity", cells.quantity, quantity.message);
  const thickness = thicknessText
    ? parseLength(thicknessText, unit, MAX_THICKNESS_MM)
    : createSuccess(undefined);
  if (!thickness.success)
    return createCellFailure("Thickness", thicknessText, thickness.message);

  const { data, error } = partValuesSchema.safeParse({
    widthMm: width.value,
    heightMm: height.value,
    quantity: quantity.value,
    name: cells.name,
    thicknessMm: thickness.value,
  });
  if (error) {
    const { message } = error.issues[0];
    return createFailure(
      convertRangeInMessage(message, unit === "in" ? "in" : "mm"),
    );
  }
  const { isQuantityPositional } = cells;
  return createSuccess(Object.assign(data, { shape, isQuantityPositional }));
}
