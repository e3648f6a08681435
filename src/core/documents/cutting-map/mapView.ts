import { type Box, getCenter } from "@/core/drawing/figures";
import type { MapView } from "@/core/drawing/projection";
import type { Size } from "@/core/model/layout";
import { type Paper, POINTS_PER_MM } from "../page/paper";

export interface ScaledView extends MapView {
  /** Such as "1:15 on A4". */
  scaleText: string;
}

/** Centres `sheet` in `area` at the largest whole-number scale that fits. */
export function createScaledView(
  sheet: Size,
  area: Box,
  paper: Paper,
): ScaledView {
  const maxRatio =
    Math.min(area.width / sheet.widthMm, area.height / sheet.heightMm) /
    POINTS_PER_MM;
  const numerator = Math.max(1, Math.floor(maxRatio));
  const denominator = Math.ceil(1 / maxRatio);
  const scale = (POINTS_PER_MM * numerator) / denominator;
  const center = getCenter(area);
  return {
    width: paper.width,
    height: paper.height,
    scale,
    originX: center.x - (sheet.widthMm * scale) / 2,
    originY: center.y - (sheet.heightMm * scale) / 2,
    scaleText: `${numerator}:${denominator} on ${paper.name}`,
  };
}
