import { buildLayout, buildLayoutSheet, buildPlacement } from "@test/builders";
import { insertProject, openTestDatabase } from "@test/database";
import { flushUpdates, pressButton, pressControl } from "@test/interactions";
import { listMapLabels } from "@test/mapLabels";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import type { UnplacedPart } from "@/core/model/layout";
import type { PartInput } from "@/core/model/part";
import type { Settings } from "@/core/model/settings";
import { saveCalculatedLayouts } from "@/db/repositories/layoutWrites";
import { listParts } from "@/db/repositories/projectDetails";
import { materials } from "@/db/schema";

interface ResultsFixture {
  part?: Partial<PartInput>;
  /** For each option, the x position of the only piece on each of its sheets. */
  piecePositionsMm?: number[][];
  unplacedReason?: UnplacedPart["reason"];
  sheetPrice?: number;
  settings?: Partial<Settings>;
}

async function renderResults({
  part,
  piecePositionsMm = [[0]],
  unplacedReason,
  sheetPrice,
  settings,
}: ResultsFixture = {}) {
  const database = await openTestDatabase();
  database.orm
    .update(materials)
    .set({ price: sheetPrice ?? null })
    .run();
  const projectId = insertProject(database, [{ name: "Shelf", ...part }], {
    cutCostPerM: 1,
  });
  const [{ id: partId, materialId }] = listParts(database, projectId);
  const layouts = piecePositionsMm.map((positionsMm) =>
    buildLayout({
      sheets: positionsMm.map((xMm) =>
        buildLayoutSheet({
          materialId,
          placements: [buildPlacement({ partId, xMm })],
        }),
      ),
      unplacedParts: unplacedReason
        ? [{ partId, quantity: 1, reason: unplacedReason }]
        : [],
    }),
  );
  saveCalculatedLayouts(database, projectId, layouts);
  const app = await renderApp({
    database,
    settings,
    url: `/projects/${projectId}/parts`,
  });
  await pressButton("View results");
  return app;
}

async function fireMapGesture(
  name: "tap" | "pinch",
  events: Record<string, number>[],
) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`sheet-map-0-${name}`), events),
  );
  await flushUpdates();
}

describe("Results options", () => {
  it("shows the sheets of the tapped option", async () => {
    await renderResults({ piecePositionsMm: [[0], [0, 10], [0, 10, 20]] });

    await pressControl("radio", /Sheets 3/);

    expect(screen.getByRole("radio", { name: /Sheets 3/ })).toBeChecked();
    expect(
      screen.getByRole("heading", { name: "Sheet 1 of 3" }),
    ).toBeOnTheScreen();
  });

  it("says so when there are fewer than three", async () => {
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

describe("Results maps", () => {
  it("shows adjacent identical sheets as one map with a count", async () => {
    await renderResults({ piecePositionsMm: [[0, 10, 10, 10]] });

    await pressControl("tab", "Sheets 2–4");

    expect(screen.getByRole("tab", { selected: true })).toHaveTextContent(
      "2–4×3",
    );
  });

  it("opens the editor on the visible sheet", async () => {
    await renderResults({ piecePositionsMm: [[0, 10]] });
    await pressControl("tab", "Sheet 2");

    await pressButton("Edit manually");

    await screen.findByRole("button", { name: "Add sheet" });
    expect(screen.getByRole("tab", { name: "Sheet 2" })).toBeSelected();
  });

  it("selects the next thumbnail after a swipe", async () => {
    await renderResults({ piecePositionsMm: [[0, 10]] });
    const { width, height } = Dimensions.get("window");

    fireEvent.scroll(screen.getByTestId("sheet-carousel"), {
      nativeEvent: {
        contentOffset: { x: width, y: 0 },
        contentSize: { width: 2 * width, height },
        layoutMeasurement: { width, height },
      },
    });
    await flushUpdates();

    expect(screen.getByRole("tab", { name: "Sheet 2" })).toBeSelected();
  });

  it("shows the cut size of a tapped piece", async () => {
    await renderResults({ part: { edgeLeft: "abs-2", edgeRight: "abs-2" } });

    await fireMapGesture("tap", [{ x: 20, y: 20 }]);

    expect(screen.getByText("596 × 400 mm")).toBeOnTheScreen();
  });

  it("opens a piece's details from the sheet's parts list", async () => {
    await renderResults({ part: { edgeLeft: "abs-2", edgeRight: "abs-2" } });
    await pressButton("Parts on this sheet");

    await pressButton(/^Shelf/);

    expect(screen.getByText("ABS 2 mm: right, left")).toBeOnTheScreen();
  });

  it("restores a fuller label after a pinch", async () => {
    const name = "Adjustable shelf of the tall unit";
    await renderResults({ part: { name } });
    expect(listMapLabels()).not.toContain(name);

    await fireMapGesture(
      "pinch",
      [1, 1, 3, 3].map((scale) => ({ scale, focalX: 0, focalY: 0 })),
    );

    expect(listMapLabels()).toContain(name);
  });

  it("labels pieces in inches", async () => {
    await renderResults({
      part: { widthMm: 596.9, heightMm: 406.4 },
      settings: { unit: "in" },
    });

    expect(listMapLabels()).toContain("23 1/2 × 16");
  });

  it("closes the full-screen map with Android's back button", async () => {
    const { pressAndroidBack } = await renderResults();
    await pressButton("Full screen");
    expect(screen.queryByRole("heading", { name: "Results" })).toBeNull();

    await pressAndroidBack();

    expect(screen.getByRole("heading", { name: "Results" })).toBeOnTheScreen();
  });
});

describe("Results costs", () => {
  it("totals material and cutting", async () => {
    await renderResults({ sheetPrice: 80 });

    expect(screen.getByText("€82.67")).toBeOnTheScreen();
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

describe("Results without a complete layout", () => {
  it.each<[UnplacedPart["reason"], RegExp, RegExp]>([
    ["larger-than-sheet", /Larger than every sheet/, /part-form$/],
    ["too-large-after-trim", /Too large after trim/, /settings$/],
    ["not-enough-sheets", /Not enough sheets: Shelf/, /sheets$/],
  ])(
    "leads from the reason %s to its fix",
    async (unplacedReason, buttonName, pathname) => {
      const { getPathname } = await renderResults({ unplacedReason });

      await pressButton(buttonName);

      expect(getPathname()).toMatch(pathname);
    },
  );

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
    const database = await openTestDatabase();
    await renderApp({
      database,
      url: `/projects/${insertProject(database)}/results`,
    });

    await pressButton("Calculate");

    expect(
      await screen.findByText("Kitchen · 1 part placed"),
    ).toBeOnTheScreen();
  });
});
