import { getRequired, groupBy, sumBy } from "@/core/collections";
import { computeAreaM2 } from "@/core/layout/rect";
import type { Material } from "@/core/model/catalog";
import type { SheetStock, Size } from "@/core/model/layout";
import { M2_PER_SQUARE_FOOT } from "@/core/units/unit";
import { roundMoney } from "./money";

type MaterialsById = ReadonlyMap<string, Material>;

export interface MaterialLine {
  material: Material;
  sheetCount: number;
  areaM2: number;
  /** Null when the material has no price. */
  cost: number | null;
}

export interface SheetPurchase extends Size {
  id: string;
  material: Material;
  sheetCount: number;
}

/** A price per sheet refers to the standard sheet; other sizes cost in proportion to area. */
export function computeMaterialCost(
  material: Material,
  areaM2: number,
): number | null {
  if (material.price === null) return null;
  const pricedAreaM2 = {
    sheet: computeAreaM2({
      widthMm: material.sheetWidthMm,
      heightMm: material.sheetHeightMm,
    }),
    m2: 1,
    ft2: M2_PER_SQUARE_FOOT,
  }[material.priceUnit];
  return roundMoney((material.price * areaM2) / pricedAreaM2);
}

/** Prices the new sheets, from inventory or to buy. Remnants cost nothing. */
export function listMaterialLines(
  sheets: SheetStock[],
  materialsById: MaterialsById,
): MaterialLine[] {
  const sheetsByMaterialId = groupBy(
    sheets.filter((sheet) => sheet.kind === "sheet"),
    (sheet) => sheet.materialId,
  );
  return [...sheetsByMaterialId].map(([materialId, group]) => {
    const material = getRequired(materialsById, materialId);
    const areaM2 = sumBy(group, computeAreaM2);
    return {
      material,
      sheetCount: group.length,
      areaM2,
      cost: computeMaterialCost(material, areaM2),
    };
  });
}

/** Counts the sheets that are not from inventory, by material and size. */
export function listSheetPurchases(
  sheets: SheetStock[],
  materialsById: MaterialsById,
): SheetPurchase[] {
  const groups = groupBy(
    sheets.filter((sheet) => sheet.stockItemId === null),
    ({ materialId, widthMm, heightMm }) =>
      `${materialId} ${widthMm} ${heightMm}`,
  );
  return [...groups].map(([id, group]) => {
    const [{ materialId, widthMm, heightMm }] = group;
    const material = getRequired(materialsById, materialId);
    return { id, material, widthMm, heightMm, sheetCount: group.length };
  });
}
