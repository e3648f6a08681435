import { useLocalSearchParams } from "expo-router";
import { CatalogEntryBoundary } from "@/features/catalog/components/CatalogEntryBoundary";
import { EdgeBandForm } from "@/features/catalog/components/EdgeBandForm";

export default function EdgeBandFormRoute() {
  const { edgeBandTypeId } = useLocalSearchParams<{
    edgeBandTypeId?: string;
  }>();
  return (
    <CatalogEntryBoundary kind="edgeBandTypes" entryId={edgeBandTypeId}>
      {(band) => <EdgeBandForm band={band} />}
    </CatalogEntryBoundary>
  );
}
