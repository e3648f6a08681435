import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { useEffect, useImperativeHandle, useRef } from "react";
import { type LayoutChangeEvent, View, type ViewProps } from "react-native";
import { usePaintedValue } from "@/lib/usePaintedValue";
import { FirstFrameProvider } from "./FirstFrame";

const DRAW_DISTANCE = 250;
/** Each batch costs a layout pass, and the default is two rows. */
const INITIAL_BATCH_SIZE = 12;

interface CellProps extends ViewProps {
  index: number;
  onLayout(event: LayoutChangeEvent): void;
}

/**
 * Passes a late layout event to the cell's current handler, if it still has one.
 * FlashList's handler throws for an index that the data no longer has.
 */
function Cell({ index: _index, onLayout, ...props }: CellProps) {
  const handlerRef = useRef<CellProps["onLayout"]>(null);
  useImperativeHandle(handlerRef, () => onLayout, [onLayout]);
  return (
    <View
      cssInterop={false}
      {...props}
      onLayout={(event) => handlerRef.current?.(event)}
    />
  );
}

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** A new search starts at its first match. */
  searchText?: string;
}

/**
 * A virtualized list that paints the visible rows before it mounts any others.
 * `data` must not change in a transition or come from `useDeferredValue`:
 * FlashList throws when a render with new data is interrupted.
 */
export function VirtualList<Item>({
  searchText,
  ...props
}: VirtualListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (searchText) listRef.current?.scrollToTop();
  }, [searchText]);

  const isPainted = usePaintedValue(props.data) === props.data;

  return (
    <FirstFrameProvider>
      <FlashList
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        CellRendererComponent={Cell}
        overrideProps={{ initialDrawBatchSize: INITIAL_BATCH_SIZE }}
        drawDistance={isPainted ? DRAW_DISTANCE : 0}
        {...props}
      />
    </FirstFrameProvider>
  );
}
