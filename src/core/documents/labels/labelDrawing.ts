import {
  type Box,
  centerBox,
  getCenter,
  insetBox,
} from "@/core/drawing/figures";
import { computeOutline } from "@/core/drawing/pieceGeometry";
import { estimateTextWidth } from "@/core/drawing/textWidth";
import { drawBandMarks } from "../bandMarks";
import { drawBalloon, measureBalloon } from "../page/balloon";
import {
  drawFigures,
  drawGrainArrow,
  drawText,
  type Graphic,
  SHADE_COLOR,
  THIN_LINE,
} from "../page/graphics";
import {
  drawFittedText,
  drawTextLines,
  fitFontSize,
  wrapText,
} from "../page/textLayout";
import type { LabelContent } from "./labelContent";
import type { LabelFormat } from "./labelFormats";

const GAP = 4;
/** Band marks lie outside the diagram, where they stay apart on a narrow part. */
const BAND_OFFSET = 2;
const GRAIN_ARROW_LENGTH = 14;
const MIN_DIAGRAM_SIDE = GRAIN_ARROW_LENGTH + 4;

/** Draws the upright part with its banded sides and its grain. */
function drawDiagram(
  { size, part, grainAxis }: LabelContent,
  area: Box,
  bandIds: string[],
): Graphic[] {
  const center = getCenter(area);
  const scale =
    (area.width - 2 * BAND_OFFSET) / Math.max(size.widthMm, size.heightMm);
  const box = centerBox(center, {
    width: Math.max(MIN_DIAGRAM_SIDE, size.widthMm * scale),
    height: Math.max(MIN_DIAGRAM_SIDE, size.heightMm * scale),
  });
  // A rotated placement is the one that shows its part upright.
  const rotated = true;
  const centroid =
    part?.shape === "triangle"
      ? { x: box.x + box.width / 3, y: box.y + (2 * box.height) / 3 }
      : center;
  return [
    drawFigures([computeOutline(part?.shape ?? "rect", box, rotated)], {
      ...THIN_LINE,
      fill: SHADE_COLOR,
    }),
    ...(part
      ? drawBandMarks(
          [{ part, box: insetBox(box, -BAND_OFFSET), rotated }],
          bandIds,
        )
      : []),
    ...(grainAxis
      ? [drawGrainArrow(centroid, GRAIN_ARROW_LENGTH, grainAxis === "height")]
      : []),
  ];
}

export interface LabelContext {
  format: LabelFormat;
  projectName: string;
  bandIds: string[];
}

export function drawLabel(
  content: LabelContent,
  labelBox: Box,
  { format, projectName, bandIds }: LabelContext,
): Graphic[] {
  const { lines, diagramSize } = format;
  const { x, y, width } = insetBox(labelBox, format.padding);
  const besideDiagramWidth = width - diagramSize - GAP;
  const drawLine = (
    text: string,
    { offset, ...style }: typeof lines.name,
    maxWidth: number,
    indent = 0,
  ) => drawFittedText(text, x + indent, y + offset, maxWidth - indent, style);

  const numberFontSize = lines.detail.fontSize;
  const balloon = measureBalloon(content.numberText, numberFontSize);
  const balloonCenter = { x: x + balloon.width / 2, y: y + lines.name.offset };
  const { sizeCaption } = content;
  const sizeIndent = sizeCaption
    ? estimateTextWidth(`${sizeCaption} `, lines.detail.fontSize)
    : 0;
  const bandFontSize = fitFontSize(
    content.bandText,
    width,
    lines.bands.fontSize,
  );
  const sheetTextWidth = estimateTextWidth(
    content.sheetText,
    lines.footer.fontSize,
  );

  return [
    drawBalloon(centerBox(balloonCenter, balloon)),
    drawText(content.numberText, balloonCenter.x, balloonCenter.y, {
      fontSize: numberFontSize,
      anchor: "middle",
      isBold: true,
    }),
    drawLine(content.name, lines.name, besideDiagramWidth, balloon.width + GAP),
    ...(sizeCaption
      ? [
          drawLine(
            sizeCaption,
            { ...lines.detail, offset: lines.size.offset },
            besideDiagramWidth,
          ),
        ]
      : []),
    drawLine(content.sizeText, lines.size, besideDiagramWidth, sizeIndent),
    drawLine(content.detailText, lines.detail, besideDiagramWidth),
    drawLine(content.materialText, lines.material, width),
    ...drawTextLines(
      wrapText(content.bandText, width, bandFontSize, 2),
      x,
      y + lines.bands.offset,
      { fontSize: bandFontSize },
    ),
    drawLine(projectName, lines.footer, width - sheetTextWidth - 2 * GAP),
    drawText(content.sheetText, x + width, y + lines.footer.offset, {
      fontSize: lines.footer.fontSize,
      anchor: "end",
      isBold: true,
    }),
    ...drawDiagram(
      content,
      {
        x: x + width - diagramSize,
        y,
        width: diagramSize,
        height: diagramSize,
      },
      bandIds,
    ),
  ];
}
