import Svg, { Path, Rect } from "react-native-svg";
import { useTheme } from "@/lib/theme";

const ROLL_PATH =
  "M34 31H19a11 11 0 0 1 0-22a8.75 8.75 0 0 1 0 17.5a6.5 6.5 0 0 1 0-13a4.25 4.25 0 0 1 0 8.5a2 2 0 0 1-2-2";
const MAX_STROKE_WIDTH = 3.2;

/** A roll of band, drawn with a heavier line for a greater `thicknessMm`. */
export function EdgeBandGlyph({ thicknessMm }: { thicknessMm: number }) {
  const { accent } = useTheme().colors;
  return (
    <Svg
      aria-hidden
      width={42}
      height={42}
      viewBox="0 0 40 40"
      style={{ flexShrink: 0 }}
    >
      <Rect width={40} height={40} rx={10} fill={accent[3]} />
      <Path
        d={ROLL_PATH}
        fill="none"
        stroke={accent[11]}
        strokeWidth={Math.min(0.8 + thicknessMm, MAX_STROKE_WIDTH)}
        strokeLinecap="round"
      />
    </Svg>
  );
}
