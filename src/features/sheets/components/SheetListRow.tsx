import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { WarehouseIcon } from "phosphor-react-native/src/icons/Warehouse";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import type { Material } from "@/core/model/catalog";
import { formatCatalogName, formatLocation } from "@/core/model/displayNames";
import type { Project, ProjectSheet } from "@/core/model/project";
import { formatCount } from "@/core/units/formatNumber";
import { useUnit } from "@/lib/settingsStore";
import { openSheetForm } from "../sheetRoutes";
import type { SheetListItem } from "../sheetSections";
import { AvailableStockRow } from "./AvailableStockRow";
import { PickedSheetRow } from "./PickedSheetRow";
import { SheetRow } from "./SheetRow";

const WARNINGS = {
  "no-sheet": {
    title: "No sheet of this material",
    message: "Its parts need a sheet to be cut from.",
  },
  shortage: {
    title: "Not enough sheets",
    message: "The parts need more area than this stock has.",
  },
};

interface SheetListRowProps {
  project: Project;
  row: SheetListItem;
  onToggleRemnants(): void;
  onPickStock(): void;
}

function describeSheet(sheet: ProjectSheet, material: Material): string {
  if (sheet.stockItemId !== null) return "From inventory";
  if (!material.hasGrain) return "Not from inventory";
  return sheet.grainAlongWidth ? "Grain along width" : "Grain along height";
}

function MaterialActions({
  project,
  row: { material },
  onPickStock,
}: SheetListRowProps) {
  const materialName = formatCatalogName(material, useUnit());
  return (
    <View className="flex-row flex-wrap gap-2 px-3 py-2.5">
      <Button
        label="From inventory"
        aria-label={`From inventory, ${materialName}`}
        icon={WarehouseIcon}
        variant="secondary"
        size="small"
        className="grow"
        onPress={onPickStock}
      />
      <Button
        label="New size"
        aria-label={`New size of ${materialName}`}
        icon={PlusIcon}
        variant="secondary"
        size="small"
        className="grow"
        onPress={() => openSheetForm(project.id, { materialId: material.id })}
      />
    </View>
  );
}

export function SheetListRow(props: SheetListRowProps) {
  const { project, row, onToggleRemnants } = props;
  const { material } = row;

  switch (row.kind) {
    case "remnant":
      return (
        <AvailableStockRow
          item={row.item}
          material={material}
          description={formatLocation(row.item.location)}
        />
      );
    case "remnant-toggle":
      return (
        <Button
          label={
            row.hiddenCount > 0
              ? `Show ${formatCount(row.hiddenCount, "more remnant")}`
              : "Show fewer remnants"
          }
          variant="plain"
          size="small"
          onPress={onToggleRemnants}
        />
      );
    case "picked-sheet":
      return (
        <PickedSheetRow
          key={row.id}
          sheet={row.sheet}
          item={row.item}
          material={material}
        />
      );
    case "sheet":
      return (
        <SheetRow
          sheet={row.sheet}
          material={material}
          description={describeSheet(row.sheet, material)}
          disabled={project.cutAt !== null}
          onPress={() => openSheetForm(project.id, { sheetId: row.sheet.id })}
        />
      );
    case "no-sheet":
    case "shortage":
      return (
        <View className="p-2">
          <Notice tone="warning" {...WARNINGS[row.kind]} />
        </View>
      );
    case "actions":
      return <MaterialActions {...props} />;
  }
}
