import { selectLayoutOption } from "@/db/repositories/layoutWrites";
import { confirmLayoutChange } from "@/features/projects/confirmLayoutChange";
import { useDatabaseMutation } from "@/lib/databaseHooks";

export function useSelectOption(projectId: string) {
  return useDatabaseMutation<number>(
    (database, optionIndex) =>
      confirmLayoutChange(database, {
        projectIds: [projectId],
        confirmation: null,
        write: () => selectLayoutOption(database, projectId, optionIndex),
      }),
    { isSlow: true },
  );
}
