import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useState } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { ListSheet } from "@/components/ListSheet";
import { Notice } from "@/components/Notice";
import { listPickableStock } from "@/core/calculation/stockSupply";
import { getRequired, indexById } from "@/core/collections";
import type { Material } from "@/core/model/catalog";
import { formatCatalogName, formatLocation } from "@/core/model/displayNames";
import type { ProjectDetails } from "@/core/model/projectDetails";
import type { AvailableStockItem } from "@/core/model/stock";
import { openStockForm } from "@/features/inventory/inventoryRoutes";
import { useUnit } from "@/lib/settingsStore";
import { useSelection } from "@/lib/useSelection";
import { usePickStockItems } from "../hooks/useSheetMutations";
import { AvailableStockRow } from "./AvailableStockRow";

interface StockPickerSheetProps {
  details: ProjectDetails;
  availableStock: AvailableStockItem[];
  /** Undefined offers every material. */
  material?: Material;
  onClose(): void;
}

export function StockPickerSheet({
  details,
  availableStock,
  material,
  onClose,
}: StockPickerSheetProps) {
  const unit = useUnit();
  const { selectedIds, toggle } = useSelection();
  const pickItems = usePickStockItems(details.project.id);
  const [items] = useState(() =>
    listPickableStock(details, availableStock).filter(
      (item) => !material || item.materialId === material.id,
    ),
  );
  const materialsById = indexById(details.catalog.materials);
  const sheetProps = {
    title: "From inventory",
    subtitle: material && formatCatalogName(material, unit),
    onClose,
  };

  function addStock() {
    onClose();
    openStockForm({ materialId: material?.id });
  }

  function renderItem(item: AvailableStockItem) {
    const itemMaterial = getRequired(materialsById, item.materialId);
    return (
      <AvailableStockRow
        item={item}
        material={itemMaterial}
        description={
          material
            ? formatLocation(item.location)
            : formatCatalogName(itemMaterial, unit)
        }
        isChecked={selectedIds.has(item.id)}
        onPress={() => toggle(item.id)}
      />
    );
  }

  if (items.length === 0) {
    return (
      <BottomSheet
        {...sheetProps}
        footer={<Button label="Add stock" icon={PlusIcon} onPress={addStock} />}
      >
        <Notice
          title="No more sheets to pick"
          message="Add the sheets that you own to your inventory. Stock reserved for other projects is not offered."
        />
      </BottomSheet>
    );
  }
  return (
    <ListSheet
      {...sheetProps}
      items={items}
      getKey={(item) => item.id}
      renderItem={renderItem}
      footer={
        <Button
          label="Add to project"
          disabled={selectedIds.size === 0}
          onPress={() => pickItems.mutate(selectedIds, { onSuccess: onClose })}
        />
      }
    />
  );
}
