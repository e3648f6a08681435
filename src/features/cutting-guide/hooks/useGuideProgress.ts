import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { GuidePosition } from "@/core/layout/guidePosition";
import {
  getGuideProgress,
  saveGuideProgress,
} from "@/db/repositories/guideProgress";
import { useDatabase } from "@/lib/databaseHooks";
import { yieldThread } from "@/lib/scheduling";
import { showToast } from "@/lib/toastStore";

function getQueryKey(optionId: string) {
  return ["guideProgress", optionId];
}

/** Use this rather than a loaded option's `guideProgress`, which a save does not refresh. */
export function useGuideProgress(optionId: string): GuidePosition {
  const database = useDatabase();
  const readProgress = () => getGuideProgress(database, optionId);
  return useQuery({
    queryKey: getQueryKey(optionId),
    queryFn: readProgress,
    initialData: readProgress,
  }).data;
}

/** Unlike `useDatabaseMutation`, this does not refetch the layout after each step. */
export function useSaveGuideProgress(optionId: string) {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(position: GuidePosition) {
      // The step is rendered before the write blocks the thread.
      await yieldThread();
      saveGuideProgress(database, optionId, position);
    },
    onSuccess: (_, position) => {
      queryClient.setQueryData(getQueryKey(optionId), position);
    },
    onError: () =>
      showToast({
        message: "Couldn’t save your progress. Note the step before you close.",
        isError: true,
      }),
  });
}
