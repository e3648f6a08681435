import type { Side } from "@/core/model/part";

// Figures are in drawing units: points on screen and paper, or millimetres at
// 1:1. The y axis points down.

export interface Point {
  x: number;
  y: number;
}

export interface Extent {
  width: number;
  height: number;
}

export interface Box extends Point, Extent {}

export type Outline =
  | { kind: "rect"; box: Box }
  | { kind: "circle"; center: Point; radius: number }
  | {
      kind: "triangle";
      points: [rightAngle: Point, horizontalEnd: Point, verticalEnd: Point];
    };

export interface Line {
  kind: "line";
  from: Point;
  to: Point;
}

export type Figure = Outline | Line;

/** Keeps a box that is smaller than its inset visible. */
const MAX_INSET_RATIO = 0.2;

export function isHorizontalSide(side: Side): boolean {
  return side === "top" || side === "bottom";
}

export function createLine(
  x1: number,
  y1: number,
  x2: number,
  y2: number,
): Line {
  return { kind: "line", from: { x: x1, y: y1 }, to: { x: x2, y: y2 } };
}

export function getCenter(box: Box): Point {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function centerBox(center: Point, { width, height }: Extent): Box {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function uniteBoxes(first: Box, second: Box): Box {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(first.x + first.width, second.x + second.width) - x,
    height: Math.max(first.y + first.height, second.y + second.height) - y,
  };
}

export function insetBox(box: Box, maxInset: number): Box {
  const inset = Math.min(
    maxInset,
    MAX_INSET_RATIO * box.width,
    MAX_INSET_RATIO * box.height,
  );
  return {
    x: box.x + inset,
    y: box.y + inset,
    width: box.width - 2 * inset,
    height: box.height - 2 * inset,
  };
}

/** Lists the 45° lines that fill `box`, `pitch` apart. */
export function listHatchLines(box: Box, pitch: number): Line[] {
  const step = pitch * Math.SQRT2;
  const lines: Line[] = [];
  for (let sum = step; sum < box.width + box.height; sum += step) {
    const startY = Math.min(sum, box.height);
    const endX = Math.min(sum, box.width);
    lines.push(
      createLine(
        box.x + sum - startY,
        box.y + startY,
        box.x + endX,
        box.y + sum - endX,
      ),
    );
  }
  return lines;
}
