import type { Material } from "@/core/model/catalog";
import { formatCatalogName } from "@/core/model/displayNames";
import type { Unit } from "@/core/units/unit";

export function formatMaterialSummary(
  materials: Material[],
  unit: Unit,
): string {
  if (materials.length === 0) return "No parts yet";
  if (materials.length === 1) return formatCatalogName(materials[0], unit);
  return `${materials[0].name} +${materials.length - 1}`;
}
