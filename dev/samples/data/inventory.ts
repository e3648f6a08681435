import type { StockItemInput } from "@/core/model/stock";
import type { Database } from "@/db/database";
import { markAsCut } from "@/db/repositories/cutProjects";
import { addLocation } from "@/db/repositories/locations";
import { pickStockItems } from "@/db/repositories/projectSheets";
import { saveRemnants } from "@/db/repositories/remnantWrites";
import { reserveStock } from "@/db/repositories/reservations";
import { addStockItem } from "@/db/repositories/stockItems";
import { calculateSample } from "../calculateSample";
import { insertSampleProject } from "../insertSampleProject";
import { setSamplePrices } from "../setSamplePrices";
import { insertSample as insertKitchen } from "./kitchen";

/** Without a `sheetCount`, the item is one remnant. */
type SampleStock = [
  materialId: string,
  widthMm: number,
  heightMm: number,
  locationPath: string,
  sheetCount?: number,
];

const OTHER_STOCK: SampleStock[] = [
  ["white-chipboard", 1260, 760, "Main shop/Rack A/Shelf 2"],
  ["white-chipboard", 820, 640, "Main shop/Rack A/Shelf 2"],
  ["mdf", 2800, 2070, "Main shop/Rack B/Shelf 1", 4],
  ["mdf", 1400, 620, "Main shop/Rack B/Shelf 2"],
  ["glass", 3210, 2250, "Glass store", 2],
  ["mirror", 900, 700, "Glass store"],
];

function insertStock(
  database: Database,
  [materialId, widthMm, heightMm, locationPath, sheetCount]: SampleStock,
): string {
  const [zone, rack = "", shelf = ""] = locationPath.split("/");
  const input: StockItemInput = {
    materialId,
    widthMm,
    heightMm,
    kind: sheetCount ? "sheet" : "remnant",
    count: sheetCount ?? 1,
    grainAlongWidth: true,
    locationId: addLocation(database, { zone, rack, shelf }),
  };
  return addStockItem(database, input);
}

async function insertReservedProject(database: Database): Promise<void> {
  const itemId = insertStock(database, [
    "plywood",
    2440,
    1220,
    "Main shop/Rack A/Shelf 1",
    5,
  ]);
  const projectId = insertSampleProject(database, {
    settings: { name: "Hall bench" },
    partDefaults: { materialId: "plywood", grainLocked: true },
    parts: [
      ["Seat", 400, 1200, 2],
      ["Leg", 400, 430, 2],
    ],
  });
  pickStockItems(database, projectId, new Set([itemId]));
  await calculateSample(database, projectId);
  reserveStock(database, projectId);
  saveRemnants(database, projectId);
}

async function insertCutProject(database: Database): Promise<void> {
  const projectId = insertSampleProject(database, {
    settings: { name: "Bathroom mirror", kerfMm: 0 },
    partDefaults: { materialId: "mirror" },
    parts: [["Mirror", 800, 600, 1]],
  });
  await calculateSample(database, projectId);
  markAsCut(database, projectId, 10);
}

/** Stock in every state, and the kitchen calculated on some of it. */
export async function insertSample(database: Database): Promise<void> {
  setSamplePrices(database);
  for (const stock of OTHER_STOCK) insertStock(database, stock);
  await insertCutProject(database);
  await insertReservedProject(database);

  const itemId = insertStock(database, [
    "white-chipboard",
    2800,
    2070,
    "Main shop/Rack A/Shelf 1",
    6,
  ]);
  const kitchenId = insertKitchen(database);
  pickStockItems(database, kitchenId, new Set([itemId]));
  await calculateSample(database, kitchenId, 600);
}
