import { replaceAllData } from "@/db/repositories/backupData";
import * as catalogArchive from "@/db/repositories/catalogArchive";
import * as catalogWrites from "@/db/repositories/catalogWrites";
import { markAsCut, undoMarkAsCut } from "@/db/repositories/cutProjects";
import { runAndRollBack } from "@/db/repositories/dryRun";
import { saveGuideProgress } from "@/db/repositories/guideProgress";
import * as invalidation from "@/db/repositories/invalidation";
import * as layouts from "@/db/repositories/layoutWrites";
import * as locations from "@/db/repositories/locations";
import { renamePart } from "@/db/repositories/partNames";
import { addPartSet } from "@/db/repositories/partSets";
import * as parts from "@/db/repositories/parts";
import * as sheets from "@/db/repositories/projectSheets";
import { getProjectStock } from "@/db/repositories/projectStock";
import * as projects from "@/db/repositories/projects";
import { saveRemnants } from "@/db/repositories/remnantWrites";
import * as reservations from "@/db/repositories/reservations";
import * as savedRemnants from "@/db/repositories/savedRemnants";
import * as stock from "@/db/repositories/stockItems";
import { buildPartInput } from "../database";
import type { WriteContext } from "./writeContext";

/** One call of each repository write, by the name of its export. */
export const WRITE_CASES: Record<string, (context: WriteContext) => unknown> = {
  createProject: ({ database }) => projects.createProject(database),
  duplicateProject: ({ database, projectId }) =>
    projects.duplicateProject(database, projectId),
  renameProject: ({ database, projectId }) =>
    projects.renameProject(database, projectId, "Hall"),
  setCutCost: ({ database, projectId }) =>
    projects.setCutCost(database, projectId, 2),
  updateCutSettings: ({ database, projectId }) =>
    projects.updateCutSettings(database, projectId, {
      deductBandThickness: true,
    }),
  deleteProject: ({ database, projectId }) =>
    projects.deleteProject(database, projectId),
  updateProjectRow: ({ database, projectId }) =>
    invalidation.updateProjectRow(database, projectId, { name: "Hall" }),

  addParts: ({ database, projectId }) =>
    parts.addParts(database, projectId, [buildPartInput()]),
  updateParts: ({ database, projectId, part }) =>
    parts.updateParts(database, projectId, [{ ...part, materialId: "mdf" }]),
  deleteParts: ({ database, projectId, part }) =>
    parts.deleteParts(database, projectId, [part.id]),
  restoreParts: ({ database, projectId, part }) =>
    parts.restoreParts(database, projectId, [
      { ...part, id: "deleted", projectId },
    ]),
  addPartSet: ({ database, projectId, part, material, archivedBand }) =>
    addPartSet(database, projectId, {
      parts: [part],
      newEntries: { materials: [material], edgeBandTypes: [archivedBand] },
    }),
  renamePart: ({ database, projectId, part }) =>
    renamePart(database, projectId, { id: part.id, name: "Side" }),

  addProjectSheet: ({ database, draftProjectId, sheet }) =>
    sheets.addProjectSheet(database, draftProjectId, {
      ...sheet,
      materialId: "mdf",
    }),
  updateProjectSheet: ({ database, projectId, sheet }) =>
    sheets.updateProjectSheet(database, projectId, sheet.id, sheet),
  deleteProjectSheet: ({ database, projectId, sheet }) =>
    sheets.deleteProjectSheet(database, projectId, sheet.id),
  pickStockItems: ({ database, projectId, reservedItem }) =>
    sheets.pickStockItems(database, projectId, new Set([reservedItem.id])),
  addAutomaticSheets: ({ database, projectId }) =>
    sheets.addAutomaticSheets(database, projectId, ["mdf", "glass"]),
  deleteUnusedAutomaticSheets: ({ database, draftProjectId }) =>
    sheets.deleteUnusedAutomaticSheets(database, draftProjectId),

  saveCalculatedLayouts: ({ database, projectId, option }) =>
    layouts.saveCalculatedLayouts(database, projectId, [option, option]),
  saveEditedLayout: ({ database, projectId, option }) =>
    layouts.saveEditedLayout(database, projectId, option),
  selectLayoutOption: ({ database, projectId }) =>
    layouts.selectLayoutOption(database, projectId, 0),
  insertLayoutOption: ({ database, projectId, option }) =>
    layouts.insertLayoutOption(database, { ...option, projectId, id: "new" }),
  discardLayouts: ({ database, projectId }) =>
    invalidation.discardLayouts(database, projectId),
  saveGuideProgress: ({ database, option }) =>
    saveGuideProgress(database, option.id, { sheetIndex: 0, stepIndex: 1 }),

  createMaterial: ({ database, material }) =>
    catalogWrites.createMaterial(database, material),
  updateMaterial: ({ database, material }) =>
    catalogWrites.updateMaterial(database, material.id, {
      ...material,
      thicknessMm: 12,
      hasGrain: false,
    }),
  createEdgeBandType: ({ database, archivedBand }) =>
    catalogWrites.createEdgeBandType(database, archivedBand),
  updateEdgeBandType: ({ database, archivedBand }) =>
    catalogWrites.updateEdgeBandType(database, archivedBand.id, {
      ...archivedBand,
      thicknessMm: 3,
    }),
  removeCatalogEntry: ({ database, material }) =>
    catalogArchive.removeCatalogEntry(database, "materials", material.id),
  restoreCatalogEntry: ({ database, archivedBand: { id } }) =>
    catalogArchive.restoreCatalogEntry(database, "edgeBandTypes", id),

  addLocation: ({ database }) =>
    locations.addLocation(database, { zone: "Yard", rack: "B", shelf: "2" }),
  renameLocation: ({ database, zone }) =>
    locations.renameLocation(database, zone, "Yard"),
  deleteLocation: ({ database, zone }) =>
    locations.deleteLocation(database, zone),
  addStockItem: ({ database, reservedItem }) =>
    stock.addStockItem(database, { ...reservedItem, kind: "remnant" }),
  updateStockItem: ({ database, reservedItem: item }) =>
    stock.updateStockItem(database, item.id, { ...item, count: 9 }),
  moveStockItems: ({ database, reservedItem }) =>
    stock.moveStockItems(database, [reservedItem.id], null),
  deleteStockItems: ({ database, reservedItem }) =>
    stock.deleteStockItems(database, [reservedItem.id]),

  reserveStock: ({ database, projectId }) =>
    reservations.reserveStock(database, projectId),
  reserveAvailableStock: ({ database, projectId }) =>
    reservations.reserveAvailableStock(database, projectId),
  allocateStock({ database, projectId }) {
    const { requirements } = getProjectStock(database, projectId);
    reservations.allocateStock(database, projectId, requirements, "used");
  },
  releaseStock: ({ database, projectId }) =>
    reservations.releaseStock(database, projectId),
  unlinkStock: ({ database, projectId }) =>
    invalidation.unlinkStock(database, projectId),
  saveRemnants: ({ database, editedProjectId }) =>
    saveRemnants(database, editedProjectId),
  detachSavedRemnants: ({ database, projectId }) =>
    savedRemnants.detachSavedRemnants(database, projectId),
  setRemnantsPendingCut: ({ database, projectId }) =>
    savedRemnants.setRemnantsPendingCut(database, projectId, false),
  markAsCut: ({ database, projectId }) => markAsCut(database, projectId, 10),
  undoMarkAsCut: ({ database, cutProjectId }) =>
    undoMarkAsCut(database, cutProjectId),

  runAndRollBack: ({ database, projectId }) =>
    runAndRollBack(database, () => projects.deleteProject(database, projectId)),
  replaceAllData: ({ database, data }) =>
    replaceAllData(database, { ...data, reservations: [] }),
};
