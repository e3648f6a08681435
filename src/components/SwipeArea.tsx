import {
  createContext,
  type ReactNode,
  use,
  useMemo,
  useRef,
  useState,
} from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import {
  clamp,
  type SharedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

/** How far an open row is moved to the left. */
export const SWIPE_DISTANCE = 80;
const MIN_DRAG_DISTANCE = 10;
/** A release counts as far as its velocity would carry the row in this time. */
const FLING_DURATION_S = 0.05;
const SLIDE_TIMING = { duration: 160 };

interface Swipe {
  /** Only one row is open at a time. */
  swipedId: string | null;
  offset: SharedValue<number>;
  /** Names the row that the next drag moves. Returns false, to decline the touch. */
  recordTouch(itemId: string | null): false;
  /** Slides the open row back. */
  closeRow(): void;
  /** Closes the row of `itemId` without an animation. */
  resetRow(itemId: string): void;
}

const SwipeContext = createContext<Swipe | null>(null);

export function useSwipe(): Swipe {
  const swipe = use(SwipeContext);
  if (!swipe) throw new Error("useSwipe requires a SwipeArea ancestor");
  return swipe;
}

/**
 * Holds the gesture of all `SwipeToDelete` rows in a list. A gesture and an
 * animated view for each row, as in the gesture library's `Swipeable`, are slow
 * to mount.
 */
export function SwipeArea({ children }: { children: ReactNode }) {
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const touchedId = useRef<string | null>(null);
  const offset = useSharedValue(0);

  const actions = useMemo(
    (): Omit<Swipe, "swipedId" | "offset"> => ({
      recordTouch: (itemId) => {
        touchedId.current = itemId;
        return false;
      },
      closeRow: () => {
        "worklet";
        offset.set(
          withTiming(0, SLIDE_TIMING, (isFinished) => {
            if (isFinished) scheduleOnRN(setSwipedId, null);
          }),
        );
      },
      resetRow: (itemId) => {
        offset.set(0);
        setSwipedId((currentId) => (currentId === itemId ? null : currentId));
      },
    }),
    [offset],
  );
  const swipe = useMemo(
    () => ({ ...actions, swipedId, offset }),
    [actions, swipedId, offset],
  );

  const { closeRow } = actions;
  const swipeTouchedRow = () => setSwipedId(touchedId.current);
  const gesture = Gesture.Pan()
    .withTestId("swipe-to-delete")
    // Without an open row, a drag to the right belongs to the navigator.
    .activeOffsetX(
      swipedId === null
        ? -MIN_DRAG_DISTANCE
        : [-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE],
    )
    .onStart(() => {
      if (swipedId === null) offset.set(0);
      scheduleOnRN(swipeTouchedRow);
    })
    .onChange(({ changeX }) =>
      offset.set(clamp(offset.get() + changeX, -SWIPE_DISTANCE, 0)),
    )
    .onEnd(({ velocityX }) => {
      const endOffset = offset.get() + velocityX * FLING_DURATION_S;
      if (endOffset > -SWIPE_DISTANCE / 2) closeRow();
      else offset.set(withTiming(-SWIPE_DISTANCE, SLIDE_TIMING));
    });

  return (
    <SwipeContext value={swipe}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          testID="swipe-area"
          collapsable={false}
          className="flex-1"
          onStartShouldSetResponderCapture={() => actions.recordTouch(null)}
        >
          {children}
        </View>
      </GestureDetector>
    </SwipeContext>
  );
}
