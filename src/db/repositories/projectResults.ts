import type {
  LayoutOption,
  LayoutOptionSummary,
} from "@/core/model/layoutOption";
import type { ProjectDetails } from "@/core/model/projectDetails";
import type { Database } from "@/db/database";
import { findLayoutOption, listLayoutOptionSummaries } from "./layoutReads";
import { findProjectDetails } from "./projectDetails";

export interface ProjectResults {
  details: ProjectDetails;
  summaries: LayoutOptionSummary[];
  /** The selected option; null for a draft. */
  option: LayoutOption | null;
}

/** Reads parts and layout together, so that every placement's part is present. */
export function findProjectResults(
  database: Database,
  projectId: string,
): ProjectResults | null {
  const details = findProjectDetails(database, projectId);
  if (!details) return null;
  const optionIndex = details.project.selectedOptionIndex;
  return {
    details,
    summaries: listLayoutOptionSummaries(database, projectId),
    option:
      optionIndex === null
        ? null
        : findLayoutOption(database, projectId, optionIndex),
  };
}
