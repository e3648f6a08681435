import { memo, useMemo } from "react";
import { GroupedList } from "@/components/GroupedList";
import { MaterialIcon } from "@/components/MaterialIcon";
import { SectionHeader } from "@/components/SectionHeader";
import { getRequired, groupBy, indexById, sumBy } from "@/core/collections";
import { formatCatalogName } from "@/core/model/displayNames";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { formatCount } from "@/core/units/formatNumber";
import { useUnit } from "@/lib/settingsStore";
import { useDeletePart } from "../hooks/usePartMutations";
import { PartRow } from "./PartRow";

function groupByMaterial({ parts, catalog }: ProjectDetails) {
  const materialsById = indexById(catalog.materials);
  const groups = groupBy(parts, (part) => part.materialId);
  return [...groups].map(([materialId, items]) => ({
    key: materialId,
    material: getRequired(materialsById, materialId),
    pieceCount: sumBy(items, (part) => part.quantity),
    items,
  }));
}

/** Memoized, so that it does not render in a hidden tab; see `useFocusedValue`. */
export const PartList = memo(function PartList({
  details,
}: {
  details: ProjectDetails;
}) {
  const unit = useUnit();
  const sections = useMemo(() => groupByMaterial(details), [details]);
  const deletePart = useDeletePart(details.project);

  return (
    <GroupedList
      sections={sections}
      renderSectionHeader={({ material, pieceCount }) => (
        <SectionHeader
          title={formatCatalogName(material, unit)}
          leading={<MaterialIcon color={material.color} />}
          detail={formatCount(pieceCount, "part")}
        />
      )}
      renderItem={(part) => (
        <PartRow
          part={part}
          isReadOnly={details.project.cutAt !== null}
          onDelete={() => deletePart.mutate(part)}
        />
      )}
    />
  );
});
