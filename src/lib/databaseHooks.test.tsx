import { insertProject, openTestDatabase } from "@test/database";
import { fillField, flushUpdates, pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";
import { findLayoutOption } from "@/db/repositories/layoutReads";

async function calculateLayouts(): Promise<void> {
  await pressButton("Calculate");
  await screen.findByRole("button", { name: "Start cutting guide" });
  await flushUpdates();
}

describe("useDatabaseQuery", () => {
  it("gives a new screen current data while a covered screen holds outdated data", async () => {
    const database = await openTestDatabase();
    const projectId = insertProject(database, [
      { edgeLeft: "abs-2", grainLocked: true },
    ]);
    await renderApp({ database, url: `/projects/${projectId}/parts` });
    await calculateLayouts();
    await pressButton(/^Set price of ABS/);
    await fillField("Thickness", "3");
    await pressButton("Save");
    await pressButton("Discard layouts");

    await calculateLayouts();

    expect(
      findLayoutOption(database, projectId, 0)?.sheets[0].placements,
    ).toMatchObject([{ heightMm: 597 }]);
  });
});
