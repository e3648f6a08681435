import { type ComponentProps, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { Notice } from "@/components/Notice";
import type { LayoutStatus } from "@/core/editor/layoutStatus";
import { isPlacementError } from "@/core/layout/validateSheet";
import { formatLengthWithUnit } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";
import { useIsLargeText } from "@/lib/useIsLargeText";
import { useEditorSession, useEditorState } from "../hooks/useEditor";
import { describeIssue } from "../issueText";

function useNoticeProps({
  issue,
  isChanged,
  isEmpty,
}: LayoutStatus): ComponentProps<typeof Notice> {
  const { option, partsById, store } = useEditorSession();
  const sheetIndex = useEditorState((state) => state.sheetIndex);
  // With large text, a hint would take the canvas's room.
  const hasHint = !useIsLargeText();
  const getHint = (text: string) => (hasHint ? text : undefined);
  const kerfText = formatLengthWithUnit(option.kerfMm, useUnit());

  if (issue) {
    const { title, message } = describeIssue(issue, partsById, kerfText);
    return {
      tone: isPlacementError(issue) ? "error" : "warning",
      title,
      message:
        issue.sheetIndex === sheetIndex
          ? getHint(message)
          : `Tap to see it on sheet ${issue.sheetIndex + 1}`,
      onPress: () =>
        store.getState().showSheet(issue.sheetIndex, issue.placements[0]),
    };
  }
  if (isEmpty) {
    return {
      tone: "error",
      title: "Can’t save: no part is placed",
      message: getHint("Drag a part back onto a sheet"),
    };
  }
  return isChanged
    ? {
        tone: "success",
        title: "Ready to save",
        message: getHint("Every placed part can be cut"),
      }
    : {
        title: "Drag a part to move it",
        message: getHint("Pinch to zoom, double-tap to fit"),
      };
}

/** Always present, so that an error never moves the sheet under the finger. */
export function StatusNotice({ status }: { status: LayoutStatus }) {
  const noticeProps = useNoticeProps(status);
  const announcement = status.isChanged ? noticeProps.title : null;
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
  return <Notice {...noticeProps} />;
}
