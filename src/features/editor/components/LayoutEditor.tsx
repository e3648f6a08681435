import { Button } from "@/components/Button";
import { Screen, type ScreenHeaderProps } from "@/components/Screen";
import { getLayoutStatus } from "@/core/editor/layoutStatus";
import { formatOptionName } from "@/core/model/layoutOption";
import { showToast } from "@/lib/toastStore";
import { useUnsavedChangesGuard } from "@/lib/useUnsavedChangesGuard";
import { useEditorSession, useEditorState } from "../hooks/useEditor";
import { useSaveEdits } from "../hooks/useSaveEdits";
import { StatusNotice } from "./StatusNotice";
import { Workspace } from "./Workspace";

export function LayoutEditor(headerProps: ScreenHeaderProps) {
  const { details, option, getValidation } = useEditorSession();
  const sheets = useEditorState((state) => state.sheets);
  const sheetIndex = useEditorState((state) => state.sheetIndex);
  const status = getLayoutStatus(
    option.sheets,
    sheets,
    sheetIndex,
    getValidation,
  );
  const { guard, closeScreen } = useUnsavedChangesGuard(status.isChanged);
  const saveEdits = useSaveEdits();

  function handleSaved() {
    showToast({ message: "Layout saved" });
    closeScreen();
  }

  return (
    <Screen
      {...headerProps}
      subtitle={`${details.project.name} · ${formatOptionName(option.index)}`}
      trailing={
        <Button
          label="Save"
          size="small"
          disabled={!status.canSave}
          onPress={() => {
            if (!saveEdits.isPending)
              saveEdits.mutate(undefined, { onSuccess: handleSaved });
          }}
        />
      }
    >
      <Workspace notice={<StatusNotice status={status} />} />
      {guard}
    </Screen>
  );
}
