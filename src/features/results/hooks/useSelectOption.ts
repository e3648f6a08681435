import { useIsMutating } from "@tanstack/react-query";
import { selectLayoutOption } from "@/db/repositories/layoutWrites";
import { confirmLayoutChange } from "@/features/projects/confirmLayoutChange";
import { useDatabaseMutation } from "@/lib/databaseHooks";

const mutationKey = ["selectOption"];

export function useSelectOption(projectId: string) {
  return useDatabaseMutation<number>(
    (database, optionIndex) =>
      confirmLayoutChange(database, {
        projectIds: [projectId],
        confirmation: null,
        write: () => selectLayoutOption(database, projectId, optionIndex),
      }),
    { mutationKey, isSlow: true },
  );
}

export function useIsSelectingOption(): boolean {
  return useIsMutating({ mutationKey }) > 0;
}
