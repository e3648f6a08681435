import { type ReactNode, useEffect } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { confirmDiscardChanges } from "@/lib/useUnsavedChangesGuard";
import {
  KEYBOARD_BAR_HEIGHT,
  useIsKeyboardBarVisible,
} from "./fields/KeyboardBar";
import { Overlay } from "./Overlay";
import { CloseButton } from "./Screen";
import { Scrim } from "./Scrim";
import { MAX_CONTROL_FONT_SCALE, Text } from "./Text";

const MAX_WIDTH = 560;
const DISMISS_DRAG_DISTANCE = 80;
const SLIDE_TIMING = { duration: 220 };

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Asks before `onClose` is called. */
  hasUnsavedChanges?: boolean;
  /** Actions that stay visible below the content. */
  footer?: ReactNode;
  /** Gives `children`, such as a virtualized list, the full height without a scroll view. */
  isFullHeight?: boolean;
  children: ReactNode;
}

function useSlideGesture(onClose: () => void) {
  const offset = useSharedValue(useWindowDimensions().height / 2);
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const gesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
    });
  const style = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  return { gesture, style };
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  hasUnsavedChanges = false,
  footer,
  isFullHeight = false,
  children,
}: BottomSheetProps) {
  const { top, bottom } = useScreenInsets();

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscardChanges())) onClose();
  }

  const slide = useSlideGesture(requestClose);
  const paddingBottom = useIsKeyboardBarVisible()
    ? KEYBOARD_BAR_HEIGHT + 12
    : bottom;

  return (
    <>
      <Scrim onDismiss={requestClose} />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{
          flex: 1,
          justifyContent: "flex-end",
          paddingTop: top,
          overflow: "hidden",
        }}
      >
        <Animated.View
          exiting={SlideOutDown}
          style={[
            {
              flexShrink: 1,
              flexGrow: isFullHeight ? 1 : 0,
              width: "100%",
              maxWidth: MAX_WIDTH,
              alignSelf: "center",
            },
            slide.style,
          ]}
        >
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={requestClose}
            className="shrink grow rounded-t-sheet border border-gray-6 border-b-0 bg-overlay"
            style={{ paddingBottom }}
          >
            <GestureDetector gesture={slide.gesture}>
              <View collapsable={false} className="px-4 pt-2 pb-3">
                <View className="h-1 w-10 self-center rounded-full bg-gray-6" />
                <View className="flex-row items-center gap-3 pt-2">
                  <View className="flex-1 pl-1">
                    <Text
                      role="heading"
                      variant="figure"
                      numberOfLines={2}
                      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                    >
                      {title}
                    </Text>
                    {subtitle !== undefined && (
                      <Text
                        tone="secondary"
                        numberOfLines={3}
                        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                      >
                        {subtitle}
                      </Text>
                    )}
                  </View>
                  <CloseButton onPress={requestClose} />
                </View>
              </View>
            </GestureDetector>
            {isFullHeight ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                className="grow-0"
                contentContainerClassName="gap-3 px-4 py-1"
              >
                {children}
              </ScrollView>
            )}
            {footer && <View className="gap-2 px-4 pt-3">{footer}</View>}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

/** Open while mounted. Render it inside a `Screen`. */
export function BottomSheet(props: BottomSheetProps) {
  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
}
