import { getRequired, indexById } from "@/core/collections";
import { formatShapeSize } from "@/core/drawing/labelForms";
import { formatCatalogName, formatPartName } from "@/core/model/displayNames";
import type { UnplacedPart } from "@/core/model/layout";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { formatLengthWithUnit } from "@/core/units/formatLength";
import { formatNumber } from "@/core/units/formatNumber";
import type { Unit } from "@/core/units/unit";

/** The screen on which the user removes the cause. */
type FixScreen = "part-form" | "parts" | "sheets" | "settings";

export interface UnplacedPartNotice {
  partId: string;
  title: string;
  message: string;
  fixScreen: FixScreen;
}

function describeReason(
  reason: UnplacedPart["reason"],
  materialName: string,
  trimText: string,
): [heading: string, advice: string, fixScreen: FixScreen] {
  switch (reason) {
    case "larger-than-sheet":
      return [
        "Does not fit",
        "Larger than every sheet. Change its size.",
        "part-form",
      ];
    case "too-large-after-trim":
      return [
        "Does not fit",
        `Too large after trim. Reduce the ${trimText} trim.`,
        "settings",
      ];
    case "too-large-when-locked":
      return [
        "Does not fit",
        "Too large in the locked direction. Unlock its grain or swap its sides.",
        "part-form",
      ];
    case "no-sheet":
      return [
        "No sheet of this material",
        `Add a sheet of ${materialName}.`,
        "sheets",
      ];
    case "not-enough-sheets":
      return [
        "Not enough sheets",
        `Add more sheets of ${materialName}.`,
        "sheets",
      ];
    case "removed-in-editor":
      return [
        "Taken off the layout",
        "Recalculate to place it again.",
        "parts",
      ];
  }
}

export function listUnplacedPartNotices(
  unplacedParts: UnplacedPart[],
  { project, parts, catalog }: ProjectDetails,
  unit: Unit,
): UnplacedPartNotice[] {
  const partsById = indexById(parts);
  const materialsById = indexById(catalog.materials);
  return unplacedParts.map(({ partId, quantity, reason }) => {
    const part = getRequired(partsById, partId);
    const [heading, advice, fixScreen] = describeReason(
      reason,
      formatCatalogName(getRequired(materialsById, part.materialId), unit),
      formatLengthWithUnit(project.trimMm, unit),
    );
    // No-break spaces keep the size on one line.
    const size = formatShapeSize(part.shape, part, unit).replaceAll(
      " ",
      "\u00a0",
    );
    const shortfall = `${formatNumber(quantity)} of ${formatNumber(part.quantity)} not placed.`;
    return {
      partId,
      title: `${heading}: ${formatPartName(part)}, ${size}`,
      message: part.quantity === 1 ? advice : `${shortfall} ${advice}`,
      fixScreen,
    };
  });
}
