import clsx from "clsx";
import { TrayArrowDownIcon } from "phosphor-react-native/src/icons/TrayArrowDown";
import { memo, useMemo, useState } from "react";
import { FlatList, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { sumBy } from "@/core/collections";
import { listTrayEntries } from "@/core/editor/tray";
import { formatNumber } from "@/core/units/formatNumber";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { useEditorSession, useEditorState } from "../hooks/useEditor";
import { useIsCompact } from "../hooks/useIsCompact";
import type { PieceDrag } from "../hooks/usePieceDrag";
import { MAX_TRAY_FONT_SCALE, TrayCard } from "./TrayCard";

function TrayHeader({ pieceCount }: { pieceCount: number }) {
  return (
    <View className="flex-row items-baseline gap-1.5 pt-1.5 pb-2.5">
      <Text
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_TRAY_FONT_SCALE}
      >
        Unplaced parts
      </Text>
      <Text
        variant="label"
        tone="secondary"
        maxFontSizeMultiplier={MAX_TRAY_FONT_SCALE}
      >
        {formatNumber(pieceCount)}
      </Text>
      {pieceCount > 0 && (
        <Text
          variant="caption"
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TRAY_FONT_SCALE}
          className="flex-1 text-right"
        >
          Drag onto the sheet
        </Text>
      )}
    </View>
  );
}

function DropArea() {
  return (
    <View className="flex-1 flex-row items-center justify-center gap-2 rounded-field border border-gray-7 border-dashed px-3">
      <Icon icon={TrayArrowDownIcon} tone="secondary" />
      <Text
        variant="caption"
        tone="secondary"
        maxFontSizeMultiplier={MAX_TRAY_FONT_SCALE}
        className="shrink"
      >
        Drop a part here to set it aside
      </Text>
    </View>
  );
}

interface TrayProps {
  drag: PieceDrag;
  /** The tray's y in canvas coordinates. */
  top: number;
  onLayoutY(y: number): void;
}

/** Keeps its height whatever it holds, so that a drop never resizes the canvas. */
export const Tray = memo(function Tray({ drag, top, onLayoutY }: TrayProps) {
  const { parts } = useEditorSession().details;
  const { horizontal, bottom } = useScreenInsets();
  const isCompact = useIsCompact();
  const sheets = useEditorState((state) => state.sheets);
  const isDropTarget = useEditorState(
    (state) =>
      state.selection !== null && state.drag?.frame.target?.kind === "tray",
  );
  const entries = useMemo(
    () => listTrayEntries(sheets, parts),
    [sheets, parts],
  );
  const [listY, setListY] = useState(0);
  const padding = { paddingHorizontal: horizontal };

  return (
    <View
      testID="editor-tray"
      className={clsx(
        "rounded-t-sheet border border-b-0 pt-2",
        isDropTarget ? "border-accent-8 bg-accent-3" : "border-gray-4 bg-card",
      )}
      style={{ paddingBottom: bottom }}
      onLayout={(event) => onLayoutY(event.nativeEvent.layout.y)}
    >
      {!isCompact && (
        <View style={padding}>
          <TrayHeader pieceCount={sumBy(entries, ({ quantity }) => quantity)} />
        </View>
      )}
      <View
        className={isCompact ? "h-14" : "h-[68px]"}
        onLayout={(event) => setListY(event.nativeEvent.layout.y)}
      >
        {entries.length === 0 ? (
          <View className="flex-1" style={padding}>
            <DropArea />
          </View>
        ) : (
          <FlatList
            horizontal
            data={entries}
            keyExtractor={({ part }) => part.id}
            initialNumToRender={4}
            windowSize={5}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={padding}
            renderItem={({ item }) => (
              <TrayCard {...item} drag={drag} top={top + listY} />
            )}
          />
        )}
      </View>
    </View>
  );
});
