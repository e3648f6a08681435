import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  Defs,
  Pattern,
  RadialGradient,
  Rect,
  Stop,
} from "react-native-svg";
import { useTheme } from "@/lib/theme";
import { useIsFirstFrame } from "./FirstFrame";

const DOT_PITCH = 12;

/** Fills its parent. With `isFaded`, the dots fade into the screen background. */
export const DotGrid = memo(function DotGrid({
  isFaded = false,
}: {
  isFaded?: boolean;
}) {
  const { gray } = useTheme().colors;
  const id = useId();
  if (useIsFirstFrame()) return null;
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={`${id}dots`}
            width={DOT_PITCH}
            height={DOT_PITCH}
            patternUnits="userSpaceOnUse"
          >
            <Circle
              cx={DOT_PITCH / 2}
              cy={DOT_PITCH / 2}
              r={0.9}
              fill={gray[6]}
            />
          </Pattern>
          <RadialGradient id={`${id}fade`}>
            <Stop offset={0.45} stopColor={gray[1]} stopOpacity={0} />
            <Stop offset={1} stopColor={gray[1]} stopOpacity={1} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id}dots)`} />
        {isFaded && (
          <Rect width="100%" height="100%" fill={`url(#${id}fade)`} />
        )}
      </Svg>
    </View>
  );
});
