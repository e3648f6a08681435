import { View } from "react-native";
import { Text } from "@/components/Text";
import type { CalculationProgress } from "@/core/calculation/types";
import { formatCount } from "@/core/units/formatNumber";

const PHASE_NAMES: Record<CalculationProgress["phase"], string> = {
  "first-layout": "Placing the parts",
  "reducing-sheets": "Saving material",
  "refining-options": "Refining the options",
};

function ProgressBar({ percent }: { percent: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Calculation progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-3 overflow-hidden rounded-full bg-gray-4"
    >
      <View
        className="h-full rounded-full bg-accent-9"
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}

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
      <ProgressBar percent={percent} />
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
