import { sumBy } from "@/core/collections";
import type { Material } from "@/core/model/catalog";
import { formatCatalogName, formatLocation } from "@/core/model/displayNames";
import type { Size } from "@/core/model/layout";
import {
  type InventoryItem,
  type ProjectReference,
  type StockKind,
  stockKindSchema,
} from "@/core/model/stock";
import { formatSize } from "@/core/units/formatLength";
import { formatCount, formatNumber } from "@/core/units/formatNumber";
import type { Unit } from "@/core/units/unit";
import type { StockConflict, StockRequirement } from "./stockRequirements";

/** Formats as "6 sheets, 2 remnants", without a kind whose total is 0. */
export function formatStockTotals<Item extends { kind: StockKind }>(
  items: Item[],
  getCount: (item: Item) => number,
  separator = ", ",
): string {
  return stockKindSchema.options
    .flatMap((kind) => {
      const total = sumBy(items, (item) =>
        item.kind === kind ? getCount(item) : 0,
      );
      return total > 0 ? formatCount(total, kind) : [];
    })
    .join(separator);
}

/** Formats as "3 sheets and 1 remnant". */
export function formatRequiredStock(requirements: StockRequirement[]): string {
  return formatStockTotals(
    requirements.map(({ sheet, quantity }) => ({ kind: sheet.kind, quantity })),
    ({ quantity }) => quantity,
    " and ",
  );
}

/** Formats as "Remnant K7M4 (800 × 600, MDF 16 mm)". */
export function formatStockName(
  stock: Size & { kind: StockKind; material: Material; code?: string | null },
  unit: Unit,
): string {
  const noun =
    stock.kind === "sheet" ? "Sheet" : `Remnant ${stock.code ?? ""}`.trim();
  return `${noun} (${formatSize(stock, unit)}, ${formatCatalogName(stock.material, unit)})`;
}

/** Formats a project's name for the middle of a sentence. */
export function quoteProject(project: ProjectReference | null): string {
  return project ? `“${project.name}”` : "a deleted project";
}

function formatConflict(conflict: StockConflict, quantity: number): string {
  switch (conflict.reason) {
    case "deleted":
      return "is no longer in your inventory";
    case "changed":
      return "has changed in size, material or grain";
    case "too-few":
      return `is short: the layout needs ${formatNumber(quantity)}, and you have ${formatNumber(conflict.count)}`;
    case "used":
      return `was used in ${quoteProject(conflict.project)}`;
    case "reserved":
      return `is reserved for ${quoteProject(conflict.project)}`;
    case "pending-cut":
      return `is not cut yet. It comes from ${quoteProject(conflict.project)}`;
  }
}

/** Names the first item in conflict and counts the others; null without a conflict. */
export function describeConflicts(
  requirements: StockRequirement[],
  unit: Unit,
) {
  const [first, ...others] = requirements.filter(({ conflict }) => conflict);
  if (!first?.conflict) return null;
  const { sheet, material, item, conflict, quantity } = first;
  // An unchanged item is named as in Inventory, where its sides may be swapped.
  const stock =
    item && conflict.reason !== "changed"
      ? item
      : { ...sheet, material, code: item?.code };
  const sentence = `${formatStockName(stock, unit)} ${formatConflict(conflict, quantity)}.`;
  const message =
    others.length === 0
      ? sentence
      : `${sentence} ${formatCount(others.length, "more item is", "more items are")} affected.`;
  return { conflict, message };
}

/** Formats as "Main shop · Rack A", or "K7M4 in Main shop · Rack A" with a code. */
export function formatStockLocation(item: InventoryItem | null): string {
  if (!item) return "No longer in your inventory";
  const location = formatLocation(item.location);
  return item.code === null ? location : `${item.code} in ${location}`;
}
