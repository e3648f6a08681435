import type { DropTarget } from "@/core/editor/dragFrame";
import type { Position } from "@/core/editor/position";
import { formatLength } from "@/core/units/formatLength";
import type { Unit } from "@/core/units/unit";

export function formatPosition({ xMm, yMm }: Position, unit: Unit): string {
  return `X ${formatLength(xMm, unit)} · Y ${formatLength(yMm, unit)}`;
}

export function describeTarget(target: DropTarget | null, unit: Unit): string {
  if (!target) return "Off the sheet";
  if (target.kind === "position") return formatPosition(target, unit);
  return target.kind === "tab"
    ? `To sheet ${target.sheetIndex + 1}`
    : "Unplaced";
}
