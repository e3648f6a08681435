import { calculateProject, startProject } from "@test/acceptance/steps";
import { rejectWrites } from "@test/database";
import {
  fillField,
  flushUpdates,
  pickOption,
  pressButton,
  pressControl,
} from "@test/interactions";
import { getButton, queryButton } from "@test/queries";
import { renderProject } from "@test/renderProject";
import { fireEvent, screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { getCatalog } from "@/db/repositories/catalog";
import { createProject } from "@/db/repositories/projects";
import { THEMES } from "@/lib/theme";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const MIXED_LIST = "600×400×2 Shelf\n764×30000×8 Wall shelf\n564x100 Rail";

async function renderAddSet(text: string) {
  const app = await renderProject("parts", createProject);
  await pressButton("Add set");
  await fillField("Part list", text);
  return app;
}

function pasteText(text: string): Promise<void> {
  jest.mocked(getStringAsync).mockResolvedValue(text);
  return pressButton("Paste");
}

describe("Paste", () => {
  it("takes a 120-part order in three materials to Results in five taps", async () => {
    const materials = ["Plywood", "MDF 16 mm", "Hardboard 3 mm"];
    const rows = Array.from(
      { length: 120 },
      (_, index) =>
        `Panel ${index}\t${200 + 5 * index}\t300\t1\t${materials[index % 3]}`,
    );
    const press = jest.spyOn(fireEvent, "press");

    await startProject();
    await pressButton("Add set");
    await pasteText(["Name\tLength\tWidth\tQty\tMaterial", ...rows].join("\n"));
    await pressButton("Add 120 parts");
    await calculateProject();

    expect(screen.getByText(/· 120 parts placed$/)).toBeOnTheScreen();
    expect(press).toHaveBeenCalledTimes(5);
    press.mockRestore();
  });

  it("keeps the lines that were typed", async () => {
    await renderAddSet("600×400");

    await pasteText("300×200");

    expect(screen.getByLabelText("Part list")).toHaveDisplayValue(
      "600×400\n300×200",
    );
  });

  it.each([
    ["an empty clipboard", "", /^Nothing to paste/],
    ["more than 1 MB", "1".repeat(1_100_000), /up to 1 MB/],
  ])("refuses %s", async (_description, text, message) => {
    await renderAddSet("");

    await pasteText(text);

    expect(screen.getByRole("alert")).toHaveTextContent(message);
  });
});

describe("Names in the list", () => {
  it("maps an unknown material to one of the catalog", async () => {
    const { readParts } = await renderAddSet("W;H;Material\n600;400;Birch");
    await pickOption("Birch, new material", "Plywood 18 mm");

    await pressButton("Add 1 part");

    expect(readParts()).toMatchObject([{ materialId: "plywood" }]);
  });

  it("creates an unknown band with the thickness that the user enters", async () => {
    const { database, readParts } = await renderAddSet(
      "W;H;Top band\n600;400;Oak",
    );
    await pickOption(/^Oak, Which band/, "New band");
    await fillField("Thickness", "0.6");
    await pressButton("Save");

    await pressButton("Add 1 part");

    expect(getCatalog(database).edgeBandTypes).toContainEqual(
      expect.objectContaining({
        id: readParts()[0].edgeTop,
        name: "Oak",
        thicknessMm: 0.6,
      }),
    );
  });
});

describe("Add set", () => {
  it.each([
    ["Centimetres", /^Unit/, { widthMm: 600, heightMm: 400 }],
    ["Lock grain", /^Grain/, { grainLocked: true }],
  ])("applies the option %s", async (optionName, buttonName, expected) => {
    const { readParts } = await renderAddSet("60×40");
    await pickOption(buttonName, optionName);

    await pressButton("Add 1 part");

    expect(readParts()).toMatchObject([expected]);
  });

  it("applies the bands that are chosen for the set", async () => {
    const { readParts } = await renderAddSet("600×400");
    await pressButton(/^Bands/);
    await pickOption(/^Top band/, "ABS 2 mm");
    await pressButton("Done");

    await pressButton("Add 1 part");

    expect(readParts()).toMatchObject([{ edgeTop: "abs-2" }]);
  });

  it("swaps width and height", async () => {
    const { readParts } = await renderAddSet("600×400");
    await pressControl("switch", "Swap width and height");

    await pressButton("Add 1 part");

    expect(readParts()).toMatchObject([{ widthMm: 400, heightMm: 600 }]);
  });

  it("asks about a third number that equals the material's thickness", async () => {
    await renderAddSet("600×400×18");
    expect(queryButton(/^Add/)).toBeNull();

    await pressButton("Thickness");

    expect(getButton("Add 1 part")).toBeEnabled();
  });

  it("leaves an invalid row in the field below its header", async () => {
    await renderAddSet("Qty;W;H\n1;600;400\n1;600;0");

    await pressButton("Add 1 part");

    expect(screen.getByLabelText("Part list")).toHaveDisplayValue(
      "Qty;W;H\n1;600;0",
    );
  });

  it("shows the reason for an invalid line", async () => {
    await renderAddSet(MIXED_LIST);

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Line 2 · Height must be 1–10000 mm",
    );
  });

  it("highlights the number of an invalid line", async () => {
    await renderAddSet(MIXED_LIST);

    expect(screen.getByText("2", { includeHiddenElements: true })).toHaveStyle({
      color: THEMES.light.colors.error,
    });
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

    expect(getButton(/^Shelf/)).toBeOnTheScreen();
  });

  it("locks the parts of a grain material", async () => {
    const { readParts } = await renderAddSet("600×400");
    await pickOption(/^Material/, "Plywood 18 mm");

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

    expect(await screen.findByRole("alert")).toHaveTextContent(
      /^A project can have up to 2,000 parts/,
    );
  });

  it("keeps the whole text when the write fails", async () => {
    const { database } = await renderAddSet(MIXED_LIST);
    rejectWrites(database);

    await pressButton("Add 3 parts");

    expect(screen.getByLabelText("Part list")).toHaveDisplayValue(MIXED_LIST);
  });
});
