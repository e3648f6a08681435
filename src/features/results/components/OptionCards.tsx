import clsx from "clsx";
import { memo, useMemo } from "react";
import {
  ActivityIndicator,
  Pressable,
  useWindowDimensions,
  View,
} from "react-native";
import { CheckMark } from "@/components/CheckMark";
import { Text } from "@/components/Text";
import { computeAreaBreakdown } from "@/core/calculation/areaBreakdown";
import { getOptionTitles } from "@/core/calculation/optionTitles";
import type {
  LayoutMetrics,
  LayoutOptionSummary,
} from "@/core/model/layoutOption";
import {
  formatArea,
  formatDistance,
  formatNumber,
  formatPercent,
} from "@/core/units/formatNumber";
import type { Unit } from "@/core/units/unit";
import { useUnit } from "@/lib/settingsStore";
import { useTheme } from "@/lib/theme";
import { useScreenInsets } from "@/lib/useScreenInsets";

const OPTION_COUNT = 3;
/** Content widths at 100% text size: cards stack below one, and use small type below the other. */
const MIN_ROW_WIDTH = 280;
const MIN_REGULAR_TYPE_WIDTH = 390;
const SMALL_TYPE = { fontSize: 12, letterSpacing: -0.1 };

function listFigures(option: LayoutMetrics, unit: Unit) {
  const isMetric = unit === "mm";
  const { waste } = computeAreaBreakdown(option, unit);
  const lengthDigitCount = isMetric && option.cutLengthM < 100 ? 1 : 0;
  return [
    ["Net", formatPercent(option.netEfficiencyPct)],
    ["Sheets", formatNumber(option.newSheetCount)],
    ["Remnants", formatNumber(option.usedRemnantCount)],
    ["Waste", formatArea(waste.areaM2, unit, isMetric ? 2 : 1)],
    ["Cuts", formatNumber(option.cutCount)],
    ["Length", formatDistance(option.cutLengthM, unit, lengthDigitCount)],
  ];
}

interface OptionFiguresProps {
  title: string;
  efficiency: string;
  /** Pairs of a label and a value. */
  figures: string[][];
}

const OptionFigures = memo(function OptionFigures({
  title,
  efficiency,
  figures,
}: OptionFiguresProps) {
  const typeStyle =
    useScreenInsets().contentWidth < MIN_REGULAR_TYPE_WIDTH && SMALL_TYPE;
  return (
    <>
      <Text
        variant="caption"
        weight="semibold"
        className="grow"
        style={typeStyle}
      >
        {title}
      </Text>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-0.5 pb-0.5">
        <Text variant="input" weight="bold" style={{ letterSpacing: -0.6 }}>
          {efficiency}
        </Text>
        <Text
          variant="caption"
          tone="secondary"
          style={{ fontSize: 11, letterSpacing: -0.2 }}
        >
          efficiency
        </Text>
      </View>
      {figures.map(([label, value]) => (
        <View key={label} className="flex-row flex-wrap">
          <Text variant="caption" tone="secondary" style={typeStyle}>
            {label}
          </Text>
          <Text
            variant="caption"
            weight="medium"
            className="grow text-right"
            style={typeStyle}
          >
            {value}
          </Text>
        </View>
      ))}
    </>
  );
});

interface OptionCardProps {
  title: string;
  option: LayoutMetrics;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

function OptionCard({
  title,
  option,
  isSelected,
  disabled,
  onPress,
}: OptionCardProps) {
  const unit = useUnit();
  const figures = useMemo(() => listFigures(option, unit), [option, unit]);
  const efficiency = formatPercent(option.efficiencyPct, 0);
  return (
    <Pressable
      role="radio"
      aria-label={[
        title,
        `${efficiency} efficiency`,
        ...figures.map((figure) => figure.join(" ")),
      ].join(", ")}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        "grow rounded-card active:opacity-70",
        isSelected
          ? "border-2 border-accent-8 bg-accent-2 px-[7px] py-[9px]"
          : "border border-gray-4 bg-card px-2 py-2.5",
      )}
    >
      <OptionFigures title={title} efficiency={efficiency} figures={figures} />
    </Pressable>
  );
}

function SwitchingMark() {
  const { onAccent } = useTheme().colors;
  return (
    <View className="h-6 w-6 items-center justify-center rounded-full bg-accent-9">
      <ActivityIndicator aria-hidden color={onAccent} />
    </View>
  );
}

interface OptionCardsProps {
  summaries: LayoutOptionSummary[];
  /** Carries the check mark. */
  selectedIndex: number | null;
  /** Is outlined; it differs from `selectedIndex` during a preview. */
  visibleIndex: number;
  /** Shows a spinner in place of the check mark. */
  isSwitching: boolean;
  disabled: boolean;
  onSelect(optionIndex: number): void;
  /** Called by a tap on the card that is already shown. */
  onExplain(): void;
}

export function OptionCards({
  summaries,
  selectedIndex,
  visibleIndex,
  isSwitching,
  disabled,
  onSelect,
  onExplain,
}: OptionCardsProps) {
  const { fontScale } = useWindowDimensions();
  const isRow = useScreenInsets().contentWidth / fontScale >= MIN_ROW_WIDTH;
  const titles = getOptionTitles(summaries);
  const missingCount = OPTION_COUNT - summaries.length;
  return (
    <View
      role="radiogroup"
      aria-label="Layout options"
      className={clsx("gap-1.5 pt-1", isRow && "flex-row")}
    >
      {summaries.map((option, index) => (
        <View key={option.id} style={isRow && { flex: 1 }}>
          <OptionCard
            title={titles[index]}
            option={option}
            isSelected={option.index === visibleIndex}
            disabled={disabled}
            onPress={() => {
              if (option.index === visibleIndex) onExplain();
              else onSelect(option.index);
            }}
          />
          {option.index === selectedIndex && (
            <View
              className="absolute -top-2 -right-1.5"
              style={{ pointerEvents: "none", transform: [{ scale: 0.85 }] }}
            >
              {isSwitching ? <SwitchingMark /> : <CheckMark isChecked />}
            </View>
          )}
        </View>
      ))}
      {missingCount > 0 && (
        <View style={isRow && { flex: missingCount }}>
          <View className="grow justify-center rounded-card border border-gray-6 border-dashed p-3">
            <Text variant="caption" tone="secondary" className="text-center">
              {summaries.length === 1
                ? "Only one layout was found for these parts."
                : "Only two different layouts were found for these parts."}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}
