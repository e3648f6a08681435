import type { Extent } from "@/core/drawing/figures";
import {
  createMapView,
  type MapView,
  projectSheet,
} from "@/core/drawing/projection";
import type { Zoom, ZoomLimits } from "@/core/drawing/zoom";
import type { Size } from "@/core/model/layout";

/** The margin around the fitted sheet; the ruler lies in the upper one. */
export const CANVAS_PADDING = { x: 16, y: 24 };

/** In points per millimetre; enough to set a position to the millimetre. */
const MAX_VIEW_SCALE = 6;

/** Returns the area that the fitted sheet may fill. It shares the canvas's centre. */
function getPaddedViewport(canvas: Extent): Extent {
  return {
    width: canvas.width - 2 * CANVAS_PADDING.x,
    height: canvas.height - 2 * CANVAS_PADDING.y,
  };
}

export function createCanvasView(
  sheet: Size,
  canvas: Extent,
  zoom?: Zoom,
): MapView {
  const { scale, originX, originY } = createMapView(
    sheet,
    getPaddedViewport(canvas),
    zoom,
  );
  return {
    width: canvas.width,
    height: canvas.height,
    scale,
    originX: originX + CANVAS_PADDING.x,
    originY: originY + CANVAS_PADDING.y,
  };
}

export function computeCanvasZoomLimits(
  sheet: Size,
  fittedView: MapView,
): ZoomLimits {
  return {
    viewport: getPaddedViewport(fittedView),
    content: projectSheet(sheet, fittedView),
    maxFactor: Math.max(1, MAX_VIEW_SCALE / fittedView.scale),
  };
}
