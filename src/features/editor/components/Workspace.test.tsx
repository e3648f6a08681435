import { getCanvasPoint, TRAY_TOP } from "@test/editor/builders";
import { THREE_HUNDRED_PIECES, THREE_SHEETS } from "@test/editor/fixtures";
import {
  dragOnCanvas,
  moveHeldDrag,
  startHeldDrag,
  tapSheet,
} from "@test/editor/gestures";
import { countRedOutlines, renderEditor } from "@test/editor/renderEditor";
import { fireGesture } from "@test/gestures";
import { pressButton, pressControl } from "@test/interactions";
import { getButton, queryButton } from "@test/queries";
import { screen } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import type { ElementType } from "react";
import { State } from "react-native-gesture-handler";
import { Text } from "react-native-svg";
import { PieceLayer } from "@/components/sheet-map/MapLayers";
import { THEMES } from "@/lib/theme";

jest.mock("expo-haptics");

const SECOND_SHELF = getCanvasPoint(1200, 300);
const EMPTY_SPACE = getCanvasPoint(1800, 1300);
const CANVAS_CENTER = { focalX: 195, focalY: 160 };

function getMap() {
  return screen.getByRole("img", { name: /^Cutting map/ });
}

function pinchToDouble(): Promise<void> {
  return fireGesture("editor-pinch", [
    { ...CANVAS_CENTER, scale: 1 },
    { ...CANVAS_CENTER, scale: 2 },
  ]);
}

/** React gives an element a new props object whenever its parent renders. */
function listMapProps(type: ElementType): object[] {
  return getMap()
    .findAllByType(type)
    .map(({ props }) => props);
}

function countRendered(type: ElementType, previousProps: object[]): number {
  return listMapProps(type).filter((props) => !previousProps.includes(props))
    .length;
}

describe("dragging a part", () => {
  it("snaps it one kerf from its neighbour", async () => {
    await renderEditor(THREE_SHEETS);

    await dragOnCanvas(SECOND_SHELF, getCanvasPoint(630, 320));

    expect(screen.getByText("X 404 · Y 0")).toBeOnTheScreen();
  });

  it("snaps it to the chosen grid with a haptic", async () => {
    await renderEditor(THREE_SHEETS);
    await pressButton("Snap");
    await pressControl("radio", "50");
    await pressButton("Done");
    jest.mocked(selectionAsync).mockClear();

    await dragOnCanvas(SECOND_SHELF, getCanvasPoint(1540, 1010));

    expect(screen.getByText("X 1350 · Y 700")).toBeOnTheScreen();
    expect(selectionAsync).toHaveBeenCalled();
  });

  it("outlines both parts red while it overlaps another", async () => {
    await renderEditor(THREE_SHEETS);
    await startHeldDrag(SECOND_SHELF);

    await moveHeldDrag(getCanvasPoint(400, 500));

    expect(countRedOutlines()).toBe(1);
    expect(
      screen.getByTestId("dragged-piece-outline", {
        includeHiddenElements: true,
      }),
    ).toHaveStyle({
      borderColor: THEMES.light.colors.error,
    });
  });

  it("clears the red outline when it leaves the other part", async () => {
    await renderEditor(THREE_SHEETS);
    await startHeldDrag(SECOND_SHELF);
    await moveHeldDrag(getCanvasPoint(400, 500));

    await moveHeldDrag(EMPTY_SPACE);

    expect(countRedOutlines()).toBe(0);
  });

  it("is one undo step", async () => {
    await renderEditor(THREE_SHEETS);
    await fireGesture("editor-pan", [
      SECOND_SHELF,
      getCanvasPoint(1500, 800),
      EMPTY_SPACE,
    ]);

    await pressButton("Undo");

    expect(screen.getByText("X 1000 · Y 0")).toBeOnTheScreen();
    expect(getButton("Redo")).toBeEnabled();
  });

  it.each([
    { cause: "a second finger lands", lastEvent: { numberOfPointers: 2 } },
    {
      cause: "the system cancels the gesture",
      lastEvent: { state: State.CANCELLED },
    },
  ])("returns it when $cause", async ({ lastEvent }) => {
    await renderEditor(THREE_SHEETS);

    await fireGesture("editor-pan", [
      SECOND_SHELF,
      EMPTY_SPACE,
      { ...EMPTY_SPACE, ...lastEvent },
    ]);

    expect(screen.getByText("X 1000 · Y 0")).toBeOnTheScreen();
  });

  it("moves it to the sheet whose tab it is dropped on", async () => {
    await renderEditor({ ...THREE_SHEETS, query: "?sheetIndex=1" });

    await dragOnCanvas(getCanvasPoint(200, 300), { x: 80, y: -24 });

    expect(screen.getByRole("tab", { name: "Sheet 1" })).toBeSelected();
    expect(getMap()).toHaveAccessibleName("Cutting map with 3 parts");
  });

  it("refuses the tab of another material", async () => {
    await renderEditor({ ...THREE_SHEETS, query: "?sheetIndex=2" });

    await dragOnCanvas(getCanvasPoint(200, 300), { x: 80, y: -24 });

    expect(
      screen.getByText("Can’t move Door: sheet 1 is a different material"),
    ).toBeOnTheScreen();
    expect(getButton("Undo")).toBeDisabled();
  });

  it("moves it into the tray", async () => {
    await renderEditor(THREE_SHEETS);

    await dragOnCanvas(SECOND_SHELF, { x: 200, y: TRAY_TOP + 20 });

    expect(getButton("Place Shelf, 600 × 400, 2 unplaced")).toBeOnTheScreen();
  });

  it("moves it from the tray to where it is dropped", async () => {
    await renderEditor(THREE_SHEETS);

    await fireGesture("editor-tray-pan-1", [
      { absoluteX: 60, y: 20 },
      { absoluteX: EMPTY_SPACE.x, y: EMPTY_SPACE.y - TRAY_TOP },
    ]);

    expect(screen.getByText("X 1600 · Y 1000")).toBeOnTheScreen();
    expect(
      screen.getByText("Drop a part here to set it aside"),
    ).toBeOnTheScreen();
  });
});

