import { startCalculation } from "@/core/calculation/calculateLayouts";
import { DEFAULT_SETTINGS } from "@/core/model/settings";
import type { Database } from "@/db/database";
import { getCalculationInput } from "@/db/repositories/calculationInput";
import { saveCalculatedLayouts } from "@/db/repositories/layoutWrites";
import { getProjectDetails } from "@/db/repositories/projectDetails";
import { createInlineWorkers } from "../inlineWorkers";

/** Calculates and saves a project's layouts, briefly enough for a page load. */
export async function calculateSample(
  database: Database,
  projectId: string,
  timeoutMs = 300,
): Promise<void> {
  const input = getCalculationInput(
    database,
    getProjectDetails(database, projectId),
    DEFAULT_SETTINGS.minRemnantMm,
  );
  const { layouts } = startCalculation(input, createInlineWorkers(), {
    timeoutMs,
  });
  saveCalculatedLayouts(database, projectId, await layouts);
}
