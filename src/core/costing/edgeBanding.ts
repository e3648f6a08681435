import { groupBy, sumBy } from "@/core/collections";
import type { PieceGroup } from "@/core/drawing/pieceGroups";
import type { EdgeBandType } from "@/core/model/catalog";
import type { Size } from "@/core/model/layout";
import { EDGES, type Edge } from "@/core/model/part";
import { computeFinishedSize } from "@/core/model/resolvedPart";
import { convertMmToTicks, convertTicksToMm } from "@/core/units/ticks";
import { roundMoney } from "./money";

export interface BandLine {
  band: EdgeBandType;
  /** Includes the allowance, as do `rollCount` and `cost`. */
  lengthM: number;
  rollCount: number;
  /** Null when the band has no price. */
  cost: number | null;
}

const PARTS_PER_MILLION = 1_000_000;

export function getEdgeLengthMm(size: Size, edge: Edge): number {
  if (edge === "perimeter") return Math.PI * size.widthMm;
  return edge === "top" || edge === "bottom" ? size.widthMm : size.heightMm;
}

/** Uses integers: in doubles, 100 m × 1.1 exceeds eleven 10 m rolls. */
function countRolls(
  lengthTicks: number,
  allowanceFactor: number,
  rollLengthM: number,
): number {
  const required =
    BigInt(lengthTicks) *
    BigInt(Math.round(allowanceFactor * PARTS_PER_MILLION));
  const perRoll =
    BigInt(convertMmToTicks(rollLengthM * 1000)) * BigInt(PARTS_PER_MILLION);
  return Number((required + perRoll - BigInt(1)) / perRoll);
}

function listBandLengths({ part, scale, placements }: PieceGroup) {
  const size = computeFinishedSize(part, scale);
  return EDGES.flatMap((edge) => {
    const band = part.bands[edge];
    if (!band) return [];
    const edgeTicks = convertMmToTicks(getEdgeLengthMm(size, edge));
    return { band, lengthTicks: edgeTicks * placements.length };
  });
}

/** Totals each band type over the finished sizes of the pieces. */
export function listBandLines(
  pieceGroups: PieceGroup[],
  allowancePct: number,
): BandLine[] {
  const allowanceFactor = 1 + allowancePct / 100;
  const edgesByBandId = groupBy(
    pieceGroups.flatMap(listBandLengths),
    ({ band }) => band.id,
  );
  return [...edgesByBandId.values()].map((edges) => {
    const [{ band }] = edges;
    const lengthTicks = sumBy(edges, (edge) => edge.lengthTicks);
    const lengthM = (convertTicksToMm(lengthTicks) / 1000) * allowanceFactor;
    return {
      band,
      lengthM,
      rollCount: countRolls(lengthTicks, allowanceFactor, band.rollLengthM),
      cost:
        band.pricePerM === null ? null : roundMoney(lengthM * band.pricePerM),
    };
  });
}
