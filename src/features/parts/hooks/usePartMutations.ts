import { useCallback } from "react";
import { formatPartName } from "@/core/model/displayNames";
import type { Part, PartInput } from "@/core/model/part";
import type { ResolvedPart } from "@/core/model/resolvedPart";
import { renamePart } from "@/db/repositories/partNames";
import {
  addParts,
  deleteParts,
  restoreParts,
  updateParts,
} from "@/db/repositories/parts";
import { useGeometryMutation } from "@/features/projects/hooks/useGeometryMutation";
import { useDatabaseMutation } from "@/lib/databaseHooks";
import { showToast } from "@/lib/toastStore";
import { formatPieceCount } from "../formatPieceCount";

type EditedPart = PartInput & { id: string };

export function useAddParts(projectId: string) {
  return useGeometryMutation(projectId, (database, parts: PartInput[]) =>
    addParts(database, projectId, parts),
  );
}

export function useUpdateParts(projectId: string) {
  return useGeometryMutation(projectId, (database, parts: EditedPart[]) =>
    updateParts(database, projectId, parts),
  );
}

export function useRenamePart(projectId: string) {
  return useDatabaseMutation((database, part: EditedPart) =>
    renamePart(database, projectId, part),
  );
}

/** Returns a function that deletes parts and then offers to undo that. */
export function useDeleteParts(projectId: string) {
  const { mutate: runDeletion } = useGeometryMutation(
    projectId,
    (database, parts: Part[]) =>
      deleteParts(
        database,
        projectId,
        parts.map(({ id }) => id),
      ),
  );
  const { mutate: runRestoration } = useGeometryMutation(
    projectId,
    (database, parts: Part[]) => restoreParts(database, projectId, parts),
  );

  return useCallback(
    (parts: ResolvedPart[], onDeleted?: () => void) =>
      runDeletion(parts, {
        onSuccess: () => {
          onDeleted?.();
          showToast({
            message: `Deleted ${parts.length === 1 ? `“${formatPartName(parts[0])}”` : formatPieceCount(parts)}`,
            action: { label: "Undo", onPress: () => runRestoration(parts) },
          });
        },
      }),
    [runDeletion, runRestoration],
  );
}
