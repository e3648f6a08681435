import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { Pressable, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Card, Divider } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { StatRow } from "@/components/StatRow";
import { Text } from "@/components/Text";
import {
  type AreaBreakdown,
  computeAreaBreakdown,
} from "@/core/calculation/areaBreakdown";
import { listHatchLines } from "@/core/drawing/figures";
import { formatPathData } from "@/core/drawing/pathData";
import type { LayoutMetrics } from "@/core/model/layoutOption";
import {
  formatArea,
  formatDistance,
  formatNumber,
  formatPercent,
} from "@/core/units/formatNumber";
import { useUnit } from "@/lib/settingsStore";
import { useTheme } from "@/lib/theme";
import { useScreenInsets } from "@/lib/useScreenInsets";

const AREA_KINDS = [
  { label: "Parts", field: "parts", className: "bg-accent-9" },
  {
    label: "Remnants",
    field: "remnants",
    className: "border border-success border-dashed bg-success-tint",
  },
  {
    label: "Waste",
    field: "waste",
    className: "overflow-hidden bg-gray-2",
  },
] as const;

const BAR_HEIGHT = 28;
const HATCH_PITCH = 3.5;

function Hatching({ width, height }: { width: number; height: number }) {
  const { gray } = useTheme().colors;
  const lines = listHatchLines({ x: 0, y: 0, width, height }, HATCH_PITCH);
  return (
    <Svg width={width} height={height} style={{ position: "absolute" }}>
      <Path d={formatPathData(lines)} stroke={gray[8]} />
    </Svg>
  );
}

function AreaChart({ breakdown }: { breakdown: AreaBreakdown }) {
  const unit = useUnit();
  const { contentWidth } = useScreenInsets();
  const areas = AREA_KINDS.map((kind) => ({
    ...kind,
    isHatched: kind.field === "waste",
    ...breakdown[kind.field],
  }));
  return (
    <>
      <View
        aria-hidden
        className="flex-row gap-[3px]"
        style={{ height: BAR_HEIGHT }}
      >
        {areas
          .filter(({ percent }) => percent >= 0.01)
          .map(({ label, className, isHatched, percent }) => (
            <View
              key={label}
              className={className}
              style={{ flex: percent, minWidth: 4, borderRadius: 6 }}
            >
              {isHatched && (
                <Hatching width={contentWidth} height={BAR_HEIGHT} />
              )}
            </View>
          ))}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {areas.map(({ label, areaM2, className, isHatched, percent }) => (
          <View key={label} accessible className="grow">
            <View className="flex-row items-center gap-1.5">
              <View
                aria-hidden
                className={className}
                style={{ width: 12, height: 12, borderRadius: 3 }}
              >
                {isHatched && <Hatching width={12} height={12} />}
              </View>
              <Text variant="caption" tone="secondary">
                {label}
              </Text>
            </View>
            <Text variant="title">{formatArea(areaM2, unit)}</Text>
            <Text variant="caption" tone="secondary">
              {formatPercent(percent)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

export function AreaCard({
  metrics,
  onExplainEfficiency,
}: {
  metrics: LayoutMetrics;
  onExplainEfficiency(): void;
}) {
  const unit = useUnit();
  const breakdown = computeAreaBreakdown(metrics, unit);
  const efficiencyText = `Efficiency ${formatPercent(metrics.efficiencyPct)} · Net efficiency ${formatPercent(metrics.netEfficiencyPct)}`;
  return (
    <Card>
      <View className="gap-3 p-4">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text role="heading" variant="title">
            Area
          </Text>
          <Text tone="secondary">
            {formatArea(breakdown.stockAreaM2, unit)} of stock
          </Text>
        </View>
        <AreaChart breakdown={breakdown} />
      </View>
      <Divider />
      <StatRow
        stats={[
          ["Sheets", formatNumber(metrics.newSheetCount)],
          ["Remnants", `${formatNumber(metrics.usedRemnantCount)} used`],
          ["Cuts", formatNumber(metrics.cutCount)],
          ["Cut length", formatDistance(metrics.cutLengthM, unit)],
        ]}
      />
      <Divider />
      <Pressable
        role="button"
        accessibilityHint="Explains the two figures"
        onPress={onExplainEfficiency}
        className="min-h-11 flex-row items-center gap-2 px-4 py-2 active:bg-gray-2"
      >
        <Text variant="caption" weight="medium" className="flex-1">
          {efficiencyText}
        </Text>
        <Icon icon={InfoIcon} tone="accent" size={18} weight="bold" />
      </Pressable>
    </Card>
  );
}
