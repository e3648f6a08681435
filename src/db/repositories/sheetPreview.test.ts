import { buildLayout, buildLayoutSheet, buildPlacement } from "@test/builders";
import { insertProject, openTestDatabase } from "@test/database";
import { saveCalculatedLayouts, selectLayoutOption } from "./layoutWrites";
import { listParts } from "./projectDetails";
import { findSheetPreview } from "./sheetPreview";

describe("findSheetPreview", () => {
  it("reads only the parts of the selected option's sheet, with their list numbers", async () => {
    const database = await openTestDatabase();
    const projectId = insertProject(database, [{}, { shape: "triangle" }]);
    const layouts = listParts(database, projectId).map(({ id, materialId }) =>
      buildLayout({
        sheets: [
          buildLayoutSheet({
            materialId,
            placements: [buildPlacement({ partId: id })],
          }),
        ],
      }),
    );
    saveCalculatedLayouts(database, projectId, layouts);
    selectLayoutOption(database, projectId, 1);

    const preview = findSheetPreview(database, projectId);

    expect([...(preview?.partsById.values() ?? [])]).toMatchObject([
      { number: 2, shape: "triangle" },
    ]);
  });

  it("returns null for a draft", async () => {
    const database = await openTestDatabase();

    expect(findSheetPreview(database, insertProject(database))).toBeNull();
  });
});
