import { View } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { RowGroup } from "@/components/Card";
import { Text } from "@/components/Text";
import { computeAreaBreakdown } from "@/core/calculation/areaBreakdown";
import type { LayoutMetrics } from "@/core/model/layoutOption";
import { formatArea, formatPercent } from "@/core/units/formatNumber";
import { useUnit } from "@/lib/settingsStore";

interface DefinitionProps {
  title: string;
  percent: number;
  meaning: string;
  formula: string;
}

function Definition({ title, percent, meaning, formula }: DefinitionProps) {
  return (
    <View accessible className="gap-1 px-4 py-3.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="title">{title}</Text>
        <Text variant="figure">{formatPercent(percent)}</Text>
      </View>
      <Text tone="secondary">{meaning}</Text>
      <View className="mt-1.5 rounded-field bg-neutral-tint px-3 py-2">
        <Text variant="caption" weight="medium">
          {formula}
        </Text>
      </View>
    </View>
  );
}

export function EfficiencySheet({
  metrics,
  onClose,
}: {
  metrics: LayoutMetrics;
  onClose(): void;
}) {
  const unit = useUnit();
  const breakdown = computeAreaBreakdown(metrics, unit);
  const parts = `${formatArea(breakdown.parts.areaM2, unit)} of parts`;
  const stock = `${formatArea(breakdown.stockAreaM2, unit)} of stock`;
  const remnants = `${formatArea(breakdown.remnants.areaM2, unit)} of remnants`;
  return (
    <BottomSheet title="Two efficiency figures" onClose={onClose}>
      <RowGroup>
        <Definition
          title="Efficiency"
          percent={metrics.efficiencyPct}
          meaning="How much of the stock you cut into ends up as parts."
          formula={`${parts} ÷ ${stock}`}
        />
        <Definition
          title="Net efficiency"
          percent={metrics.netEfficiencyPct}
          meaning="The same, without the remnants that go back on the shelf. Only waste lowers it."
          formula={`${parts} ÷ (${stock} − ${remnants})`}
        />
      </RowGroup>
      <Text variant="caption" tone="secondary" className="px-1">
        The option that needs the least new material comes first. Net efficiency
        settles a tie.
      </Text>
    </BottomSheet>
  );
}
