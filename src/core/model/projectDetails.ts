import type { Catalog } from "./catalog";
import type { Project, ProjectSheet } from "./project";
import type { ResolvedPart } from "./resolvedPart";

export interface ProjectDetails {
  project: Project;
  parts: ResolvedPart[];
  sheets: ProjectSheet[];
  /** Includes archived entries. For a cut project, its catalog snapshot. */
  catalog: Catalog;
}
