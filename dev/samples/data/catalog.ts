import type { Database } from "@/db/database";
import { getCatalog } from "@/db/repositories/catalog";
import { removeCatalogEntry } from "@/db/repositories/catalogArchive";
import { createMaterial } from "@/db/repositories/catalogWrites";
import { addProjectSheet } from "@/db/repositories/projectSheets";
import { setSamplePrices } from "../setSamplePrices";
import { insertSample as insertKitchen } from "./kitchen";

/** Inserts the kitchen with prices, several sheet sizes and an archived material. */
export function insertSample(database: Database): void {
  const projectId = insertKitchen(database);
  setSamplePrices(database);
  const { materials } = getCatalog(database);

  const walnutId = createMaterial(database, {
    ...materials[0],
    name: "Walnut chipboard",
    color: "#8A6544",
    hasGrain: true,
  });
  const sheets = [
    { materialId: "oak-chipboard", widthMm: 2800, heightMm: 2070, count: 1 },
    { materialId: "oak-chipboard", widthMm: 1400, heightMm: 1030, count: 12 },
    { materialId: walnutId, widthMm: 2440, heightMm: 1220, count: null },
  ];
  for (const sheet of sheets) {
    addProjectSheet(database, projectId, {
      ...sheet,
      stockItemId: null,
      grainAlongWidth: true,
    });
  }
  removeCatalogEntry(database, "materials", walnutId);
}
