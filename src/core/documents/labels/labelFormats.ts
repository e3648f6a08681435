import type { Box, Extent } from "@/core/drawing/figures";
import type { Unit } from "@/core/units/unit";
import type { TextStyle } from "../page/graphics";
import {
  type Paper,
  POINTS_PER_INCH,
  POINTS_PER_MM,
  PORTRAIT_PAPERS,
} from "../page/paper";

type LineName = "name" | "size" | "detail" | "material" | "bands" | "footer";

/** A sheet of adhesive labels, whose grid is centred on the paper and has no gap between rows. */
export interface LabelFormat {
  name: string;
  paper: Paper;
  columnCount: number;
  rowCount: number;
  label: Extent;
  columnGap: number;
  padding: number;
  diagramSize: number;
  /** `offset` runs from the padded top edge to the middle of the line. */
  lines: Record<LineName, TextStyle & { offset: number }>;
}

export const LABEL_FORMATS: Record<Unit, LabelFormat> = {
  mm: {
    name: "Avery L7160",
    paper: PORTRAIT_PAPERS.mm,
    columnCount: 3,
    rowCount: 7,
    label: { width: 63.5 * POINTS_PER_MM, height: 38.1 * POINTS_PER_MM },
    columnGap: 2.54 * POINTS_PER_MM,
    padding: 9,
    diagramSize: 44,
    lines: {
      name: { offset: 7, fontSize: 10.5, isBold: true },
      size: { offset: 26, fontSize: 14, isBold: true },
      detail: { offset: 41, fontSize: 8.5 },
      material: { offset: 57, fontSize: 8 },
      bands: { offset: 69.5, fontSize: 8 },
      footer: { offset: 85, fontSize: 7.5, isMuted: true },
    },
  },
  in: {
    name: "Avery 5160",
    paper: PORTRAIT_PAPERS.in,
    columnCount: 3,
    rowCount: 10,
    label: { width: 2.625 * POINTS_PER_INCH, height: POINTS_PER_INCH },
    columnGap: 0.125 * POINTS_PER_INCH,
    padding: 5.5,
    diagramSize: 31,
    lines: {
      name: { offset: 5, fontSize: 8.5, isBold: true },
      size: { offset: 17.5, fontSize: 10, isBold: true },
      detail: { offset: 28, fontSize: 7 },
      material: { offset: 36.5, fontSize: 6.5 },
      bands: { offset: 47, fontSize: 6.5 },
      footer: { offset: 57.5, fontSize: 6.5, isMuted: true },
    },
  },
};

export function countLabelsPerPage({
  columnCount,
  rowCount,
}: LabelFormat): number {
  return columnCount * rowCount;
}

/** Labels are counted from the top left, row by row. */
export function getLabelBox(
  { paper, columnCount, rowCount, label, columnGap }: LabelFormat,
  labelIndex: number,
): Box {
  const pitch = label.width + columnGap;
  const left = (paper.width - columnCount * pitch + columnGap) / 2;
  const top = (paper.height - rowCount * label.height) / 2;
  return {
    ...label,
    x: left + (labelIndex % columnCount) * pitch,
    y: top + Math.floor(labelIndex / columnCount) * label.height,
  };
}
