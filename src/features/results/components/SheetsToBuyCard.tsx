import { MaterialIcon } from "@/components/MaterialIcon";
import { Notice } from "@/components/Notice";
import type { SheetPurchase } from "@/core/costing/materials";
import { formatCatalogName } from "@/core/model/displayNames";
import { formatSize } from "@/core/units/formatLength";
import { formatNumber } from "@/core/units/formatNumber";
import { useUnit } from "@/lib/settingsStore";
import { TableCard } from "./TableCard";

const COLUMNS = [{ title: "Count", minWidth: 48 }];

export function SheetsToBuyCard({ purchases }: { purchases: SheetPurchase[] }) {
  const unit = useUnit();
  if (purchases.length === 0) {
    return (
      <Notice
        tone="success"
        title="No sheets to buy"
        message="This layout uses only stock from your inventory."
      />
    );
  }
  return (
    <TableCard
      title="Sheets to buy"
      columns={COLUMNS}
      rows={purchases.map((purchase) => ({
        id: purchase.id,
        icon: <MaterialIcon color={purchase.material.color} />,
        label: formatCatalogName(purchase.material, unit),
        description: `${formatSize(purchase, unit)} ${unit}`,
        cells: [formatNumber(purchase.sheetCount)],
      }))}
    />
  );
}
