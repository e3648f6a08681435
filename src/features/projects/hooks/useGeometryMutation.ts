import type { Database } from "@/db/database";
import { getEditableProject } from "@/db/repositories/projectDetails";
import { countReservedStock } from "@/db/repositories/projectStock";
import { type MutationOptions, useDatabaseMutation } from "@/lib/databaseHooks";
import { confirmLayoutChange } from "../confirmLayoutChange";

/**
 * A mutation for a `write` that discards the layouts of `projectId`. It warns
 * first if there are any; declining calls no `onSuccess` and shows no error.
 */
export function useGeometryMutation<Input = void, Result = void>(
  projectId: string,
  write: (database: Database, input: Input) => Result,
  options?: MutationOptions,
) {
  return useDatabaseMutation(async (database, input: Input) => {
    const { status } = getEditableProject(database, projectId);
    if (status === "draft") return write(database, input);

    const manualEdits = status === "edited" ? " and your manual edits" : "";
    const reservations =
      countReservedStock(database, projectId) > 0
        ? " Your reserved stock is released."
        : "";
    return confirmLayoutChange(database, {
      projectIds: [projectId],
      confirmation: {
        title: "Discard the layouts?",
        message: `This change discards the calculated layouts${manualEdits}.${reservations} You can calculate again afterwards.`,
        confirmLabel: "Discard layouts",
      },
      write: () => write(database, input),
    });
  }, options);
}
