import { alignWithGrain } from "@/core/calculation/stockSupply";
import { getRequired, groupBy, indexById } from "@/core/collections";
import type { Material } from "@/core/model/catalog";
import type { SheetStock } from "@/core/model/layout";
import {
  type InventoryItem,
  type ProjectReference,
  sumQuantities,
} from "@/core/model/stock";

export type StockConflict =
  | { reason: "deleted" | "changed" }
  | { reason: "too-few"; count: number }
  | {
      reason: "used" | "reserved" | "pending-cut";
      project: ProjectReference | null;
    };

/** The quantity of one stock item that a layout cuts. */
export interface StockRequirement {
  stockItemId: string;
  /** The layout's own copy of the item. */
  sheet: SheetStock;
  material: Material;
  quantity: number;
  /** Null once the item is deleted. */
  item: InventoryItem | null;
  conflict: StockConflict | null;
}

function matchesSheet(item: InventoryItem, sheet: SheetStock): boolean {
  const { widthMm, heightMm } = alignWithGrain(item);
  return (
    item.materialId === sheet.materialId &&
    widthMm === sheet.widthMm &&
    heightMm === sheet.heightMm
  );
}

function findConflict(
  projectId: string,
  sheets: SheetStock[],
  item: InventoryItem | null,
): StockConflict | null {
  if (!item) return { reason: "deleted" };
  const lastUsage = item.usages.at(-1);
  if (item.kind === "remnant" && item.count === 0 && lastUsage) {
    return { reason: "used", project: lastUsage.project };
  }
  if (!sheets.every((sheet) => matchesSheet(item, sheet))) {
    return { reason: "changed" };
  }
  if (item.count < sheets.length) {
    return { reason: "too-few", count: item.count };
  }
  const otherReservations = item.reservations.filter(
    ({ project }) => project?.id !== projectId,
  );
  const reservedCount = sumQuantities(otherReservations);
  if (item.count - reservedCount < sheets.length) {
    return { reason: "reserved", project: otherReservations[0].project };
  }
  return item.isPendingCut
    ? { reason: "pending-cut", project: item.sourceProject }
    : null;
}

/** Compares `sheets` with the inventory's `items`. A cut project has no conflicts. */
export function listStockRequirements(
  project: { id: string; cutAt: number | null },
  sheets: SheetStock[],
  items: InventoryItem[],
  materialsById: ReadonlyMap<string, Material>,
): StockRequirement[] {
  const itemsById = indexById(items);
  const sheetsByItemId = groupBy(sheets, (sheet) => sheet.stockItemId);
  return [...sheetsByItemId].flatMap(([stockItemId, group]) => {
    if (stockItemId === null) return [];
    const item = itemsById.get(stockItemId) ?? null;
    return {
      stockItemId,
      sheet: group[0],
      material: getRequired(materialsById, group[0].materialId),
      quantity: group.length,
      item,
      conflict:
        project.cutAt === null ? findConflict(project.id, group, item) : null,
    };
  });
}

/** A remnant that is not cut yet can be reserved, although it cannot be cut. */
export function canReserve({ conflict }: StockRequirement): boolean {
  return conflict === null || conflict.reason === "pending-cut";
}

export function canCut({ conflict }: StockRequirement): boolean {
  return conflict === null;
}
