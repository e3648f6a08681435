import { addPartSet, type PartSetInput } from "@/db/repositories/partSets";
import { useGeometryMutation } from "@/features/projects/hooks/useGeometryMutation";

/** A larger set shows the pending state while it is written. */
const MAX_IMMEDIATE_PART_COUNT = 300;

export function useAddPartSet(projectId: string, partCount: number) {
  return useGeometryMutation(
    projectId,
    (database, partSet: PartSetInput) =>
      addPartSet(database, projectId, partSet),
    { isSlow: partCount > MAX_IMMEDIATE_PART_COUNT },
  );
}
