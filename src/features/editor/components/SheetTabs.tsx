import { LinearGradient } from "expo-linear-gradient";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { memo, useCallback, useEffect, useRef, useState } from "react";
import { type FlatList, View } from "react-native";
import Animated, { useAnimatedScrollHandler } from "react-native-reanimated";
import { IconButton } from "@/components/IconButton";
import { computeEdgeScrollX } from "@/core/editor/dragFrame";
import type { TabStrip } from "@/core/editor/dragScene";
import type { DraftSheet } from "@/core/layout/draftSheet";
import { useTheme } from "@/lib/theme";
import { useEditorState } from "../hooks/useEditor";
import type { PieceDrag } from "../hooks/usePieceDrag";
import { TAB_GAP } from "../hooks/useTabStrip";
import { AddStockSheet } from "./AddStockSheet";
import { SheetTab } from "./SheetTab";

const EDGE_SCROLL_DELAY_MS = 450;
const FADE_WIDTH = 20;

interface SheetTabsProps {
  tabStrip: TabStrip;
  drag: PieceDrag;
}

/** Holding a dragged piece at either end of the row scrolls it, one tab at a time. */
export const SheetTabs = memo(function SheetTabs({
  tabStrip,
  drag: { setTabScrollX },
}: SheetTabsProps) {
  const { left, right, pitch } = tabStrip;
  const backgroundColor = useTheme().colors.gray[1];
  const sheets = useEditorState((state) => state.sheets);
  const sheetIndex = useEditorState((state) => state.sheetIndex);
  const edgeScrollX = useEditorState(
    ({ drag }) => drag && computeEdgeScrollX(drag.frame, tabStrip),
  );
  const [isAdding, setIsAdding] = useState(false);
  const listRef = useRef<FlatList<DraftSheet>>(null);
  const handleScroll = useAnimatedScrollHandler((event) =>
    setTabScrollX(event.contentOffset.x),
  );

  const revealSelectedTab = useCallback(() => {
    const offset = Math.max(0, left + (sheetIndex + 0.5) * pitch - right / 2);
    listRef.current?.scrollToOffset({ offset });
  }, [sheetIndex, left, right, pitch]);
  useEffect(revealSelectedTab, [revealSelectedTab]);

  useEffect(() => {
    if (edgeScrollX === null) return;
    const timer = setTimeout(
      () => listRef.current?.scrollToOffset({ offset: edgeScrollX }),
      EDGE_SCROLL_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [edgeScrollX]);

  return (
    <View
      className="flex-row items-center pb-1"
      style={{ gap: TAB_GAP, paddingRight: left }}
    >
      <Animated.FlatList
        ref={listRef}
        horizontal
        role="tablist"
        aria-label="Sheets"
        data={sheets}
        keyExtractor={(_sheet, index) => String(index)}
        getItemLayout={(_sheets, index) => ({
          index,
          length: pitch,
          offset: left + index * pitch,
        })}
        initialNumToRender={Math.ceil(right / pitch)}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{
          paddingLeft: left,
          paddingRight: FADE_WIDTH - TAB_GAP,
        }}
        onScroll={handleScroll}
        onContentSizeChange={revealSelectedTab}
        renderItem={({ item, index }) => (
          <View style={{ width: pitch, paddingRight: TAB_GAP }}>
            <SheetTab sheet={item} sheetIndex={index} />
          </View>
        )}
      />
      <LinearGradient
        colors={[`${backgroundColor}00`, backgroundColor]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={{
          position: "absolute",
          top: 0,
          bottom: 0,
          left: right - FADE_WIDTH,
          width: FADE_WIDTH,
          pointerEvents: "none",
        }}
      />
      <IconButton
        icon={PlusIcon}
        label="Add sheet"
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <AddStockSheet onClose={() => setIsAdding(false)} />}
    </View>
  );
});
