import type { Layout } from "@/core/model/layout";
import { saveCalculatedLayouts } from "@/db/repositories/layoutWrites";
import { confirmLayoutChange } from "@/features/projects/confirmLayoutChange";
import { useDatabaseMutation } from "@/lib/databaseHooks";

export function useSaveLayouts(projectId: string) {
  return useDatabaseMutation((database, layouts: Layout[]) =>
    confirmLayoutChange(database, {
      projectIds: [projectId],
      confirmation: null,
      write: () => saveCalculatedLayouts(database, projectId, layouts),
    }),
  );
}
