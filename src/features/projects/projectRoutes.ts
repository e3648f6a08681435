import { router, useLocalSearchParams } from "expo-router";

export function openProject(projectId: string): void {
  // An open editor would treat the link as a tab change and keep its project.
  if (router.canDismiss()) router.dismissAll();
  router.push(`/projects/${projectId}/parts`);
}

/** Reads the parameter of a route under /projects/[projectId]. */
export function useProjectId(): string {
  return useLocalSearchParams<{ projectId: string }>().projectId;
}
