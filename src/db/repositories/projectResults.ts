import type {
  LayoutOption,
  LayoutOptionSummary,
} from "@/core/model/layoutOption";
import type { ProjectDetails } from "@/core/model/projectDetails";
import type { Database } from "@/db/database";
import { findLayoutOption, listLayoutOptionSummaries } from "./layoutReads";
import { findProjectDetails } from "./projectDetails";
import { getLayoutStock, type ProjectStock } from "./projectStock";

export interface ProjectResults {
  details: ProjectDetails;
  summaries: LayoutOptionSummary[];
  /** The selected option, unless another is previewed; null for a draft. */
  option: LayoutOption | null;
}

/** Reads parts and layout together, so that every placement's part is present. */
export function findProjectResults(
  database: Database,
  projectId: string,
  previewIndex: number | null = null,
): ProjectResults | null {
  const details = findProjectDetails(database, projectId);
  if (!details) return null;
  const optionIndex = previewIndex ?? details.project.selectedOptionIndex;
  return {
    details,
    summaries: listLayoutOptionSummaries(database, projectId),
    option:
      optionIndex === null
        ? null
        : findLayoutOption(database, projectId, optionIndex),
  };
}

export interface ResultsWithStock extends ProjectResults {
  stock: ProjectStock;
}

export function findResultsWithStock(
  database: Database,
  projectId: string,
  previewIndex: number | null,
): ResultsWithStock | null {
  const results = findProjectResults(database, projectId, previewIndex);
  if (!results) return null;
  const { details, option } = results;
  const stock = getLayoutStock(database, details.project, option?.sheets ?? []);
  return { ...results, stock };
}
