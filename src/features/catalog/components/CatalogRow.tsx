import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AdaptiveRow } from "@/components/AdaptiveRow";
import { Badge, type BadgeProps } from "@/components/Badge";
import { Text } from "@/components/Text";
import { formatMoney } from "@/core/units/formatNumber";
import { useSettingsStore } from "@/lib/settingsStore";
import type { CatalogEntry } from "../catalogEntries";

interface PriceProps {
  price: number | null;
  /** Completes "per …". */
  priceUnitName: string;
}

function PriceLabel({ price, priceUnitName }: PriceProps) {
  const { currencySymbol } = useSettingsStore();
  if (price === null) return <Text tone="muted">No price</Text>;
  return (
    <>
      <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(price, currencySymbol)}
      </Text>
      <Text variant="caption" tone="secondary">
        per {priceUnitName}
      </Text>
    </>
  );
}

interface CatalogRowProps extends PriceProps {
  entry: CatalogEntry;
  glyph: ReactNode;
  title: string;
  description: string;
  badge?: BadgeProps;
  onPress(): void;
}

/** An archived entry shows no price. */
export function CatalogRow({
  entry,
  glyph,
  title,
  description,
  badge,
  onPress,
  ...priceProps
}: CatalogRowProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 py-2 pr-4 pl-3 active:bg-gray-2"
    >
      {glyph}
      <AdaptiveRow
        className="flex-1"
        detail={!entry.isArchived && <PriceLabel {...priceProps} />}
      >
        <Text
          variant="title"
          tone={entry.isArchived ? "secondary" : "primary"}
          numberOfLines={2}
        >
          {title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text tone="secondary" className="shrink">
            {description}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
      </AdaptiveRow>
    </Pressable>
  );
}
