import { and, eq } from "drizzle-orm";
import { optionalNameSchema } from "@/core/model/fields";
import type { Part } from "@/core/model/part";
import type { Database } from "@/db/database";
import { parts } from "@/db/schema";
import { updateProjectRow } from "./invalidation";
import { getEditableProject } from "./projectDetails";

/** Keeps the project's layouts, since a name changes no geometry. */
export function renamePart(
  database: Database,
  projectId: string,
  { id, name }: Pick<Part, "id" | "name">,
): void {
  database.runTransaction(() => {
    getEditableProject(database, projectId);
    database.orm
      .update(parts)
      .set({ name: optionalNameSchema.parse(name) })
      .where(and(eq(parts.id, id), eq(parts.projectId, projectId)))
      .run();
    updateProjectRow(database, projectId, {});
  });
}
