import { State } from "react-native-gesture-handler";
import type { Point } from "@/core/drawing/figures";
import type { Zoom } from "@/core/drawing/zoom";
import { emitGestureEvent, fireGesture } from "../gestures";
import { getCanvasPoint } from "./builders";

export function tapSheet(xMm: number, yMm: number, zoom?: Zoom): Promise<void> {
  const point = getCanvasPoint(xMm, yMm, zoom);
  return fireGesture("editor-tap", [point, point]);
}

/** Points are in canvas coordinates. */
export function dragOnCanvas(from: Point, to: Point): Promise<void> {
  return fireGesture("editor-pan", [
    { ...from, state: State.BEGAN },
    { ...from, translationX: 0, translationY: 0 },
    { ...to, translationX: to.x - from.x, translationY: to.y - from.y },
  ]);
}

/** Starts a drag and leaves it active. */
export async function startHeldDrag(point: Point): Promise<void> {
  await emitGestureEvent("editor-pan", {
    ...point,
    oldState: State.UNDETERMINED,
    state: State.BEGAN,
  });
  await emitGestureEvent("editor-pan", {
    ...point,
    oldState: State.BEGAN,
    state: State.ACTIVE,
  });
}

export function moveHeldDrag(point: Point): Promise<void> {
  return emitGestureEvent("editor-pan", {
    ...point,
    state: State.ACTIVE,
  });
}
