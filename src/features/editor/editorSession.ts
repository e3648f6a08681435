import { createContext } from "react";
import { indexById } from "@/core/collections";
import { createSheetValidator } from "@/core/editor/layoutStatus";
import { DEFAULT_GRIDS } from "@/core/editor/snapSettings";
import type { LayoutOption } from "@/core/model/layoutOption";
import type { ProjectDetails } from "@/core/model/projectDetails";
import type { Unit } from "@/core/units/unit";
import { createEditorStore } from "./stores/editorStore";

export interface EditorInput {
  details: ProjectDetails;
  option: LayoutOption;
  /** A value that is no index of `option.sheets` opens the first sheet. */
  initialSheetIndex: number;
}

/** Bundles all that stays the same from opening the editor to closing it. */
export function createEditorSession(
  { details, option, initialSheetIndex }: EditorInput,
  unit: Unit,
) {
  return {
    details,
    option,
    partsById: indexById(details.parts),
    materialsById: indexById(details.catalog.materials),
    getValidation: createSheetValidator(option.kerfMm),
    store: createEditorStore({
      sheets: option.sheets,
      sheetIndex: initialSheetIndex in option.sheets ? initialSheetIndex : 0,
      grid: DEFAULT_GRIDS[unit],
    }),
  };
}

export type EditorSession = ReturnType<typeof createEditorSession>;

export const EditorSessionContext = createContext<EditorSession | null>(null);
