import { buildLayout, buildLayoutSheet, buildPlacement } from "@test/builders";
import { insertProject, openTestDatabase } from "@test/database";
import { findLayoutOption } from "./layoutReads";
import { saveCalculatedLayouts } from "./layoutWrites";
import { listParts } from "./projectDetails";

describe("saveCalculatedLayouts", () => {
  it("stores a layout that reads back equal", async () => {
    const database = await openTestDatabase();
    const projectId = insertProject(database, [{ quantity: 3 }]);
    const [{ id: partId, materialId }] = listParts(database, projectId);
    const layout = buildLayout({
      sheets: [0, 1].map((instance) =>
        buildLayoutSheet({
          materialId,
          placements: [buildPlacement({ partId, instance })],
        }),
      ),
      unplacedParts: [{ partId, quantity: 1, reason: "not-enough-sheets" }],
    });

    saveCalculatedLayouts(database, projectId, [layout]);

    expect(findLayoutOption(database, projectId, 0)).toMatchObject(layout);
  });
});
