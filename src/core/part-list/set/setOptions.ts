import type { EdgeBandType, Material } from "@/core/model/catalog";
import type { BandIds } from "@/core/model/part";
import type { ListUnit } from "../types";
import type { Choices } from "./nameMappings";

export type ThirdNumberMeaning = "quantity" | "thickness";

/** What the user sets in the preview, for the whole set. */
export interface SetOptions {
  unit: ListUnit;
  /** For the lines that name no material. */
  material: Material;
  /** Null leaves the lock to each line, and then to its material. */
  grainLocked: boolean | null;
  /** A side without a band here keeps the band that its line names. */
  bands: Partial<BandIds>;
  isSwapped: boolean;
  /** For "600×400×18" in an 18 mm material. Null until the user answers. */
  thirdNumberMeaning: ThirdNumberMeaning | null;
  materialChoices: Choices<Material>;
  bandChoices: Choices<EdgeBandType>;
}

export function createSetOptions(
  material: Material,
  unit: ListUnit,
): SetOptions {
  return {
    unit,
    material,
    grainLocked: null,
    bands: {},
    isSwapped: false,
    thirdNumberMeaning: null,
    materialChoices: new Map(),
    bandChoices: new Map(),
  };
}
