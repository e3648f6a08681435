import { insertProject, openTestDatabase, rejectWrites } from "@test/database";
import {
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
} from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";
import { listParts } from "@/db/repositories/projectDetails";

const MIXED_LIST = "600×400×2 Shelf\n764×30000×8 Wall shelf\n564x100 Rail";

async function renderAddSet(text: string) {
  const database = await openTestDatabase();
  const projectId = insertProject(database, []);
  await renderApp({ database, url: `/projects/${projectId}/parts` });
  await pressButton("Add set");
  await fillField("Part list", text);
  return { database, readParts: () => listParts(database, projectId) };
}

describe("Add set", () => {
  it("shows the reason for an invalid line", async () => {
    await renderAddSet(MIXED_LIST);

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Line 2 · Height must be 1–10000 mm",
    );
  });

  it("adds only the valid lines", async () => {
    const { readParts } = await renderAddSet(MIXED_LIST);

    await pressButton("Add 3 parts");

    expect(readParts()).toMatchObject([
      { widthMm: 600, heightMm: 400, quantity: 2, name: "Shelf" },
      { widthMm: 564, heightMm: 100, quantity: 1, name: "Rail" },
    ]);
  });

  it("leaves the invalid lines in the field", async () => {
    await renderAddSet(MIXED_LIST);

    await pressButton("Add 3 parts");

    expect(screen.getByLabelText("Part list")).toHaveDisplayValue(
      "764×30000×8 Wall shelf",
    );
  });

  it("returns to the parts list when every line was added", async () => {
    await renderAddSet("600×400×2 Shelf");

    await pressButton("Add 2 parts");

    expect(screen.getByRole("button", { name: /^Shelf/ })).toBeOnTheScreen();
  });

  it("locks the parts of a grain material", async () => {
    const { readParts } = await renderAddSet("600×400");
    await pressButton(/^Material/);
    await pressControl("radio", "Plywood 18 mm");

    await pressButton("Add 1 part");

    expect(readParts()).toMatchObject([
      { materialId: "plywood", grainLocked: true },
    ]);
  });

  it("defers the error of the line being typed until the field loses focus", async () => {
    await renderAddSet("6");
    expect(screen.queryByRole("alert")).toBeNull();

    fireEvent(screen.getByLabelText("Part list"), "blur");
    await flushUpdates();

    expect(screen.getByRole("alert")).toHaveTextContent(/^Line 1/);
  });

  it("names the limit when the list has too many parts", async () => {
    await renderAddSet("600×400\n".repeat(2001));

    await pressButton("Add 2,001 parts");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "A project can have up to 2,000 parts.",
    );
  });

  it("keeps the whole text when the write fails", async () => {
    const { database } = await renderAddSet(MIXED_LIST);
    rejectWrites(database);

    await pressButton("Add 3 parts");

    expect(screen.getByLabelText("Part list")).toHaveDisplayValue(MIXED_LIST);
  });
});
