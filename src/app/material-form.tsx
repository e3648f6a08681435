import { useLocalSearchParams } from "expo-router";
import { CatalogEntryBoundary } from "@/features/catalog/components/CatalogEntryBoundary";
import { MaterialForm } from "@/features/catalog/components/MaterialForm";

export default function MaterialFormRoute() {
  const { materialId } = useLocalSearchParams<{ materialId?: string }>();
  return (
    <CatalogEntryBoundary kind="materials" entryId={materialId}>
      {(material) => <MaterialForm material={material} />}
    </CatalogEntryBoundary>
  );
}
