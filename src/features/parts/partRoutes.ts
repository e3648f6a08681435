import { router } from "expo-router";

/** Opens the form for a new part, or for the part `partId`. */
export function openPartForm(projectId: string, partId?: string): void {
  const query = partId === undefined ? "" : `?partId=${partId}`;
  router.navigate(`/projects/${projectId}/part-form${query}`);
}

export function openAddSet(projectId: string): void {
  router.navigate(`/projects/${projectId}/add-set`);
}
