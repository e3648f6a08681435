import { View } from "react-native";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import type { CalculationProgress } from "@/core/calculation/types";
import { formatCount } from "@/core/units/formatNumber";

const PHASE_NAMES: Record<CalculationProgress["phase"], string> = {
  "first-layout": "Placing the parts",
  "reducing-sheets": "Saving material",
  "refining-options": "Refining the options",
};

/** `progress` is null until the first report. */
export function ProgressSummary({
  progress,
  isFinishing,
}: {
  progress: CalculationProgress | null;
  isFinishing: boolean;
}) {
  const percent = Math.round(100 * (progress?.fraction ?? 0));
  return (
    <View className="gap-3 px-1 pb-2">
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Text variant="progress" maxFontSizeMultiplier={1.3}>
          {percent}
        </Text>
        <Text
          variant="figure"
          weight="semibold"
          tone="secondary"
          className="grow"
        >
          %
        </Text>
        {progress && !isFinishing && (
          <Text tone="secondary">
            Up to {Math.max(1, Math.ceil(progress.remainingMs / 1000))} s left
          </Text>
        )}
      </View>
      <ProgressBar label="Calculation progress" percent={percent} />
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text aria-live="polite" weight="medium">
          {isFinishing
            ? "Finishing"
            : PHASE_NAMES[progress?.phase ?? "first-layout"]}
        </Text>
        {progress && (
          <Text tone="secondary">
            {formatCount(progress.iterationCount, "layout")} tried
          </Text>
        )}
      </View>
    </View>
  );
}
