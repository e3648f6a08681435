import { type ReactNode, useDeferredValue, useEffect, useRef } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";
import type { SheetStack } from "@/core/drawing/sheetStacks";
import { useScreenInsets } from "@/lib/useScreenInsets";

/** A page out of view is mounted and updated after the current one. */
function PageContent({
  isCurrent,
  children,
}: {
  isCurrent: boolean;
  children: ReactNode;
}) {
  const deferredChildren = useDeferredValue(children, null);
  return isCurrent ? children : deferredChildren;
}

interface SheetCarouselProps {
  stacks: SheetStack[];
  stackIndex: number;
  onStackIndexChange(stackIndex: number): void;
  renderPage(stack: SheetStack, isCurrent: boolean): ReactNode;
}

/** Pages that swipe sideways; only the current one and its neighbours are mounted. */
export function SheetCarousel({
  stacks,
  stackIndex,
  onStackIndexChange,
  renderPage,
}: SheetCarouselProps) {
  const { width } = useWindowDimensions();
  const { horizontal } = useScreenInsets();
  const listRef = useRef<FlatList<SheetStack>>(null);
  /** The offset of the page nearest to the scroll position. */
  const pageOffset = useRef(0);

  useEffect(() => {
    const offset = stackIndex * width;
    // A change that a swipe caused must not interrupt that swipe.
    if (offset === pageOffset.current) return;
    pageOffset.current = offset;
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [stackIndex, width]);

  function handleScroll(offset: number) {
    const index = Math.min(
      stacks.length - 1,
      Math.max(0, Math.round(offset / width)),
    );
    pageOffset.current = index * width;
    onStackIndexChange(index);
  }

  return (
    <FlatList
      ref={listRef}
      testID="sheet-carousel"
      horizontal
      pagingEnabled
      data={stacks}
      keyExtractor={(stack) => String(stack.sheetIndex)}
      getItemLayout={(_, index) => ({
        index,
        length: width,
        offset: index * width,
      })}
      initialNumToRender={1}
      maxToRenderPerBatch={2}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -horizontal }}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
      renderItem={({ item, index }) => (
        <View
          aria-hidden={index !== stackIndex}
          className="grow"
          style={{ width, paddingHorizontal: horizontal }}
        >
          <PageContent isCurrent={index === stackIndex}>
            {renderPage(item, index === stackIndex)}
          </PageContent>
        </View>
      )}
    />
  );
}
