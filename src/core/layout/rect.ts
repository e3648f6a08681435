"worklet";

import type { Rect, SheetStock, Size } from "@/core/model/layout";
import type { Shape, Side } from "@/core/model/part";
import { roundToTick } from "@/core/units/ticks";

export function getRightMm(rect: Rect): number {
  return roundToTick(rect.xMm + rect.widthMm);
}

export function getBottomMm(rect: Rect): number {
  return roundToTick(rect.yMm + rect.heightMm);
}

export function computeAreaM2(size: Size): number {
  return (size.widthMm * size.heightMm) / 1_000_000;
}

/** Returns the true area of `shape` inscribed in the bounding `size`. */
export function computeShapeAreaM2(shape: Shape, size: Size): number {
  if (shape === "triangle") return computeAreaM2(size) / 2;
  if (shape === "circle") return (computeAreaM2(size) * Math.PI) / 4;
  return computeAreaM2(size);
}

export function getTrimmedRect(
  stock: Pick<SheetStock, "widthMm" | "heightMm" | "trimMm">,
): Rect {
  return {
    xMm: stock.trimMm,
    yMm: stock.trimMm,
    widthMm: roundToTick(stock.widthMm - 2 * stock.trimMm),
    heightMm: roundToTick(stock.heightMm - 2 * stock.trimMm),
  };
}

/**
 * Converts a part's cut size to its extents on the sheet, or back: the height
 * of a piece that is not `rotated` runs along x.
 */
export function orientSize(size: Size, rotated: boolean): Size {
  return rotated
    ? { widthMm: size.widthMm, heightMm: size.heightMm }
    : { widthMm: size.heightMm, heightMm: size.widthMm };
}

/**
 * Returns the side of the placement on which the part's `side` lies. A piece
 * that is not `rotated` appears a quarter turn counterclockwise on the map.
 */
export function orientSide(side: Side, rotated: boolean): Side {
  const mapSides = {
    top: "left",
    right: "top",
    bottom: "right",
    left: "bottom",
  } as const;
  return rotated ? side : mapSides[side];
}
