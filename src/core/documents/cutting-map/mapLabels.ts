import { groupBy } from "@/core/collections";
import {
  type Box,
  centerBox,
  type Extent,
  insetBox,
  type Outline,
  type Point,
} from "@/core/drawing/figures";
import {
  hasNumber,
  type LabelForm,
  listPieceLabelForms,
  listRemnantLabelForms,
} from "@/core/drawing/labelForms";
import { getPartColors } from "@/core/drawing/partPalette";
import { computeOutline } from "@/core/drawing/pieceGeometry";
import { type Projection, projectRect } from "@/core/drawing/projection";
import type { DrawnPiece } from "@/core/drawing/sheetDrawing";
import { listBandedEdges } from "@/core/model/part";
import type { Unit } from "@/core/units/unit";
import type { SheetSource } from "../documentSource";
import { drawBalloon } from "../page/balloon";
import {
  drawBox,
  drawGrainArrow,
  drawText,
  type Graphic,
} from "../page/graphics";
import { truncateText } from "../page/textLayout";
import { type BalloonForm, fitBalloonForm } from "./balloonForms";
import { MARK_INSET } from "./mapShapes";

const SIZE_SEPARATOR = " × ";
const LABEL_INSET = { plain: 0.6, marked: MARK_INSET + 1 };
/** A name is shortened to its piece's length less `margin`, but not below `minWidth`. */
const NAME_LIMIT = { fontSize: 7, margin: 28, minWidth: 60 };
const GRAIN_ARROW = { length: 26, height: 9 };

/** Congruent shapes that carry the same label. */
export interface LabelTarget {
  forms: LabelForm[];
  boxes: Box[];
  /** The room for the label in the first of `boxes`. */
  outline: Outline;
  hasGrainArrow?: boolean;
  /** Painted behind the label, to interrupt a groove. */
  backdropColor?: string;
}

function createPieceTarget(pieces: DrawnPiece[], unit: Unit): LabelTarget {
  const [{ part, placement, box }] = pieces;
  const maxNameWidth = Math.max(
    NAME_LIMIT.minWidth,
    Math.max(box.width, box.height) - NAME_LIMIT.margin,
  );
  const name = truncateText(part.name, maxNameWidth, NAME_LIMIT.fontSize);
  const inset =
    listBandedEdges(part).length > 0 ? LABEL_INSET.marked : LABEL_INSET.plain;
  return {
    forms: listPieceLabelForms(
      { ...part, name },
      placement.scale,
      unit,
      SIZE_SEPARATOR,
    ).filter(hasNumber),
    boxes: pieces.map((piece) => piece.box),
    outline: computeOutline(
      part.shape,
      insetBox(box, inset),
      placement.rotated,
    ),
    hasGrainArrow: part.grainLocked,
    backdropColor:
      part.grooves.length > 0
        ? getPartColors(part.number, "print").fill
        : undefined,
  };
}

export function listLabelTargets(
  { remnants, unit }: SheetSource,
  pieces: DrawnPiece[],
  projection: Projection,
): LabelTarget[] {
  const groups = groupBy(
    pieces,
    ({ part, placement }) =>
      `${part.number} ${placement.scale} ${placement.rotated}`,
  );
  return [
    ...[...groups.values()].map((group) => createPieceTarget(group, unit)),
    ...remnants.map((remnant): LabelTarget => {
      const box = projectRect(remnant, projection);
      return {
        forms: listRemnantLabelForms(
          remnant,
          [remnant.number],
          unit,
          SIZE_SEPARATOR,
        ).filter(hasNumber),
        boxes: [box],
        outline: { kind: "rect", box: insetBox(box, LABEL_INSET.marked) },
      };
    }),
  ];
}

export function orientExtent(
  { width, height }: Extent,
  isVertical: boolean,
): Extent {
  return isVertical ? { width: height, height: width } : { width, height };
}

function drawForm(
  { lines, balloon, fontSize }: BalloonForm,
  center: Point,
  isVertical: boolean,
): Graphic[] {
  const isNumberUpright = balloon !== null && balloon.width === balloon.height;
  const texts = lines.map(({ role, text, offset }) =>
    drawText(
      text,
      center.x + (isVertical ? offset.y : offset.x),
      center.y + (isVertical ? -offset.x : offset.y),
      {
        fontSize,
        anchor: "middle",
        isBold: role !== "size",
        isVertical: isVertical && !(role === "number" && isNumberUpright),
      },
    ),
  );
  return balloon
    ? [
        drawBalloon(centerBox(texts[0], orientExtent(balloon, isVertical))),
        ...texts,
      ]
    : texts;
}

function hasRoomForArrow(outline: Outline, label: Extent): boolean {
  return (
    outline.kind === "rect" &&
    outline.box.width > GRAIN_ARROW.length &&
    outline.box.height > label.height + GRAIN_ARROW.height
  );
}

/** Draws the fullest label that fits into every box. Returns null if not even the number fits. */
export function drawLabels({
  forms,
  boxes,
  outline,
  hasGrainArrow,
  backdropColor,
}: LabelTarget): Graphic[] | null {
  const fit = fitBalloonForm(forms, outline);
  if (!fit) return null;
  const extent = orientExtent(fit.form, fit.isVertical);
  const arrowHeight =
    hasGrainArrow && hasRoomForArrow(outline, extent) ? GRAIN_ARROW.height : 0;

  return boxes.flatMap((box) => {
    const x = fit.center.x + box.x - boxes[0].x;
    const y = fit.center.y + box.y - boxes[0].y - arrowHeight / 2;
    const graphics = drawForm(fit.form, { x, y }, fit.isVertical);
    if (backdropColor)
      graphics.unshift(
        drawBox(centerBox({ x, y }, extent), { fill: backdropColor }),
      );
    if (arrowHeight > 0) {
      graphics.push(
        drawGrainArrow(
          { x, y: y + (extent.height + arrowHeight) / 2 },
          GRAIN_ARROW.length,
        ),
      );
    }
    return graphics;
  });
}
