import {
  type Edge,
  listBandedEdges,
  type PartInput,
  type Shape,
} from "@/core/model/part";
import { formatPathData } from "./pathData";
import { computeOutline } from "./pieceGeometry";

// SVG paths for one upright part, in pixels from its top left corner.

export interface FigureSize {
  width: number;
  height: number;
}

/** Keeps a groove distinct from the outline and the band beside it. */
const MIN_GROOVE_INSET = 4;

/** Substitutes a neutral size for a dimension that is empty or invalid. */
function getDrawableSize({ widthMm, heightMm }: PartInput) {
  const fallbackMm = widthMm || heightMm || 500;
  return { widthMm: widthMm || fallbackMm, heightMm: heightMm || fallbackMm };
}

/** Scales the longer side to `maxLength`, and leaves room for `labelSize`. */
export function fitFigure(
  part: PartInput,
  maxLength: number,
  labelSize: FigureSize,
): FigureSize {
  const { widthMm, heightMm } = getDrawableSize(part);
  const scale = maxLength / Math.max(widthMm, heightMm);
  // The largest rectangle inside a right triangle has half of each leg.
  const labelScale = part.shape === "triangle" ? 2 : 1;
  const fitLength = (lengthMm: number, labelLength: number) =>
    Math.min(maxLength, Math.max(lengthMm * scale, labelLength * labelScale));
  return {
    width: fitLength(widthMm, labelSize.width),
    height: fitLength(heightMm, labelSize.height),
  };
}

export function getLabelCenter(shape: Shape, { width, height }: FigureSize) {
  return shape === "triangle"
    ? { x: width * 0.28, y: height * 0.72 }
    : { x: width / 2, y: height / 2 };
}

export function createOutlinePath(
  shape: Shape,
  { width, height }: FigureSize,
  inset = 0,
): string {
  const box = {
    x: inset,
    y: inset,
    width: width - 2 * inset,
    height: height - 2 * inset,
  };
  // An upright part has the orientation of a `rotated` piece on a map.
  return formatPathData([computeOutline(shape, box, true)]);
}

function createEdgePath(
  edge: Edge,
  { width, height }: FigureSize,
  inset: number,
): string {
  switch (edge) {
    case "top":
      return `M0 ${inset}H${width}`;
    case "right":
      return `M${width - inset} 0V${height}`;
    case "bottom":
      return `M0 ${height - inset}H${width}`;
    case "left":
      return `M${inset} 0V${height}`;
    case "perimeter":
      return createOutlinePath("circle", { width, height }, inset);
  }
}

/** A negative `inset` draws the bands outside the outline. */
export function createBandPath(
  part: PartInput,
  figure: FigureSize,
  inset: number,
): string {
  return listBandedEdges(part)
    .map((edge) => createEdgePath(edge, figure, inset))
    .join("");
}

/** Returns the centre line of every groove. */
export function createGroovePath(part: PartInput, figure: FigureSize): string {
  const { widthMm, heightMm } = getDrawableSize(part);
  return part.grooves
    .map((groove) => {
      const isVertical = groove.side === "left" || groove.side === "right";
      const span = isVertical ? figure.width : figure.height;
      const spanMm = isVertical ? widthMm : heightMm;
      const inset = ((groove.offsetMm + groove.widthMm / 2) / spanMm) * span;
      const visibleInset = Math.max(
        MIN_GROOVE_INSET,
        Math.min(inset, span - MIN_GROOVE_INSET),
      );
      return createEdgePath(groove.side, figure, visibleInset);
    })
    .join("");
}
