"worklet";

import type { Point } from "@/core/drawing/figures";
import { snapRect } from "@/core/layout/snapping";
import {
  computeGap,
  containsRect,
  createTickRect,
} from "@/core/layout/tickRect";
import { convertTicksToMm } from "@/core/units/ticks";
import {
  convertPointToTicks,
  type DragScene,
  projectTicks,
  type TabStrip,
} from "./dragScene";
import type { Grab } from "./grab";

/** The tabs with their margins, and room to overshoot. */
const TAB_ZONE_HEIGHT = 76;
const TAB_SCROLL_ZONE_WIDTH = 24;

export type DropTarget =
  | { kind: "position"; xMm: number; yMm: number }
  | { kind: "tab"; sheetIndex: number }
  | { kind: "tray" };

export interface DragFrame {
  pointer: Point;
  isOnCanvas: boolean;
  /** Where the piece's top left corner is drawn. */
  corner: Point;
  /** Null where a drop returns the piece to where it came from. */
  target: DropTarget | null;
  /** The pieces that are too close, as indexes among those that are not dragged. */
  conflictIndexes: number[];
  hasError: boolean;
  snappedLeft: number | null;
  snappedTop: number | null;
}

function findTargetOffSheet(
  { tabStrip, trayTop }: DragScene,
  pointer: Point,
  tabScrollX: number,
): DropTarget | null {
  if (pointer.y >= trayTop) return { kind: "tray" };
  if (pointer.y >= 0 || pointer.y < -TAB_ZONE_HEIGHT) return null;
  const { left, right, pitch, count } = tabStrip;
  const x = Math.max(left, Math.min(pointer.x, right - TAB_SCROLL_ZONE_WIDTH));
  const sheetIndex = Math.max(0, Math.floor((x - left + tabScrollX) / pitch));
  return sheetIndex < count ? { kind: "tab", sheetIndex } : null;
}

/** Snaps and validates the dragged piece for one position of the pointer. */
export function computeDragFrame(
  scene: DragScene,
  grab: Grab,
  pointer: Point,
  tabScrollX: number,
): DragFrame {
  const { view } = scene;
  const { region, kerf } = scene.space;
  const corner = { x: pointer.x - grab.offset.x, y: pointer.y - grab.offset.y };
  const { x, y } = convertPointToTicks(corner, view);
  const freeRect = createTickRect(x, y, grab.size);
  const isOnCanvas = pointer.y >= 0 && pointer.y <= view.height;
  if (!isOnCanvas || computeGap(freeRect, region) >= 0) {
    return {
      pointer,
      isOnCanvas,
      corner,
      target: findTargetOffSheet(scene, pointer, tabScrollX),
      conflictIndexes: [],
      hasError: false,
      snappedLeft: null,
      snappedTop: null,
    };
  }

  const pieces = scene.space.pieces.filter(
    (_, index) => index !== grab.pieceIndex,
  );
  const { rect, snappedLeft, snappedTop } = snapRect(
    freeRect,
    { region, pieces, kerf },
    scene.snapSettings,
  );
  const conflictIndexes: number[] = [];
  for (let index = 0; index < pieces.length; index += 1) {
    if (computeGap(pieces[index], rect) < kerf) conflictIndexes.push(index);
  }
  return {
    pointer,
    isOnCanvas,
    corner: projectTicks(rect.left, rect.top, view),
    target: {
      kind: "position",
      xMm: convertTicksToMm(rect.left),
      yMm: convertTicksToMm(rect.top),
    },
    conflictIndexes,
    hasError: conflictIndexes.length > 0 || !containsRect(region, rect),
    snappedLeft,
    snappedTop,
  };
}

export function getTargetTabIndex({ target }: DragFrame): number | null {
  return target?.kind === "tab" ? target.sheetIndex : null;
}

/** True if `frame` reaches a snap line, a tab or the tray that `previous` had not. */
export function hasReachedTarget(
  previous: DragFrame,
  frame: DragFrame,
): boolean {
  const isNew = (value: number | null, previousValue: number | null) =>
    value !== null && value !== previousValue;
  return (
    isNew(frame.snappedLeft, previous.snappedLeft) ||
    isNew(frame.snappedTop, previous.snappedTop) ||
    isNew(getTargetTabIndex(frame), getTargetTabIndex(previous)) ||
    (frame.target?.kind === "tray" && previous.target?.kind !== "tray")
  );
}

/**
 * Returns the scroll offset that brings the next tab under a pointer at either
 * end of the tabs, or null if there is nothing to scroll to.
 */
export function computeEdgeScrollX(
  frame: DragFrame,
  { left, right, pitch, count }: TabStrip,
): number | null {
  const tabIndex = getTargetTabIndex(frame);
  if (tabIndex === null) return null;
  if (frame.pointer.x < left + TAB_SCROLL_ZONE_WIDTH)
    return Math.max(0, tabIndex - 1) * pitch;
  if (frame.pointer.x < right - TAB_SCROLL_ZONE_WIDTH) return null;
  return Math.max(0, left + Math.min(tabIndex + 2, count) * pitch - right);
}
