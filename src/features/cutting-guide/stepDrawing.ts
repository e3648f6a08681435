import {
  type Box,
  createLine,
  type Extent,
  getCenter,
  type Line,
  type Point,
} from "@/core/drawing/figures";
import {
  type Label,
  measureForm,
  SCREEN_LABEL_METRICS,
} from "@/core/drawing/labelFit";
import {
  createMapView,
  type MapView,
  projectRect,
} from "@/core/drawing/projection";
import { estimateTextWidth } from "@/core/drawing/textWidth";
import type { CutStep } from "@/core/layout/cutSteps";
import { getFenceEdge } from "@/core/layout/sheetGuide";
import type { Size } from "@/core/model/layout";
import { formatLength } from "@/core/units/formatLength";
import type { Unit } from "@/core/units/unit";

/** The space around the sheet that the cut and the outline may overhang. */
export const MAP_MARGIN = 9;
export const FENCE_LABEL = {
  fontSize: 13,
  height: 24,
  padding: 16,
  baselineOffset: 4.7,
};
const CUT_OVERHANG = 4;
const TICK_HALF_LENGTH = 4;
/** The distance that the dimension's label keeps from the workpiece and the cut. */
const LABEL_CLEARANCE = 10;

export function createGuideView(sheet: Size, viewport: Extent): MapView {
  const view = createMapView(
    sheet,
    {
      width: viewport.width - 2 * MAP_MARGIN,
      height: viewport.height - 2 * MAP_MARGIN,
    },
    { factor: 1, x: MAP_MARGIN, y: MAP_MARGIN },
  );
  return { ...view, ...viewport };
}

/** Returns the edge of the fence side that the blade runs along. */
export function drawCutLine(step: CutStep, view: MapView, overhang = 0): Line {
  const { x, y, width, height } = projectRect(step.fenceSide, view);
  const fenceEdge = getFenceEdge(step);
  if (step.cut.direction === "horizontal") {
    const cutY = fenceEdge === "top" ? y + height : y;
    return createLine(x - overhang, cutY, x + width + overhang, cutY);
  }
  const cutX = fenceEdge === "left" ? x + width : x;
  return createLine(cutX, y - overhang, cutX, y + height + overhang);
}

const X_AXIS = { start: "x", size: "width" } as const;
const Y_AXIS = { start: "y", size: "height" } as const;
type Axis = typeof X_AXIS | typeof Y_AXIS;

/** Places the dimension beside the workpiece or, without room there, inside its far end. */
function findLineCoordinate(
  { start, size }: Axis,
  workpiece: Box,
  label: Extent,
  viewport: Extent,
): number {
  const offset = LABEL_CLEARANCE + label[size] / 2;
  const end = workpiece[start] + workpiece[size];
  const requiredSpace = LABEL_CLEARANCE + label[size];
  if (viewport[size] - end >= requiredSpace) return end + offset;
  if (workpiece[start] >= requiredSpace) return workpiece[start] - offset;
  return end - offset;
}

/** Centres the label on the dimension or, if it would cover it, puts it past one end. */
function findLabelCoordinate(
  axis: Axis,
  fenceSide: Box,
  label: Extent,
  viewport: Extent,
): number {
  return fenceSide[axis.size] >= label[axis.size] + LABEL_CLEARANCE
    ? getCenter(fenceSide)[axis.start]
    : findLineCoordinate(axis, fenceSide, label, viewport);
}

function drawDimension(step: CutStep, view: MapView, label: Extent) {
  const isHorizontal = step.cut.direction === "horizontal";
  const [cutAxis, fenceAxis] = isHorizontal
    ? [X_AXIS, Y_AXIS]
    : [Y_AXIS, X_AXIS];
  const createPoint = (alongCut: number, acrossCut: number): Point =>
    isHorizontal
      ? { x: alongCut, y: acrossCut }
      : { x: acrossCut, y: alongCut };

  const workpiece = projectRect(step.workpiece, view);
  const fenceSide = projectRect(step.fenceSide, view);
  const coordinate = findLineCoordinate(cutAxis, workpiece, label, view);
  const start = fenceSide[fenceAxis.start];
  const end = start + fenceSide[fenceAxis.size];
  const mainLine: Line = {
    kind: "line",
    from: createPoint(coordinate, start),
    to: createPoint(coordinate, end),
  };
  const ticks = [start, end].map(
    (position): Line => ({
      kind: "line",
      from: createPoint(coordinate - TICK_HALF_LENGTH, position),
      to: createPoint(coordinate + TICK_HALF_LENGTH, position),
    }),
  );
  const center = createPoint(
    coordinate,
    findLabelCoordinate(fenceAxis, fenceSide, label, view),
  );
  return {
    dimensionLines: [mainLine, ...ticks],
    labelBox: {
      x: center.x - label.width / 2,
      y: center.y - label.height / 2,
      ...label,
    },
  };
}

export function drawStep(step: CutStep, view: MapView, unit: Unit) {
  const labelText = formatLength(step.fenceMm, unit);
  const { fontSize, padding, height } = FENCE_LABEL;
  const width = estimateTextWidth(labelText, fontSize) + padding;
  return {
    workpieceBox: projectRect(step.workpiece, view),
    cutLine: drawCutLine(step, view, CUT_OVERHANG),
    labelText,
    ...drawDimension(step, view, { width, height }),
  };
}

export type StepDrawing = ReturnType<typeof drawStep>;

function overlapsBox(center: Point, extent: Extent, box: Box): boolean {
  const boxCenter = getCenter(box);
  return (
    2 * Math.abs(center.x - boxCenter.x) < extent.width + box.width &&
    2 * Math.abs(center.y - boxCenter.y) < extent.height + box.height
  );
}

/** Keeps the `labels` that lie on the workpiece and clear of the fence setting's label. */
export function listVisibleLabels(
  labels: Label[],
  { workpieceBox, labelBox }: StepDrawing,
): Label[] {
  return labels.filter(({ center, lines, isVertical }) => {
    if (!overlapsBox(center, { width: 0, height: 0 }, workpieceBox))
      return false;
    const { width, height } = measureForm(lines, SCREEN_LABEL_METRICS);
    const extent = isVertical
      ? { width: height, height: width }
      : { width, height };
    return !overlapsBox(center, extent, labelBox);
  });
}
