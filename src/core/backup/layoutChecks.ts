import { groupBy, indexById, sumBy } from "@/core/collections";
import { orientSize } from "@/core/layout/rect";
import type { Catalog } from "@/core/model/catalog";
import type { LayoutSheet } from "@/core/model/layout";
import {
  computeCutSize,
  type PartsById,
  resolveParts,
} from "@/core/model/resolvedPart";
import { roundToTick } from "@/core/units/ticks";
import type { BackupOption, BackupProject } from "./backupSchema";
import { hasValidCutTree } from "./cutTreeChecks";
import { areUnique } from "./idChecks";

/** True if each placement has its part's material and cut size. */
function matchesParts(sheet: LayoutSheet, partsById: PartsById): boolean {
  return sheet.placements.every((placement) => {
    const part = partsById.get(placement.partId);
    if (part?.materialId !== sheet.materialId) return false;
    const { widthMm, heightMm } = orientSize(
      computeCutSize(part, placement.scale),
      placement.rotated,
    );
    return (
      roundToTick(placement.widthMm) === widthMm &&
      roundToTick(placement.heightMm) === heightMm
    );
  });
}

/** True if each piece is either placed once or counted as unplaced. */
function matchesQuantities(
  { sheets, unplacedParts }: BackupOption,
  partsById: PartsById,
): boolean {
  const placementsByPart = groupBy(
    sheets.flatMap((sheet) => sheet.placements),
    ({ partId }) => partId,
  );
  const unplacedByPart = groupBy(unplacedParts, ({ partId }) => partId);
  return (
    unplacedParts.every(({ partId }) => partsById.has(partId)) &&
    [...partsById.values()].every(({ id, quantity }) => {
      const placements = placementsByPart.get(id) ?? [];
      const unplacedCount = sumBy(
        unplacedByPart.get(id) ?? [],
        (unplacedPart) => unplacedPart.quantity,
      );
      return (
        placements.length + unplacedCount === quantity &&
        areUnique(placements.map(({ instance }) => instance))
      );
    })
  );
}

/** The result completes a sentence that starts with the project's name. */
export function findLayoutDefect(
  project: BackupProject,
  catalog: Catalog,
): string | undefined {
  const partsById = indexById(
    resolveParts(
      project.parts.map((part) => ({ ...part, projectId: project.id })),
      catalog.edgeBandTypes,
      project.deductBandThickness,
    ),
  );
  for (const option of project.options) {
    if (
      !option.sheets.every((sheet) => matchesParts(sheet, partsById)) ||
      !matchesQuantities(option, partsById)
    )
      return "has a layout that does not match its parts.";
    if (!option.sheets.every(hasValidCutTree))
      return "has a sheet whose cuts do not match its map.";
  }
}
