import clsx from "clsx";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { memo } from "react";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { MaterialIcon } from "@/components/MaterialIcon";
import { Pill } from "@/components/Pill";
import { getRequired } from "@/core/collections";
import { getTargetTabIndex } from "@/core/editor/dragFrame";
import { isSameMaterial } from "@/core/editor/pieceEdits";
import type { DraftSheet } from "@/core/layout/draftSheet";
import { isPlacementError } from "@/core/layout/validateSheet";
import { useEditorSession, useEditorState } from "../hooks/useEditor";

const ISSUE_ICONS = { error: WarningCircleIcon, warning: WarningIcon };

export const SheetTab = memo(function SheetTab({
  sheet,
  sheetIndex,
}: {
  sheet: DraftSheet;
  sheetIndex: number;
}) {
  const { store, materialsById, getValidation } = useEditorSession();
  const isSelected = useEditorState((state) => state.sheetIndex === sheetIndex);
  const hoveringPiece = useEditorState(({ drag }) =>
    drag && getTargetTabIndex(drag.frame) === sheetIndex ? drag.piece : null,
  );
  const isDropRefused =
    hoveringPiece !== null && !isSameMaterial(hoveringPiece, sheet);
  const material = getRequired(materialsById, sheet.materialId);
  const issue = getValidation(sheet).issues.at(0);
  const severity = issue && (isPlacementError(issue) ? "error" : "warning");
  const label = `Sheet ${sheetIndex + 1}`;

  function renderIcon() {
    if (isDropRefused)
      return <Icon icon={ProhibitIcon} tone="error" weight="bold" size={22} />;
    if (!severity) return <MaterialIcon color={material.color} />;
    return (
      <Icon
        icon={ISSUE_ICONS[severity]}
        tone={isSelected ? "inverse" : severity}
        weight="fill"
        size={22}
      />
    );
  }

  return (
    <View>
      <Pill
        role="tab"
        label={label}
        aria-label={severity ? `${label}, ${severity}` : label}
        aria-selected={isSelected}
        accessibilityHint={material.name}
        isActive={isSelected}
        leading={renderIcon()}
        onPress={() => store.getState().showSheet(sheetIndex)}
      />
      {hoveringPiece && (
        <View
          className={clsx(
            "absolute inset-0 rounded-full border-[3px]",
            isDropRefused ? "border-error" : "border-accent-9",
          )}
        />
      )}
    </View>
  );
});
