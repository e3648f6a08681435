import { MAX_NAME_LENGTH, MAX_PRICE, MAX_QUANTITY } from "@/core/model/limits";
import type { Database } from "@/db/database";
import {
  createEdgeBandType,
  createMaterial,
} from "@/db/repositories/catalogWrites";
import { addLocation } from "@/db/repositories/locations";
import { pickStockItems } from "@/db/repositories/projectSheets";
import { reserveStock } from "@/db/repositories/reservations";
import { addStockItem } from "@/db/repositories/stockItems";
import { calculateSample } from "../calculateSample";
import { insertSampleProject } from "../insertSampleProject";

const SHEET_SIZE = { widthMm: 5601, heightMm: 2871 };

function createLongName(prefix: string): string {
  return prefix.padEnd(
    MAX_NAME_LENGTH,
    " for the east wing of the Grand Hotel",
  );
}

/** Inserts a calculated project whose names, quantities and prices are at their limits. */
export async function insertSample(database: Database): Promise<void> {
  const materialId = createMaterial(database, {
    name: createLongName("American walnut veneer"),
    thicknessMm: 18.7,
    hasGrain: true,
    color: "#8A6544",
    sheetWidthMm: SHEET_SIZE.widthMm,
    sheetHeightMm: SHEET_SIZE.heightMm,
    price: MAX_PRICE,
    priceUnit: "sheet",
  });
  const bandId = createEdgeBandType(database, {
    name: createLongName("American walnut lipping"),
    thicknessMm: 2.5,
    widthMm: 23,
    rollLengthM: 10_000,
    pricePerM: MAX_PRICE,
  });
  const itemId = addStockItem(database, {
    ...SHEET_SIZE,
    materialId,
    kind: "sheet",
    count: MAX_QUANTITY,
    grainAlongWidth: true,
    locationId: addLocation(database, {
      zone: createLongName("Warehouse"),
      rack: createLongName("Rack"),
      shelf: createLongName("Shelf"),
    }),
  });
  const projectId = insertSampleProject(database, {
    settings: { name: createLongName("Panelling"), cutCostPerM: MAX_PRICE },
    partDefaults: {
      materialId,
      grainLocked: true,
      edgeTop: bandId,
      edgeLeft: bandId,
    },
    parts: [
      [createLongName("Wall panel"), 1237, 2551, MAX_QUANTITY],
      [createLongName("Cover strip"), 283, 1111, MAX_QUANTITY],
      [createLongName("Ceiling"), 9999, 9999, 2],
    ],
  });
  pickStockItems(database, projectId, new Set([itemId]));
  await calculateSample(database, projectId);
  reserveStock(database, projectId);
}
