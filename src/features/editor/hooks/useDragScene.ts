import { useMemo } from "react";
import type { Extent } from "@/core/drawing/figures";
import { createCanvasView } from "@/core/editor/canvasView";
import type { DragScene, TabStrip } from "@/core/editor/dragScene";
import { createSnapSettings } from "@/core/editor/snapSettings";
import { createSheetSpace } from "@/core/layout/draftSheet";
import { useUnit } from "@/lib/settingsStore";
import { useEditorSession, useEditorState, useVisibleSheet } from "./useEditor";

/** Holds only copies, because Reanimated freezes what it sends to the UI thread. */
export function useDragScene(
  { width, height }: Extent,
  tabStrip: TabStrip,
  trayTop: number,
): DragScene {
  const { kerfMm } = useEditorSession().option;
  const unit = useUnit();
  const sheet = useVisibleSheet();
  const zoom = useEditorState((state) => state.zoom);
  const grid = useEditorState((state) => state.grid);
  const selection = useEditorState((state) => state.selection);

  const space = useMemo(() => createSheetSpace(sheet, kerfMm), [sheet, kerfMm]);
  const { widthMm, heightMm } = sheet;
  const view = useMemo(
    () => createCanvasView({ widthMm, heightMm }, { width, height }, zoom),
    [widthMm, heightMm, width, height, zoom],
  );
  const selectedIndex = selection ? sheet.placements.indexOf(selection) : -1;
  return useMemo(() => {
    const snapSettings = createSnapSettings(grid, unit, view.scale);
    return { view, space, snapSettings, selectedIndex, tabStrip, trayTop };
  }, [view, space, grid, unit, selectedIndex, tabStrip, trayTop]);
}
