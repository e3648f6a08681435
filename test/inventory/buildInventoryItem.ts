import type { InventoryItem } from "@/core/model/stock";
import { buildMaterial, buildStockItem } from "../builders";

export function buildInventoryItem(
  overrides: Partial<InventoryItem> = {},
): InventoryItem {
  const { material = buildMaterial(), location = null } = overrides;
  return {
    ...buildStockItem({
      materialId: material.id,
      locationId: location?.id ?? null,
    }),
    material,
    sourceProject: null,
    reservations: [],
    usages: [],
    ...overrides,
  };
}
