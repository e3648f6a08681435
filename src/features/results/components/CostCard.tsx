import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { Pressable, View } from "react-native";
import { AdaptiveRow } from "@/components/AdaptiveRow";
import { Badge } from "@/components/Badge";
import { Card, Divider } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import type { LayoutCosts } from "@/core/costing/layoutCosts";
import { formatCost, formatTotalCost } from "@/core/costing/money";
import { formatCatalogName } from "@/core/model/displayNames";
import type { Project } from "@/core/model/project";
import {
  formatArea,
  formatCount,
  formatDistance,
  formatRunningPrice,
} from "@/core/units/formatNumber";
import {
  openEdgeBandForm,
  openMaterialForm,
} from "@/features/catalog/catalogRoutes";
import { useSettingsStore } from "@/lib/settingsStore";

const LINE_CLASS_NAME = "min-h-12 justify-center px-4 py-1.5";

interface CostLineProps {
  label: string;
  description: string;
  cost: number | null;
  /** Omitted when the price cannot be changed. */
  onSetPrice?(): void;
}

function CostLine({ label, description, cost, onSetPrice }: CostLineProps) {
  const costText = formatCost(cost, useSettingsStore().currencySymbol);
  const heading = (
    <>
      <Text numberOfLines={2}>{label}</Text>
      <Text variant="caption" tone="secondary">
        {description}
      </Text>
    </>
  );

  if (cost !== null || !onSetPrice) {
    return (
      <View accessible className={LINE_CLASS_NAME}>
        <AdaptiveRow detail={<Text weight="medium">{costText}</Text>}>
          {heading}
        </AdaptiveRow>
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`Set price of ${label}`}
      onPress={onSetPrice}
      className={`${LINE_CLASS_NAME} active:bg-gray-2`}
    >
      <AdaptiveRow
        detail={
          <>
            <Text tone="secondary">{costText}</Text>
            <View className="flex-row items-center gap-0.5">
              <Text variant="caption" weight="semibold" tone="accent">
                Set price
              </Text>
              <Icon
                icon={CaretRightIcon}
                tone="accent"
                size={12}
                weight="bold"
              />
            </View>
          </>
        }
      >
        {heading}
      </AdaptiveRow>
    </Pressable>
  );
}

function TotalLine({ totalCost, isComplete }: LayoutCosts) {
  const { currencySymbol } = useSettingsStore();
  return (
    <View accessible className="gap-1 px-4 py-3.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="title">Total cost</Text>
        {!isComplete && <Badge label="Incomplete" tone="warning" />}
        <Text variant="figure" className="grow text-right">
          {formatTotalCost({ totalCost, isComplete }, currencySymbol)}
        </Text>
      </View>
      {!isComplete && (
        <Text variant="caption" tone="secondary">
          Lines without a price are missing from the total.
        </Text>
      )}
    </View>
  );
}

export function CostCard({
  costs,
  project,
}: {
  costs: LayoutCosts;
  project: Project;
}) {
  const { unit, currencySymbol } = useSettingsStore();
  const canSetPrices = project.cutAt === null;
  return (
    <Card>
      <Text role="heading" variant="title" className="px-4 pt-4 pb-0.5">
        Costs
      </Text>
      <View className="pb-2">
        {costs.materialLines.map(({ material, sheetCount, areaM2, cost }) => (
          <CostLine
            key={material.id}
            label={formatCatalogName(material, unit)}
            description={`${formatCount(sheetCount, "new sheet")} · ${formatArea(areaM2, unit)}`}
            cost={cost}
            onSetPrice={
              canSetPrices ? () => openMaterialForm(material.id) : undefined
            }
          />
        ))}
        {costs.bandLines.map(({ band, lengthM, cost }) => (
          <CostLine
            key={band.id}
            label={`${formatCatalogName(band, unit)} edge band`}
            description={`${formatDistance(lengthM, unit)} with allowance`}
            cost={cost}
            onSetPrice={
              canSetPrices ? () => openEdgeBandForm(band.id) : undefined
            }
          />
        ))}
        <CostLine
          label="Cutting"
          description={formatRunningPrice(
            project.cutCostPerM,
            currencySymbol,
            unit,
          )}
          cost={costs.cuttingCost}
        />
      </View>
      <Divider />
      <TotalLine {...costs} />
    </Card>
  );
}
