import { eq } from "drizzle-orm";
import type { Project } from "@/core/model/project";
import type { Database } from "@/db/database";
import { layoutOptions, projects } from "@/db/schema";
import { getEditableProject } from "./projectDetails";
import { releaseStock } from "./reservations";
import { detachSavedRemnants } from "./savedRemnants";

/** Writes `changes` without validation and sets `updatedAt`. */
export function updateProjectRow(
  { orm }: Database,
  projectId: string,
  changes: Partial<Project>,
): void {
  orm
    .update(projects)
    .set({ ...changes, updatedAt: Date.now() })
    .where(eq(projects.id, projectId))
    .run();
}

/**
 * Ends the links between the inventory and the selected layout: reservations
 * are released, and saved remnants become ordinary stock.
 */
export function unlinkStock(database: Database, projectId: string): void {
  database.runTransaction(() => {
    releaseStock(database, projectId);
    detachSavedRemnants(database, projectId);
  });
}

/**
 * Returns the project to draft. Every write that changes geometry calls this in
 * its own transaction. Throws if the project is marked as cut.
 */
export function discardLayouts(database: Database, projectId: string): void {
  database.runTransaction(() => {
    getEditableProject(database, projectId);
    unlinkStock(database, projectId);
    database.orm
      .delete(layoutOptions)
      .where(eq(layoutOptions.projectId, projectId))
      .run();
    updateProjectRow(database, projectId, {
      status: "draft",
      selectedOptionIndex: null,
    });
  });
}
