import type { LayoutSheet, Rect, Size } from "@/core/model/layout";
import type { Box, Extent } from "./figures";
import { NO_ZOOM, type ZoomLimits } from "./zoom";

/** Maps layout millimetres to drawing units. */
export interface Projection {
  /** Drawing units per millimetre. */
  scale: number;
  originX: number;
  originY: number;
}

/** A projection onto a viewport whose top left corner is at (0, 0). */
export interface MapView extends Projection, Extent {}

/** A piece whose shorter side is this long has room for its full label. */
const READABLE_PIECE_SIDE = 100;
const MAX_ZOOM_RANGE = { min: 4, max: 200 };
/** Height ÷ width of a viewport. */
const MAP_ASPECT_RANGE = { min: 0.4, max: 0.75 };

export function projectRect(
  rect: Rect,
  { scale, originX, originY }: Projection,
): Box {
  return {
    x: originX + rect.xMm * scale,
    y: originY + rect.yMm * scale,
    width: rect.widthMm * scale,
    height: rect.heightMm * scale,
  };
}

export function projectSheet(
  { widthMm, heightMm }: Size,
  projection: Projection,
): Box {
  return projectRect({ xMm: 0, yMm: 0, widthMm, heightMm }, projection);
}

/** Fits and centres `sheet` in the viewport, then applies `zoom`. */
export function createMapView(
  sheet: Size,
  { width, height }: Extent,
  zoom = NO_ZOOM,
): MapView {
  const scale =
    zoom.factor * Math.min(width / sheet.widthMm, height / sheet.heightMm);
  return {
    width,
    height,
    scale,
    originX: zoom.x + (width - sheet.widthMm * scale) / 2,
    originY: zoom.y + (height - sheet.heightMm * scale) / 2,
  };
}

export function isInViewport(box: Box, viewport: Extent): boolean {
  return (
    box.x < viewport.width &&
    box.y < viewport.height &&
    box.x + box.width > 0 &&
    box.y + box.height > 0
  );
}

export function clipToViewport(box: Box, viewport: Extent): Box {
  const x = Math.max(0, box.x);
  const y = Math.max(0, box.y);
  return {
    x,
    y,
    width: Math.min(viewport.width, box.x + box.width) - x,
    height: Math.min(viewport.height, box.y + box.height) - y,
  };
}

/** Allows zooming in until the label of the sheet's narrowest piece fits. */
export function computeZoomLimits(
  sheet: LayoutSheet,
  viewport: Extent,
): ZoomLimits {
  const view = createMapView(sheet, viewport);
  const minSideMm = sheet.placements.reduce(
    (min, { widthMm, heightMm }) => Math.min(min, widthMm, heightMm),
    Infinity,
  );
  const readableFactor = READABLE_PIECE_SIDE / (minSideMm * view.scale);
  return {
    viewport,
    content: projectSheet(sheet, view),
    maxFactor: Math.min(
      MAX_ZOOM_RANGE.max,
      Math.max(MAX_ZOOM_RANGE.min, readableFactor),
    ),
  };
}

/** Returns one viewport height for all `sheets`, so that paging moves nothing. */
export function computeMapHeight(sheets: Size[], width: number): number {
  const aspectRatio = sheets.reduce(
    (max, sheet) => Math.max(max, sheet.heightMm / sheet.widthMm),
    MAP_ASPECT_RANGE.min,
  );
  return Math.round(width * Math.min(aspectRatio, MAP_ASPECT_RANGE.max));
}
