import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Point } from "@/core/drawing/figures";
import {
  applyPan,
  applyPinch,
  NO_ZOOM,
  type Zoom,
  type ZoomLimits,
} from "@/core/drawing/zoom";

const DOUBLE_TAP_RATIO = 2.5;
const DOUBLE_TAP_TIMEOUT_MS = 200;
const MAX_TAP_DISTANCE = 10;
/** Below the touch slop of scroll views, so that a zoomed map takes the drag. */
const MIN_PAN_DISTANCE = 6;
const ZOOM_TIMING = { duration: 220 };

/**
 * Gestures change `liveZoom` on the UI thread. `zoom` follows when a gesture
 * ends, so the map is redrawn once per gesture.
 */
export function useMapZoom(
  limits: ZoomLimits,
  gestureId: string,
  hasDoubleTap: boolean,
  onTap: (point: Point, zoom: Zoom) => void,
) {
  const [zoom, setZoom] = useState(NO_ZOOM);
  // A tap may wait for the double-tap timeout, but is shown at once.
  const [pressedPoint, setPressedPoint] = useState<Point | null>(null);
  const liveZoom = useSharedValue(NO_ZOOM);
  const isZoomed = zoom.factor > 1;

  function animateZoom(target: Zoom) {
    liveZoom.set(withTiming(target, ZOOM_TIMING));
    setZoom(target);
  }

  /** Zooms in while a whole step remains, and then back out. */
  function stepZoom(focus: Point) {
    const hasStepLeft = zoom.factor * DOUBLE_TAP_RATIO <= limits.maxFactor;
    animateZoom(
      hasStepLeft ? applyPinch(zoom, DOUBLE_TAP_RATIO, focus, limits) : NO_ZOOM,
    );
  }

  const pinch = Gesture.Pinch()
    .withTestId(`${gestureId}-pinch`)
    .onChange(({ scaleChange, focalX: x, focalY: y }) =>
      liveZoom.set(applyPinch(liveZoom.get(), scaleChange, { x, y }, limits)),
    )
    .onEnd(() => scheduleOnRN(setZoom, liveZoom.get()));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .minDistance(MIN_PAN_DISTANCE)
    .averageTouches(true)
    .onChange(({ changeX: x, changeY: y }) =>
      liveZoom.set(applyPan(liveZoom.get(), { x, y }, limits)),
    )
    .onEnd(() => scheduleOnRN(setZoom, liveZoom.get()));
  const doubleTap = Gesture.Tap()
    .withTestId(`${gestureId}-double-tap`)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_TIMEOUT_MS)
    .maxDistance(4 * MAX_TAP_DISTANCE)
    .onEnd(({ x, y }) => scheduleOnRN(stepZoom, { x, y }));
  const tap = Gesture.Tap()
    .withTestId(`${gestureId}-tap`)
    .maxDistance(MAX_TAP_DISTANCE)
    .onBegin(({ x, y }) => scheduleOnRN(setPressedPoint, { x, y }))
    .onEnd(({ x, y }) => scheduleOnRN(onTap, { x, y }, liveZoom.get()))
    .onFinalize(() => scheduleOnRN(setPressedPoint, null));

  return {
    zoom,
    isZoomed,
    liveZoom,
    pressedPoint,
    gesture: Gesture.Race(
      Gesture.Simultaneous(pinch, pan),
      hasDoubleTap ? Gesture.Exclusive(doubleTap, tap) : tap,
    ),
    resetZoom: () => animateZoom(NO_ZOOM),
  };
}
