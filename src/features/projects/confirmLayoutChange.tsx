import type { Database } from "@/db/database";
import { listRemovableRemnants } from "@/db/repositories/savedRemnants";
import { deleteStockItems } from "@/db/repositories/stockItems";
import { confirmRemnantsToRemove } from "@/features/inventory/remnantDialogs";
import type { Confirmation } from "@/lib/confirmationStore";

interface LayoutChange<Result> {
  /** The projects whose selected layout `write` discards or replaces. */
  projectIds: string[];
  /** Null when the change itself needs no question. */
  confirmation: Confirmation | null;
  write(): Result;
}

const REMNANTS_CONFIRMATION: Confirmation = {
  title: "Remove the saved remnants?",
  message: "You are replacing their layout.",
  confirmLabel: "Continue",
  isDestructive: false,
};

/**
 * The one path of every write that discards, edits, switches or deletes a
 * layout. It offers to remove the remnants that were saved from an uncut one.
 * Throws `MutationCancelledError` if the user declines.
 */
export async function confirmLayoutChange<Result>(
  database: Database,
  { projectIds, confirmation, write }: LayoutChange<Result>,
): Promise<Result> {
  const remnants = listRemovableRemnants(database, projectIds);
  if (!confirmation && remnants.length === 0) {
    return database.runTransaction(write);
  }
  const removedIds = await confirmRemnantsToRemove(
    { isDestructive: true, ...(confirmation ?? REMNANTS_CONFIRMATION) },
    remnants,
  );
  return database.runTransaction(() => {
    deleteStockItems(database, removedIds);
    return write();
  });
}
