import { getRequired, indexById } from "@/core/collections";
import type { Catalog } from "@/core/model/catalog";
import type { Project } from "@/core/model/project";
import type { ProjectDetails } from "@/core/model/projectDetails";

/** Copies the catalog entries that the project uses, to freeze its sizes and costs. */
export function createCatalogSnapshot(
  { parts, sheets, catalog }: ProjectDetails,
  bandAllowancePct: number,
): Project["catalogSnapshot"] {
  const materialIds = new Set(
    [...parts, ...sheets].map(({ materialId }) => materialId),
  );
  const bandIds = new Set(
    parts.flatMap((part) => Object.values(part.bands).map((band) => band?.id)),
  );
  return {
    materials: catalog.materials.filter(({ id }) => materialIds.has(id)),
    edgeBandTypes: catalog.edgeBandTypes.filter(({ id }) => bandIds.has(id)),
    bandAllowancePct,
  };
}

/** True if `catalog` has changed since the snapshot in a way that discards layouts. */
export function isSnapshotGeometryStale(
  { catalogSnapshot, deductBandThickness }: Project,
  catalog: Catalog,
): boolean {
  if (!catalogSnapshot) return false;
  const materialsById = indexById(catalog.materials);
  const bandsById = indexById(catalog.edgeBandTypes);
  const hasGrainChanged = catalogSnapshot.materials.some(
    ({ id, hasGrain }) => getRequired(materialsById, id).hasGrain !== hasGrain,
  );
  const hasBandChanged = catalogSnapshot.edgeBandTypes.some(
    ({ id, thicknessMm }) =>
      getRequired(bandsById, id).thicknessMm !== thicknessMm,
  );
  return hasGrainChanged || (deductBandThickness && hasBandChanged);
}
