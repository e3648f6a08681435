import { MaterialIcon } from "@/components/MaterialIcon";
import type { StockRequirement } from "@/core/inventory/stockRequirements";
import { formatStockLocation } from "@/core/inventory/stockText";
import { formatCatalogName } from "@/core/model/displayNames";
import { formatSize } from "@/core/units/formatLength";
import { formatNumber } from "@/core/units/formatNumber";
import { useUnit } from "@/lib/settingsStore";
import { TableCard } from "./TableCard";

const COLUMNS = [{ title: "Count", minWidth: 48 }];

/** The pick list: what the layout takes from the inventory, and where it lies. */
export function InventoryStockCard({
  requirements,
}: {
  requirements: StockRequirement[];
}) {
  const unit = useUnit();
  if (requirements.length === 0) return null;
  return (
    <TableCard
      title="From inventory"
      columns={COLUMNS}
      rows={requirements.map(
        ({ stockItemId, sheet, material, item, quantity }) => ({
          id: stockItemId,
          icon: <MaterialIcon color={material.color} />,
          label: formatCatalogName(material, unit),
          description: `${formatSize(sheet, unit)} ${unit} ${sheet.kind}\n${formatStockLocation(item)}`,
          cells: [formatNumber(quantity)],
        }),
      )}
    />
  );
}
