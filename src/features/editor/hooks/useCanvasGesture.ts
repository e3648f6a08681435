import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  applyPan,
  applyPinch,
  NO_ZOOM,
  type Zoom,
  type ZoomLimits,
} from "@/core/drawing/zoom";
import { CANVAS_PADDING } from "@/core/editor/canvasView";
import { findPieceIndex, type Grab, grabPlacedPiece } from "@/core/editor/grab";
import { useEditorSession } from "./useEditor";
import type { PieceDrag } from "./usePieceDrag";

const MIN_DRAG_DISTANCE = 6;
const DOUBLE_TAP_TIMEOUT_MS = 250;
const MAX_DOUBLE_TAP_DISTANCE = 30;

/**
 * One finger drags a piece, or pans from empty space; two fingers pan and zoom.
 * Attach the gesture to a view without a transform: it reads canvas coordinates.
 */
export function useCanvasGesture(
  drag: PieceDrag,
  liveZoom: SharedValue<Zoom>,
  limits: ZoomLimits,
) {
  const { store } = useEditorSession();
  /** The piece under the finger; null while the gesture pans. */
  const grab = useSharedValue<Grab | null>(null);

  return useMemo(() => {
    const { scene, startDrag, moveDrag, endDrag } = drag;
    const settleZoom = (zoom: Zoom) => store.setState({ zoom });
    const fitSheet = () => settleZoom(NO_ZOOM);
    const selectPiece = (pieceIndex: number) =>
      store.setState(({ sheets, sheetIndex }) => ({
        selection: sheets[sheetIndex].placements[pieceIndex] ?? null,
      }));

    const pan = Gesture.Pan()
      .withTestId("editor-pan")
      .minDistance(MIN_DRAG_DISTANCE)
      .averageTouches(true)
      // By activation, the finger may have left a narrow piece.
      .onBegin(({ x, y }) => grab.set(grabPlacedPiece(scene.get(), { x, y })))
      .onStart(({ x, y, numberOfPointers }) => {
        const pieceGrab = numberOfPointers === 1 ? grab.get() : null;
        if (!pieceGrab || !startDrag(pieceGrab, null, { x, y })) grab.set(null);
      })
      .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
        // The two fingers of a pinch seldom land together.
        if (grab.get() && numberOfPointers > 1) {
          grab.set(null);
          endDrag(false);
        }
        if (grab.get()) moveDrag({ x, y });
        else
          liveZoom.set(
            applyPan(liveZoom.get(), { x: changeX, y: changeY }, limits),
          );
      })
      .onEnd((_event, isCompleted) => {
        if (grab.get()) endDrag(isCompleted);
        else scheduleOnRN(settleZoom, liveZoom.get());
      });
    const pinch = Gesture.Pinch()
      .withTestId("editor-pinch")
      .onChange(({ scaleChange, focalX, focalY }) => {
        const focus = {
          x: focalX - CANVAS_PADDING.x,
          y: focalY - CANVAS_PADDING.y,
        };
        liveZoom.set(applyPinch(liveZoom.get(), scaleChange, focus, limits));
      })
      .onEnd(() => scheduleOnRN(settleZoom, liveZoom.get()));
    const tap = Gesture.Tap()
      .withTestId("editor-tap")
      .onStart(({ x, y }) =>
        scheduleOnRN(selectPiece, findPieceIndex(scene.get(), { x, y })),
      );
    const doubleTap = Gesture.Tap()
      .withTestId("editor-double-tap")
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_TIMEOUT_MS)
      .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
      .onStart(() => scheduleOnRN(fitSheet));

    // The taps are simultaneous, so that selecting does not wait for a second tap.
    return Gesture.Race(
      Gesture.Simultaneous(pan, pinch),
      Gesture.Simultaneous(tap, doubleTap),
    );
  }, [store, drag, grab, liveZoom, limits]);
}
