import type { Remnant } from "@/core/layout/cutTree";
import type { Size } from "@/core/model/layout";
import type { Shape } from "@/core/model/part";
import { computeCutSize, type ResolvedPart } from "@/core/model/resolvedPart";
import { formatLength, formatSize } from "@/core/units/formatLength";
import type { Unit } from "@/core/units/unit";

export interface LabelText {
  role: "number" | "name" | "size";
  text: string;
}

/** The lines of one way to label a shape. */
export type LabelForm = LabelText[];

/** Formats as "600 × 400", or as "Ø400" for a circle. */
export function formatShapeSize(shape: Shape, size: Size, unit: Unit): string {
  return shape === "circle"
    ? `Ø${formatLength(size.widthMm, unit)}`
    : formatSize(size, unit);
}

/** `nameVariants` holds the alternatives for the lines between number and size. */
function listForms(
  numberText: string,
  nameVariants: string[][],
  sizeText: string,
): LabelForm[] {
  const number: LabelText = { role: "number", text: numberText };
  // Fractions keep the spaces, since "23 1/2×11" groups its terms wrongly.
  const size: LabelText = {
    role: "size",
    text: sizeText.includes("/") ? sizeText : sizeText.replace(" × ", "×"),
  };
  const namedForms = nameVariants.map((names) => [
    number,
    ...names.filter(Boolean).map((text): LabelText => ({ role: "name", text })),
    size,
  ]);
  return [...namedForms, [number, size], [size], [number]];
}

/** Lists the labels of a piece of `part` at a placement's `scale`, fullest first. */
export function listPieceLabelForms(
  part: ResolvedPart,
  scale: number,
  unit: Unit,
): LabelForm[] {
  const nameVariants =
    scale === 1 ? [[part.name]] : [[part.name, "Resized"], ["Resized"]];
  const sizeText = formatShapeSize(
    part.shape,
    computeCutSize(part, scale),
    unit,
  );
  return listForms(String(part.number), nameVariants, sizeText);
}

export function listRemnantLabelForms(
  remnant: Remnant,
  unit: Unit,
): LabelForm[] {
  return listForms(
    `R${remnant.number}`,
    [["Remnant"]],
    formatSize(remnant, unit),
  );
}
