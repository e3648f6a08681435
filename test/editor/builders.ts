import type { Point } from "@/core/drawing/figures";
import type { Zoom } from "@/core/drawing/zoom";
import { createCanvasView } from "@/core/editor/canvasView";
import type { DragScene } from "@/core/editor/dragScene";
import { createSnapSettings, DEFAULT_GRIDS } from "@/core/editor/snapSettings";
import { createSheetSpace, type DraftSheet } from "@/core/layout/draftSheet";
import { buildPlacement } from "../builders";

export type RectTuple = [
  xMm: number,
  yMm: number,
  widthMm: number,
  heightMm: number,
];

const SHEET_SIZE = { widthMm: 2800, heightMm: 2070 };
export const CANVAS_SIZE = { width: 390, height: 320 };
/** In canvas coordinates. */
export const TRAY_TOP = 440;

/** Builds a 2800 × 2070 sheet with one piece of "part-1" for each of `rects`. */
export function buildDraftSheet(
  rects: RectTuple[],
  overrides: Partial<DraftSheet> = {},
): DraftSheet {
  return {
    ...SHEET_SIZE,
    materialId: "material-1",
    kind: "sheet",
    stockItemId: null,
    trimMm: 0,
    placements: rects.map(([xMm, yMm, widthMm, heightMm], instance) =>
      buildPlacement({ xMm, yMm, widthMm, heightMm, instance }),
    ),
    ...overrides,
  };
}

/** Lists four pieces, one kerf apart, that interlock around an empty centre. */
export function listPinwheelRects(
  longMm: number,
  shortMm: number,
  kerfMm: number,
): RectTuple[] {
  return [
    [0, 0, longMm, shortMm],
    [longMm + kerfMm, 0, shortMm, longMm],
    [shortMm + kerfMm, longMm + kerfMm, longMm, shortMm],
    [0, shortMm + kerfMm, shortMm, longMm],
  ];
}

/** Builds the fitted scene of `sheet` with a 4 mm kerf and five tabs. */
export function buildDragScene(
  sheet: DraftSheet,
  grid = DEFAULT_GRIDS.mm,
): DragScene {
  const view = createCanvasView(sheet, CANVAS_SIZE);
  return {
    view,
    space: createSheetSpace(sheet, 4),
    snapSettings: createSnapSettings(grid, "mm", view.scale),
    selectedIndex: -1,
    tabStrip: { left: 16, right: 324, pitch: 120, count: 5 },
    trayTop: TRAY_TOP,
  };
}

/** Converts a position on a 2800 × 2070 sheet to canvas coordinates. */
export function getCanvasPoint(xMm: number, yMm: number, zoom?: Zoom): Point {
  const { originX, originY, scale } = createCanvasView(
    SHEET_SIZE,
    CANVAS_SIZE,
    zoom,
  );
  return { x: originX + xMm * scale, y: originY + yMm * scale };
}
