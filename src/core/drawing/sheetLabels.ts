import type { Unit } from "@/core/units/unit";
import type { Extent, Outline } from "./figures";
import {
  fitLabel,
  type Label,
  type LabelMetrics,
  type MeasuredForm,
  measureForm,
} from "./labelFit";
import { listPieceLabelForms, listRemnantLabelForms } from "./labelForms";
import { clipToViewport, type MapView, projectRect } from "./projection";
import type { DrawnPiece } from "./sheetDrawing";
import type { StackRemnant } from "./sheetStacks";

/** Keeps the label of a rectangle in view while only a part of it is. */
function clipOutline(outline: Outline, viewport: Extent): Outline {
  return outline.kind === "rect"
    ? { kind: "rect", box: clipToViewport(outline.box, viewport) }
    : outline;
}

export function listPieceLabels(
  pieces: DrawnPiece[],
  viewport: Extent,
  unit: Unit,
  metrics: LabelMetrics,
): Label[] {
  const formCache = new Map<string, MeasuredForm[]>();
  function getForms({ part, placement: { scale } }: DrawnPiece) {
    const key = `${part.id} ${scale}`;
    const forms =
      formCache.get(key) ??
      listPieceLabelForms(part, scale, unit).map((form) =>
        measureForm(form, metrics),
      );
    formCache.set(key, forms);
    return forms;
  }

  const minLength = metrics.fonts.number.lineHeight;
  return pieces
    .filter(({ box }) => Math.max(box.width, box.height) >= minLength)
    .flatMap(
      (piece) =>
        fitLabel(getForms(piece), clipOutline(piece.outline, viewport)) ?? [],
    );
}

export function listRemnantLabels(
  remnants: StackRemnant[],
  view: MapView,
  unit: Unit,
  metrics: LabelMetrics,
): Label[] {
  return remnants.flatMap((remnant) => {
    const forms = listRemnantLabelForms(remnant, remnant.numbers, unit).map(
      (form) => measureForm(form, metrics),
    );
    const box = clipToViewport(projectRect(remnant, view), view);
    return fitLabel(forms, { kind: "rect", box }) ?? [];
  });
}
