import { listBandedEdges, type PartInput, type Shape } from "@/core/model/part";
import { type Box, type Extent, isHorizontalSide } from "./figures";
import { formatPathData } from "./pathData";
import { computeEdgeFigure, computeOutline } from "./pieceGeometry";

// SVG paths for one upright part, in pixels from its top left corner.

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
  labelSize: Extent,
): Extent {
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

export function getLabelCenter(shape: Shape, { width, height }: Extent) {
  return shape === "triangle"
    ? { x: width * 0.28, y: height * 0.72 }
    : { x: width / 2, y: height / 2 };
}

function createBox(figure: Extent): Box {
  return { x: 0, y: 0, ...figure };
}

export function createOutlinePath(shape: Shape, figure: Extent): string {
  // An upright part has the orientation of a `rotated` piece on a map.
  return formatPathData([computeOutline(shape, createBox(figure), true)]);
}

/** A negative `inset` draws the bands outside the outline. */
export function createBandPath(
  part: PartInput,
  figure: Extent,
  inset: number,
): string {
  return formatPathData(
    listBandedEdges(part).map((edge) =>
      computeEdgeFigure(createBox(figure), edge, inset),
    ),
  );
}

/** Returns the centre line of every groove. */
export function createGroovePath(part: PartInput, figure: Extent): string {
  const size = getDrawableSize(part);
  const lines = part.grooves.map(({ side, offsetMm, widthMm }) => {
    const [span, spanMm] = isHorizontalSide(side)
      ? [figure.height, size.heightMm]
      : [figure.width, size.widthMm];
    const inset = ((offsetMm + widthMm / 2) / spanMm) * span;
    const visibleInset = Math.max(
      MIN_GROOVE_INSET,
      Math.min(inset, span - MIN_GROOVE_INSET),
    );
    return computeEdgeFigure(createBox(figure), side, visibleInset);
  });
  return formatPathData(lines);
}
