import { G, Path, Rect, Text } from "react-native-svg";
import { getCenter } from "@/core/drawing/figures";
import { formatPathData } from "@/core/drawing/pathData";
import { FONT_FAMILIES } from "@/lib/fonts";
import { useTheme } from "@/lib/theme";
import { FENCE_LABEL, type StepDrawing } from "../stepDrawing";

/** The cut of a step, and the dimension between the fence and the blade. */
export function CutMarker({
  cutLine,
  dimensionLines,
  labelBox,
  labelText,
}: StepDrawing) {
  const { colors } = useTheme();
  const cutPathData = formatPathData([cutLine]);
  const dimensionPathData = formatPathData(dimensionLines);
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
        d={dimensionPathData}
        stroke={colors.card}
        strokeWidth={3.5}
        strokeOpacity={0.7}
      />
      <Path d={dimensionPathData} stroke={colors.gray[12]} strokeWidth={1.5} />
      <Rect {...labelBox} rx={labelBox.height / 2} fill={colors.gray[12]} />
      <Text
        x={labelCenter.x}
        y={labelCenter.y + FENCE_LABEL.baselineOffset}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.bold}
        fontSize={FENCE_LABEL.fontSize}
        fill={colors.gray[1]}
      >
        {labelText}
      </Text>
    </G>
  );
}
