import {
  type Box,
  centerBox,
  type Extent,
  getCenter,
  type Point,
} from "@/core/drawing/figures";
import { OccupancyGrid } from "./OccupancyGrid";

const LEADER_LENGTHS = [
  14, 20, 27, 35, 44, 54, 66, 80, 100, 130, 170, 220, 280,
];
/** In sixteenths of a turn: axes first, then diagonals, then the rest. */
const DIRECTIONS = [4, 0, 12, 8, 2, 6, 14, 10, 1, 3, 5, 7, 9, 11, 13, 15].map(
  (step) => ({
    x: Math.cos((step * Math.PI) / 8),
    y: Math.sin((step * Math.PI) / 8),
  }),
);
/** Where a leader may start on a long target, as a share of its length from the centre. */
const ANCHOR_SHIFTS = [0, -0.15, 0.15, -0.3, 0.3];
const MIN_LONG_TARGET_LENGTH = 30;

export interface Leader {
  anchor: Point;
  balloonBox: Box;
}

function listAnchors(target: Box): Point[] {
  const { x, y } = getCenter(target);
  if (Math.max(target.width, target.height) < MIN_LONG_TARGET_LENGTH)
    return [{ x, y }];
  return ANCHOR_SHIFTS.map((shift) =>
    target.width > target.height
      ? { x: x + shift * target.width, y }
      : { x, y: y + shift * target.height },
  );
}

/**
 * Returns a function that reserves the nearest room in `area` for a balloon. A
 * balloon covers no text, obstacle or earlier leader, and its own leader
 * crosses text only when every other position is taken.
 */
export function createLeaderPlacer(
  area: Box,
  textBoxes: Box[],
  obstacles: Box[],
) {
  const textGrid = new OccupancyGrid(area);
  const balloonGrid = new OccupancyGrid(area);
  for (const box of textBoxes) textGrid.occupyBox(box);
  for (const box of [...textBoxes, ...obstacles]) balloonGrid.occupyBox(box);

  function findLeader(target: Box, balloon: Extent): Leader | null {
    const anchors = listAnchors(target);
    let crossingLeader: Leader | null = null;
    for (const length of LEADER_LENGTHS) {
      const lengthX = length + (balloon.width - balloon.height) / 2;
      for (const direction of DIRECTIONS) {
        for (const anchor of anchors) {
          const center = {
            x: anchor.x + direction.x * lengthX,
            y: anchor.y + direction.y * length,
          };
          const balloonBox = centerBox(center, balloon);
          if (!balloonGrid.isBoxFree(balloonBox)) continue;
          if (textGrid.isLineFree(anchor, center))
            return { anchor, balloonBox };
          crossingLeader ??= { anchor, balloonBox };
        }
      }
    }
    return crossingLeader;
  }

  return function placeLeader(target: Box, balloon: Extent): Leader | null {
    const leader = findLeader(target, balloon);
    if (!leader) return null;
    textGrid.occupyBox(leader.balloonBox);
    balloonGrid.occupyBox(leader.balloonBox);
    balloonGrid.occupyLine(leader.anchor, getCenter(leader.balloonBox));
    return leader;
  };
}
