import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useLayoutEffect, useMemo } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { create } from "zustand";
import { useTheme } from "@/lib/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

const BUTTON_WIDTH = 80;
const MIN_SWIPE_DISTANCE = 10;
/** A release counts as far as its velocity would carry the row in this time. */
const FLING_DURATION_S = 0.05;
const SLIDE_TIMING = { duration: 160 };

/** Only one row is open at a time. */
const useSwipeStore = create<{ itemId: string | null }>(() => ({
  itemId: null,
}));

function markSwiped(itemId: string): void {
  useSwipeStore.setState({ itemId });
}

function markClosed(itemId: string): void {
  if (useSwipeStore.getState().itemId === itemId)
    useSwipeStore.setState({ itemId: null });
}

/**
 * The gesture library's `Swipeable` has six animated views and two gestures a
 * row, which takes as long to mount as the rest of a list.
 */
function useSwipe(itemId: string, disabled: boolean) {
  const isSwiped =
    useSwipeStore((state) => state.itemId === itemId) && !disabled;
  const offset = useSharedValue(0);

  useLayoutEffect(() => {
    if (!isSwiped) return;
    return () => {
      offset.set(0);
      markClosed(itemId);
    };
  }, [isSwiped, itemId, offset]);

  const handlers = useMemo(() => {
    function closeRow(): void {
      "worklet";
      offset.set(
        withTiming(0, SLIDE_TIMING, (isFinished) => {
          if (isFinished) scheduleOnRN(markClosed, itemId);
        }),
      );
    }

    const gesture = Gesture.Pan()
      .withTestId("swipe-to-delete")
      .enabled(!disabled)
      .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
      .onStart(() => scheduleOnRN(markSwiped, itemId))
      .onChange(({ changeX }) =>
        offset.set(clamp(offset.get() + changeX, -BUTTON_WIDTH, 0)),
      )
      .onEnd(({ velocityX }) => {
        const endOffset = offset.get() + velocityX * FLING_DURATION_S;
        if (endOffset > -BUTTON_WIDTH / 2) closeRow();
        else offset.set(withTiming(-BUTTON_WIDTH, SLIDE_TIMING));
      });
    return { gesture, closeRow };
  }, [disabled, itemId, offset]);

  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  return { ...handlers, isSwiped, style };
}

interface SwipeToDeleteProps {
  /** A change closes the row, since a list reuses it for another item. */
  itemId: string;
  /** Completes the action's label: "Delete Oak kitchen". */
  itemName: string;
  onDelete(): void;
  disabled?: boolean;
  children: ReactNode;
}

/**
 * The same deletion must also be reachable without a swipe, from a menu or the
 * item's form.
 */
export function SwipeToDelete({
  itemId,
  itemName,
  onDelete,
  disabled = false,
  children,
}: SwipeToDeleteProps) {
  const { gesture, closeRow, isSwiped, style } = useSwipe(itemId, disabled);
  const backgroundColor = useTheme().colors.card;

  return (
    <View cssInterop={false}>
      {isSwiped && (
        <Pressable
          role="button"
          aria-label={`Delete ${itemName}`}
          className="absolute inset-y-0 right-0 items-center justify-center gap-0.5 bg-gray-12 active:bg-gray-11"
          style={{ width: BUTTON_WIDTH }}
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
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor }, style]}>
          {children}
          {isSwiped && (
            <Pressable
              aria-hidden
              testID="swiped-row"
              tabIndex={-1}
              style={StyleSheet.absoluteFill}
              onPress={() => closeRow()}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
