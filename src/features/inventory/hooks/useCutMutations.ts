import { canCut } from "@/core/inventory/stockRequirements";
import { formatRequiredStock } from "@/core/inventory/stockText";
import {
  findAllocatedRemnant,
  markAsCut,
  undoMarkAsCut,
  willUndoDiscardLayouts,
} from "@/db/repositories/cutProjects";
import { getProject } from "@/db/repositories/projectDetails";
import {
  getProjectStock,
  type ProjectStock,
} from "@/db/repositories/projectStock";
import { saveRemnants } from "@/db/repositories/remnantWrites";
import { listSavedRemnants } from "@/db/repositories/savedRemnants";
import { deleteStockItems } from "@/db/repositories/stockItems";
import type { Confirmation } from "@/lib/confirmationStore";
import { useDatabaseMutation } from "@/lib/databaseHooks";
import { MutationCancelledError } from "@/lib/queryClient";
import { useSettingsStore } from "@/lib/settingsStore";
import { showStockConflict, showUndoConflict } from "../conflictDialogs";
import {
  confirmRemnantsToRemove,
  confirmRemnantsToSave,
} from "../remnantDialogs";

function createCutConfirmation({ requirements }: ProjectStock): Confirmation {
  return {
    title: "Mark as cut?",
    message:
      requirements.length > 0
        ? `This takes ${formatRequiredStock(requirements)} out of your inventory. The project then becomes read-only.`
        : "This makes the project read-only, with today’s prices.",
    confirmLabel: "Mark as cut",
  };
}

function createUndoConfirmation(
  { requirements, savedRemnants }: ProjectStock,
  discardsLayouts: boolean,
): Confirmation {
  const sentences = ["You can then edit the project again."];
  if (requirements.length > 0) {
    sentences.unshift(
      `This returns ${formatRequiredStock(requirements)} to your inventory.`,
    );
  }
  if (discardsLayouts) {
    sentences.push(
      "Its layouts are discarded, because a band thickness or a material’s grain has changed since the cut.",
    );
  } else if (savedRemnants.length > 0) {
    sentences.push("Its saved remnants go back to “Not cut yet”.");
  }
  return {
    title: "Undo mark as cut?",
    message: sentences.join(" "),
    confirmLabel: "Undo",
    isDestructive: discardsLayouts,
  };
}

/** Offers to save the remnants too, and resolves with all that are saved. */
export function useMarkAsCut(projectId: string) {
  const bandAllowancePct = useSettingsStore((state) => state.bandAllowancePct);
  return useDatabaseMutation(async (database) => {
    const project = getProject(database, projectId);
    if (project.cutAt !== null) return [];
    const stock = getProjectStock(database, projectId);
    if (!stock.requirements.every(canCut)) {
      showStockConflict("Can’t mark as cut", project, stock.requirements);
      throw new MutationCancelledError();
    }
    const remnantNumbers = await confirmRemnantsToSave(
      createCutConfirmation(stock),
      stock.unsavedRemnants,
    );
    database.runTransaction(() => {
      markAsCut(database, projectId, bandAllowancePct);
      saveRemnants(database, projectId, remnantNumbers);
    });
    return listSavedRemnants(database, projectId);
  });
}

export function useUndoMarkAsCut(projectId: string) {
  return useDatabaseMutation(async (database) => {
    const allocatedRemnant = findAllocatedRemnant(database, projectId);
    if (allocatedRemnant) {
      showUndoConflict(allocatedRemnant);
      throw new MutationCancelledError();
    }
    const stock = getProjectStock(database, projectId);
    const discardsLayouts = willUndoDiscardLayouts(database, projectId);
    const removedIds = await confirmRemnantsToRemove(
      createUndoConfirmation(stock, discardsLayouts),
      discardsLayouts ? stock.savedRemnants : [],
    );
    database.runTransaction(() => {
      undoMarkAsCut(database, projectId);
      deleteStockItems(database, removedIds);
    });
  });
}
