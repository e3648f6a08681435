import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AdaptiveRow } from "@/components/AdaptiveRow";
import { Badge, type BadgeProps } from "@/components/Badge";
import { Button } from "@/components/Button";
import { SwipeToDelete } from "@/components/SwipeToDelete";
import { Text } from "@/components/Text";
import { formatCatalogName } from "@/core/model/displayNames";
import { formatMoney } from "@/core/units/formatNumber";
import type { CatalogKind } from "@/db/repositories/catalogUsage";
import { useSettingsStore, useUnit } from "@/lib/settingsStore";
import type { CatalogEntry } from "../catalogEntries";
import {
  useRemoveCatalogEntry,
  useRestoreCatalogEntry,
} from "../hooks/useCatalogMutations";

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
  kind: CatalogKind;
  entry: CatalogEntry;
  glyph: ReactNode;
  title: string;
  description: string;
  badge?: BadgeProps;
  onPress(): void;
}

/** An archived entry shows a Restore button in place of its price. */
export function CatalogRow({
  kind,
  entry,
  glyph,
  title,
  description,
  badge,
  onPress,
  ...priceProps
}: CatalogRowProps) {
  const fullName = formatCatalogName(entry, useUnit());
  const removeEntry = useRemoveCatalogEntry(kind);
  const restoreEntry = useRestoreCatalogEntry(kind);

  return (
    <SwipeToDelete
      itemId={entry.id}
      itemName={fullName}
      disabled={entry.isArchived}
      onDelete={() => removeEntry.mutate(entry)}
    >
      <View className="flex-row items-center">
        <Pressable
          role="button"
          onPress={onPress}
          className="min-h-16 flex-1 flex-row items-center gap-3 py-2 pr-4 pl-3 active:bg-gray-2"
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
        {entry.isArchived && (
          <Button
            label="Restore"
            aria-label={`Restore ${fullName}`}
            variant="secondary"
            size="small"
            className="mr-3"
            onPress={() => restoreEntry.mutate(entry.id)}
          />
        )}
      </View>
    </SwipeToDelete>
  );
}