describe("dragging one of 300 parts", () => {
  it("renders none of the others while it moves", async () => {
    await renderEditor(THREE_HUNDRED_PIECES);
    const previousProps = [...listMapProps(PieceLayer), ...listMapProps(Text)];

    await startHeldDrag(getCanvasPoint(65, 65));
    await moveHeldDrag(EMPTY_SPACE);

    expect(countRedOutlines()).toBeGreaterThan(0);
    expect(
      countRendered(PieceLayer, previousProps) +
        countRendered(Text, previousProps),
    ).toBe(0);
  });

  it("renders only its own label on the drop", async () => {
    await renderEditor(THREE_HUNDRED_PIECES);
    const previousProps = listMapProps(Text);

    await dragOnCanvas(getCanvasPoint(65, 65), getCanvasPoint(2840, 1000));

    expect(countRendered(Text, previousProps)).toBe(1);
  });
});

describe("zooming", () => {
  it("drags by half the distance at twice the zoom", async () => {
    await renderEditor(THREE_SHEETS);
    await pinchToDouble();
    const zoom = { factor: 2, x: 0, y: 0 };

    await dragOnCanvas(
      getCanvasPoint(1200, 550, zoom),
      getCanvasPoint(1500, 1050, zoom),
    );

    expect(screen.getByText("X 1300 · Y 500")).toBeOnTheScreen();
  });

  it("moves no part when a pinch starts on one", async () => {
    await renderEditor(THREE_SHEETS);
    await startHeldDrag(SECOND_SHELF);
    await moveHeldDrag(EMPTY_SPACE);

    await pinchToDouble();

    expect(screen.getByText("X 1000 · Y 0")).toBeOnTheScreen();
  });

  it("pans with a drag on empty space", async () => {
    await renderEditor(THREE_SHEETS);
    await pinchToDouble();

    await dragOnCanvas({ x: 100, y: 150 }, { x: 270, y: 270 });
    await tapSheet(200, 300, { factor: 2, x: 170, y: 120 });

    expect(screen.getByText("X 0 · Y 0")).toBeOnTheScreen();
  });

  it("fits the sheet on a double tap", async () => {
    await renderEditor(THREE_SHEETS);
    await pinchToDouble();
    expect(getButton("Show whole sheet")).toBeOnTheScreen();

    await fireGesture("editor-double-tap", []);

    expect(queryButton("Show whole sheet")).toBeNull();
  });
});
