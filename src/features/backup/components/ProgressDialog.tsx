import { ActivityIndicator, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { Button } from "@/components/Button";
import { Overlay } from "@/components/Overlay";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { FLOATING_SHADOW, useTheme } from "@/lib/theme";
import { useBackButton } from "@/lib/useBackButton";
import { type RunningTask, useProgressStore } from "../stores/progressStore";

/** Fades in late, so that a short task shows no flash. */
function ProgressPanel({ title, fraction, cancel }: RunningTask) {
  const { colors, tones } = useTheme();
  const percent = Math.round(100 * fraction);
  useBackButton(cancel);
  return (
    <Animated.View
      entering={FadeIn.delay(200).duration(150)}
      style={{
        flex: 1,
        justifyContent: "center",
        padding: 20,
        backgroundColor: colors.scrim,
      }}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        className="w-full max-w-[400px] gap-5 self-center rounded-sheet border border-gray-6 bg-overlay p-5"
        style={FLOATING_SHADOW}
      >
        <View className="flex-row items-center gap-2.5">
          {/* A native spinner keeps turning while JSON.parse holds the thread. */}
          <ActivityIndicator aria-hidden color={tones.accent} />
          <Text role="heading" variant="input" weight="bold" className="flex-1">
            {title}
          </Text>
          <Text tone="secondary">{percent}%</Text>
        </View>
        <ProgressBar label={title} percent={percent} />
        <Button label="Cancel" variant="secondary" onPress={cancel} />
      </View>
    </Animated.View>
  );
}

/** Shows the task of `runWithProgress`. Render it at the root, above the drawer. */
export function ProgressDialog() {
  const task = useProgressStore((state) => state.task);
  if (!task) return null;
  return (
    <Overlay>
      <ProgressPanel {...task} />
    </Overlay>
  );
}
