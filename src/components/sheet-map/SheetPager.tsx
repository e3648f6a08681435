import clsx from "clsx";
import { RecycleIcon } from "phosphor-react-native/src/icons/Recycle";
import { memo, useEffect, useRef } from "react";
import { FlatList, Pressable, View } from "react-native";
import {
  formatSheetNumbers,
  formatStackName,
  type SheetStack,
} from "@/core/drawing/sheetStacks";
import type { PartsById } from "@/core/model/resolvedPart";
import { DeferredContent } from "../DeferredContent";
import { DeferredDrawing } from "../FirstFrame";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { SheetThumbnail } from "./SheetThumbnail";

const TAB_WIDTH = 66;
const TAB_HEIGHT = 68;
const TAB_GAP = 7;
const TAB_PITCH = TAB_WIDTH + TAB_GAP;
const THUMBNAIL_HEIGHT = 36;
const MAX_TAB_FONT_SCALE = 1.2;

interface SheetTabProps {
  stack: SheetStack;
  partsById: PartsById;
  stackIndex: number;
  isSelected: boolean;
  onSelect(stackIndex: number): void;
}

const SheetTab = memo(function SheetTab({
  stack,
  partsById,
  stackIndex,
  isSelected,
  onSelect,
}: SheetTabProps) {
  const isRemnant = stack.sheet.kind === "remnant";
  return (
    <Pressable
      role="tab"
      aria-label={`${formatStackName(stack)}${isRemnant ? ", remnant" : ""}`}
      aria-selected={isSelected}
      onPress={() => onSelect(stackIndex)}
      className={clsx(
        "items-center justify-center gap-0.5 rounded-field pt-1 active:opacity-70",
        isSelected
          ? "border-2 border-accent-8 bg-accent-2"
          : "border border-gray-4 bg-card",
      )}
      style={{ width: TAB_WIDTH, height: TAB_HEIGHT, marginRight: TAB_GAP }}
    >
      <View style={{ height: THUMBNAIL_HEIGHT }}>
        <DeferredContent>
          <SheetThumbnail
            sheet={stack.sheet}
            partsById={partsById}
            width={isRemnant ? 36 : 50}
            height={THUMBNAIL_HEIGHT}
          />
        </DeferredContent>
      </View>
      <View className="flex-row items-center gap-1">
        <Text
          variant="caption"
          weight="semibold"
          tone={isSelected ? "primary" : "secondary"}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
        >
          {formatSheetNumbers(stack)}
        </Text>
        {isRemnant && (
          <Icon icon={RecycleIcon} tone="success" size={13} weight="bold" />
        )}
      </View>
      {stack.sheetCount > 1 && (
        <View className="absolute top-0.5 right-0.5 rounded-full bg-gray-12 px-1.5">
          <Text
            variant="caption"
            weight="semibold"
            tone="inverse"
            maxFontSizeMultiplier={1}
          >
            ×{stack.sheetCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
});

interface SheetPagerProps {
  stacks: SheetStack[];
  partsById: PartsById;
  stackIndex: number;
  onSelect(stackIndex: number): void;
  paddingHorizontal: number;
}

const SheetTabList = memo(function SheetTabList({
  stacks,
  partsById,
  stackIndex,
  onSelect,
  paddingHorizontal,
}: SheetPagerProps) {
  const listRef = useRef<FlatList<SheetStack>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({
      offset: Math.max(0, stackIndex - 2) * TAB_PITCH,
    });
  }, [stackIndex]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="tablist"
      aria-label="Sheets"
      data={stacks}
      keyExtractor={(stack) => String(stack.sheetIndex)}
      getItemLayout={(_, index) => ({
        index,
        length: TAB_PITCH,
        offset: paddingHorizontal + index * TAB_PITCH,
      })}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{
        paddingLeft: paddingHorizontal,
        paddingRight: paddingHorizontal - TAB_GAP,
      }}
      renderItem={({ item, index }) => (
        <SheetTab
          stack={item}
          partsById={partsById}
          stackIndex={index}
          isSelected={index === stackIndex}
          onSelect={onSelect}
        />
      )}
    />
  );
});

/** A row of sheet thumbnails that keeps the selected one in view. */
export function SheetPager(props: SheetPagerProps) {
  return (
    <DeferredDrawing height={TAB_HEIGHT}>
      <SheetTabList {...props} />
    </DeferredDrawing>
  );
}
