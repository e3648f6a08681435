import { HashIcon } from "phosphor-react-native/src/icons/Hash";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useState } from "react";
import { ActionSheet } from "@/components/ActionSheet";
import { NumberField } from "@/components/fields/NumberField";
import { ValueSheet } from "@/components/fields/ValueSheet";
import { capPickedCount } from "@/core/calculation/stockSupply";
import type { Material } from "@/core/model/catalog";
import { formatLocation } from "@/core/model/displayNames";
import { createQuantitySchema } from "@/core/model/fields";
import type { ProjectSheet } from "@/core/model/project";
import type { AvailableStockItem } from "@/core/model/stock";
import { formatSize } from "@/core/units/formatLength";
import { formatNumber } from "@/core/units/formatNumber";
import { useUnit } from "@/lib/settingsStore";
import { useDeleteSheet, useSaveSheet } from "../hooks/useSheetMutations";
import { SheetRow } from "./SheetRow";

interface PickedSheetRowProps {
  sheet: ProjectSheet;
  /** Null when the item is deleted, used up or reserved by other projects. */
  item: AvailableStockItem | null;
  material: Material;
}

/** Returns `sheet` as the next calculation will use it. */
function applyStockItem({ sheet, item }: PickedSheetRowProps): ProjectSheet {
  if (!item) return { ...sheet, count: 0 };
  const { widthMm, heightMm, grainAlongWidth } = item;
  const count = capPickedCount(sheet.count, item);
  return { ...sheet, widthMm, heightMm, grainAlongWidth, count };
}

/** A sheet or remnant that an uncut project has picked from inventory. */
export function PickedSheetRow(props: PickedSheetRowProps) {
  const { item, material } = props;
  const sheet = applyStockItem(props);
  const [openSheet, setOpenSheet] = useState<"menu" | "count" | null>(null);
  const saveSheet = useSaveSheet(sheet.projectId, sheet.id);
  const deleteSheet = useDeleteSheet(sheet.projectId);
  const maxCount = item?.availableCount ?? 0;
  const description = item
    ? `${formatNumber(maxCount)} in inventory`
    : "No longer available in inventory";
  const sheetProps = {
    title: formatSize(sheet, useUnit()),
    subtitle: item
      ? `${description} · ${formatLocation(item.location)}`
      : description,
    onClose: () => setOpenSheet(null),
  };
  const countAction = {
    label: "Change count",
    icon: HashIcon,
    onPress: () => setOpenSheet("count"),
  };

  return (
    <>
      <SheetRow
        sheet={sheet}
        material={material}
        kind={item?.kind}
        description={description}
        hasWarning={!item}
        maxCount={maxCount}
        disabled={false}
        onPress={() => setOpenSheet("menu")}
        onEditCount={countAction.onPress}
      />
      {openSheet === "menu" && (
        <ActionSheet
          {...sheetProps}
          actions={[
            ...(maxCount > 1 ? [countAction] : []),
            {
              label: "Remove from project",
              description: "Your inventory does not change",
              icon: TrashIcon,
              onPress: () => deleteSheet.mutate(sheet.id),
            },
          ]}
        />
      )}
      {openSheet === "count" && (
        <ValueSheet
          {...sheetProps}
          schema={createQuantitySchema("Count").max(
            maxCount,
            `Only ${description}`,
          )}
          initialValue={sheet.count}
          renderField={(fieldProps) => (
            <NumberField
              {...fieldProps}
              label="Count"
              keyboardType="number-pad"
            />
          )}
          onSave={(count, options) =>
            saveSheet.mutate({ ...sheet, count }, options)
          }
        />
      )}
    </>
  );
}
