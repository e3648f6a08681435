import { addPartSet, type PartSetInput } from "@/db/repositories/partSets";
import { useGeometryMutation } from "@/features/projects/hooks/useGeometryMutation";

export function useAddPartSet(projectId: string) {
  return useGeometryMutation(
    projectId,
    (database, partSet: PartSetInput) =>
      addPartSet(database, projectId, partSet),
    { isSlow: true },
  );
}
