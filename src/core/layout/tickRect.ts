"worklet";

import type { Rect, Size } from "@/core/model/layout";
import { convertMmToTicks, convertTicksToMm } from "@/core/units/ticks";

/** In integer ticks, like every length in core/layout that has no unit suffix. */
export interface TickRect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface TickSize {
  width: number;
  height: number;
}

/** The trimmed sheet and the pieces that lie on it. */
export interface SheetSpace {
  region: TickRect;
  pieces: TickRect[];
  kerf: number;
}

export function createTickRect(
  left: number,
  top: number,
  size: TickSize,
): TickRect {
  return { left, top, right: left + size.width, bottom: top + size.height };
}

export function convertSizeToTicks(size: Size): TickSize {
  return {
    width: convertMmToTicks(size.widthMm),
    height: convertMmToTicks(size.heightMm),
  };
}

export function convertRectToTicks(rect: Rect): TickRect {
  return createTickRect(
    convertMmToTicks(rect.xMm),
    convertMmToTicks(rect.yMm),
    convertSizeToTicks(rect),
  );
}

export function convertRectToMm(rect: TickRect): Rect {
  return {
    xMm: convertTicksToMm(rect.left),
    yMm: convertTicksToMm(rect.top),
    widthMm: convertTicksToMm(rect.right - rect.left),
    heightMm: convertTicksToMm(rect.bottom - rect.top),
  };
}

export function getTickSize(rect: TickRect): TickSize {
  return { width: rect.right - rect.left, height: rect.bottom - rect.top };
}

export function computeTickArea(rect: TickRect): number {
  return (rect.right - rect.left) * (rect.bottom - rect.top);
}

/** Returns the width of the widest straight cut between two rectangles; negative if they overlap. */
export function computeGap(first: TickRect, second: TickRect): number {
  return Math.max(
    first.left - second.right,
    second.left - first.right,
    first.top - second.bottom,
    second.top - first.bottom,
  );
}

export function containsRect(outer: TickRect, inner: TickRect): boolean {
  return (
    outer.left <= inner.left &&
    outer.top <= inner.top &&
    inner.right <= outer.right &&
    inner.bottom <= outer.bottom
  );
}

export function intersectRects(first: TickRect, second: TickRect): TickRect {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}
