import type { Project } from "@/core/model/project";
import { formatCount } from "@/core/units/formatNumber";
import type { Database } from "@/db/database";
import { runAndRollBack } from "@/db/repositories/dryRun";
import { confirmLayoutChange } from "@/features/projects/confirmLayoutChange";
import type { Confirmation } from "@/lib/confirmationStore";

function createWarning(projects: Project[]): Confirmation {
  const projectLines = projects.map(({ name, status }) =>
    status === "edited" ? `• ${name}, with your manual edits` : `• ${name}`,
  );
  return {
    title: "Discard the layouts?",
    message: [
      `This change discards the calculated layouts of ${formatCount(projects.length, "project")}:`,
      projectLines.join("\n"),
      "You can calculate again afterwards.",
    ].join("\n\n"),
    confirmLabel: "Discard layouts",
  };
}

/**
 * Runs `update`, which returns the projects whose layouts it discards, after a
 * warning that names them. A refused update throws before any warning shows.
 */
export async function confirmCatalogUpdate(
  database: Database,
  update: () => Project[],
): Promise<void> {
  const affectedProjects = runAndRollBack(database, update);
  await confirmLayoutChange(database, {
    projectIds: affectedProjects.map((project) => project.id),
    confirmation:
      affectedProjects.length > 0 ? createWarning(affectedProjects) : null,
    write: update,
  });
}
