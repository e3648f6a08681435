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
  const touchedPiece = useSharedValue<Grab | null>(null);
  const isDragging = useSharedValue(false);

  return useMemo(() => {
    const { scene, startDrag, moveDrag, endDrag } = drag;
    const settleZoom = (zoom: Zoom) => store.setState({ zoom });
    const fitSheet = () => settleZoom(NO_ZOOM);
    const selectPiece = (pieceIndex: number) =>
      store.setState(({ sheets, sheetIndex }) => ({
        selection: sheets[sheetIndex].placements[pieceIndex] ?? null,
      }));

    /** The two fingers of a pinch seldom land or lift together, and must move no piece. */
    function cancelDrag(): void {
      "worklet";
      if (isDragging.get()) endDrag(false);
      isDragging.set(false);
      touchedPiece.set(null);
    }

    const pan = Gesture.Pan()
      .withTestId("editor-pan")
      .minDistance(MIN_DRAG_DISTANCE)
      .averageTouches(true)
      // By activation, the finger may have left a narrow piece.
      .onBegin(({ x, y }) =>
        touchedPiece.set(grabPlacedPiece(scene.get(), { x, y })),
      )
      .onStart(({ x, y, numberOfPointers }) => {
        const grab = numberOfPointers === 1 ? touchedPiece.get() : null;
        isDragging.set(grab !== null && startDrag(grab, null, { x, y }));
      })
      .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
        if (numberOfPointers > 1) cancelDrag();
        const delta = { x: changeX, y: changeY };
        if (isDragging.get()) moveDrag({ x, y });
        else liveZoom.set(applyPan(liveZoom.get(), delta, limits));
      })
      .onEnd((_event, isCompleted) => {
        if (isDragging.get()) endDrag(isCompleted);
        else scheduleOnRN(settleZoom, liveZoom.get());
        isDragging.set(false);
      });
    const pinch = Gesture.Pinch()
      .withTestId("editor-pinch")
      .onStart(cancelDrag)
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
  }, [store, drag, touchedPiece, isDragging, liveZoom, limits]);
}
