import { pressButton } from "@test/interactions";
import { renderResults } from "@test/renderResults";
import { screen } from "@testing-library/react-native";

describe("Results costs", () => {
  it("totals material and cutting", async () => {
    await renderResults({ sheetPrice: 80 });

    expect(screen.getByText("€82.67")).toBeOnTheScreen();
  });

  it("lists the sheets to buy", async () => {
    await renderResults({ piecePositionsMm: [[0, 10]] });

    expect(
      screen.getByLabelText(
        "White laminated chipboard 18 mm, 2800 × 2070 mm, Count 2",
      ),
    ).toBeOnTheScreen();
  });

  it("marks the total as incomplete when a price is missing", async () => {
    await renderResults();

    expect(screen.getByText("Incomplete")).toBeOnTheScreen();
  });

  it.each([
    [/^Set price of White/, "/material-form"],
    [/^Set price of ABS/, "/edge-band-form"],
  ])("leads from %s to %s", async (buttonName, pathname) => {
    const { getPathname } = await renderResults({ part: { edgeTop: "abs-2" } });

    await pressButton(buttonName);

    expect(getPathname()).toBe(pathname);
  });

  it("applies the band allowance setting", async () => {
    await renderResults({
      part: { edgeTop: "abs-2" },
      settings: { bandAllowancePct: 50 },
    });

    expect(
      screen.getByLabelText("ABS 2 mm, Length 0.90 m, Rolls 1, Cost No price"),
    ).toBeOnTheScreen();
  });
});
