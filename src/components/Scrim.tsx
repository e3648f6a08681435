import { Pressable, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { SCRIM_COLOR } from "@/lib/theme";
import { useBackButton } from "@/lib/useBackButton";

/** Dims the screen; a tap on it or Android's back button calls `onDismiss`. */
export function Scrim({ onDismiss }: { onDismiss(): void }) {
  useBackButton(onDismiss);
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(150)}
      style={[StyleSheet.absoluteFill, { backgroundColor: SCRIM_COLOR }]}
    >
      <Pressable
        tabIndex={-1}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
