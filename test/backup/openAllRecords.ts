import { computeLayoutCosts } from "@/core/costing/layoutCosts";
import { renderCuttingMaps } from "@/core/documents/cutting-map/cuttingMaps";
import { listSheetSources } from "@/core/documents/documentSource";
import { listInventoryRows } from "@/core/inventory/inventoryRows";
import { listCutSteps } from "@/core/layout/cutSequence";
import type { Settings } from "@/core/model/settings";
import { formatEditTime } from "@/core/units/formatDate";
import type { Database } from "@/db/database";
import { getDocumentSource } from "@/db/repositories/documentSource";
import { getInventory } from "@/db/repositories/inventory";
import { findProjectResults } from "@/db/repositories/projectResults";
import { listProjectSummaries } from "@/db/repositories/projectSummaries";

/** Runs the reads and computations behind the main screens, and throws if one does. */
export async function openAllRecords(
  database: Database,
  settings: Settings,
): Promise<void> {
  const { items, locations } = getInventory(database);
  listInventoryRows(items, locations, new Set());

  for (const { id, updatedAt } of listProjectSummaries(database)) {
    formatEditTime(updatedAt, Date.now());
    const results = findProjectResults(database, id);
    if (!results?.option) continue;
    const { details, option } = results;
    computeLayoutCosts(option, details, settings);
    for (const sheet of option.sheets) listCutSteps(sheet, option.kerfMm);
    const source = getDocumentSource(database, { details, option, settings });
    await renderCuttingMaps(listSheetSources(source));
  }
}
