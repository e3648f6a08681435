import { buildLayout, buildLayoutSheet, buildPlacement } from "@test/builders";
import { insertProject, openTestDatabase } from "@test/database";
import { emitGestureEvent, fireGesture } from "@test/gestures";
import { flushUpdates, pressButton, pressControl } from "@test/interactions";
import { listMapLabels } from "@test/mapLabels";
import { getButton, getHeading, listMatchingTexts } from "@test/queries";
import { renderApp } from "@test/renderApp";
import { renderProject } from "@test/renderProject";
import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { State } from "react-native-gesture-handler";
import type { UnplacedPart } from "@/core/model/layout";
import type { PartInput } from "@/core/model/part";
import type { Settings } from "@/core/model/settings";
import { saveCalculatedLayouts } from "@/db/repositories/layoutWrites";
import { listParts } from "@/db/repositories/projectDetails";
import { materials } from "@/db/schema";

const PIECE_POINT = { x: 20, y: 20 };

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

/** Puts a finger on the piece at the sheet's origin, without lifting it. */
function touchPiece(): Promise<void> {
  return emitGestureEvent("sheet-map-0-tap", {
    ...PIECE_POINT,
    oldState: State.UNDETERMINED,
    state: State.BEGAN,
  });
}

function queryHighlight() {
  return screen.queryByTestId("piece-highlight");
}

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

  it("highlights a piece while a finger is on it", async () => {
    await renderResults();

    await touchPiece();

    expect(queryHighlight()).toBeOnTheScreen();
  });

  it("removes the highlight when the touch becomes a scroll", async () => {
    await renderResults();
    await touchPiece();

    await emitGestureEvent("sheet-map-0-tap", {
      oldState: State.BEGAN,
      state: State.FAILED,
    });

    expect(queryHighlight()).not.toBeOnTheScreen();
  });

  it("shows no panel saw warning for guillotine sheets", async () => {
    await renderResults();

    expect(screen.queryByText(/^Not for a panel saw/)).not.toBeOnTheScreen();
  });

  it("shows the cut size of a tapped piece", async () => {
    await renderResults({ part: { edgeLeft: "abs-2", edgeRight: "abs-2" } });

    await fireGesture("sheet-map-0-tap", [PIECE_POINT]);

    expect(screen.getByText("596 × 400 mm")).toBeOnTheScreen();
  });

  it("opens a piece's details from the sheet's parts list", async () => {
    await renderResults({ part: { edgeLeft: "abs-2", edgeRight: "abs-2" } });
    await pressButton("Parts on this sheet");

    await pressButton(/^Shelf/);

    expect(screen.getByText("ABS 2 mm: right, left")).toBeOnTheScreen();
  });

  it("shows a piece's full name after a pinch", async () => {
    const name = "Adjustable shelf of the tall unit";
    await renderResults({ part: { name } });
    expect(listMapLabels()).not.toContain(name);

    await fireGesture(
      "sheet-map-0-pinch",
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

    expect(getHeading("Results")).toBeOnTheScreen();
  });
});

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
