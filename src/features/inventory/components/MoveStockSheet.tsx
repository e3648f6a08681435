import { formatStockTotals } from "@/core/inventory/stockText";
import type { InventoryItem, Location } from "@/core/model/stock";
import { showToast } from "@/lib/toastStore";
import { useMoveStockItems } from "../hooks/useStockItemMutations";
import { LocationPickerSheet } from "./LocationPickerSheet";

interface MoveStockSheetProps {
  items: InventoryItem[];
  locations: Location[];
  onMoved(): void;
  onClose(): void;
}

export function MoveStockSheet({
  items,
  onMoved,
  ...props
}: MoveStockSheetProps) {
  const moveItems = useMoveStockItems(items);
  const locationIds = [...new Set(items.map((item) => item.locationId))];
  const totals = formatStockTotals(items, (item) => item.count, " and ");

  function handleSuccess() {
    showToast({ message: `Moved ${totals}` });
    onMoved();
  }

  return (
    <LocationPickerSheet
      {...props}
      title="Move to"
      subtitle={totals}
      selectedId={locationIds.length === 1 ? locationIds[0] : undefined}
      onSelect={(id) => moveItems.mutate(id, { onSuccess: handleSuccess })}
    />
  );
}
