import { ArrowsHorizontalIcon } from "phosphor-react-native/src/icons/ArrowsHorizontal";
import { View } from "react-native";
import { Badge } from "@/components/Badge";
import { Card, Divider } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { StatRow } from "@/components/StatRow";
import { Text } from "@/components/Text";
import { estimateTextWidth } from "@/core/drawing/textWidth";
import type { StockRequirement } from "@/core/inventory/stockRequirements";
import { isGuillotine } from "@/core/layout/cutTree";
import { formatCatalogName } from "@/core/model/displayNames";
import { formatSize } from "@/core/units/formatLength";
import { formatCount, formatNumber } from "@/core/units/formatNumber";
import { StockLocation } from "@/features/results/components/StockLocation";
import { useUnit } from "@/lib/settingsStore";
import { useScreenInsets } from "@/lib/useScreenInsets";
import type { StackGuide } from "../cuttingGuide";

const MAX_SIZE_FONT_SIZE = 44;
const CARD_INSET = 48;

function SheetNotice({ guide }: { guide: StackGuide }) {
  const { sheet, steps, sheetCount } = guide;
  if (steps.length > 0) {
    return (
      sheetCount > 1 && (
        <Notice
          title={`${formatCount(sheetCount, sheet.kind)} with the same cuts`}
          message="Cut them as a stack, or one after another."
        />
      )
    );
  }
  return isGuillotine(sheet.cutTree) ? (
    <Notice
      tone="success"
      title="No straight cuts needed"
      message={`The part takes up the whole ${sheet.kind}.`}
    />
  ) : (
    <Notice
      tone="warning"
      title="No steps for this sheet"
      message="No edge-to-edge cut separates the outlined parts. Cut this sheet from the map with a jigsaw or router, or move them in the editor."
    />
  );
}

interface SheetOverviewProps {
  guide: StackGuide;
  /** Undefined for a sheet that is not from inventory. */
  requirement: StockRequirement | undefined;
}

/** Says which stock to fetch before the first cut of a sheet. */
export function SheetOverview({ guide, requirement }: SheetOverviewProps) {
  const unit = useUnit();
  const { contentWidth } = useScreenInsets();
  const { sheet, sheetCount, steps, remnants, material } = guide;
  const code = requirement?.item?.code;
  const sizeText = formatSize(sheet, unit);
  const fontSize = Math.min(
    MAX_SIZE_FONT_SIZE,
    (contentWidth - CARD_INSET) / estimateTextWidth(sizeText, 1),
  );
  return (
    <>
      <SheetNotice guide={guide} />
      <Card className="grow">
        <View className="grow items-center justify-center px-4 py-3">
          <Text variant="title" tone="secondary">
            Take {formatCount(sheetCount, sheet.kind)}
          </Text>
          <Text
            variant="progress"
            allowFontScaling={false}
            style={{ fontSize }}
          >
            {sizeText}
          </Text>
          <Text variant="label" numberOfLines={3} className="text-center">
            {formatCatalogName(material, unit)}
          </Text>
          <View className="flex-row flex-wrap items-center justify-center gap-2 pt-2">
            {code ? <Badge label={code} tone="success" /> : null}
            {material.hasGrain && (
              <Badge label="Grain" icon={ArrowsHorizontalIcon} />
            )}
            {requirement?.item && <StockLocation item={requirement.item} />}
          </View>
        </View>
        <Divider />
        <View className="flex-row">
          <StatRow
            stats={[
              ["Steps", formatNumber(steps.length)],
              ["Parts", formatNumber(sheetCount * sheet.placements.length)],
              ["Remnants", formatNumber(sheetCount * remnants.length)],
            ]}
          />
        </View>
      </Card>
    </>
  );
}
