import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useLayoutEffect } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useTheme } from "@/lib/theme";
import { Icon } from "./Icon";
import { SWIPE_DISTANCE, useSwipe } from "./SwipeArea";
import { Text } from "./Text";

interface SwipedRowProps {
  /** A change closes the row, since a list reuses it for another item. */
  itemId: string;
  /** Completes the action's label: "Delete Oak kitchen". */
  itemName: string;
  onDelete(): void;
  /** Mounted again when a swipe starts or ends, so it must hold no state. */
  children: ReactNode;
}

function SwipedRow({ itemId, itemName, onDelete, children }: SwipedRowProps) {
  const { offset, closeRow, resetRow } = useSwipe();
  const backgroundColor = useTheme().colors.card;
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  useLayoutEffect(() => () => resetRow(itemId), [resetRow, itemId]);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Delete ${itemName}`}
        className="absolute inset-y-0 right-0 items-center justify-center gap-0.5 bg-gray-12 active:bg-gray-11"
        style={{ width: SWIPE_DISTANCE }}
        onPress={() => {
          closeRow();
          onDelete();
        }}
      >
        <Icon icon={TrashIcon} tone="inverse" size={22} />
        <Text weight="semibold" tone="inverse" maxFontSizeMultiplier={1.3}>
          Delete
        </Text>
      </Pressable>
      <Animated.View style={[{ backgroundColor }, style]}>
        {children}
        <Pressable
          aria-hidden
          testID="swiped-row"
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={() => closeRow()}
        />
      </Animated.View>
    </>
  );
}

/**
 * A row inside a `SwipeArea`. The same deletion must also be reachable without
 * a swipe, from a menu or the item's form.
 */
export function SwipeToDelete({
  disabled = false,
  ...props
}: SwipedRowProps & { disabled?: boolean }) {
  const { swipedId, recordTouch } = useSwipe();
  const isSwiped = swipedId === props.itemId && !disabled;
  return (
    <View
      cssInterop={false}
      onStartShouldSetResponderCapture={() =>
        recordTouch(disabled ? null : props.itemId)
      }
    >
      {isSwiped ? <SwipedRow {...props} /> : props.children}
    </View>
  );
}
