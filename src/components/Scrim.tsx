import { Pressable, StyleSheet } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useTheme } from "@/lib/theme";
import { useBackButton } from "@/lib/useBackButton";

/** Dims the screen; a tap on it or Android's back button calls `onDismiss`. */
export function Scrim({ onDismiss }: { onDismiss(): void }) {
  const { colors } = useTheme();
  useBackButton(onDismiss);
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(150)}
      exiting={FadeOut.duration(200)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <Pressable
        tabIndex={-1}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
