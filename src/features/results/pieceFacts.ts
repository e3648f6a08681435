import { groupBy } from "@/core/collections";
import { formatShapeSize } from "@/core/drawing/labelForms";
import { formatCatalogName } from "@/core/model/displayNames";
import type { Placement, Size } from "@/core/model/layout";
import { EDGES, type Groove, SIDES } from "@/core/model/part";
import {
  computeCutSize,
  computeFinishedSize,
  type ResolvedPart,
} from "@/core/model/resolvedPart";
import { formatLength, formatLengthWithUnit } from "@/core/units/formatLength";
import { formatNumber } from "@/core/units/formatNumber";
import type { Unit } from "@/core/units/unit";

interface PieceFact {
  label: string;
  lines: string[];
}

export function formatGrooveSection(
  groove: Pick<Groove, "widthMm" | "depthMm">,
  unit: Unit,
): string {
  return `${formatLengthWithUnit(groove.widthMm, unit)} wide, ${formatLengthWithUnit(groove.depthMm, unit)} deep`;
}

/** Returns one line for each band type, such as "ABS 2 mm: top, left". */
function describeBands(part: ResolvedPart, unit: Unit): string[] {
  const bandedEdges = EDGES.flatMap((edge) => {
    const band = part.bands[edge];
    return band ? { edge, band } : [];
  });
  return [...groupBy(bandedEdges, ({ band }) => band.id).values()].map(
    (group) => {
      const edges =
        group.length === SIDES.length
          ? "all sides"
          : group.map(({ edge }) => edge).join(", ");
      return `${formatCatalogName(group[0].band, unit)}: ${edges}`;
    },
  );
}

function describeGrooves(part: ResolvedPart, unit: Unit): string[] {
  return part.grooves.flatMap((groove) => [
    `${formatGrooveSection(groove, unit)},`,
    `${formatLengthWithUnit(groove.offsetMm, unit)} from the ${groove.side} edge`,
  ]);
}

/** Describes `placements`, one or more equal pieces of `part` on one sheet. */
export function listPieceFacts(
  part: ResolvedPart,
  placements: Placement[],
  unit: Unit,
): PieceFact[] {
  const [{ xMm, yMm, scale }] = placements;
  const describeSize = (size: Size) => [
    `${formatShapeSize(part.shape, size, unit)} ${unit}`,
  ];
  const facts = [
    { label: "Cut size", lines: describeSize(computeCutSize(part, scale)) },
    {
      label: "Finished size",
      lines: describeSize(computeFinishedSize(part, scale)),
    },
    { label: "Resized from", lines: scale === 1 ? [] : describeSize(part) },
    { label: "Edge bands", lines: describeBands(part, unit) },
    { label: "Grooves", lines: describeGrooves(part, unit) },
    {
      label: "Grain",
      lines: part.grainLocked ? ["Locked along the height"] : [],
    },
    placements.length === 1
      ? {
          label: "From top left",
          lines: [
            `X ${formatLength(xMm, unit)} · Y ${formatLengthWithUnit(yMm, unit)}`,
          ],
        }
      : {
          label: "On this sheet",
          lines: [
            `${formatNumber(placements.length)} of ${formatNumber(part.quantity)}`,
          ],
        },
  ];
  return facts.filter((fact) => fact.lines.length > 0);
}
