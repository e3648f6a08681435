import { insertProject } from "@test/database";
import { flushUpdates, pressButton, pressControl } from "@test/interactions";
import { getButton, getHeading, listMatchingTexts } from "@test/queries";
import { renderProject } from "@test/renderProject";
import { renderResults } from "@test/renderResults";
import { fireEvent, screen } from "@testing-library/react-native";
import type { UnplacedPart } from "@/core/model/layout";

describe("Results options", () => {
  it("shows the sheets of the tapped option", async () => {
    await renderResults({ piecePositionsMm: [[0], [0, 10], [0, 10, 20]] });

    await pressControl("radio", /Sheets 3/);

    expect(screen.getByRole("radio", { name: /Sheets 3/ })).toBeChecked();
    expect(getHeading("Sheet 1 of 3")).toBeOnTheScreen();
  });

  it("opens the editor on the option that was just selected", async () => {
    await renderResults({ piecePositionsMm: [[0], [0, 10]] });
    await pressControl("radio", /Sheets 2/);

    await pressButton("Edit manually");

    expect(screen.getByText("Kitchen · Option B")).toBeOnTheScreen();
  });

  it("does not save edits over an option that was selected as the editor opened", async () => {
    await renderResults({ piecePositionsMm: [[0], [0, 10]] });
    // The editor opens on option A before the selection of option B is written.
    fireEvent.press(screen.getByRole("radio", { name: /Sheets 2/ }));
    fireEvent.press(getButton("Edit manually"));
    await flushUpdates();
    await pressButton("1 part on this sheet");
    await pressButton(/^Shelf,/);
    await pressButton("Rotate");

    await pressButton("Save");

    expect(screen.getByRole("radio", { name: /Sheets 2/ })).toBeOnTheScreen();
  });

  it("shows efficiency, stock, waste and cut length on a card", async () => {
    await renderResults();

    expect(screen.getByRole("radio")).toHaveAccessibleName(
      /4% efficiency, .*Sheets 1, Remnants 0, Waste 0\.01 m², Cuts 2, Length 2\.7 m$/,
    );
  });

  it("shows areas that add up to the stock area", async () => {
    await renderResults({ settings: { unit: "in" } });

    expect(screen.getByText("62.39 ft² of stock")).toBeOnTheScreen();
    // Rounded on its own, the waste would be 0.11 ft².
    expect(listMatchingTexts(/^\d+\.\d\d ft²$/)).toEqual([
      "2.58\u00a0ft²",
      "59.69\u00a0ft²",
      "0.12\u00a0ft²",
    ]);
  });

  it("says so when there is only one", async () => {
    await renderResults();

    expect(screen.getByText(/^Only one layout/)).toBeOnTheScreen();
  });

  it("explains efficiency with the option's own areas", async () => {
    await renderResults();

    await pressButton(/^Efficiency/);

    expect(
      screen.getByText("0.24 m² of parts ÷ 5.80 m² of stock"),
    ).toBeOnTheScreen();
  });
});

describe("Results without a complete layout", () => {
  it.each<[UnplacedPart["reason"], RegExp, RegExp]>([
    ["larger-than-sheet", /Larger than every sheet/, /part-form$/],
    ["too-large-after-trim", /Too large after trim/, /settings$/],
    [
      "too-large-when-locked",
      /Too large in the locked direction/,
      /part-form$/,
    ],
    ["no-sheet", /No sheet of this material/, /sheets$/],
    ["not-enough-sheets", /Not enough sheets: Shelf/, /sheets$/],
  ])(
    "leads from the reason %s to its fix",
    async (unplacedReason, buttonName, pathname) => {
      const { getPathname } = await renderResults({ unplacedReason });

      await pressButton(buttonName);

      expect(getPathname()).toMatch(pathname);
    },
  );

  it("opens a fix in the existing project editor", async () => {
    const { getPathname } = await renderResults({
      unplacedReason: "not-enough-sheets",
    });
    await pressButton(/Not enough sheets: Shelf/);

    await pressButton("Back");

    expect(getPathname()).toBe("/");
  });

  it("shows the reasons instead of options when nothing is placed", async () => {
    await renderResults({
      piecePositionsMm: [[]],
      unplacedReason: "larger-than-sheet",
    });

    expect(
      screen.getByText("Does not fit: Shelf, 600 × 400"),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("radio")).toBeNull();
  });

  it("offers to calculate a draft", async () => {
    await renderProject("results", insertProject);

    await pressButton("Calculate");

    expect(
      await screen.findByText("Kitchen · 1 part placed"),
    ).toBeOnTheScreen();
  });
});
