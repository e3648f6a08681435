import type { StockSupply } from "@/core/calculation/stockSupply";
import type { Layout, LayoutSheet } from "@/core/model/layout";
import type { StockItemInput } from "@/core/model/stock";
import type { Database } from "@/db/database";
import { getCalculationInput } from "@/db/repositories/calculationInput";
import { saveCalculatedLayouts } from "@/db/repositories/layoutWrites";
import { getProjectDetails } from "@/db/repositories/projectDetails";
import { pickStockItems } from "@/db/repositories/projectSheets";
import { addStockItem } from "@/db/repositories/stockItems";
import { buildLayout, buildLayoutSheet, buildPlacement } from "../builders";
import { insertProject } from "../database";

/** The width of the piece and its kerf, which every test layout cuts off. */
export const STRIP_WIDTH_MM = 104;

/** Builds a stack of ten 2800 × 2070 sheets of the default material. */
export function buildStockInput(
  overrides: Partial<StockItemInput> = {},
): StockItemInput {
  return {
    materialId: "white-chipboard",
    kind: "sheet",
    widthMm: 2800,
    heightMm: 2070,
    count: 10,
    grainAlongWidth: true,
    locationId: null,
    ...overrides,
  };
}

export function insertStockItem(
  database: Database,
  overrides: Partial<StockItemInput> = {},
): string {
  return addStockItem(database, buildStockInput(overrides));
}

function buildStripSheet(
  { count: _count, ...stock }: StockSupply,
  partId: string,
): LayoutSheet {
  const rect = {
    xMm: 0,
    yMm: 0,
    widthMm: stock.widthMm,
    heightMm: stock.heightMm,
  };
  const piece = { ...rect, widthMm: STRIP_WIDTH_MM - 4 };
  const offcut = {
    ...rect,
    xMm: STRIP_WIDTH_MM,
    widthMm: stock.widthMm - STRIP_WIDTH_MM,
  };
  return buildLayoutSheet({
    ...stock,
    placements: [buildPlacement({ ...piece, partId })],
    cutTree: {
      ...rect,
      kind: "split",
      direction: "vertical",
      children: [
        { ...piece, kind: "piece", placementIndex: 0 },
        { ...offcut, kind: "offcut" },
      ],
    },
  });
}

/**
 * Takes up to `sheetCount` sheets from the inventory stock that a calculation
 * would get, remnants first. Each holds one piece and leaves one remnant.
 */
export function buildLayoutOnStock(
  database: Database,
  projectId: string,
  sheetCount: number,
): Layout {
  const details = getProjectDetails(database, projectId);
  const sheets = getCalculationInput(database, details, 200)
    .supplies.reverse()
    .flatMap((supply) => Array<StockSupply>(supply.count ?? 0).fill(supply))
    .slice(0, sheetCount)
    .map((supply) => buildStripSheet(supply, details.parts[0].id));
  return buildLayout({ sheets });
}

/** Inserts a project that picked `itemId`, with one option for each of `sheetCounts`. */
export function insertProjectOnStock(
  database: Database,
  itemId: string,
  { name = "Kitchen", sheetCounts = [1] } = {},
): string {
  const projectId = insertProject(database, [{}], {
    name,
    useRemnantsFirst: false,
  });
  pickStockItems(database, projectId, new Set([itemId]));
  saveCalculatedLayouts(
    database,
    projectId,
    sheetCounts.map((count) => buildLayoutOnStock(database, projectId, count)),
  );
  return projectId;
}
