import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { formatStockLocation } from "@/core/inventory/stockText";
import type { InventoryItem } from "@/core/model/stock";

/** Says where the stock of a map is stored; `item` is null once it is deleted. */
export function StockLocation({ item }: { item: InventoryItem | null }) {
  const tone = item ? "accent" : "warning";
  return (
    <View className="flex-row items-center gap-1 pt-0.5">
      <Icon icon={MapPinIcon} tone={tone} size={14} weight="fill" />
      <Text
        variant="caption"
        weight="medium"
        tone={tone}
        numberOfLines={2}
        className="shrink"
      >
        {formatStockLocation(item)}
      </Text>
    </View>
  );
}
