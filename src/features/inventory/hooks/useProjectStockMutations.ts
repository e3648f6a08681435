import { canReserve } from "@/core/inventory/stockRequirements";
import { getProject } from "@/db/repositories/projectDetails";
import { getProjectStock } from "@/db/repositories/projectStock";
import { saveRemnants } from "@/db/repositories/remnantWrites";
import { releaseStock, reserveStock } from "@/db/repositories/reservations";
import { listSavedRemnants } from "@/db/repositories/savedRemnants";
import { useDatabaseMutation } from "@/lib/databaseHooks";
import { MutationCancelledError } from "@/lib/queryClient";
import { requireConfirmation } from "@/lib/requireConfirmation";
import { showStockConflict } from "../conflictDialogs";
import { confirmRemnantsToSave } from "../remnantDialogs";

export function useReserveStock(projectId: string) {
  return useDatabaseMutation((database) => {
    const conflicts = getProjectStock(database, projectId).requirements.filter(
      (requirement) => !canReserve(requirement),
    );
    if (conflicts.length > 0) {
      const project = getProject(database, projectId);
      showStockConflict("Can’t reserve this stock", project, conflicts);
      throw new MutationCancelledError();
    }
    reserveStock(database, projectId);
  });
}

/** Asks first, since its button replaces "Reserve stock" under a double tap. */
export function useReleaseStock(projectId: string) {
  return useDatabaseMutation(async (database) => {
    await requireConfirmation({
      title: "Release the stock?",
      message: "Other projects can then use these sheets and remnants.",
      confirmLabel: "Release",
    });
    releaseStock(database, projectId);
  });
}

/** Asks which remnants to save, and resolves with all that are saved. */
export function useSaveRemnants(projectId: string) {
  return useDatabaseMutation(async (database) => {
    const isCut = getProject(database, projectId).cutAt !== null;
    const remnantNumbers = await confirmRemnantsToSave(
      {
        title: "Save remnants",
        message: isCut
          ? "They go to “Unassigned location”."
          : "They go to “Unassigned location”, and show “Not cut yet” until you mark this project as cut.",
        confirmLabel: "Save",
      },
      getProjectStock(database, projectId).unsavedRemnants,
    );
    saveRemnants(database, projectId, remnantNumbers);
    return listSavedRemnants(database, projectId);
  });
}
