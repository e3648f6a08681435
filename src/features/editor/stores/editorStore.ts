import { type TemporalState, temporal } from "zundo";
import { createStore, type StoreApi } from "zustand";
import { NO_ZOOM, type Zoom } from "@/core/drawing/zoom";
import { locateChange } from "@/core/editor/changes";
import type { DragFrame } from "@/core/editor/dragFrame";
import type { Grab } from "@/core/editor/grab";
import type { Piece } from "@/core/editor/pieceEdits";
import type { Grid } from "@/core/editor/snapSettings";
import type { DraftSheet } from "@/core/layout/draftSheet";
import type { Placement } from "@/core/model/layout";

interface EditorData {
  sheets: DraftSheet[];
  sheetIndex: number;
  grid: Grid;
}

export interface EditorState extends EditorData {
  /** One of the placements of the visible sheet. */
  selection: Placement | null;
  /** The zoom that the sheet is drawn at; it changes when a gesture ends. */
  zoom: Zoom;
  /** An edit or a change of sheet cancels a drag that is under way. */
  drag: { piece: Piece; grab: Grab; frame: DragFrame } | null;
  showSheet(sheetIndex: number, selection?: Placement): void;
  /** Adds one step to the history, unless `sheets` is the current value. */
  commitSheets(sheets: DraftSheet[]): void;
  undoEdit(): void;
  redoEdit(): void;
}

type EditorStore = StoreApi<EditorState> & {
  temporal: StoreApi<TemporalState<Pick<EditorState, "sheets">>>;
};

/** Runs `applyChange`, then shows the sheet and selects the piece that it changed. */
function changeSheets(store: EditorStore, applyChange: () => void): void {
  const previous = store.getState();
  applyChange();
  const { sheets } = store.getState();
  if (sheets === previous.sheets) return;
  const { sheetIndex, placement } = locateChange(previous.sheets, sheets);
  const zoom = sheetIndex === previous.sheetIndex ? previous.zoom : NO_ZOOM;
  store.setState({ sheetIndex, selection: placement, zoom, drag: null });
}

/** Only `sheets` has a history. */
export function createEditorStore(initialData: EditorData): EditorStore {
  const store: EditorStore = createStore<EditorState>()(
    temporal(
      (set): EditorState => ({
        ...initialData,
        selection: null,
        zoom: NO_ZOOM,
        drag: null,
        showSheet: (sheetIndex, selection) =>
          set({
            sheetIndex,
            selection: selection ?? null,
            zoom: NO_ZOOM,
            drag: null,
          }),
        commitSheets: (sheets) => changeSheets(store, () => set({ sheets })),
        undoEdit: () => changeSheets(store, store.temporal.getState().undo),
        redoEdit: () => changeSheets(store, store.temporal.getState().redo),
      }),
      {
        partialize: ({ sheets }) => ({ sheets }),
        equality: (first, second) => first.sheets === second.sheets,
      },
    ),
  );
  return store;
}
