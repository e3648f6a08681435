import { useMemo } from "react";
import { GroupedList } from "@/components/GroupedList";
import { MaterialIcon } from "@/components/MaterialIcon";
import { SectionHeader } from "@/components/SectionHeader";
import { SwipeToDelete } from "@/components/SwipeToDelete";
import { getRequired, groupBy, indexById } from "@/core/collections";
import { formatCatalogName, formatPartName } from "@/core/model/displayNames";
import type { ProjectDetails } from "@/core/model/projectDetails";
import type { ResolvedPart } from "@/core/model/resolvedPart";
import { useUnit } from "@/lib/settingsStore";
import type { Selection } from "@/lib/useSelection";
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

interface PartListProps {
  details: ProjectDetails;
  selection: Selection;
}

export function PartList({ details, selection }: PartListProps) {
  const unit = useUnit();
  const sections = useMemo(() => groupByMaterial(details), [details]);
  const deleteParts = useDeleteParts(details.project.id);

  function renderPart(part: ResolvedPart) {
    if (details.project.cutAt !== null) return <PartRow part={part} />;
    const { isActive, selectedIds } = selection;
    const togglePart = () => selection.toggle(part.id);
    return (
      <SwipeToDelete
        key={part.id}
        itemName={formatPartName(part)}
        disabled={isActive}
        onDelete={() => deleteParts([part])}
      >
        {(isSwiped) => (
          <PartRow
            part={part}
            isChecked={isActive ? selectedIds.has(part.id) : undefined}
            disabled={isSwiped && !isActive}
            onPress={
              isActive
                ? togglePart
                : () => openPartForm(part.projectId, part.id)
            }
            onLongPress={togglePart}
          />
        )}
      </SwipeToDelete>
    );
  }

  return (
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
  );
}
