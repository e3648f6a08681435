import { getRequired } from "@/core/collections";
import { listRemnantsBySheet } from "@/core/layout/cutTree";
import type { Material } from "@/core/model/catalog";
import type { LayoutSheet, Size } from "@/core/model/layout";
import type { StockItem } from "@/core/model/stock";

/** A remnant of a layout, in the form that it would have as stock. */
export interface UnsavedRemnant extends Size {
  /** As on the map: 1 for R1. */
  number: number;
  material: Material;
  grainAlongWidth: boolean;
}

export function listUnsavedRemnants(
  sheets: LayoutSheet[],
  savedRemnants: StockItem[],
  materialsById: ReadonlyMap<string, Material>,
): UnsavedRemnant[] {
  const savedNumbers = new Set(
    savedRemnants.map((item) => item.sourceRemnantNumber),
  );
  return listRemnantsBySheet(sheets).flatMap((remnants, sheetIndex) =>
    remnants
      .filter(({ number }) => !savedNumbers.has(number))
      .map(({ number, widthMm, heightMm }) => ({
        number,
        widthMm,
        heightMm,
        material: getRequired(materialsById, sheets[sheetIndex].materialId),
        // In layout coordinates, the grain of every sheet runs along the width.
        grainAlongWidth: true,
      })),
  );
}
