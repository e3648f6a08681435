import type { Database } from "@/db/database";
import {
  type Confirmation,
  requestConfirmation,
} from "@/lib/confirmationStore";
import { MutationCancelledError } from "@/lib/queryClient";

interface LayoutChange<Result> {
  /** The projects whose selected layout `write` discards or replaces. */
  projectIds: string[];
  /** Null when the change itself needs no question. */
  confirmation: Confirmation | null;
  write(): Result;
}

/**
 * The one path of every write that discards, edits, switches or deletes a
 * layout. Throws `MutationCancelledError` if the user declines.
 */
export async function confirmLayoutChange<Result>(
  database: Database,
  { confirmation, write }: LayoutChange<Result>,
): Promise<Result> {
  if (
    confirmation &&
    !(await requestConfirmation({ isDestructive: true, ...confirmation }))
  ) {
    throw new MutationCancelledError();
  }
  return database.runTransaction(write);
}
