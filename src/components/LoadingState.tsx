import Animated, { FadeIn } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/lib/theme";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { Card } from "./Card";

const ROW_HEIGHT = 68;
const TITLE_WIDTHS = [154, 104, 134, 88];

/** The round stroke turns each square into a glyph and each line into a bar. */
const SKELETON_PATH_DATA = TITLE_WIDTHS.map((titleWidth, rowIndex) => {
  const top = rowIndex * ROW_HEIGHT;
  const glyph = `M23 ${top + 19}h30v30h-30z`;
  const title = `M79 ${top + 23}h${titleWidth}`;
  const caption = `M79 ${top + 45}h54`;
  return glyph + title + caption;
}).join("");

/** Fades in late, so that a fast read shows no flash. */
export function LoadingState() {
  const { contentPadding } = useScreenInsets();
  const { gray } = useTheme().colors;
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      entering={FadeIn.delay(150)}
      style={contentPadding}
    >
      <Card>
        <Svg width="100%" height={TITLE_WIDTHS.length * ROW_HEIGHT}>
          <Path
            d={SKELETON_PATH_DATA}
            fill={gray[4]}
            stroke={gray[4]}
            strokeWidth={14}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Card>
    </Animated.View>
  );
}
