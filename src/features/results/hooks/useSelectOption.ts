import { selectLayoutOption } from "@/db/repositories/layoutWrites";
import { confirmLayoutChange } from "@/features/projects/confirmLayoutChange";
import { useDatabaseMutation } from "@/lib/databaseHooks";
import { yieldThread } from "@/lib/progressHandler";

export function useSelectOption(projectId: string) {
  return useDatabaseMutation(async (database, optionIndex: number) => {
    // A large layout blocks the thread, so the pending state must be rendered first.
    await yieldThread();
    return confirmLayoutChange(database, {
      projectIds: [projectId],
      confirmation: null,
      write: () => selectLayoutOption(database, projectId, optionIndex),
    });
  });
}
