import { calculateProject } from "@test/acceptance/steps";
import { insertProject } from "@test/database";
import { fillField, pressButton } from "@test/interactions";
import { renderProject } from "@test/renderProject";
import { findLayoutOption } from "@/db/repositories/layoutReads";

describe("useDatabaseQuery", () => {
  it("gives a new screen current data while a covered screen holds outdated data", async () => {
    const { database, projectId } = await renderProject("parts", (database) =>
      insertProject(database, [{ edgeLeft: "abs-2", grainLocked: true }]),
    );
    await calculateProject();
    await pressButton(/^Set price of ABS/);
    await fillField("Thickness", "3");
    await pressButton("Save");
    await pressButton("Discard layouts");

    await calculateProject();

    expect(
      findLayoutOption(database, projectId, 0)?.sheets[0].placements,
    ).toMatchObject([{ heightMm: 597 }]);
  });
});
