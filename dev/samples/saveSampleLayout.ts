import { listUnplacedParts } from "@/core/calculation/unplacedParts";
import { getRequired } from "@/core/collections";
import { createTrayPiece } from "@/core/editor/tray";
import { listOffcuts } from "@/core/layout/cutTree";
import { deriveCutTree } from "@/core/layout/deriveCutTree";
import type { DraftSheet } from "@/core/layout/draftSheet";
import { DEFAULT_SETTINGS } from "@/core/model/settings";
import type { Database } from "@/db/database";
import { getCalculationInput } from "@/db/repositories/calculationInput";
import { saveCalculatedLayouts } from "@/db/repositories/layoutWrites";
import { getProjectDetails } from "@/db/repositories/projectDetails";

/** The unrotated pieces of one sheet; the first one decides its material. */
export type SampleSheet = [partName: string, xMm: number, yMm: number][];

/** Saves one option with fixed positions, which no change to the optimizer affects. */
export function saveSampleLayout(
  database: Database,
  projectId: string,
  sampleSheets: SampleSheet[],
): void {
  const { minRemnantMm } = DEFAULT_SETTINGS;
  const input = getCalculationInput(
    database,
    getProjectDetails(database, projectId),
    minRemnantMm,
  );
  const partsByName = new Map(input.parts.map((part) => [part.name, part]));
  const stockByMaterial = new Map(
    input.supplies.map((supply) => [supply.materialId, supply]),
  );

  const draftSheets: DraftSheet[] = [];
  for (const pieces of sampleSheets) {
    const { materialId } = getRequired(partsByName, pieces[0][0]);
    const sheet: DraftSheet = {
      ...getRequired(stockByMaterial, materialId),
      placements: [],
    };
    draftSheets.push(sheet);
    for (const [partName, xMm, yMm] of pieces) {
      const { placement } = createTrayPiece(
        draftSheets,
        getRequired(partsByName, partName),
      );
      sheet.placements.push({ ...placement, xMm, yMm });
    }
  }
  const sheets = draftSheets.map((sheet) => {
    const cutTree = deriveCutTree(sheet, input, "vertical");
    return { ...sheet, cutTree, offcuts: listOffcuts(cutTree, minRemnantMm) };
  });
  saveCalculatedLayouts(database, projectId, [
    {
      kerfMm: input.kerfMm,
      minRemnantMm,
      sheets,
      unplacedParts: listUnplacedParts(input, sheets),
    },
  ]);
}
