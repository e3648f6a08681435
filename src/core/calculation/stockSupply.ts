import { indexById } from "@/core/collections";
import { orientSize } from "@/core/layout/rect";
import type { SheetStock, Size } from "@/core/model/layout";
import type { CutSettings, ProjectSheet } from "@/core/model/project";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { type AvailableStockItem, stockKindSchema } from "@/core/model/stock";

/** Stock that a project's layouts may use. A null `count` is unlimited. */
export interface StockSupply extends SheetStock {
  count: number | null;
}

/** Returns the size in layout coordinates, where the grain runs along x. */
export function alignWithGrain(
  stock: Size & { grainAlongWidth: boolean },
): Size {
  return orientSize(stock, stock.grainAlongWidth);
}

function createPurchaseSupply(
  sheet: ProjectSheet,
  settings: CutSettings,
): StockSupply {
  return {
    ...alignWithGrain(sheet),
    materialId: sheet.materialId,
    kind: "sheet",
    stockItemId: null,
    trimMm: settings.trimMm,
    count: sheet.count,
  };
}

/** A null `requestedCount` takes all that is available. */
export function capPickedCount(
  requestedCount: number | null,
  { availableCount }: AvailableStockItem,
): number {
  return Math.min(requestedCount ?? availableCount, availableCount);
}

function createInventorySupply(
  item: AvailableStockItem,
  requestedCount: number | null,
  settings: CutSettings,
): StockSupply {
  const isTrimmed = item.kind === "sheet" || settings.trimRemnants;
  return {
    ...alignWithGrain(item),
    materialId: item.materialId,
    kind: item.kind,
    stockItemId: item.id,
    trimMm: isTrimmed ? settings.trimMm : 0,
    count: capPickedCount(requestedCount, item),
  };
}

/**
 * Maps the id of each sheet picked from inventory to its stock item. There is no
 * entry for an item that is unavailable or has become another material.
 */
export function indexPickedItems(
  sheets: ProjectSheet[],
  availableStock: AvailableStockItem[],
): Map<string, AvailableStockItem> {
  const stockById = indexById(availableStock);
  const itemsBySheetId = new Map<string, AvailableStockItem>();
  for (const { id, stockItemId, materialId } of sheets) {
    const item = stockItemId === null ? undefined : stockById.get(stockItemId);
    if (item?.materialId === materialId) itemsBySheetId.set(id, item);
  }
  return itemsBySheetId;
}

/** Lists the remnants that "Use remnants first" adds without being picked. */
export function listMatchingRemnants(
  { parts, sheets }: ProjectDetails,
  availableStock: AvailableStockItem[],
): AvailableStockItem[] {
  const materialIds = new Set(parts.map((part) => part.materialId));
  const pickedItems = new Set(
    indexPickedItems(sheets, availableStock).values(),
  );
  return availableStock.filter(
    (item) =>
      item.kind === "remnant" &&
      materialIds.has(item.materialId) &&
      !pickedItems.has(item),
  );
}

export function listStockSupplies(
  details: ProjectDetails,
  availableStock: AvailableStockItem[],
): StockSupply[] {
  const { project, sheets } = details;
  const pickedItems = indexPickedItems(sheets, availableStock);
  const pickedSupplies = sheets.flatMap((sheet) => {
    if (sheet.stockItemId === null) return createPurchaseSupply(sheet, project);
    const item = pickedItems.get(sheet.id);
    return item ? createInventorySupply(item, sheet.count, project) : [];
  });
  const remnants = project.useRemnantsFirst
    ? listMatchingRemnants(details, availableStock)
    : [];
  return [
    ...pickedSupplies,
    ...remnants.map((item) => createInventorySupply(item, null, project)),
  ];
}

/** Lists the available stock that does not take part yet, sheets first. */
export function listPickableStock(
  details: ProjectDetails,
  availableStock: AvailableStockItem[],
): AvailableStockItem[] {
  const suppliedIds = new Set(
    listStockSupplies(details, availableStock).map(
      (supply) => supply.stockItemId,
    ),
  );
  return stockKindSchema.options.flatMap((kind) =>
    availableStock.filter(
      (item) => item.kind === kind && !suppliedIds.has(item.id),
    ),
  );
}
