import { G, Path, Rect, Text } from "react-native-svg";
import { getCenter } from "@/core/drawing/figures";
import { formatPathData } from "@/core/drawing/pathData";
import type { MapView } from "@/core/drawing/projection";
import { estimateTextWidth } from "@/core/drawing/textWidth";
import type { CutStep } from "@/core/layout/cutSteps";
import { formatLength } from "@/core/units/formatLength";
import { FONT_FAMILIES } from "@/lib/fonts";
import { useUnit } from "@/lib/settingsStore";
import { useTheme } from "@/lib/theme";
import { drawStep } from "../stepDrawing";

const LABEL = { fontSize: 13, height: 24, padding: 16, baselineOffset: 4.7 };

/** The cut of `step`, and the dimension between the fence and the blade. */
export function CutMarker({ step, view }: { step: CutStep; view: MapView }) {
  const { colors } = useTheme();
  const fenceText = formatLength(step.fenceMm, useUnit());
  const { cutLine, dimensionLines, labelBox } = drawStep(step, view, {
    width: estimateTextWidth(fenceText, LABEL.fontSize) + LABEL.padding,
    height: LABEL.height,
  });
  const cutPathData = formatPathData([cutLine]);
  const labelCenter = getCenter(labelBox);
  return (
    <G strokeLinecap="round">
      <Path d={cutPathData} stroke={colors.accent[9]} strokeWidth={9} />
      <Path
        d={cutPathData}
        stroke={colors.onAccent}
        strokeWidth={2}
        strokeDasharray={[5, 6]}
      />
      <Path
        d={formatPathData(dimensionLines)}
        stroke={colors.card}
        strokeWidth={3.5}
        strokeOpacity={0.7}
      />
      <Path
        d={formatPathData(dimensionLines)}
        stroke={colors.gray[12]}
        strokeWidth={1.5}
      />
      <Rect {...labelBox} rx={LABEL.height / 2} fill={colors.gray[12]} />
      <Text
        x={labelCenter.x}
        y={labelCenter.y + LABEL.baselineOffset}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.bold}
        fontSize={LABEL.fontSize}
        fill={colors.gray[1]}
      >
        {fenceText}
      </Text>
    </G>
  );
}
