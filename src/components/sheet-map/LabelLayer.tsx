import { Text } from "react-native-svg";
import type { Label } from "@/core/drawing/labelFit";
import { FONT_FAMILIES } from "@/lib/fonts";

const FONT_FAMILY_BY_ROLE = {
  number: FONT_FAMILIES.bold,
  name: FONT_FAMILIES.semibold,
  size: FONT_FAMILIES.medium,
};

export function LabelLayer({
  labels,
  color,
}: {
  labels: Label[];
  color: string;
}) {
  return labels.flatMap(({ center: { x, y }, isVertical, lines }) =>
    lines.map(({ role, text, fontSize, baselineOffset }) => (
      <Text
        key={`${x} ${y} ${baselineOffset}`}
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
    )),
  );
}
