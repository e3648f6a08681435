import { indexById } from "@/core/collections";
import { orientSize } from "@/core/layout/rect";
import type { SheetStock, Size } from "@/core/model/layout";
import type { CutSettings, ProjectSheet } from "@/core/model/project";
import type { ProjectDetails } from "@/core/model/projectDetails";
import type { AvailableStockItem } from "@/core/model/stock";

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
    count: Math.min(requestedCount ?? item.availableCount, item.availableCount),
  };
}

/** Lists the remnants that "Use remnants first" adds without being picked. */
export function listMatchingRemnants(
  { parts, sheets }: ProjectDetails,
  availableStock: AvailableStockItem[],
): AvailableStockItem[] {
  const materialIds = new Set(parts.map((part) => part.materialId));
  const pickedItemIds = new Set(sheets.map((sheet) => sheet.stockItemId));
  return availableStock.filter(
    (item) =>
      item.kind === "remnant" &&
      materialIds.has(item.materialId) &&
      !pickedItemIds.has(item.id),
  );
}

export function listStockSupplies(
  details: ProjectDetails,
  availableStock: AvailableStockItem[],
): StockSupply[] {
  const { project, sheets } = details;
  const stockById = indexById(availableStock);
  const pickedSupplies = sheets.flatMap((sheet) => {
    if (sheet.stockItemId === null) return createPurchaseSupply(sheet, project);
    const item = stockById.get(sheet.stockItemId);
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
