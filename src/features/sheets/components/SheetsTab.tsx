import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import { WarehouseIcon } from "phosphor-react-native/src/icons/Warehouse";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { GroupedList } from "@/components/GroupedList";
import { MaterialIcon } from "@/components/MaterialIcon";
import { QueryBoundary } from "@/components/QueryBoundary";
import { SectionHeader } from "@/components/SectionHeader";
import { SwipeArea } from "@/components/SwipeArea";
import { listMatchingRemnants } from "@/core/calculation/stockSupply";
import { sumBy } from "@/core/collections";
import type { Material } from "@/core/model/catalog";
import { formatCatalogName } from "@/core/model/displayNames";
import type { ProjectDetails } from "@/core/model/projectDetails";
import type { AvailableStockItem } from "@/core/model/stock";
import { formatArea } from "@/core/units/formatNumber";
import type { Unit } from "@/core/units/unit";
import { useUnit } from "@/lib/settingsStore";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { toggleId } from "@/lib/useSelection";
import { useAvailableStock } from "../hooks/useAvailableStock";
import { openSheetForm } from "../sheetRoutes";
import { listSheetSections } from "../sheetSections";
import { RemnantsFirstSwitch } from "./RemnantsFirstSwitch";
import { SheetListRow } from "./SheetListRow";
import { StockPickerSheet } from "./StockPickerSheet";

interface SheetListProps {
  details: ProjectDetails;
  availableStock: AvailableStockItem[];
  onPickStock(material?: Material): void;
}

function formatRequiredArea(areaM2: number, unit: Unit): string {
  if (areaM2 === 0) return "No parts yet";
  return `Parts need ${formatArea(areaM2, unit, areaM2 < 1 ? 2 : 1)}`;
}

function NoSheets({
  details: { project },
  availableStock,
  onPickStock,
}: SheetListProps) {
  const { contentPadding } = useScreenInsets();
  return (
    <>
      <View style={{ ...contentPadding, paddingBottom: 0 }}>
        <RemnantsFirstSwitch project={project} remnantCount={0} />
      </View>
      <EmptyState
        icon={StackIcon}
        title="No sheets yet"
        message="Add your own size, or add a part to get its material’s standard sheet."
      >
        <Button
          label="Add sheet"
          icon={PlusIcon}
          onPress={() => openSheetForm(project.id)}
        />
        {availableStock.length > 0 && (
          <Button
            label="From inventory"
            icon={WarehouseIcon}
            variant="secondary"
            onPress={() => onPickStock()}
          />
        )}
      </EmptyState>
    </>
  );
}

function SheetList(props: SheetListProps) {
  const { details, availableStock, onPickStock } = props;
  const { project } = details;
  const unit = useUnit();
  const [expandedIds, setExpandedIds] = useState(new Set<string>());
  const sections = useMemo(
    () => listSheetSections(details, availableStock, expandedIds),
    [details, availableStock, expandedIds],
  );
  if (sections.length === 0) return <NoSheets {...props} />;

  const remnants =
    project.cutAt === null ? listMatchingRemnants(details, availableStock) : [];
  return (
    <SwipeArea>
      <GroupedList
        sections={sections}
        header={
          <RemnantsFirstSwitch
            project={project}
            remnantCount={sumBy(remnants, (item) => item.availableCount)}
          />
        }
        renderSectionHeader={({ material, requiredAreaM2 }) => (
          <SectionHeader
            title={formatCatalogName(material, unit)}
            leading={<MaterialIcon color={material.color} />}
            detail={formatRequiredArea(requiredAreaM2, unit)}
          />
        )}
        renderItem={(row) => (
          <SheetListRow
            project={project}
            row={row}
            onToggleRemnants={() =>
              setExpandedIds(toggleId(expandedIds, row.material.id))
            }
            onPickStock={() => onPickStock(row.material)}
          />
        )}
      />
    </SwipeArea>
  );
}

export function SheetsTab({ details }: { details: ProjectDetails }) {
  const stockQuery = useAvailableStock(details.project.id);
  const [picker, setPicker] = useState<{ material?: Material } | null>(null);
  return (
    <QueryBoundary query={stockQuery}>
      {(availableStock) => (
        <>
          <SheetList
            details={details}
            availableStock={availableStock}
            onPickStock={(material) => setPicker({ material })}
          />
          {picker && (
            <StockPickerSheet
              details={details}
              availableStock={availableStock}
              material={picker.material}
              onClose={() => setPicker(null)}
            />
          )}
        </>
      )}
    </QueryBoundary>
  );
}
