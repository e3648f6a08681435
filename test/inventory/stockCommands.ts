import type { Layout } from "@/core/model/layout";
import { UserError } from "@/core/model/UserError";
import type { Database } from "@/db/database";
import { markAsCut, undoMarkAsCut } from "@/db/repositories/cutProjects";
import {
  saveCalculatedLayouts,
  saveEditedLayout,
  selectLayoutOption,
} from "@/db/repositories/layoutWrites";
import { pickStockItems } from "@/db/repositories/projectSheets";
import { deleteProject, updateCutSettings } from "@/db/repositories/projects";
import { saveRemnants } from "@/db/repositories/remnantWrites";
import { releaseStock, reserveStock } from "@/db/repositories/reservations";
import { listSavedRemnants } from "@/db/repositories/savedRemnants";
import {
  deleteStockItems,
  updateStockItem,
} from "@/db/repositories/stockItems";
import { insertProject } from "../database";
import {
  listSelectedSheets,
  type ModelItem,
  type ModelProject,
  type ModelSheet,
  type StockModel,
} from "./StockModel";
import {
  buildLayoutOnStock,
  buildStockInput,
  insertStockItem,
  STRIP_WIDTH_MM,
} from "./stock";

interface CommandContext {
  database: Database;
  model: StockModel;
  project: ModelProject;
  /** Undefined while the inventory is empty. */
  item: ModelItem | undefined;
  /** From 1 to 4. */
  count: number;
}

/** Runs `write` twice, as a double tap would, or expects it to be refused. */
function attemptWrite(isAllowed: boolean, write: () => void): boolean {
  if (isAllowed) {
    write();
    write();
  } else {
    expect(write).toThrow(UserError);
  }
  return isAllowed;
}

function hasEditableLayout(project: ModelProject): boolean {
  return !project.isCut && project.options.length > 0;
}

function listModelSheets({ sheets }: Layout): ModelSheet[] {
  return sheets.map(({ stockItemId, widthMm }) => ({
    itemId: String(stockItemId),
    widthMm,
  }));
}

export function insertModelProject(database: Database): ModelProject {
  const id = insertProject(database);
  return {
    id,
    options: [],
    selectedIndex: 0,
    isCut: false,
    reservedSheets: [],
  };
}

