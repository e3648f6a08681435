import type { Layout } from "@/core/model/layout";
import { saveCalculatedLayouts } from "@/db/repositories/layoutWrites";
import { confirmLayoutChange } from "@/features/projects/confirmLayoutChange";
import { useDatabaseMutation } from "@/lib/databaseHooks";
import { yieldThread } from "@/lib/scheduling";

export function useSaveLayouts(projectId: string) {
  return useDatabaseMutation(
    async (database, layouts: Layout[]) => {
      // Large layouts block the thread, so "Finishing" must be rendered first.
      // `isSlow` would delay the save for as long as the app is in the background.
      await yieldThread();
      return confirmLayoutChange(database, {
        projectIds: [projectId],
        confirmation: null,
        write: () => saveCalculatedLayouts(database, projectId, layouts),
      });
    },
    { leavesScreen: true },
  );
}
