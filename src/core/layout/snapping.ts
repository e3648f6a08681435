"worklet";

import type { CutDirection } from "@/core/model/layout";
import { getCutSides } from "./guillotine";
import {
  computeGap,
  containsRect,
  createTickRect,
  getTickSize,
  type SheetSpace,
  type TickRect,
} from "./tickRect";

const MAX_CANDIDATES_PER_AXIS = 5;

export interface SnapSettings {
  isGridEnabled: boolean;
  /** The grid step or, with the grid off, the resolution of a coordinate that does not snap. */
  step: number;
  /** How far an edge attracts a piece. */
  radius: number;
}

export interface SnapResult {
  rect: TickRect;
  /** The coordinates that snapped; null on an axis where the piece moves freely. */
  snappedLeft: number | null;
  snappedTop: number | null;
}

function roundToStep(value: number, step: number): number {
  return Math.floor(value / step + 0.5) * step;
}

/** Lists the coordinates within `radius` that the start of `rect` can snap to, nearest first. */
function listCandidates(
  rect: TickRect,
  { region, pieces, kerf }: SheetSpace,
  direction: CutDirection,
  radius: number,
): number[] {
  const { startSide, endSide } = getCutSides(direction);
  const length = rect[endSide] - rect[startSide];
  const starts = new Set([region[startSide], region[endSide] - length]);
  for (const piece of pieces) {
    starts.add(piece[endSide] + kerf).add(piece[startSide] - kerf - length);
    // Pieces that are flush with each other share a cut.
    starts.add(piece[startSide]).add(piece[endSide] - length);
  }
  const computeDistance = (start: number) => Math.abs(start - rect[startSide]);
  return Array.from(starts)
    .filter((start) => computeDistance(start) <= radius)
    .sort((first, second) => computeDistance(first) - computeDistance(second))
    .slice(0, MAX_CANDIDATES_PER_AXIS);
}

/**
 * Several edges can lie within one pixel of each other, so the nearest valid
 * position takes precedence over the nearest one.
 */
function snapToEdges(
  rect: TickRect,
  space: SheetSpace,
  { step, radius }: SnapSettings,
): SnapResult {
  const { region, kerf } = space;
  const neighbours = space.pieces.filter(
    (piece) => computeGap(piece, rect) <= kerf + radius,
  );
  const nearbySpace = { region, kerf, pieces: neighbours };
  const lefts = [
    ...listCandidates(rect, nearbySpace, "vertical", radius),
    null,
  ];
  const tops = [
    ...listCandidates(rect, nearbySpace, "horizontal", radius),
    null,
  ];
  const results = lefts.flatMap((snappedLeft) =>
    tops.map((snappedTop) => ({
      snappedLeft,
      snappedTop,
      rect: createTickRect(
        snappedLeft ?? roundToStep(rect.left, step),
        snappedTop ?? roundToStep(rect.top, step),
        getTickSize(rect),
      ),
    })),
  );
  const validResult = results.find(
    (result) =>
      containsRect(region, result.rect) &&
      neighbours.every((piece) => computeGap(piece, result.rect) >= kerf),
  );
  return validResult ?? results[0];
}

/** Snaps `rect` to the grid or, with the grid off, to the trim line and its neighbours. */
export function snapRect(
  rect: TickRect,
  space: SheetSpace,
  settings: SnapSettings,
): SnapResult {
  if (!settings.isGridEnabled) return snapToEdges(rect, space, settings);
  const snappedLeft = roundToStep(rect.left, settings.step);
  const snappedTop = roundToStep(rect.top, settings.step);
  return {
    snappedLeft,
    snappedTop,
    rect: createTickRect(snappedLeft, snappedTop, getTickSize(rect)),
  };
}
