import { formatPartName } from "@/core/model/displayNames";
import type { PartInput } from "@/core/model/part";
import type { Project } from "@/core/model/project";
import type { ResolvedPart } from "@/core/model/resolvedPart";
import { renamePart } from "@/db/repositories/partNames";
import { addParts, deleteParts, updateParts } from "@/db/repositories/parts";
import { confirmLayoutChange } from "@/features/projects/confirmLayoutChange";
import { useGeometryMutation } from "@/features/projects/hooks/useGeometryMutation";
import { useDatabaseMutation } from "@/lib/databaseHooks";

type EditedPart = PartInput & { id: string };

const DELETION_MESSAGES: Record<Project["status"], string> = {
  draft: "The part is removed from this project.",
  calculated: "This also discards the calculated layouts.",
  edited: "This also discards the calculated layouts and your manual edits.",
};

export function useAddParts(projectId: string) {
  return useGeometryMutation(projectId, (database, parts: PartInput[]) =>
    addParts(database, projectId, parts),
  );
}

export function useUpdatePart(projectId: string) {
  return useGeometryMutation(projectId, (database, part: EditedPart) =>
    updateParts(database, projectId, [part]),
  );
}

export function useRenamePart(projectId: string) {
  return useDatabaseMutation((database, part: EditedPart) =>
    renamePart(database, projectId, part),
  );
}

export function useDeletePart(project: Project) {
  return useDatabaseMutation((database, part: ResolvedPart) =>
    confirmLayoutChange(database, {
      projectIds: [project.id],
      confirmation: {
        title: `Delete “${formatPartName(part)}”?`,
        message: DELETION_MESSAGES[project.status],
        confirmLabel: "Delete part",
      },
      write: () => deleteParts(database, project.id, [part.id]),
    }),
  );
}
