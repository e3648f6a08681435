import { groupBy, sumBy } from "@/core/collections";
import type { PieceGroup } from "@/core/drawing/pieceGroups";
import { computeFinishedSize } from "@/core/model/resolvedPart";
import { getEdgeLengthMm } from "./edgeBanding";

/** The grooves of one cross-section. */
export interface GrooveLine {
  widthMm: number;
  depthMm: number;
  grooveCount: number;
  lengthM: number;
}

function listGroupGrooves({
  part,
  scale,
  placements,
}: PieceGroup): GrooveLine[] {
  const size = computeFinishedSize(part, scale);
  return part.grooves.map(({ side, widthMm, depthMm }) => ({
    widthMm,
    depthMm,
    grooveCount: placements.length,
    lengthM: (getEdgeLengthMm(size, side) * placements.length) / 1000,
  }));
}

export function listGrooveLines(pieceGroups: PieceGroup[]): GrooveLine[] {
  const linesBySection = groupBy(
    pieceGroups.flatMap(listGroupGrooves),
    ({ widthMm, depthMm }) => `${widthMm} ${depthMm}`,
  );
  return [...linesBySection.values()].map((lines) => ({
    ...lines[0],
    grooveCount: sumBy(lines, (line) => line.grooveCount),
    lengthM: sumBy(lines, (line) => line.lengthM),
  }));
}
