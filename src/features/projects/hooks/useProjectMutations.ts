import type { CutSettings, Project } from "@/core/model/project";
import {
  createProject,
  deleteProject,
  duplicateProject,
  renameProject,
  setCutCost,
  updateCutSettings,
} from "@/db/repositories/projects";
import { useDatabaseMutation } from "@/lib/databaseHooks";
import { useSettingsStore } from "@/lib/settingsStore";
import { confirmLayoutChange } from "../confirmLayoutChange";
import { useGeometryMutation } from "./useGeometryMutation";

export function useCreateProject() {
  const kerfMm = useSettingsStore((settings) => settings.defaultKerfMm);
  const cutMode = useSettingsStore((settings) => settings.defaultCutMode);
  return useDatabaseMutation(
    (database) => createProject(database, { kerfMm, cutMode }),
    { leavesScreen: true },
  );
}

export function useDuplicateProject() {
  return useDatabaseMutation(duplicateProject);
}

export function useRenameProject() {
  return useDatabaseMutation(
    (database, { id, name }: Pick<Project, "id" | "name">) =>
      renameProject(database, id, name),
  );
}

export function useDeleteProject() {
  return useDatabaseMutation((database, project: Project) =>
    confirmLayoutChange(database, {
      projectIds: [project.id],
      confirmation: {
        title: `Delete “${project.name}”?`,
        message: "Its parts and layouts are deleted too. This can’t be undone.",
        confirmLabel: "Delete project",
      },
      write: () => deleteProject(database, project.id),
    }),
  );
}

export function useUpdateCutSettings(projectId: string) {
  return useGeometryMutation(
    projectId,
    (database, changes: Partial<CutSettings>) =>
      updateCutSettings(database, projectId, changes),
  );
}

export function useSetCutCost(projectId: string) {
  return useDatabaseMutation((database, cutCostPerM: number) =>
    setCutCost(database, projectId, cutCostPerM),
  );
}
