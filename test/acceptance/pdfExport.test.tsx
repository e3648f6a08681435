import { pressButton } from "@test/interactions";
import { screen } from "@testing-library/react-native";
import { addPart, calculateProject, startProject } from "./steps";

/** Calculates three pieces that need a sheet each. */
async function calculateThreeSheets() {
  const { exporter } = await startProject();
  await addPart("1500", "2500", "3");
  await calculateProject();
  return exporter;
}

/** Presses Export PDF and returns the texts of each page that reaches the share sheet. */
async function exportPageTexts(): Promise<string[][]> {
  const exporter = await calculateThreeSheets();
  await pressButton("Export PDF");
  const [[{ html }]] = exporter.sharePdf.mock.calls;
  const [, ...pages] = html.split("<section>");
  return pages.map((page) =>
    [...page.matchAll(/>([^<]*)<\/text>/g)].map(([, text]) => text),
  );
}

describe("PDF export", () => {
  it("opens the share sheet with one page per sheet", async () => {
    expect(await exportPageTexts()).toEqual([
      expect.arrayContaining(["1 of 3"]),
      expect.arrayContaining(["2 of 3"]),
      expect.arrayContaining(["3 of 3"]),
    ]);
  });

  it("includes labels and dimension callouts", async () => {
    const [texts] = await exportPageTexts();

    expect(texts).toEqual(
      expect.arrayContaining(["1500 × 2500", "2800", "2070", "2500", "1500"]),
    );
  });

  it("shows a message when the export fails", async () => {
    const exporter = await calculateThreeSheets();
    exporter.sharePdf.mockRejectedValue(new Error("Printing failed"));

    await pressButton("Export PDF");

    expect(screen.getByText("Export failed, try again")).toBeOnTheScreen();
  });
});
