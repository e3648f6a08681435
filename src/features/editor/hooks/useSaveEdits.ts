import { createEditedLayout } from "@/core/editor/editedLayout";
import {
  saveEditedLayout,
  selectLayoutOption,
} from "@/db/repositories/layoutWrites";
import { confirmLayoutChange } from "@/features/projects/confirmLayoutChange";
import { useDatabaseMutation } from "@/lib/databaseHooks";
import { useEditorSession } from "./useEditor";

export function useSaveEdits() {
  const { store, option, details } = useEditorSession();
  return useDatabaseMutation((database) => {
    const layout = createEditedLayout(
      option,
      store.getState().sheets,
      details.parts,
    );
    return confirmLayoutChange(database, {
      projectIds: [option.projectId],
      confirmation: null,
      write() {
        // The edits must never replace another option than the one they began with.
        selectLayoutOption(database, option.projectId, option.index);
        saveEditedLayout(database, option.projectId, layout);
      },
    });
  });
}
