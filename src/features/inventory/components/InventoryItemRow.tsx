import { memo } from "react";
import { RowGroupItem } from "@/components/Card";
import { SwipeToDelete } from "@/components/SwipeToDelete";
import { Text } from "@/components/Text";
import type { ItemRow } from "@/core/inventory/inventoryRows";
import { getListedCount } from "@/core/inventory/stockFilter";
import { formatCatalogName } from "@/core/model/displayNames";
import type { InventoryItem } from "@/core/model/stock";
import { formatSize } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";
import { listOnHandBadges, listUsageBadges } from "../stockBadges";
import { StockRow } from "./StockRow";

export interface ItemRowOptions {
  /** Used stock is a record: it can be opened, but not selected or deleted. */
  isUsed: boolean;
  onToggle(itemId: string): void;
  onOpen(item: InventoryItem): void;
  onDelete(item: InventoryItem): void;
}

interface InventoryItemRowProps extends ItemRowOptions {
  row: ItemRow;
  /** Undefined outside selection mode. */
  isChecked: boolean | undefined;
}

export const InventoryItemRow = memo(function InventoryItemRow({
  row: { item, shelfName, isFirst, isLast },
  isUsed,
  isChecked,
  onToggle,
  onOpen,
  onDelete,
}: InventoryItemRowProps) {
  const unit = useUnit();
  const isSelecting = isChecked !== undefined;
  const toggle = () => onToggle(item.id);
  return (
    <RowGroupItem
      isFirst={isFirst}
      isLast={isLast}
      className={isLast ? "mb-2" : "mb-0"}
    >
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
        itemId={item.id}
        itemName={formatSize(item, unit)}
        disabled={isUsed || isSelecting}
        onDelete={() => onDelete(item)}
      >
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
          isChecked={isChecked}
          onPress={isSelecting ? toggle : () => onOpen(item)}
          onLongPress={isUsed ? undefined : toggle}
        />
      </SwipeToDelete>
    </RowGroupItem>
  );
});
