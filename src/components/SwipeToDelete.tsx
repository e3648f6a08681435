import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useCallback, useState } from "react";
import { Pressable, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface SwipeToDeleteProps {
  /** Completes the action's label: "Delete Oak kitchen". */
  itemName: string;
  /** The item's id. Unlike a `key`, it lets a list reuse the row's views. */
  recyclingKey?: string;
  onDelete(): void;
  disabled?: boolean;
  /** Renders the row, which must be disabled while `isSwiped`. */
  children(isSwiped: boolean): ReactNode;
}

/**
 * Give it a `recyclingKey` or a `key` in a recycling list. The same deletion must
 * also be reachable without a swipe, from a menu or the item's form.
 */
export function SwipeToDelete({
  itemName,
  recyclingKey,
  onDelete,
  disabled = false,
  children,
}: SwipeToDeleteProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [mountCount, setMountCount] = useState(0);
  const [previousKey, setPreviousKey] = useState(recyclingKey);
  if (recyclingKey !== previousKey) {
    setPreviousKey(recyclingKey);
    // An open row is remounted, so that it starts closed for its next item.
    if (isOpen) setMountCount(mountCount + 1);
    setIsOpen(false);
  }

  // Swipeable rebuilds its gestures and worklets when these callbacks change.
  const handleOpen = useCallback(() => setIsOpen(true), []);
  const handleClose = useCallback(() => setIsOpen(false), []);
  return (
    <Swipeable
      key={mountCount}
      enabled={!disabled}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleOpen}
      onSwipeableClose={handleClose}
      renderRightActions={(_progress, _translation, { close }) => (
        <View className="w-20">
          {isOpen && (
            <Pressable
              role="button"
              aria-label={`Delete ${itemName}`}
              className="flex-1 items-center justify-center gap-0.5 bg-gray-12 active:bg-gray-11"
              onPress={() => {
                close();
                onDelete();
              }}
            >
              <Icon icon={TrashIcon} tone="inverse" size={22} />
              <Text
                weight="semibold"
                tone="inverse"
                maxFontSizeMultiplier={1.3}
              >
                Delete
              </Text>
            </Pressable>
          )}
        </View>
      )}
    >
      <View className="bg-card">{children(isOpen)}</View>
    </Swipeable>
  );
}
