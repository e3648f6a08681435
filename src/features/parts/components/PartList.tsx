import { memo, useMemo } from "react";
import { GroupedList } from "@/components/GroupedList";
import { MaterialIcon } from "@/components/MaterialIcon";
import { RowSelection } from "@/components/RowSelection";
import { SectionHeader } from "@/components/SectionHeader";
import { SwipeArea } from "@/components/SwipeArea";
import { SwipeToDelete } from "@/components/SwipeToDelete";
import { getRequired, groupBy, indexById } from "@/core/collections";
import { formatCatalogName, formatPartName } from "@/core/model/displayNames";
import type { ProjectDetails } from "@/core/model/projectDetails";
import type { ResolvedPart } from "@/core/model/resolvedPart";
import { useUnit } from "@/lib/settingsStore";
import { formatPieceCount } from "../formatPieceCount";
import { useDeleteParts } from "../hooks/usePartMutations";
import { openPartForm } from "../partRoutes";
import { PartRow } from "./PartRow";

function groupByMaterial({ parts, catalog }: ProjectDetails) {
  const materialsById = indexById(catalog.materials);
  const groups = groupBy(parts, (part) => part.materialId);
  return [...groups].map(([materialId, items]) => ({
    key: materialId,
    material: getRequired(materialsById, materialId),
    items,
  }));
}

interface EditablePartRowProps {
  part: ResolvedPart;
  /** Undefined outside selection mode. */
  isChecked: boolean | undefined;
  onToggle(partId: string): void;
  onDelete(parts: ResolvedPart[]): void;
}

const EditablePartRow = memo(function EditablePartRow({
  part,
  isChecked,
  onToggle,
  onDelete,
}: EditablePartRowProps) {
  const isSelecting = isChecked !== undefined;
  const togglePart = () => onToggle(part.id);
  const openPart = () => openPartForm(part.projectId, part.id);
  return (
    <SwipeToDelete
      itemId={part.id}
      itemName={formatPartName(part)}
      disabled={isSelecting}
      onDelete={() => onDelete([part])}
    >
      <PartRow
        part={part}
        isChecked={isChecked}
        onPress={isSelecting ? togglePart : openPart}
        onLongPress={togglePart}
      />
    </SwipeToDelete>
  );
});

interface PartListProps {
  details: ProjectDetails;
  onToggle(partId: string): void;
}

export const PartList = memo(function PartList({
  details,
  onToggle,
}: PartListProps) {
  const unit = useUnit();
  const sections = useMemo(() => groupByMaterial(details), [details]);
  const deleteParts = useDeleteParts(details.project.id);

  function renderPart(part: ResolvedPart) {
    if (details.project.cutAt !== null) return <PartRow part={part} />;
    return (
      <RowSelection id={part.id}>
        {(isChecked) => (
          <EditablePartRow
            part={part}
            isChecked={isChecked}
            onToggle={onToggle}
            onDelete={deleteParts}
          />
        )}
      </RowSelection>
    );
  }

  return (
    <SwipeArea>
      <GroupedList
        sections={sections}
        renderSectionHeader={({ material, items }) => (
          <SectionHeader
            title={formatCatalogName(material, unit)}
            leading={<MaterialIcon color={material.color} />}
            detail={formatPieceCount(items)}
          />
        )}
        renderItem={renderPart}
      />
    </SwipeArea>
  );
});
