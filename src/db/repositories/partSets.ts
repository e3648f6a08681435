import type { Catalog } from "@/core/model/catalog";
import { BAND_FIELD_BY_EDGE, type PartInput } from "@/core/model/part";
import type { Database } from "@/db/database";
import { createEdgeBandType, createMaterial } from "./catalogWrites";
import { addParts } from "./parts";

export interface PartSetInput {
  parts: PartInput[];
  /** Entries to create; `parts` refer to them by their provisional ids. */
  newEntries: Catalog;
}

type IdMap = ReadonlyMap<string | null, string>;

function replaceIds(
  part: PartInput,
  materialIds: IdMap,
  bandIds: IdMap,
): PartInput {
  const replacedPart = {
    ...part,
    materialId: materialIds.get(part.materialId) ?? part.materialId,
  };
  for (const field of Object.values(BAND_FIELD_BY_EDGE)) {
    replacedPart[field] = bandIds.get(part[field]) ?? part[field];
  }
  return replacedPart;
}

/** Adds parts together with the materials and bands that they introduce. */
export function addPartSet(
  database: Database,
  projectId: string,
  { parts, newEntries }: PartSetInput,
): void {
  database.runTransaction(() => {
    const materialIds = new Map(
      newEntries.materials.map((material) => [
        material.id,
        createMaterial(database, material),
      ]),
    );
    const bandIds = new Map(
      newEntries.edgeBandTypes.map((band) => [
        band.id,
        createEdgeBandType(database, band),
      ]),
    );
    addParts(
      database,
      projectId,
      parts.map((part) => replaceIds(part, materialIds, bandIds)),
    );
  });
}
