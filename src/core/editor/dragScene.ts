"worklet";

import type { Point } from "@/core/drawing/figures";
import type { MapView } from "@/core/drawing/projection";
import type { SnapSettings } from "@/core/layout/snapping";
import type { SheetSpace } from "@/core/layout/tickRect";
import { convertMmToTicks, convertTicksToMm } from "@/core/units/ticks";

/** The row of sheet tabs, which lies directly above the canvas. */
export interface TabStrip {
  /** The x of the first tab while the row is not scrolled. */
  left: number;
  /** The x at which the visible row ends. */
  right: number;
  pitch: number;
  count: number;
}

/** All that a drag reads on the UI thread. Points are relative to the canvas. */
export interface DragScene {
  view: MapView;
  space: SheetSpace;
  snapSettings: SnapSettings;
  /** An index into `space.pieces`, or -1. */
  selectedIndex: number;
  tabStrip: TabStrip;
  trayTop: number;
}

export function convertPointToTicks(point: Point, view: MapView): Point {
  return {
    x: convertMmToTicks((point.x - view.originX) / view.scale),
    y: convertMmToTicks((point.y - view.originY) / view.scale),
  };
}

export function projectTicks(x: number, y: number, view: MapView): Point {
  return {
    x: view.originX + convertTicksToMm(x) * view.scale,
    y: view.originY + convertTicksToMm(y) * view.scale,
  };
}
