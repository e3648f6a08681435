import { useLayoutEffect, useMemo } from "react";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Point } from "@/core/drawing/figures";
import { computeDragFrame, type DragFrame } from "@/core/editor/dragFrame";
import type { DragScene } from "@/core/editor/dragScene";
import type { Grab } from "@/core/editor/grab";
import { createDragHandlers } from "../editorActions";
import { useEditorSession } from "./useEditor";

/**
 * Returns the worklets with which the canvas and the tray drag a piece. Snapping,
 * validation and movement run on the UI thread and never wait for React.
 */
export function usePieceDrag(currentScene: DragScene) {
  const session = useEditorSession();
  const scene = useSharedValue(currentScene);
  const grab = useSharedValue<Grab | null>(null);
  /** Outlives its drag, so that the piece stays in place until React commits the drop. */
  const frame = useSharedValue<DragFrame | null>(null);
  const tabScrollX = useSharedValue(0);
  /** True from a drop until `scene` reflects it. */
  const isSceneStale = useSharedValue(false);

  useLayoutEffect(() => scene.set(currentScene), [scene, currentScene]);

  return useMemo(() => {
    const { handleDragStart, handleDragFrame, handleDragEnd } =
      createDragHandlers(session);

    function commitDrop(isDropped: boolean): void {
      requestAnimationFrame(() => isSceneStale.set(false));
      handleDragEnd(isDropped);
    }

    function updateFrame(activeGrab: Grab, pointer: Point): DragFrame {
      "worklet";
      const nextFrame = computeDragFrame(
        scene.get(),
        activeGrab,
        pointer,
        tabScrollX.get(),
      );
      frame.set(nextFrame);
      return nextFrame;
    }

    function startDrag(
      nextGrab: Grab,
      trayPartId: string | null,
      pointer: Point,
    ): boolean {
      "worklet";
      if (isSceneStale.get()) return false;
      grab.set(nextGrab);
      scheduleOnRN(
        handleDragStart,
        nextGrab,
        trayPartId,
        updateFrame(nextGrab, pointer),
      );
      return true;
    }

    function moveDrag(pointer: Point): void {
      "worklet";
      const activeGrab = grab.get();
      if (activeGrab)
        scheduleOnRN(handleDragFrame, updateFrame(activeGrab, pointer));
    }

    function endDrag(isDropped: boolean): void {
      "worklet";
      grab.set(null);
      isSceneStale.set(true);
      scheduleOnRN(commitDrop, isDropped);
    }

    /** Tabs that scroll under a resting pointer change its target. */
    function setTabScrollX(offsetX: number): void {
      "worklet";
      tabScrollX.set(offsetX);
      const pointer = frame.get()?.pointer;
      if (pointer) moveDrag(pointer);
    }

    return {
      scene,
      isSceneStale,
      frame,
      startDrag,
      moveDrag,
      endDrag,
      setTabScrollX,
    };
  }, [session, scene, grab, frame, tabScrollX, isSceneStale]);
}

export type PieceDrag = ReturnType<typeof usePieceDrag>;
