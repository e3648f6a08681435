import Svg, { Circle, Path, Rect } from "react-native-svg";
import { getPartColors } from "@/core/drawing/partPalette";
import { useTheme } from "@/lib/theme";

export function PartsIllustration() {
  const { scheme, colors } = useTheme();
  const getPaint = (partNumber: number) => {
    const { fill, edge } = getPartColors(partNumber, scheme);
    return { fill, stroke: edge, strokeWidth: 1.3 };
  };
  return (
    <Svg
      aria-hidden
      width={216}
      height={132}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        d="M20 1v10m0-5h72m0-5v10M1 20h10m-5 0v110m-5 0h10"
        stroke={colors.gray[8]}
        strokeWidth={1.3}
      />
      <Rect x={20} y={20} width={72} height={110} rx={3} {...getPaint(1)} />
      <Path
        d="M56 53v44m-6-38 6-6 6 6m-12 32 6 6 6-6"
        stroke={colors.partText}
        strokeWidth={1.6}
      />
      <Rect x={100} y={20} width={114} height={46} rx={3} {...getPaint(2)} />
      <Path d="M100 74v56h56Z" {...getPaint(3)} />
      <Circle cx={186} cy={102} r={28} {...getPaint(4)} />
    </Svg>
  );
}
