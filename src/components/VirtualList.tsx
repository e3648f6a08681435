import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useState } from "react";

const DRAW_DISTANCE = 250;

/**
 * A screen's main list. It paints the visible rows before it mounts any others.
 * `data` must not change in a transition or come from `useDeferredValue`:
 * FlashList throws when a render with new data is interrupted.
 */
export function VirtualList<Item>(props: FlashListProps<Item>) {
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={isLoaded ? DRAW_DISTANCE : 0}
      onLoad={() => setIsLoaded(true)}
      {...props}
    />
  );
}
