import type { SnapSettings } from "@/core/layout/snapping";
import { createLengthSchema } from "@/core/model/fields";
import { convertMmToTicks, roundToTick } from "@/core/units/ticks";
import { MM_PER_INCH, type Unit } from "@/core/units/unit";

export interface Grid {
  isEnabled: boolean;
  stepMm: number;
}

/** In points, so that zooming in gives finer control. */
const SNAP_RADIUS = 9;
const FREE_STEP_MM: Record<Unit, number> = { mm: 1, in: MM_PER_INCH / 16 };

export const GRID_STEP_PRESETS_MM: Record<Unit, number[]> = {
  mm: [1, 5, 10, 50, 100],
  in: [1 / 8, 1 / 4, 1 / 2, 1, 2].map((inches) =>
    roundToTick(inches * MM_PER_INCH),
  ),
};

export const DEFAULT_GRIDS: Record<Unit, Grid> = {
  mm: { isEnabled: false, stepMm: 10 },
  in: { isEnabled: false, stepMm: MM_PER_INCH / 2 },
};

export const gridStepSchema = createLengthSchema("Grid step", 0.1, 500);

/** `viewScale` is in points per millimetre. */
export function createSnapSettings(
  grid: Grid,
  unit: Unit,
  viewScale: number,
): SnapSettings {
  return {
    isGridEnabled: grid.isEnabled,
    step: convertMmToTicks(grid.isEnabled ? grid.stepMm : FREE_STEP_MM[unit]),
    radius: convertMmToTicks(SNAP_RADIUS / viewScale),
  };
}
