import { formatLengthWithUnit } from "@/core/units/formatLength";
import type { Unit } from "@/core/units/unit";
import type { CutMode } from "./project";
import type { Location } from "./stock";

export const CUT_MODE_NAMES: Record<CutMode, string> = {
  length: "Lengthwise",
  cross: "Crosswise",
  combined: "Combined",
};

/** Formats a material or an edge band type as "Plywood 15 mm". */
export function formatCatalogName(
  entry: { name: string; thicknessMm: number },
  unit: Unit,
): string {
  return `${entry.name} ${formatLengthWithUnit(entry.thicknessMm, unit)}`;
}

export function formatPartName(part: { name: string; number: number }): string {
  return part.name || `Part ${part.number}`;
}

export function formatLocation(location: Location | null): string {
  if (!location) return "Unassigned location";
  return [location.zone, location.rack, location.shelf]
    .filter(Boolean)
    .join(" · ");
}
