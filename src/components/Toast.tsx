import clsx from "clsx";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { useEffect } from "react";
import { Pressable, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { FLOATING_SHADOW } from "@/lib/theme";
import { hideToast, useToastStore } from "@/lib/toastStore";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { Icon } from "./Icon";
import { Text } from "./Text";

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
const MIN_WIDTH = 224;

/**
 * Shows the message from `showToast` over the screen's title, clear of tabs and
 * the keyboard. A long one covers the header's buttons, so a tap dismisses it.
 */
export function Toast() {
  const toast = useToastStore((state) => state.toast);
  const { top, contentWidth } = useScreenInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      hideToast,
      toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      onTouchEnd={action ? undefined : hideToast}
      style={{
        position: "absolute",
        top,
        alignSelf: "center",
        minWidth: MIN_WIDTH,
        maxWidth: contentWidth,
      }}
    >
      <View
        className={clsx(
          "min-h-11 flex-row items-center justify-center gap-2.5 rounded-sheet px-4",
          isError ? "border border-error bg-error-tint" : "bg-gray-12",
        )}
        style={FLOATING_SHADOW}
      >
        {isError && (
          <Icon icon={WarningCircleIcon} tone="error" size={22} weight="fill" />
        )}
        <Text
          role="alert"
          weight="medium"
          tone={isError ? "error" : "inverse"}
          className="shrink py-1.5"
        >
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            className="min-h-11 min-w-11 justify-center px-2 active:opacity-60"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text weight="bold" tone="inverse" className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}
