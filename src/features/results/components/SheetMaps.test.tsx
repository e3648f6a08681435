import { emitGestureEvent, fireGesture } from "@test/gestures";
import { flushUpdates, pressButton, pressControl } from "@test/interactions";
import { listMapLabels } from "@test/mapLabels";
import { getButton, getHeading } from "@test/queries";
import { renderResults } from "@test/renderResults";
import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { State } from "react-native-gesture-handler";

const PIECE_POINT = { x: 20, y: 20 };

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

  it("keeps a tapped piece highlighted behind its details", async () => {
    await renderResults();

    await fireGesture("sheet-map-0-tap", [PIECE_POINT]);

    expect(
      screen.getAllByTestId("piece-highlight", { includeHiddenElements: true }),
    ).toHaveLength(1);
  });

  it("zooms the full-screen map on a double tap", async () => {
    await renderResults();
    await pressButton("Full screen");
    fireEvent(screen.getByTestId("full-screen-map"), "layout", {
      nativeEvent: { layout: { width: 380, height: 600 } },
    });

    await fireGesture("sheet-map-0-double-tap", [PIECE_POINT]);

    expect(getButton("Show whole sheet")).toBeOnTheScreen();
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
