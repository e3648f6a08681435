import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { listInventoryRows } from "@/core/inventory/inventoryRows";
import { getListedCount } from "@/core/inventory/stockFilter";
import { formatStockTotals } from "@/core/inventory/stockText";
import type { InventoryItem } from "@/core/model/stock";
import type { Inventory } from "@/db/repositories/inventory";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { GroupHeader } from "./GroupHeader";
import { InventoryItemRow, type ItemRowOptions } from "./InventoryItemRow";

interface InventoryListProps extends Inventory, ItemRowOptions {
  collapsedKeys: ReadonlySet<string>;
  onToggleGroup(key: string): void;
}

export function InventoryList({
  items,
  locations,
  collapsedKeys,
  onToggleGroup,
  ...rowOptions
}: InventoryListProps) {
  const { isUsed, selection } = rowOptions;
  const insets = useScreenInsets();
  const rows = useMemo(
    () => listInventoryRows(items, locations, collapsedKeys),
    [items, locations, collapsedKeys],
  );
  const formatTotals = (groupItems: InventoryItem[]) =>
    formatStockTotals(groupItems, (item) => getListedCount(item, isUsed));

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: insets.horizontal,
        paddingBottom: insets.bottomWithFloatingButton,
      }}
      ListHeaderComponent={
        <View className="min-h-11 flex-row items-center pl-1">
          <Text variant="caption" tone="secondary" className="flex-1">
            {`${isUsed ? "Used" : "In stock"}: ${formatTotals(items)}`}
          </Text>
          {!isUsed && !selection.isActive && (
            <Button
              label="Select"
              variant="plain"
              size="small"
              onPress={() => selection.select([])}
            />
          )}
        </View>
      }
      renderItem={({ item: row }) =>
        row.type === "item" ? (
          <InventoryItemRow row={row} {...rowOptions} />
        ) : (
          <GroupHeader
            group={row}
            detail={formatTotals(row.items)}
            onToggle={() => onToggleGroup(row.key)}
          />
        )
      }
    />
  );
}
