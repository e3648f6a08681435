import type { Extent, Outline, Point } from "@/core/drawing/figures";
import {
  CAP_HEIGHT_EM,
  createUniformMetrics,
  fitForm,
  measureForm,
} from "@/core/drawing/labelFit";
import type { LabelForm, LabelText } from "@/core/drawing/labelForms";
import { estimateTextWidth } from "@/core/drawing/textWidth";
import { measureBalloon } from "../page/balloon";
import { MIN_FONT_SIZE } from "../page/textLayout";

/** A label whose number stands above or beside its other lines. Offsets are from its centre. */
export interface BalloonForm extends Extent {
  fontSize: number;
  /** The number comes first. */
  lines: (LabelText & { offset: Point })[];
  /** Null for a bare number. */
  balloon: Extent | null;
}

const VARIANTS = [
  { fontSize: 8.5, hasBalloon: true },
  { fontSize: 7, hasBalloon: true },
  { fontSize: MIN_FONT_SIZE, hasBalloon: true },
  { fontSize: MIN_FONT_SIZE, hasBalloon: false },
];
const NUMBER_GAP = { stacked: 1.5, inline: 2 };

function arrangeForm(
  [number, ...details]: LabelForm,
  { fontSize, hasBalloon }: (typeof VARIANTS)[number],
): BalloonForm[] {
  const balloon = hasBalloon ? measureBalloon(number.text, fontSize) : null;
  const head = balloon ?? {
    width: Math.max(fontSize, estimateTextWidth(number.text, fontSize)),
    height: fontSize,
  };
  if (details.length === 0) {
    return [
      {
        ...head,
        fontSize,
        balloon,
        lines: [{ ...number, offset: { x: 0, y: 0 } }],
      },
    ];
  }

  const body = measureForm(details, createUniformMetrics(fontSize));
  const createForm = (
    width: number,
    height: number,
    headOffset: Point,
    bodyOffset: Point,
  ): BalloonForm => ({
    width,
    height,
    fontSize,
    balloon,
    lines: [
      { role: number.role, text: number.text, offset: headOffset },
      ...body.lines.map(({ role, text, baselineOffset }) => ({
        role,
        text,
        offset: {
          x: bodyOffset.x,
          y: bodyOffset.y + baselineOffset - (CAP_HEIGHT_EM * fontSize) / 2,
        },
      })),
    ],
  });
  const stackedHeight = head.height + NUMBER_GAP.stacked + body.height;
  const stackedForm = createForm(
    Math.max(head.width, body.width),
    stackedHeight,
    { x: 0, y: (head.height - stackedHeight) / 2 },
    { x: 0, y: (stackedHeight - body.height) / 2 },
  );
  // A bare number before a size would read as part of it: "7 1/2".
  if (!hasBalloon) return [stackedForm];

  const inlineWidth = head.width + NUMBER_GAP.inline + body.width;
  const inlineForm = createForm(
    inlineWidth,
    Math.max(head.height, body.height),
    { x: (head.width - inlineWidth) / 2, y: 0 },
    { x: (inlineWidth - body.width) / 2, y: 0 },
  );
  return [stackedForm, inlineForm];
}

/** Joins the lines after the number, for a long and narrow piece. */
export function joinDetails([number, ...details]: LabelForm): LabelForm {
  if (details.length < 2) return [number, ...details];
  const text = details
    .map((line) => line.text)
    .join(" · ")
    .replace(" · ×", " ×");
  return [number, { role: "size", text }];
}

/** Fits the fullest of the numbered `forms` into `outline`, as large as possible. */
export function fitBalloonForm(forms: LabelForm[], outline: Outline) {
  for (const form of forms) {
    for (const lines of form.length > 2 ? [form, joinDetails(form)] : [form]) {
      for (const variant of VARIANTS) {
        const arrangements = arrangeForm(lines, variant);
        const fit = fitForm(arrangements, outline);
        // Turned text reads better after its number than beside it.
        if (fit)
          return fit.isVertical
            ? fitForm(arrangements.reverse(), outline)
            : fit;
      }
    }
  }
  return null;
}
