import { buildEdgeBandType, buildLayout } from "@test/builders";
import { insertProject, openTestDatabase } from "@test/database";
import { pressButton } from "@test/interactions";
import { createTestWorkers } from "@test/optimizer/testWorkers";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";
import {
  createEdgeBandType,
  updateEdgeBandType,
} from "@/db/repositories/catalogWrites";
import { markAsCut } from "@/db/repositories/cutProjects";
import { saveCalculatedLayouts } from "@/db/repositories/layoutWrites";
import { duplicateProject } from "@/db/repositories/projects";

/** Cuts a 10 mm strip with two bands, thickens them to 5 mm, and calculates a duplicate. */
async function calculateInvalidDuplicate() {
  const database = await openTestDatabase();
  const bandId = createEdgeBandType(database, buildEdgeBandType());
  const projectId = insertProject(database, [
    { name: "Strip", widthMm: 10, edgeLeft: bandId, edgeRight: bandId },
  ]);
  saveCalculatedLayouts(database, projectId, [buildLayout({ sheets: [] })]);
  markAsCut(database, projectId, 10);
  updateEdgeBandType(database, bandId, buildEdgeBandType({ thicknessMm: 5 }));

  const optimizerWorkers = createTestWorkers();
  const startSearch = jest.spyOn(optimizerWorkers[0], "startSearch");
  await renderApp({
    database,
    url: `/projects/${duplicateProject(database, projectId)}/calculation`,
    services: { optimizerWorkers },
  });
  return { startSearch };
}

describe("Calculating with a part whose cut size is 0", () => {
  it("names the part and the cause", async () => {
    await calculateInvalidDuplicate();

    expect(
      screen.getByRole("heading", { name: "Check “Strip” first" }),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/^The edge bands leave nothing to cut/),
    ).toBeOnTheScreen();
  });

  it("starts no search", async () => {
    const { startSearch } = await calculateInvalidDuplicate();

    expect(startSearch).not.toHaveBeenCalled();
  });

  it("links to the form of the part", async () => {
    await calculateInvalidDuplicate();

    await pressButton("Edit part");

    expect(await screen.findByDisplayValue("Strip")).toBeOnTheScreen();
  });
});
