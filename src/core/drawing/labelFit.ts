import { sumBy } from "@/core/collections";
import { type Extent, getCenter, type Outline, type Point } from "./figures";
import type { LabelForm, LabelText } from "./labelForms";
import { estimateTextWidth } from "./textWidth";

export interface LabelMetrics {
  fonts: Record<LabelText["role"], { fontSize: number; lineHeight: number }>;
  /** Free space that a label needs, summed over both ends. */
  padding: { alongText: number; alongNumber: number; acrossText: number };
}

export interface Label {
  center: Point;
  /** A vertical label is turned 90° counterclockwise about `center`. */
  isVertical: boolean;
  /** `baselineOffset` is the distance below `center`, before the label is turned. */
  lines: (LabelText & { fontSize: number; baselineOffset: number })[];
}

/** A form with its line positions and the space that it needs, padding included. */
export interface MeasuredForm extends Pick<Label, "lines"> {
  width: number;
  height: number;
}

export const SCREEN_LABEL_METRICS: LabelMetrics = {
  fonts: {
    number: { fontSize: 12, lineHeight: 13 },
    name: { fontSize: 12, lineHeight: 13 },
    size: { fontSize: 11, lineHeight: 12 },
  },
  padding: { alongText: 9, alongNumber: 2, acrossText: 2.5 },
};

export const LINE_HEIGHT_EM = 1.22;

/** Returns metrics with one font size for every line, for paper and CAD. */
export function createUniformMetrics(fontSize: number): LabelMetrics {
  const font = { fontSize, lineHeight: LINE_HEIGHT_EM * fontSize };
  return {
    fonts: { number: font, name: font, size: font },
    padding: {
      alongText: 0.4 * fontSize,
      alongNumber: 0.2 * fontSize,
      acrossText: 0,
    },
  };
}

export const CAP_HEIGHT_EM = 0.73;
/** Digits have no descenders, so a lone number fits a strip narrower than its line. */
const NUMBER_HEIGHT_EM = 0.85;

export function measureForm(
  form: LabelForm,
  { fonts, padding }: LabelMetrics,
): MeasuredForm {
  const textWidth = Math.max(
    ...form.map(({ role, text }) =>
      estimateTextWidth(text, fonts[role].fontSize),
    ),
  );
  const textHeight = sumBy(form, ({ role }) => fonts[role].lineHeight);

  let lineTop = -textHeight / 2;
  const lines = form.map((line) => {
    const { fontSize, lineHeight } = fonts[line.role];
    const baselineOffset =
      lineTop + (lineHeight + CAP_HEIGHT_EM * fontSize) / 2;
    lineTop += lineHeight;
    return { ...line, fontSize, baselineOffset };
  });
  if (form.every(({ role }) => role === "number")) {
    const height = NUMBER_HEIGHT_EM * fonts.number.fontSize;
    return { lines, width: textWidth + padding.alongNumber, height };
  }
  return {
    lines,
    width: textWidth + padding.alongText,
    height: textHeight + padding.acrossText,
  };
}

/** Returns the centre of a `width` × `height` block inside `outline`, if it fits. */
function findBlockCenter(
  outline: Outline,
  width: number,
  height: number,
): Point | null {
  switch (outline.kind) {
    case "rect":
      return width <= outline.box.width && height <= outline.box.height
        ? getCenter(outline.box)
        : null;
    case "circle":
      return Math.hypot(width, height) <= 2 * outline.radius
        ? outline.center
        : null;
    case "triangle": {
      const [corner, horizontalEnd, verticalEnd] = outline.points;
      const legX = horizontalEnd.x - corner.x;
      const legY = verticalEnd.y - corner.y;
      const widthRatio = width / Math.abs(legX);
      const heightRatio = height / Math.abs(legY);
      // The block fits while the ratios sum to at most 1; three sides share the rest.
      const marginRatio = (1 - widthRatio - heightRatio) / 3;
      if (marginRatio < 0) return null;
      return {
        x: corner.x + legX * (widthRatio / 2 + marginRatio),
        y: corner.y + legY * (heightRatio / 2 + marginRatio),
      };
    }
  }
}

/** Positions the first of `forms` that fits `outline`, horizontal before vertical. */
export function fitForm<Form extends Extent>(
  forms: Form[],
  outline: Outline,
): (Pick<Label, "center" | "isVertical"> & { form: Form }) | null {
  for (const form of forms) {
    const { width, height } = form;
    const horizontalCenter = findBlockCenter(outline, width, height);
    const center = horizontalCenter ?? findBlockCenter(outline, height, width);
    if (center) return { center, isVertical: !horizontalCenter, form };
  }
  return null;
}

export function fitLabel(
  forms: MeasuredForm[],
  outline: Outline,
): Label | null {
  const fit = fitForm(forms, outline);
  return (
    fit && {
      center: fit.center,
      isVertical: fit.isVertical,
      lines: fit.form.lines,
    }
  );
}
