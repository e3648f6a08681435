import type { Database } from "@/db/database";
import { getCatalog } from "@/db/repositories/catalog";
import { removeCatalogEntry } from "@/db/repositories/catalogArchive";
import {
  createMaterial,
  updateEdgeBandType,
  updateMaterial,
} from "@/db/repositories/catalogWrites";
import { addProjectSheet } from "@/db/repositories/projectSheets";
import { insertSample as insertKitchen } from "./kitchen";

const PRICES_BY_ID = new Map([
  ["white-chipboard", 66.5],
  ["oak-chipboard", 94],
  ["mdf", 57],
  ["plywood", 78],
  ["glass", 29],
  ["mirror", 36],
  ["acrylic", 54],
  ["composite-panel", 86],
  ["abs-1", 0.45],
  ["abs-2", 0.9],
]);

/** Inserts the kitchen with prices, several sheet sizes and an archived material. */
export function insertSample(database: Database): void {
  const projectId = insertKitchen(database);
  const { materials, edgeBandTypes } = getCatalog(database);
  for (const material of materials) {
    const price = PRICES_BY_ID.get(material.id) ?? null;
    updateMaterial(database, material.id, { ...material, price });
  }
  for (const band of edgeBandTypes) {
    const pricePerM = PRICES_BY_ID.get(band.id) ?? null;
    updateEdgeBandType(database, band.id, { ...band, pricePerM });
  }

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
