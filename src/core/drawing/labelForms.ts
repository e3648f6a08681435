import type { Size } from "@/core/model/layout";
import type { Shape } from "@/core/model/part";
import { computeCutSize, type ResolvedPart } from "@/core/model/resolvedPart";
import { formatLength, formatSize } from "@/core/units/formatLength";
import type { Unit } from "@/core/units/unit";

const MAX_LISTED_REMNANT_COUNT = 3;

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

/** A size with fractions is long, so it keeps its spaces and may break before "×". */
function listSizeVariants(
  sizeText: string,
  sizeSeparator: string,
): LabelText[][] {
  const variants = sizeText.includes("/")
    ? [[sizeText], sizeText.split(/ (?=×)/)]
    : [[sizeText.replace(" × ", sizeSeparator)]];
  return variants.map((lines) => lines.map((text) => ({ role: "size", text })));
}

function listForms(
  numberText: string,
  { name, warning }: { name: string; warning?: string },
  sizeText: string,
  sizeSeparator: string,
): LabelForm[] {
  const number: LabelText = { role: "number", text: numberText };
  const sizeVariants = listSizeVariants(sizeText, sizeSeparator);
  const createNameLines = (names: string[]) =>
    names.filter(Boolean).map((text): LabelText => ({ role: "name", text }));
  const listSizedForms = (names: string[]) =>
    sizeVariants.map((sizeLines) => [
      number,
      ...createNameLines(names),
      ...sizeLines,
    ]);
  // The warning outranks the name, and then the size.
  const namedForms = warning
    ? [
        ...listSizedForms([name, warning]),
        ...listSizedForms([warning]),
        [number, ...createNameLines([warning])],
      ]
    : listSizedForms([name]);
  return [...namedForms, ...listSizedForms([]), ...sizeVariants, [number]];
}

/** Lists the labels of a piece of `part` at a placement's `scale`, fullest first. */
export function listPieceLabelForms(
  part: ResolvedPart,
  scale: number,
  unit: Unit,
  sizeSeparator = "×",
): LabelForm[] {
  const warning = scale === 1 ? undefined : "Resized";
  const sizeText = formatShapeSize(
    part.shape,
    computeCutSize(part, scale),
    unit,
  );
  return listForms(
    String(part.number),
    { name: part.name, warning },
    sizeText,
    sizeSeparator,
  );
}

/** Formats as "R1", "R1, R3, R5" or "R1, R3 … R19". */
export function formatRemnantNumbers(numbers: number[]): string {
  const labels = numbers.map((number) => `R${number}`);
  return labels.length > MAX_LISTED_REMNANT_COUNT
    ? `${labels[0]}, ${labels[1]} … ${labels.at(-1)}`
    : labels.join(", ");
}

/** `numbers` has one entry for each sheet that the map stands for. */
export function listRemnantLabelForms(
  size: Size,
  numbers: number[],
  unit: Unit,
  sizeSeparator = "×",
): LabelForm[] {
  const forms = listForms(
    formatRemnantNumbers(numbers),
    { name: "Remnant" },
    formatSize(size, unit),
    sizeSeparator,
  );
  return numbers.length === 1
    ? forms
    : [...forms, [{ role: "number", text: `R${numbers[0]}…` }]];
}

/** Paper and CAD labels always keep the number, which refers to the parts table. */
export function hasNumber([firstLine]: LabelForm): boolean {
  return firstLine.role === "number";
}
