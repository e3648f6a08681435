import clsx from "clsx";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import type { EdgeBandType } from "@/core/model/catalog";
import { formatCatalogName } from "@/core/model/displayNames";
import type { Edge } from "@/core/model/part";
import { formatLengthWithUnit } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";
import { EDGE_NAMES } from "../partText";

/** The chips share one row with the drawing, so their text cannot grow freely. */
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

interface BandChipProps {
  edge: Edge;
  band: EdgeBandType | null;
  onPress(): void;
}

export function BandChip({ edge, band, onPress }: BandChipProps) {
  const unit = useUnit();
  return (
    <Pressable
      role="button"
      aria-label={`${EDGE_NAMES[edge]} band, ${band ? formatCatalogName(band, unit) : "none"}`}
      onPress={onPress}
      className={clsx(
        "min-h-11 max-w-[100px] shrink justify-center rounded-full px-2.5 active:opacity-60",
        // Android keeps drawing dashes when the border style is merely unset.
        band
          ? "border-[1.5px] border-accent-8 border-solid bg-accent-3"
          : "border border-gray-8 border-dashed bg-card",
      )}
    >
      {band ? (
        <View className="flex-row flex-wrap justify-center gap-x-1">
          <Text variant="caption" weight="semibold" {...TEXT_PROPS}>
            {band.name}
          </Text>
          <Text variant="caption" weight="semibold" {...TEXT_PROPS}>
            {formatLengthWithUnit(band.thicknessMm, unit)}
          </Text>
        </View>
      ) : (
        <View className="flex-row items-center gap-1 px-1">
          <Icon icon={PlusIcon} tone="secondary" size={14} weight="bold" />
          <Text weight="medium" tone="secondary" {...TEXT_PROPS}>
            Band
          </Text>
        </View>
      )}
    </Pressable>
  );
}
