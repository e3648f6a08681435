import { memo } from "react";
import Svg, { Path, Rect, Text } from "react-native-svg";
import { createLine } from "@/core/drawing/figures";
import { formatPathData } from "@/core/drawing/pathData";
import type { MapView } from "@/core/drawing/projection";
import { CANVAS_PADDING } from "@/core/editor/canvasView";
import { listRulerMarks } from "@/core/editor/guides";
import type { Size } from "@/core/model/layout";
import { FONT_FAMILIES } from "@/lib/fonts";
import { useUnit } from "@/lib/settingsStore";
import { useTheme } from "@/lib/theme";

const HEIGHT = CANVAS_PADDING.y - 2;
const LABEL_BASELINE = 14;

/** Runs along the sheet's top edge, or over the sheet once that edge is out of view. */
export const Ruler = memo(function Ruler({
  view,
  ...sheet
}: Size & { view: MapView }) {
  const { gray } = useTheme().colors;
  const marks = listRulerMarks(sheet, view, useUnit());
  const top = Math.round(view.originY - CANVAS_PADDING.y);
  const lines = marks.map(({ x, label }) =>
    createLine(x, HEIGHT - (label === null ? 2.5 : 5), x, HEIGHT),
  );
  return (
    <Svg
      aria-hidden
      width={view.width}
      height={HEIGHT}
      style={{ marginTop: Math.max(0, top) }}
    >
      {top < 0 && <Rect width={view.width} height={HEIGHT} fill={gray[1]} />}
      <Path d={formatPathData(lines)} stroke={gray[8]} />
      {marks.map(
        ({ x, label }) =>
          label !== null && (
            <Text
              key={label}
              x={x}
              y={LABEL_BASELINE}
              textAnchor="middle"
              fontFamily={FONT_FAMILIES.medium}
              fontSize={11}
              fill={gray[10]}
            >
              {label}
            </Text>
          ),
      )}
    </Svg>
  );
});