/** Each command changes the database through a repository, and the model directly. */
export const STOCK_COMMANDS = {
  addItem({ database, model, count }) {
    const kind = count === 1 ? "remnant" : "sheet";
    const id = insertStockItem(database, { kind, count });
    model.items.set(id, {
      id,
      kind,
      widthMm: 2800,
      totalCount: count,
      source: null,
    });
  },

  editItem({ database, model, item, count }) {
    if (!item) return;
    const { id, kind } = item;
    const widthMm = item.widthMm - (count % 2);
    const input = buildStockInput({ kind, widthMm, count });
    const isAllowed =
      model.countOnHand(id) > 0 && count >= model.countReserved(id);
    if (!attemptWrite(isAllowed, () => updateStockItem(database, id, input)))
      return;
    item.widthMm = widthMm;
    item.totalCount = count + model.countUsed(id);
  },

  deleteItem({ database, model, item }) {
    if (!item) return;
    attemptWrite(true, () => deleteStockItems(database, [item.id]));
    item.totalCount = model.countUsed(item.id);
    if (item.totalCount === 0) model.items.delete(item.id);
    for (const project of model.projects) {
      project.reservedSheets = project.reservedSheets.filter(
        ({ itemId }) => itemId !== item.id,
      );
    }
  },

  calculateLayouts({ database, model, project, item, count }) {
    const itemIds = new Set(item ? [item.id] : []);
    const pickItem = () => pickStockItems(database, project.id, itemIds);
    if (!attemptWrite(!project.isCut, pickItem)) return;
    const layouts = [count, 1].map((sheetCount) =>
      buildLayoutOnStock(database, project.id, sheetCount),
    );
    saveCalculatedLayouts(database, project.id, layouts);
    model.unlinkStock(project);
    project.options = layouts.map(listModelSheets);
    project.selectedIndex = 0;
    for (const sheet of listSelectedSheets(project)) {
      expect(model.isAvailable(project, sheet)).toBe(true);
    }
  },

  discardLayouts({ database, model, project, count }) {
    const changeKerf = () =>
      updateCutSettings(database, project.id, { kerfMm: count });
    if (!attemptWrite(!project.isCut, changeKerf)) return;
    model.unlinkStock(project);
    project.options = [];
  },

  selectOption({ database, model, project, count }) {
    const index = count % 2;
    const select = () => selectLayoutOption(database, project.id, index);
    if (!attemptWrite(hasEditableLayout(project), select)) return;
    if (index !== project.selectedIndex) model.unlinkStock(project);
    project.selectedIndex = index;
  },

  editLayout({ database, model, project, count }) {
    const layout = buildLayoutOnStock(database, project.id, count);
    const save = () => saveEditedLayout(database, project.id, layout);
    if (!attemptWrite(hasEditableLayout(project), save)) return;
    const hadReservations = project.reservedSheets.length > 0;
    model.unlinkStock(project);
    project.options[project.selectedIndex] = listModelSheets(layout);
    project.reservedSheets = listSelectedSheets(project).filter(
      (sheet) => hadReservations && model.isAvailable(project, sheet),
    );
  },

  reserveStock({ database, model, project }) {
    const sheets = listSelectedSheets(project);
    const isAllowed =
      hasEditableLayout(project) &&
      sheets.every((sheet) => model.isAvailable(project, sheet));
    if (attemptWrite(isAllowed, () => reserveStock(database, project.id))) {
      project.reservedSheets = sheets;
    }
  },

  releaseStock({ database, project }) {
    attemptWrite(true, () => releaseStock(database, project.id));
    project.reservedSheets = [];
  },

  saveRemnants({ database, model, project }) {
    const save = () => saveRemnants(database, project.id);
    if (!attemptWrite(project.options.length > 0, save)) return;
    const savedNumbers = model
      .listSavedRemnants(project)
      .map((item) => item.source?.remnantNumber);
    const rows = listSavedRemnants(database, project.id);
    for (const [index, sheet] of listSelectedSheets(project).entries()) {
      if (savedNumbers.includes(index + 1)) continue;
      const { id } = rows[index];
      model.items.set(id, {
        id,
        kind: "remnant",
        widthMm: sheet.widthMm - STRIP_WIDTH_MM,
        totalCount: 1,
        source: { project, remnantNumber: index + 1 },
      });
    }
  },

  markAsCut({ database, model, project }) {
    const isStockReady = listSelectedSheets(project).every(
      (sheet) =>
        model.isAvailable(project, sheet) && !model.isPendingCut(sheet.itemId),
    );
    const isAllowed =
      project.isCut || (hasEditableLayout(project) && isStockReady);
    if (!attemptWrite(isAllowed, () => markAsCut(database, project.id, 10)))
      return;
    project.isCut = true;
    project.reservedSheets = [];
  },

  undoMarkAsCut({ database, model, project }) {
    const hasAllocatedRemnant = model
      .listSavedRemnants(project)
      .some(({ id }) => model.countUsed(id) + model.countReserved(id) > 0);
    const isAllowed = !(project.isCut && hasAllocatedRemnant);
    if (attemptWrite(isAllowed, () => undoMarkAsCut(database, project.id))) {
      project.isCut = false;
    }
  },

  replaceProject({ database, model, project }) {
    attemptWrite(true, () => deleteProject(database, project.id));
    model.unlinkStock(project);
    model.deletedProjects.push(project);
    model.projects[model.projects.indexOf(project)] =
      insertModelProject(database);
  },
} satisfies Record<string, (context: CommandContext) => void>;
