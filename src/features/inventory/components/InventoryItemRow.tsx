import { View } from "react-native";
import { RowGroupItem } from "@/components/Card";
import { SwipeToDelete } from "@/components/SwipeToDelete";
import { Text } from "@/components/Text";
import type { ItemRow } from "@/core/inventory/inventoryRows";
import { getListedCount } from "@/core/inventory/stockFilter";
import { formatCatalogName } from "@/core/model/displayNames";
import type { InventoryItem } from "@/core/model/stock";
import { formatSize } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";
import type { Selection } from "@/lib/useSelection";
import { listOnHandBadges, listUsageBadges } from "../stockBadges";
import { StockRow } from "./StockRow";

export interface ItemRowOptions {
  /** Used stock is a record: it can be opened, but not selected or deleted. */
  isUsed: boolean;
  selection: Selection;
  onOpen(item: InventoryItem): void;
  onDelete(item: InventoryItem): void;
}

export function InventoryItemRow({
  row: { item, shelfName, isFirst, isLast },
  isUsed,
  selection,
  onOpen,
  onDelete,
}: ItemRowOptions & { row: ItemRow }) {
  const unit = useUnit();
  const toggle = () => selection.toggle(item.id);
  return (
    <View className={isLast ? "pb-2" : "pb-0"}>
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        {shelfName !== null && (
          <Text
            role="heading"
            variant="caption"
            weight="semibold"
            tone="secondary"
            numberOfLines={2}
            className="px-3 pt-2"
          >
            {shelfName}
          </Text>
        )}
        <SwipeToDelete
          key={item.id}
          itemName={formatSize(item, unit)}
          disabled={isUsed || selection.isActive}
          onDelete={() => onDelete(item)}
        >
          {(isSwiped) => (
            <StockRow
              stock={item}
              material={item.material}
              tag={item.code}
              description={formatCatalogName(item.material, unit)}
              quantity={{
                kind: item.kind,
                count: getListedCount(item, isUsed),
              }}
              badges={isUsed ? listUsageBadges(item) : listOnHandBadges(item)}
              isChecked={
                selection.isActive
                  ? selection.selectedIds.has(item.id)
                  : undefined
              }
              disabled={isSwiped && !selection.isActive}
              onPress={selection.isActive ? toggle : () => onOpen(item)}
              onLongPress={isUsed ? undefined : toggle}
            />
          )}
        </SwipeToDelete>
      </RowGroupItem>
    </View>
  );
}
