import type { Material } from "@/core/model/catalog";
import { type BandIds, PART_DEFAULTS, type PartInput } from "@/core/model/part";
import { applyPartChanges } from "@/core/model/partChanges";
import { swapDimensions } from "@/core/model/partDraft";
import { MM_PER_INCH } from "@/core/units/unit";
import type { ListUnit, ParsedPart } from "../types";
import { isSameThickness } from "./listedNames";
import type { SetOptions } from "./setOptions";

/** True for "600×400×18" in an 18 mm material. */
export function isQuantityDoubtful(
  part: ParsedPart,
  material: Material,
  unit: ListUnit,
): boolean {
  const lengthMm = part.quantity * (unit === "in" ? MM_PER_INCH : 1);
  return (
    part.isQuantityPositional === true &&
    part.quantity > 1 &&
    isSameThickness(lengthMm, material.thicknessMm)
  );
}

/** Once 18 is the thickness, the name "2 Shelf" of "600×400×18 2 Shelf" has the quantity. */
export function rereadQuantity(part: ParsedPart): ParsedPart {
  const [, quantity = "1", name = part.name] =
    /^(\d{1,4})(?: |$)(.*)/.exec(part.name) ?? [];
  return { ...part, quantity: Number(quantity), name };
}

/** `bandIds` are the line's own bands, which turn with the part. */
export function createSetPart(
  { name, shape, widthMm, heightMm, quantity, grain, grooves = [] }: ParsedPart,
  material: Material,
  bandIds: Partial<BandIds>,
  options: SetOptions,
): PartInput {
  const part = {
    ...PART_DEFAULTS,
    ...bandIds,
    name,
    shape,
    widthMm,
    heightMm,
    diameterMm: shape === "circle" ? widthMm : null,
    quantity,
    materialId: material.id,
    grainLocked:
      options.grainLocked ?? (grain ? grain !== "free" : material.hasGrain),
    grooves,
  };
  // A part's height runs along the grain, so grain along the width swaps it too.
  const isSwapped = options.isSwapped !== (grain === "width");
  const setBands = Object.entries(options.bands).filter(([, bandId]) => bandId);
  return applyPartChanges(
    isSwapped ? swapDimensions(part) : part,
    Object.fromEntries(setBands),
  );
}
