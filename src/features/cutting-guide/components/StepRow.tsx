import clsx from "clsx";
import { Pressable, View } from "react-native";
import { Text } from "@/components/Text";
import { formatLength } from "@/core/units/formatLength";
import { formatNumber } from "@/core/units/formatNumber";
import { useUnit } from "@/lib/settingsStore";
import type { StackGuide } from "../cuttingGuide";
import { describeStep } from "../stepText";

const STATUSES = {
  done: { className: "bg-gray-12", tone: "inverse", suffix: ", done" },
  current: { className: "bg-accent-9", tone: "onAccent", suffix: ", current" },
  pending: { className: "bg-neutral-tint", tone: "primary", suffix: "" },
} as const;

export type StepStatus = keyof typeof STATUSES;

interface StepRowProps {
  guide: StackGuide;
  stepNumber: number;
  status: StepStatus;
  onPress(): void;
}

export function StepRow({ guide, stepNumber, status, onPress }: StepRowProps) {
  const unit = useUnit();
  const { title, workpieceName, fenceMm } = describeStep(guide, stepNumber);
  const fenceText = formatLength(fenceMm, unit);
  const { className, tone, suffix } = STATUSES[status];
  return (
    <Pressable
      role="button"
      aria-label={`Step ${stepNumber}, ${title}, fence ${fenceText} ${unit}${suffix}`}
      onPress={onPress}
      className={clsx(
        "min-h-[58px] flex-row items-center gap-3 px-3.5 py-2 active:bg-gray-2",
        status === "current" && "bg-accent-2",
      )}
    >
      <View
        className={clsx(
          "min-h-8 min-w-8 items-center justify-center rounded-full px-1.5",
          className,
        )}
      >
        <Text variant="caption" weight="bold" tone={tone}>
          {formatNumber(stepNumber)}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          Take the {workpieceName.toLowerCase()}
        </Text>
      </View>
      <Text variant="input" maxFontSizeMultiplier={1.3}>
        {fenceText}
      </Text>
    </Pressable>
  );
}
