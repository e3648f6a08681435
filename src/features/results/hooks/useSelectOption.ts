import { selectLayoutOption } from "@/db/repositories/layoutWrites";
import { confirmLayoutChange } from "@/features/projects/confirmLayoutChange";
import { useDatabaseMutation } from "@/lib/databaseHooks";

export function useSelectOption(projectId: string) {
  return useDatabaseMutation(
    (database, optionIndex: number) =>
      confirmLayoutChange(database, {
        projectIds: [projectId],
        confirmation: null,
        write: () => selectLayoutOption(database, projectId, optionIndex),
      }),
    { isDeferred: true },
  );
}
