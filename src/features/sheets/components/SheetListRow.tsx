import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { formatCatalogName } from "@/core/model/displayNames";
import type { Project } from "@/core/model/project";
import { useUnit } from "@/lib/settingsStore";
import { openSheetForm } from "../sheetRoutes";
import type { SheetListItem } from "../sheetSections";
import { SheetRow } from "./SheetRow";

interface SheetListRowProps {
  project: Project;
  item: SheetListItem;
}

export function SheetListRow({ project, item }: SheetListRowProps) {
  const unit = useUnit();
  const { material } = item;

  switch (item.kind) {
    case "sheet":
      return (
        <SheetRow
          key={item.id}
          sheet={item.sheet}
          material={material}
          disabled={project.cutAt !== null}
          onEdit={() => openSheetForm(project.id, { sheetId: item.sheet.id })}
        />
      );
    case "no-sheet":
      return (
        <View className="p-2">
          <Notice
            tone="warning"
            title="No sheet of this material"
            message="Its parts need a sheet to be cut from."
          />
        </View>
      );
    case "actions":
      return (
        <View className="flex-row flex-wrap gap-2 px-3 py-2.5">
          <Button
            label="New size"
            aria-label={`New size of ${formatCatalogName(material, unit)}`}
            icon={PlusIcon}
            variant="secondary"
            size="small"
            className="grow"
            onPress={() =>
              openSheetForm(project.id, { materialId: material.id })
            }
          />
        </View>
      );
  }
}
