"worklet";

import type { Point } from "@/core/drawing/figures";
import {
  computeAxisHitDistance,
  MIN_HIT_RADIUS,
} from "@/core/drawing/hitDistance";
import {
  convertSizeToTicks,
  getTickSize,
  type TickRect,
  type TickSize,
} from "@/core/layout/tickRect";
import type { Size } from "@/core/model/layout";
import { convertMmToTicks } from "@/core/units/ticks";
import { convertPointToTicks, type DragScene, projectTicks } from "./dragScene";

/** Within this radius of its centre line, the selected piece takes a drag from its neighbours. */
const SELECTION_HIT_RADIUS = 12;

/** How the pointer holds a piece. */
export interface Grab {
  /** An index into the scene's pieces, or -1 for a piece from the tray. */
  pieceIndex: number;
  size: TickSize;
  /** From the piece's top left corner to the pointer, in points. */
  offset: Point;
}

/** Returns Infinity outside the piece's hit area. */
function computeHitDistance(
  piece: TickRect,
  point: Point,
  radius: number,
): number {
  return Math.hypot(
    computeAxisHitDistance(
      piece.left,
      piece.right - piece.left,
      point.x,
      radius,
    ),
    computeAxisHitDistance(
      piece.top,
      piece.bottom - piece.top,
      point.y,
      radius,
    ),
  );
}

/** Returns the index of the piece that a tap at `pointer` selects, or -1. */
export function findPieceIndex(
  { view, space }: DragScene,
  pointer: Point,
): number {
  const point = convertPointToTicks(pointer, view);
  const radius = convertMmToTicks(MIN_HIT_RADIUS / view.scale);
  let nearestIndex = -1;
  let minDistance = Infinity;
  space.pieces.forEach((piece, index) => {
    const distance = computeHitDistance(piece, point, radius);
    if (distance >= minDistance) return;
    nearestIndex = index;
    minDistance = distance;
  });
  return nearestIndex;
}

function isOnSelection(
  { view, space, selectedIndex }: DragScene,
  pointer: Point,
): boolean {
  if (selectedIndex < 0) return false;
  const point = convertPointToTicks(pointer, view);
  const radius = convertMmToTicks(SELECTION_HIT_RADIUS / view.scale);
  return (
    computeHitDistance(space.pieces[selectedIndex], point, radius) < Infinity
  );
}

/** Returns null if `pointer` is on empty space. */
export function grabPlacedPiece(scene: DragScene, pointer: Point): Grab | null {
  const pieceIndex = isOnSelection(scene, pointer)
    ? scene.selectedIndex
    : findPieceIndex(scene, pointer);
  if (pieceIndex < 0) return null;
  const piece = scene.space.pieces[pieceIndex];
  const corner = projectTicks(piece.left, piece.top, scene.view);
  return {
    pieceIndex,
    size: getTickSize(piece),
    offset: { x: pointer.x - corner.x, y: pointer.y - corner.y },
  };
}

/** Holds a piece from the tray by its centre. */
export function grabTrayPiece(
  { view }: DragScene,
  { widthMm, heightMm }: Size,
): Grab {
  return {
    pieceIndex: -1,
    size: convertSizeToTicks({ widthMm, heightMm }),
    offset: { x: (widthMm * view.scale) / 2, y: (heightMm * view.scale) / 2 },
  };
}
