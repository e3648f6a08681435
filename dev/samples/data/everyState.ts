import { createEditedLayout } from "@/core/editor/editedLayout";
import { scalePiece } from "@/core/editor/pieceEdits";
import type { Database } from "@/db/database";
import { getCatalog } from "@/db/repositories/catalog";
import { removeCatalogEntry } from "@/db/repositories/catalogArchive";
import { createMaterial } from "@/db/repositories/catalogWrites";
import { markAsCut } from "@/db/repositories/cutProjects";
import { saveGuideProgress } from "@/db/repositories/guideProgress";
import { listLayoutOptionSummaries } from "@/db/repositories/layoutReads";
import {
  saveEditedLayout,
  selectLayoutOption,
} from "@/db/repositories/layoutWrites";
import { addLocation } from "@/db/repositories/locations";
import { findProjectResults } from "@/db/repositories/projectResults";
import { pickStockItems } from "@/db/repositories/projectSheets";
import { createProject, deleteProject } from "@/db/repositories/projects";
import { saveRemnants } from "@/db/repositories/remnantWrites";
import { reserveStock } from "@/db/repositories/reservations";
import { addStockItem, deleteStockItems } from "@/db/repositories/stockItems";
import { calculateSample } from "../calculateSample";
import { insertSampleProject } from "../insertSampleProject";
import { saveSampleLayout } from "../saveSampleLayout";
import { setSamplePrices } from "../setSamplePrices";

async function insertProjectOnStock(
  database: Database,
  name: string,
  materialId: string,
) {
  const itemId = addStockItem(database, {
    materialId,
    kind: "sheet",
    widthMm: 2438.4,
    heightMm: 1219.2,
    count: 3,
    grainAlongWidth: true,
    locationId: addLocation(database, {
      zone: "Цех",
      rack: "Rack A",
      shelf: "Полка 1 📦",
    }),
  });
  const projectId = insertSampleProject(database, {
    settings: { name, kerfMm: 3.175, trimMm: 10, cutCostPerM: 0.5 },
    partDefaults: {
      materialId,
      edgeTop: "abs-2",
      grooves: [{ side: "left", offsetMm: 10, widthMm: 4, depthMm: 8 }],
    },
    parts: [
      ["Дверь 🚪", 396, 716, 2],
      ['Shelf 23 1/2"', 596.9, 300, 3],
    ],
  });
  pickStockItems(database, projectId, new Set([itemId]));
  await calculateSample(database, projectId);
  return { projectId, itemId };
}

/** A pinwheel that no guillotine cut separates, a scaled piece and an unplaced part. */
function insertEditedProject(database: Database): void {
  const projectId = insertSampleProject(database, {
    settings: { name: "Edited", kerfMm: 0, cutMode: "length" },
    partDefaults: { materialId: "glass", grainLocked: true },
    parts: [
      ["Disc", 400, 400, 1, "circle"],
      ["Wide", 300, 600, 2],
      ["Tall", 600, 300, 2],
      ["Oversize", 4000, 4000, 1, "square"],
    ],
  });
  saveSampleLayout(database, projectId, [
    [
      ["Disc", 1000, 0],
      ["Wide", 0, 0],
      ["Tall", 600, 0],
      ["Wide", 300, 600],
      ["Tall", 0, 300],
    ],
  ]);
  const results = findProjectResults(database, projectId);
  if (!results?.option) throw new Error(`Project ${projectId} has no option`);
  const { option, details } = results;
  const disc = {
    part: details.parts[0],
    placement: option.sheets[0].placements[0],
  };
  const sheets = scalePiece(option.sheets, disc, 0.9);
  saveEditedLayout(
    database,
    projectId,
    createEditedLayout(option, sheets, details.parts),
  );
}

/** Fills every table with every state; the source of test/fixtures. */
export async function insertSample(database: Database): Promise<void> {
  setSamplePrices(database);
  const materialId = createMaterial(database, {
    ...getCatalog(database).materials[1],
    name: "ЛДСП Дуб 🌳",
  });

  const reserved = await insertProjectOnStock(database, "Кухня 🍳", "plywood");
  selectLayoutOption(database, reserved.projectId, 1);
  reserveStock(database, reserved.projectId);
  saveRemnants(database, reserved.projectId, new Set([1]));

  const cut = await insertProjectOnStock(database, "Cut", materialId);
  markAsCut(database, cut.projectId, 10);
  saveRemnants(database, cut.projectId);
  const [cutOption] = listLayoutOptionSummaries(database, cut.projectId);
  saveGuideProgress(database, cutOption.id, { sheetIndex: 0, stepIndex: 3 });

  const deleted = await insertProjectOnStock(database, "Deleted", "mdf");
  markAsCut(database, deleted.projectId, 10);
  deleteProject(database, deleted.projectId);

  const stale = await insertProjectOnStock(
    database,
    "Stock deleted",
    "chipboard",
  );
  deleteStockItems(database, [stale.itemId, deleted.itemId]);

  insertEditedProject(database);
  insertSampleProject(database, {
    settings: { name: "Draft", cutMode: "cross", deductBandThickness: false },
    partDefaults: { materialId: "mdf" },
    parts: [["", 200, 300, 4, "triangle"]],
  });
  createProject(database, { name: "Empty" });
  removeCatalogEntry(database, "materials", materialId);
  removeCatalogEntry(database, "edgeBandTypes", "abs-2");
}
