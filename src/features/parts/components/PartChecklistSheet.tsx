import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { ListSheet } from "@/components/ListSheet";
import { getRequired, indexById } from "@/core/collections";
import { formatCatalogName } from "@/core/model/displayNames";
import type { PartInput } from "@/core/model/part";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { useUnit } from "@/lib/settingsStore";
import { toggleId } from "@/lib/useSelection";
import { formatPieceCount } from "../formatPieceCount";
import { PartRow } from "./PartRow";

interface PartChecklistSheetProps {
  source: ProjectDetails;
  onCopy(parts: PartInput[]): void;
  onClose(): void;
}

/** Lists the parts of `source`, all ticked at first. */
export function PartChecklistSheet({
  source,
  onCopy,
  onClose,
}: PartChecklistSheetProps) {
  const unit = useUnit();
  const [uncheckedIds, setUncheckedIds] = useState(new Set<string>());
  const materialsById = indexById(source.catalog.materials);
  const parts = source.parts.filter(({ id }) => !uncheckedIds.has(id));
  const isAllChecked = uncheckedIds.size === 0;

  return (
    <ListSheet
      title={source.project.name}
      subtitle="Choose the parts to copy."
      items={source.parts}
      getKey={({ id }) => id}
      onClose={onClose}
      renderItem={(part) => (
        <PartRow
          part={part}
          caption={formatCatalogName(
            getRequired(materialsById, part.materialId),
            unit,
          )}
          isChecked={!uncheckedIds.has(part.id)}
          onPress={() => setUncheckedIds(toggleId(uncheckedIds, part.id))}
        />
      )}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={isAllChecked ? "Select none" : "Select all"}
            variant="secondary"
            className="grow"
            onPress={() =>
              setUncheckedIds(
                new Set(isAllChecked ? parts.map(({ id }) => id) : []),
              )
            }
          />
          <Button
            label={
              parts.length === 0
                ? "Copy parts"
                : `Copy ${formatPieceCount(parts)}`
            }
            className="grow-[3]"
            disabled={parts.length === 0}
            onPress={() => onCopy(parts)}
          />
        </View>
      }
    />
  );
}
