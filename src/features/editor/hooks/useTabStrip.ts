import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { MAX_CONTROL_FONT_SCALE } from "@/components/Text";
import { estimateTextWidth } from "@/core/drawing/textWidth";
import type { TabStrip } from "@/core/editor/dragScene";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { useEditorState } from "./useEditor";

export const TAB_GAP = 6;
/** A pill's border, padding and icon. */
const TAB_CHROME_WIDTH = 59;
const TAB_FONT_SIZE = 15;
const ADD_BUTTON_WIDTH = 44;

/** Tabs have one computed width, so that the UI thread finds a tab without measuring. */
export function useTabStrip(): TabStrip {
  const count = useEditorState((state) => state.sheets.length);
  const { horizontal, contentWidth } = useScreenInsets();
  const fontSize =
    TAB_FONT_SIZE *
    Math.min(useWindowDimensions().fontScale, MAX_CONTROL_FONT_SCALE);
  const widestLabel = `Sheet ${count}`.replace(/\d/g, "0");
  const pitch =
    Math.ceil(estimateTextWidth(widestLabel, fontSize)) +
    TAB_CHROME_WIDTH +
    TAB_GAP;
  const right = horizontal + contentWidth - ADD_BUTTON_WIDTH - TAB_GAP;
  return useMemo(
    () => ({ left: horizontal, right, pitch, count }),
    [horizontal, right, pitch, count],
  );
}
