import clsx from "clsx";
import { Pressable, type PressableProps, View } from "react-native";
import { AdaptiveRow } from "@/components/AdaptiveRow";
import { Badge, type BadgeProps } from "@/components/Badge";
import { CheckMark } from "@/components/CheckMark";
import { StockGlyph } from "@/components/StockGlyph";
import { Text } from "@/components/Text";
import type { Material } from "@/core/model/catalog";
import type { Size } from "@/core/model/layout";
import type { StockKind } from "@/core/model/stock";
import { formatSize } from "@/core/units/formatLength";
import { formatCount } from "@/core/units/formatNumber";
import { useUnit } from "@/lib/settingsStore";

const ROW_CLASS_NAME = "min-h-16 flex-row items-center gap-3 px-3 py-2.5";

interface Quantity {
  kind: StockKind;
  count: number;
}

interface StockRowProps
  extends Pick<PressableProps, "onPress" | "onLongPress"> {
  stock: Size & { grainAlongWidth: boolean };
  material: Material;
  description: string;
  /** Beside the size: a remnant's code, or its number on the map. */
  tag?: string | null;
  quantity?: Quantity;
  badges?: BadgeProps[];
  /** Makes the row a checkbox. */
  isChecked?: boolean;
}

function formatQuantity({ kind, count }: Quantity): string {
  return kind === "remnant" && count === 1
    ? "Remnant"
    : formatCount(count, kind);
}

function QuantityLabel({ quantity }: { quantity: Quantity }) {
  const label = formatQuantity(quantity);
  return quantity.kind === "remnant" ? (
    <Badge label={label} tone="success" />
  ) : (
    <Text weight="semibold">{label}</Text>
  );
}

/** A sheet or remnant in a list, drawn to scale. */
export function StockRow({
  stock,
  material,
  description,
  tag,
  quantity,
  badges = [],
  isChecked,
  ...pressableProps
}: StockRowProps) {
  const sizeText = formatSize(stock, useUnit());
  const label = [
    sizeText,
    description,
    quantity && formatQuantity(quantity),
    tag,
    ...badges.map((badge) => badge.label),
  ]
    .filter(Boolean)
    .join(", ");

  const content = (
    <>
      {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
      <StockGlyph stock={stock} material={material} />
      <View className="flex-1">
        <AdaptiveRow detail={quantity && <QuantityLabel quantity={quantity} />}>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="title">{sizeText}</Text>
            {tag ? (
              <Text variant="caption" weight="mono" tone="secondary">
                {tag}
              </Text>
            ) : null}
          </View>
        </AdaptiveRow>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {description}
        </Text>
        {badges.length > 0 && (
          <View className="flex-row flex-wrap gap-1 pt-1">
            {badges.map((badge) => (
              <View key={badge.label} className="max-w-full">
                <Badge {...badge} />
              </View>
            ))}
          </View>
        )}
      </View>
    </>
  );

  if (!pressableProps.onPress) {
    return (
      <View
        accessible
        role="group"
        aria-label={label}
        className={ROW_CLASS_NAME}
      >
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={isChecked === undefined ? "button" : "checkbox"}
      aria-checked={isChecked}
      aria-label={label}
      className={clsx(ROW_CLASS_NAME, "active:bg-gray-2")}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}
