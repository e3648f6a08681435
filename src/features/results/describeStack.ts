import { getRequired, indexById } from "@/core/collections";
import { formatStackName, type SheetStack } from "@/core/drawing/sheetStacks";
import type { Material } from "@/core/model/catalog";
import { formatCatalogName } from "@/core/model/displayNames";
import { formatSize } from "@/core/units/formatLength";
import type { Unit } from "@/core/units/unit";

/** `sheetCount` is the number of sheets in the whole layout. */
export function describeStack(
  stack: SheetStack,
  sheetCount: number,
  materials: Material[],
  unit: Unit,
) {
  const material = getRequired(indexById(materials), stack.sheet.materialId);
  return {
    title: `${formatStackName(stack)} of ${sheetCount}`,
    subtitle: `${formatSize(stack.sheet, unit)} · ${formatCatalogName(material, unit)}`,
    hasGrain: material.hasGrain,
  };
}
