import { TrendUpIcon } from "phosphor-react-native/src/icons/TrendUp";
import { memo, useMemo, useState } from "react";
import { View } from "react-native";
import { Card, Divider } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { StatRow } from "@/components/StatRow";
import { SheetMap } from "@/components/sheet-map/SheetMap";
import { SheetPager } from "@/components/sheet-map/SheetPager";
import { Text } from "@/components/Text";
import { getRequired, indexById } from "@/core/collections";
import { computeMapHeight } from "@/core/drawing/projection";
import { formatStackName, listSheetStacks } from "@/core/drawing/sheetStacks";
import { computeLayoutMetrics } from "@/core/layout/metrics";
import type { Layout } from "@/core/model/layout";
import type { ProjectDetails } from "@/core/model/projectDetails";
import {
  formatArea,
  formatDistance,
  formatNumber,
  formatPercent,
} from "@/core/units/formatNumber";
import { MAP_CARD_INSET } from "@/features/results/components/SheetCard";
import { useUnit } from "@/lib/settingsStore";
import { useScreenInsets } from "@/lib/useScreenInsets";

/** Memoized, since progress is reported far more often than `layout` improves. */
export const BestLayoutCard = memo(function BestLayoutCard({
  details: { parts, catalog },
  layout,
}: {
  details: ProjectDetails;
  layout: Layout;
}) {
  const unit = useUnit();
  const mapWidth = useScreenInsets().contentWidth - MAP_CARD_INSET;
  const partsById = useMemo(() => indexById(parts), [parts]);
  const stacks = useMemo(() => listSheetStacks(layout.sheets), [layout]);
  const metrics = useMemo(
    () => computeLayoutMetrics(layout, partsById),
    [layout, partsById],
  );
  const [requestedIndex, setStackIndex] = useState(0);

  const stackIndex = Math.min(requestedIndex, stacks.length - 1);
  const stack = stacks[stackIndex];
  const material = getRequired(
    indexById(catalog.materials),
    stack.sheet.materialId,
  );

  return (
    <Card>
      <View className="px-4 pt-3">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text role="heading" variant="title" className="grow">
            Best so far
          </Text>
          <Icon icon={TrendUpIcon} tone="success" weight="bold" />
          <Text variant="figure">{formatPercent(metrics.efficiencyPct)}</Text>
        </View>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {formatStackName(stack)} of {layout.sheets.length} · {material.name}
        </Text>
      </View>
      <View className="gap-2 py-2">
        <View className="px-2">
          <SheetMap
            sheet={stack.sheet}
            remnants={stack.remnants}
            partsById={partsById}
            width={mapWidth}
            height={computeMapHeight(layout.sheets, mapWidth)}
          />
        </View>
        {layout.sheets.length > 1 && (
          <SheetPager
            stacks={stacks}
            partsById={partsById}
            stackIndex={stackIndex}
            onSelect={setStackIndex}
            paddingHorizontal={8}
          />
        )}
      </View>
      <Divider />
      <StatRow
        stats={[
          ["Sheets", formatNumber(metrics.newSheetCount)],
          ["Remnants", formatNumber(metrics.usedRemnantCount)],
          ["Waste", formatArea(metrics.wasteAreaM2, unit)],
          ["Cut length", formatDistance(metrics.cutLengthM, unit, 1)],
        ]}
      />
    </Card>
  );
});
