import type { Box, Figure, Point } from "@/core/drawing/figures";
import { formatPathData } from "@/core/drawing/pathData";

// A page is a list of graphics in painting order, measured in points.

export const INK_COLOR = "#111";
export const PAPER_COLOR = "#fff";
export const SHADE_COLOR = "#ececec";

export interface PathStyle {
  fill?: string;
  /** The path has no stroke without it. */
  lineWidth?: number;
  dashes?: number[];
}

export const THIN_LINE: PathStyle = { lineWidth: 0.4 };
export const MEDIUM_LINE: PathStyle = { lineWidth: 0.8 };
export const THICK_LINE: PathStyle = { lineWidth: 1.4 };

export interface PathGraphic {
  kind: "path";
  pathData: string;
  style: PathStyle;
}

export interface TextStyle {
  fontSize: number;
  anchor?: "start" | "middle" | "end";
  isBold?: boolean;
  isMuted?: boolean;
  /** Turns the text 90° counterclockwise about its position. */
  isVertical?: boolean;
}

/** The position is at the anchor, halfway up the capital letters. */
export interface TextGraphic extends Point {
  kind: "text";
  text: string;
  style: TextStyle;
}

export interface LogoGraphic extends Point {
  kind: "logo";
  size: number;
}

export type Graphic = PathGraphic | TextGraphic | LogoGraphic;
export type Page = Graphic[];

const ARROWHEAD = { length: 5, halfWidth: 1.8 };

export function drawPath(pathData: string, style: PathStyle): PathGraphic {
  return { kind: "path", pathData, style };
}

export function drawFigures(figures: Figure[], style: PathStyle): PathGraphic {
  return drawPath(formatPathData(figures), style);
}

export function drawBox(box: Box, style: PathStyle): PathGraphic {
  return drawFigures([{ kind: "rect", box }], style);
}

export function drawText(
  text: string,
  x: number,
  y: number,
  style: TextStyle,
): TextGraphic {
  return { kind: "text", text, x, y, style };
}

/** Draws the double arrow that shows a grain direction. */
export function drawGrainArrow(
  center: Point,
  length: number,
  isVertical = false,
): PathGraphic {
  const getPoint = (along: number, across: number): Point =>
    isVertical
      ? { x: center.x + across, y: center.y + along }
      : { x: center.x + along, y: center.y + across };
  const base = length / 2 - ARROWHEAD.length;
  const heads = [-1, 1].map(
    (sign): Figure => ({
      kind: "triangle",
      points: [
        getPoint((sign * length) / 2, 0),
        getPoint(sign * base, ARROWHEAD.halfWidth),
        getPoint(sign * base, -ARROWHEAD.halfWidth),
      ],
    }),
  );
  return drawFigures(
    [
      { kind: "line", from: getPoint(-base, 0), to: getPoint(base, 0) },
      ...heads,
    ],
    {
      fill: INK_COLOR,
      lineWidth: 0.5,
    },
  );
}
