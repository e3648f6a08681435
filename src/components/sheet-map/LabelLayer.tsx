import { memo } from "react";
import { Text } from "react-native-svg";
import type { Point } from "@/core/drawing/figures";
import type { Label } from "@/core/drawing/labelFit";
import { FONT_FAMILIES } from "@/lib/fonts";
import { useIsFirstFrame } from "../FirstFrame";

const FONT_FAMILY_BY_ROLE = {
  number: FONT_FAMILIES.bold,
  name: FONT_FAMILIES.semibold,
  size: FONT_FAMILIES.medium,
};

interface LabelLineProps extends Point {
  role: keyof typeof FONT_FAMILY_BY_ROLE;
  text: string;
  fontSize: number;
  baselineOffset: number;
  isVertical: boolean;
  color: string;
}

/** Memoized, so that an edit or a step renders only the lines that changed. */
const LabelLine = memo(function LabelLine({
  x,
  y,
  role,
  text,
  fontSize,
  baselineOffset,
  isVertical,
  color,
}: LabelLineProps) {
  return (
    <Text
      x={x}
      y={y + baselineOffset}
      transform={isVertical ? `rotate(-90 ${x} ${y})` : undefined}
      textAnchor="middle"
      fontFamily={FONT_FAMILY_BY_ROLE[role]}
      fontSize={fontSize}
      fill={color}
    >
      {text}
    </Text>
  );
});

export function LabelLayer({
  labels,
  color,
}: {
  labels: Label[];
  color: string;
}) {
  if (useIsFirstFrame()) return null;
  const lines = labels.flatMap(({ center, isVertical, lines }) =>
    lines.map((line) => ({ ...center, ...line, isVertical })),
  );
  // In the editor, two pieces can lie exactly on top of each other.
  const linesByKey = new Map(
    lines.map((line) => [`${line.x} ${line.y} ${line.baselineOffset}`, line]),
  );
  return [...linesByKey].map(([key, line]) => (
    <LabelLine key={key} {...line} color={color} />
  ));
}
