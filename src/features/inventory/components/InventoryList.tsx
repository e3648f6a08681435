import { memo, useMemo } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { RowSelection, useIsSelectingRows } from "@/components/RowSelection";
import { SwipeArea } from "@/components/SwipeArea";
import { Text } from "@/components/Text";
import { VirtualList } from "@/components/VirtualList";
import { listInventoryRows } from "@/core/inventory/inventoryRows";
import { getListedCount } from "@/core/inventory/stockFilter";
import { formatStockTotals } from "@/core/inventory/stockText";
import type { InventoryItem } from "@/core/model/stock";
import type { Inventory } from "@/db/repositories/inventory";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { GroupHeader } from "./GroupHeader";
import { InventoryItemRow, type ItemRowOptions } from "./InventoryItemRow";

function SelectButton({ onPress }: { onPress(): void }) {
  if (useIsSelectingRows()) return null;
  return (
    <Button label="Select" variant="plain" size="small" onPress={onPress} />
  );
}

interface InventoryListProps extends Inventory, ItemRowOptions {
  searchText: string;
  onStartSelection(): void;
  collapsedKeys: ReadonlySet<string>;
  onToggleGroup(key: string): void;
}

export const InventoryList = memo(function InventoryList({
  items,
  locations,
  searchText,
  onStartSelection,
  collapsedKeys,
  onToggleGroup,
  ...rowOptions
}: InventoryListProps) {
  const { isUsed } = rowOptions;
  const insets = useScreenInsets();
  const rows = useMemo(
    () => listInventoryRows(items, locations, collapsedKeys),
    [items, locations, collapsedKeys],
  );
  const formatTotals = (groupItems: InventoryItem[]) =>
    formatStockTotals(groupItems, (item) => getListedCount(item, isUsed));

  return (
    <SwipeArea>
      <VirtualList
        data={rows}
        searchText={searchText}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        contentContainerStyle={{
          paddingHorizontal: insets.horizontal,
          paddingBottom: insets.bottomWithFloatingButton,
        }}
        ListHeaderComponent={
          <View className="min-h-11 flex-row items-center pl-1">
            <Text variant="caption" tone="secondary" className="flex-1">
              {`${isUsed ? "Used" : "In stock"}: ${formatTotals(items)}`}
            </Text>
            {!isUsed && <SelectButton onPress={onStartSelection} />}
          </View>
        }
        renderItem={({ item: row }) =>
          row.type === "item" ? (
            <RowSelection id={row.item.id}>
              {(isChecked) => (
                <InventoryItemRow
                  row={row}
                  isChecked={isChecked}
                  {...rowOptions}
                />
              )}
            </RowSelection>
          ) : (
            <GroupHeader
              group={row}
              detail={formatTotals(row.items)}
              onToggle={() => onToggleGroup(row.key)}
            />
          )
        }
      />
    </SwipeArea>
  );
});
