import { router, useLocalSearchParams } from "expo-router";

export const PROJECT_TABS = ["parts", "sheets", "settings"] as const;
export type ProjectTab = (typeof PROJECT_TABS)[number];

export function isProjectTab(name: string): name is ProjectTab {
  return PROJECT_TABS.some((tab) => tab === name);
}

export function openProject(projectId: string): void {
  // Back leads to the project list, also from a copy of the open project.
  if (router.canDismiss()) router.dismissAll();
  router.push(`/projects/${projectId}/parts`);
}

/** Reads the parameter of a route under /projects/[projectId]. */
export function useProjectId(): string {
  return useLocalSearchParams<{ projectId: string }>().projectId;
}
