import type { ComponentProps } from "react";
import type { AvailableStockItem } from "@/core/model/stock";
import { StockRow } from "@/features/inventory/components/StockRow";
import { listPendingBadges } from "@/features/inventory/stockBadges";

interface AvailableStockRowProps
  extends Omit<ComponentProps<typeof StockRow>, "stock"> {
  item: AvailableStockItem;
}

export function AvailableStockRow({ item, ...props }: AvailableStockRowProps) {
  return (
    <StockRow
      {...props}
      stock={item}
      tag={item.code}
      quantity={{ kind: item.kind, count: item.availableCount }}
      badges={listPendingBadges(item)}
    />
  );
}
