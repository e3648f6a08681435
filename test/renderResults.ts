import type { UnplacedPart } from "@/core/model/layout";
import type { PartInput } from "@/core/model/part";
import type { Settings } from "@/core/model/settings";
import { saveCalculatedLayouts } from "@/db/repositories/layoutWrites";
import { listParts } from "@/db/repositories/projectDetails";
import { materials } from "@/db/schema";
import { buildLayout, buildLayoutSheet, buildPlacement } from "./builders";
import { insertProject, openTestDatabase } from "./database";
import { pressButton } from "./interactions";
import { renderApp } from "./renderApp";

interface ResultsFixture {
  part?: Partial<PartInput>;
  /** For each option, the x position of the only piece on each of its sheets. */
  piecePositionsMm?: number[][];
  unplacedReason?: UnplacedPart["reason"];
  sheetPrice?: number;
  settings?: Partial<Settings>;
}

/** Opens Results from the Parts tab of a project with one part. */
export async function renderResults({
  part,
  piecePositionsMm = [[0]],
  unplacedReason,
  sheetPrice,
  settings,
}: ResultsFixture = {}) {
  const database = await openTestDatabase();
  database.orm
    .update(materials)
    .set({ price: sheetPrice ?? null })
    .run();
  const projectId = insertProject(database, [{ name: "Shelf", ...part }], {
    cutCostPerM: 1,
  });
  const [{ id: partId, materialId }] = listParts(database, projectId);
  const layouts = piecePositionsMm.map((positionsMm) =>
    buildLayout({
      sheets: positionsMm.map((xMm) =>
        buildLayoutSheet({
          materialId,
          placements: [buildPlacement({ partId, xMm })],
        }),
      ),
      unplacedParts: unplacedReason
        ? [{ partId, quantity: 1, reason: unplacedReason }]
        : [],
    }),
  );
  saveCalculatedLayouts(database, projectId, layouts);
  const app = await renderApp({
    database,
    settings,
    url: `/projects/${projectId}/parts`,
  });
  await pressButton("View results");
  return app;
}
