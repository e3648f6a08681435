import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useState } from "react";
import { SelectionBar } from "@/components/SelectionBar";
import type { Inventory } from "@/db/repositories/inventory";
import type { Selection } from "@/lib/useSelection";
import { useDeleteStockItems } from "../hooks/useStockItemMutations";
import { MoveStockSheet } from "./MoveStockSheet";

export function StockSelectionBar({
  items,
  locations,
  selection,
}: Inventory & { selection: Selection }) {
  const [isMoving, setIsMoving] = useState(false);
  const deleteItems = useDeleteStockItems();
  const selectedItems = items.filter(({ id }) => selection.selectedIds.has(id));

  return (
    <>
      <SelectionBar
        selection={selection}
        actions={[
          { label: "Move", icon: MapPinIcon, onPress: () => setIsMoving(true) },
          {
            label: "Delete",
            icon: TrashIcon,
            onPress: () =>
              deleteItems.mutate(selectedItems, { onSuccess: selection.exit }),
          },
        ]}
      />
      {isMoving && (
        <MoveStockSheet
          items={selectedItems}
          locations={locations}
          onMoved={selection.exit}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}
