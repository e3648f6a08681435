import { createLine, type Line } from "@/core/drawing/figures";
import {
  clipToViewport,
  type MapView,
  projectSheet,
} from "@/core/drawing/projection";
import type { Size } from "@/core/model/layout";
import { formatLength } from "@/core/units/formatLength";
import { MM_PER_INCH, type Unit } from "@/core/units/unit";

const MIN_GRID_PITCH = 5;
const MIN_LABEL_PITCH = 44;

const RULER_SCALES: Record<
  Unit,
  { labelStepsMm: number[]; marksPerLabel: number }
> = {
  mm: {
    labelStepsMm: [1, 5, 10, 25, 50, 100, 250, 500, 1000, 2500, 5000],
    marksPerLabel: 5,
  },
  in: {
    labelStepsMm: [0.5, 1, 2, 4, 8, 12, 24, 48, 96].map(
      (inches) => inches * MM_PER_INCH,
    ),
    marksPerLabel: 4,
  },
};

/** Lists each `origin + index * pitch` from `start` to `start + length`. */
function listSteps(
  origin: number,
  pitch: number,
  start: number,
  length: number,
) {
  const steps: { index: number; position: number }[] = [];
  const lastIndex = Math.floor((start + length - origin) / pitch);
  for (
    let index = Math.ceil((start - origin) / pitch);
    index <= lastIndex;
    index += 1
  )
    steps.push({ index, position: origin + index * pitch });
  return steps;
}

/** Lists the marks along the visible part of the sheet's x axis. */
export function listRulerMarks(
  sheet: Size,
  view: MapView,
  unit: Unit,
): { x: number; label: string | null }[] {
  const { labelStepsMm, marksPerLabel } = RULER_SCALES[unit];
  const labelStepMm =
    labelStepsMm.find((stepMm) => stepMm * view.scale >= MIN_LABEL_PITCH) ??
    sheet.widthMm;
  const markStepMm = labelStepMm / marksPerLabel;
  const box = clipToViewport(projectSheet(sheet, view), view);
  return listSteps(view.originX, markStepMm * view.scale, box.x, box.width).map(
    ({ index, position }) => ({
      x: position,
      label:
        index % marksPerLabel === 0
          ? formatLength(index * markStepMm, unit)
          : null,
    }),
  );
}

/** Lists the visible grid lines; none while they are too dense to tell apart. */
export function listGridLines(
  sheet: Size,
  view: MapView,
  stepMm: number,
): Line[] {
  const pitch = stepMm * view.scale;
  if (pitch < MIN_GRID_PITCH) return [];
  const { x, y, width, height } = clipToViewport(
    projectSheet(sheet, view),
    view,
  );
  return [
    ...listSteps(view.originX, pitch, x, width).map(({ position }) =>
      createLine(position, y, position, y + height),
    ),
    ...listSteps(view.originY, pitch, y, height).map(({ position }) =>
      createLine(x, position, x + width, position),
    ),
  ];
}
