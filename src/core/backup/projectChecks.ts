import { sumBy } from "@/core/collections";
import type { Catalog } from "@/core/model/catalog";
import { BAND_FIELD_BY_EDGE } from "@/core/model/part";
import { findPartLimitMessage } from "@/core/model/partLimits";
import { createPartInputSchema } from "@/core/model/partValidation";
import { assertConsistent } from "./BackupError";
import type { BackupProject } from "./backupSchema";
import { areUnique, hasId } from "./idChecks";
import { findLayoutDefect } from "./layoutChecks";

// A defect completes a sentence that starts with the project's name.

function findLimitDefect({ parts }: BackupProject): string | undefined {
  const message = findPartLimitMessage({
    partCount: parts.length,
    pieceCount: sumBy(parts, (part) => part.quantity),
  });
  if (message) return `is too large. ${message}`;
}

function findStatusDefect(project: BackupProject): string | undefined {
  const { options, selectedOptionIndex } = project;
  const isDraft = project.status === "draft";
  const isCut = project.cutAt !== null;
  if (options.some((option, index) => option.index !== index))
    return "has a missing or repeated layout.";
  if (isDraft && (options.length > 0 || selectedOptionIndex !== null))
    return "is a draft but has a layout.";
  if (!isDraft && !options.some(({ index }) => index === selectedOptionIndex))
    return "is missing its selected layout.";
  if (isCut !== (project.catalogSnapshot !== null) || (isCut && isDraft))
    return "is only partly marked as cut.";
}

function findSnapshotDefect(
  snapshot: Catalog | null,
  catalog: Catalog,
): string | undefined {
  if (!snapshot) return;
  for (const kind of ["materials", "edgeBandTypes"] as const) {
    const ids = snapshot[kind].map(({ id }) => id);
    if (!areUnique(ids) || !ids.every((id) => hasId(catalog[kind], id)))
      return "was cut with a missing or repeated material or edge band.";
  }
}

/** A sheet's `stockItemId` is not checked: the item may have been deleted. */
function findReferenceDefect(
  { parts, sheets }: BackupProject,
  { materials, edgeBandTypes }: Catalog,
): string | undefined {
  const materialIds = [...parts, ...sheets].map((row) => row.materialId);
  const bandIds = Object.values(BAND_FIELD_BY_EDGE).flatMap((field) =>
    parts.flatMap((part) => part[field] ?? []),
  );
  if (!materialIds.every((id) => hasId(materials, id)))
    return "uses a missing material.";
  if (!bandIds.every((id) => hasId(edgeBandTypes, id)))
    return "uses a missing edge band.";
}

/**
 * Skips the rules that depend on a material's or a band's thickness: the
 * duplicate of a cut project keeps its parts although the catalog has changed.
 */
function findPartDefect(
  { parts }: BackupProject,
  catalog: Catalog,
): string | undefined {
  const materials = catalog.materials.map((material) => ({
    ...material,
    thicknessMm: Number.POSITIVE_INFINITY,
  }));
  const schema = createPartInputSchema({ materials, edgeBandTypes: [] }, false);
  for (const part of parts) {
    const { error } = schema.safeParse(part);
    if (error) return `has an invalid part. ${error.issues[0].message}.`;
  }
}

export function assertProjectConsistent(
  project: BackupProject,
  currentCatalog: Catalog,
): void {
  const catalog = project.catalogSnapshot ?? currentCatalog;
  const defect =
    findLimitDefect(project) ??
    findStatusDefect(project) ??
    findSnapshotDefect(project.catalogSnapshot, currentCatalog) ??
    findReferenceDefect(project, catalog) ??
    findPartDefect(project, catalog) ??
    findLayoutDefect(project, catalog);
  assertConsistent(defect === undefined, `“${project.name}” ${defect}`);
}
