import { use } from "react";
import { useStore } from "zustand";
import { getRequired } from "@/core/collections";
import type { Piece } from "@/core/editor/pieceEdits";
import type { DraftSheet } from "@/core/layout/draftSheet";
import { type EditorSession, EditorSessionContext } from "../editorSession";
import type { EditorState } from "../stores/editorStore";

export function useEditorSession(): EditorSession {
  const session = use(EditorSessionContext);
  if (!session)
    throw new Error(
      "useEditorSession requires an EditorSessionContext provider",
    );
  return session;
}

export function useEditorState<Value>(
  selector: (state: EditorState) => Value,
): Value {
  return useStore(useEditorSession().store, selector);
}

export function useVisibleSheet(): DraftSheet {
  return useEditorState(({ sheets, sheetIndex }) => sheets[sheetIndex]);
}

export function useSelectedPiece(): Piece | null {
  const { partsById } = useEditorSession();
  const placement = useEditorState((state) => state.selection);
  return (
    placement && { placement, part: getRequired(partsById, placement.partId) }
  );
}
