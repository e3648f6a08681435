"worklet";

import type { Extent, Point } from "./figures";

/** Scales the fitted sheet by `factor` about its centre, then moves it by x and y. */
export type Zoom = { factor: number; x: number; y: number };

export interface ZoomLimits {
  viewport: Extent;
  /** The sheet's extent at factor 1. */
  content: Extent;
  maxFactor: number;
}

export const NO_ZOOM: Zoom = { factor: 1, x: 0, y: 0 };

function clampOffset(offset: number, overflow: number): number {
  if (overflow <= 0) return 0;
  return Math.min(overflow / 2, Math.max(-overflow / 2, offset));
}

/** Moves the sheet by `delta`, at most until its edge meets the viewport's. */
export function applyPan(
  zoom: Zoom,
  delta: Point,
  { viewport, content }: ZoomLimits,
): Zoom {
  const { factor } = zoom;
  return {
    factor,
    x: clampOffset(zoom.x + delta.x, content.width * factor - viewport.width),
    y: clampOffset(zoom.y + delta.y, content.height * factor - viewport.height),
  };
}

/** Multiplies the factor by `ratio` and keeps the viewport point `focus` fixed. */
export function applyPinch(
  zoom: Zoom,
  ratio: number,
  focus: Point,
  limits: ZoomLimits,
): Zoom {
  const factor = Math.min(limits.maxFactor, Math.max(1, zoom.factor * ratio));
  const growth = factor / zoom.factor - 1;
  const delta = {
    x: (zoom.x + limits.viewport.width / 2 - focus.x) * growth,
    y: (zoom.y + limits.viewport.height / 2 - focus.y) * growth,
  };
  return applyPan({ factor, x: zoom.x, y: zoom.y }, delta, limits);
}
