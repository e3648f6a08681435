import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import type { Point } from "@/core/drawing/figures";
import type { Zoom } from "@/core/drawing/zoom";
import { flushUpdates } from "../interactions";
import { getCanvasPoint } from "./builders";

export async function fireEditorGesture(
  name: string,
  events: object[],
): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`editor-${name}`), events),
  );
  await flushUpdates();
}

export function tapSheet(xMm: number, yMm: number, zoom?: Zoom): Promise<void> {
  const point = getCanvasPoint(xMm, yMm, zoom);
  return fireEditorGesture("tap", [point, point]);
}

/** Points are in canvas coordinates. */
export function dragOnCanvas(from: Point, to: Point): Promise<void> {
  return fireEditorGesture("pan", [
    { ...from, state: State.BEGAN },
    { ...from, translationX: 0, translationY: 0 },
    { ...to, translationX: to.x - from.x, translationY: to.y - from.y },
  ]);
}

async function emitPanEvent(eventName: string, event: object): Promise<void> {
  const { handlerTag } = getByGestureTestId("editor-pan");
  await act(async () =>
    DeviceEventEmitter.emit(eventName, {
      ...event,
      handlerTag,
      numberOfPointers: 1,
    }),
  );
  await flushUpdates();
}

/** Starts a drag and leaves it active, which `fireGestureHandler` cannot do. */
export async function startHeldDrag(point: Point): Promise<void> {
  const eventName = "onGestureHandlerStateChange";
  await emitPanEvent(eventName, {
    ...point,
    oldState: State.UNDETERMINED,
    state: State.BEGAN,
  });
  await emitPanEvent(eventName, {
    ...point,
    oldState: State.BEGAN,
    state: State.ACTIVE,
  });
}

export function moveHeldDrag(point: Point): Promise<void> {
  return emitPanEvent("onGestureHandlerEvent", {
    ...point,
    state: State.ACTIVE,
  });
}
