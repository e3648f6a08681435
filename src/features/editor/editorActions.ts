import { getRequired } from "@/core/collections";
import {
  type DragFrame,
  type DropTarget,
  hasReachedTarget,
} from "@/core/editor/dragFrame";
import type { Grab } from "@/core/editor/grab";
import { movePiece, type Piece } from "@/core/editor/pieceEdits";
import { createTrayPiece } from "@/core/editor/tray";
import type { DraftSheet } from "@/core/layout/draftSheet";
import { UserError } from "@/core/model/UserError";
import { showToast } from "@/lib/toastStore";
import type { EditorSession } from "./editorSession";
import { playRefusalHaptic, playSnapHaptic } from "./haptics";

/** Commits the result of `edit`, or tells the user why it was refused. */
export function applyEdit(
  { store }: EditorSession,
  edit: (sheets: DraftSheet[]) => DraftSheet[],
): void {
  const { sheets, commitSheets } = store.getState();
  try {
    commitSheets(edit(sheets));
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    showToast({ message: error.message });
    playRefusalHaptic();
  }
}

export function applyMove(
  session: EditorSession,
  piece: Piece,
  target: DropTarget,
): void {
  const { sheetIndex } = session.store.getState();
  const { kerfMm } = session.option;
  applyEdit(session, (sheets) =>
    movePiece(sheets, piece, target, { sheetIndex, kerfMm }),
  );
}

/** Creates the React side of a drag; the UI thread calls these in order. */
export function createDragHandlers(session: EditorSession) {
  const { store, partsById } = session;

  function handleDragStart(
    grab: Grab,
    trayPartId: string | null,
    frame: DragFrame,
  ): void {
    const { sheets, sheetIndex } = store.getState();
    if (trayPartId !== null) {
      const piece = createTrayPiece(sheets, getRequired(partsById, trayPartId));
      store.setState({ drag: { piece, grab, frame }, selection: null });
      return;
    }
    const placement = sheets[sheetIndex].placements.at(grab.pieceIndex);
    if (!placement) return;
    const piece = { placement, part: getRequired(partsById, placement.partId) };
    store.setState({ drag: { piece, grab, frame }, selection: placement });
  }

  function handleDragFrame(frame: DragFrame): void {
    const { drag } = store.getState();
    if (!drag) return;
    if (hasReachedTarget(drag.frame, frame)) playSnapHaptic();
    store.setState({ drag: { ...drag, frame } });
  }

  /** Both updates reach the screen in one commit, so the piece never flickers. */
  function handleDragEnd(isDropped: boolean): void {
    const { drag } = store.getState();
    store.setState({ drag: null });
    if (isDropped && drag?.frame.target)
      applyMove(session, drag.piece, drag.frame.target);
  }

  return { handleDragStart, handleDragFrame, handleDragEnd };
}
