import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { BLADE_PATH } from "@/core/drawing/logo";
import { useTheme } from "@/lib/theme";

export function SawIllustration() {
  const { gray, accent, card } = useTheme().colors;
  return (
    <Svg aria-hidden width={250} height={172}>
      <Path
        d="M30 1v10m0-5h190m0-5v10M7 24h10m-5 0v140m-5 0h10"
        stroke={gray[8]}
        strokeWidth={1.3}
        fill="none"
      />
      <Rect
        x={30}
        y={24}
        width={190}
        height={140}
        rx={9}
        fill={card}
        stroke={gray[6]}
        strokeWidth={1.3}
      />
      <Rect x={37} y={31} width={63} height={126} rx={5} fill={accent[4]} />
      <Path
        d="M107 27v135m0-64h90m-26 2v62"
        stroke={gray[8]}
        strokeWidth={1.3}
        strokeDasharray="5 4"
        fill="none"
      />
      <G transform="translate(187 65) scale(0.66)">
        <Path d={BLADE_PATH} fill={gray[12]} />
        <Circle cx={50} cy={50} r={8.5} fill={accent[9]} />
      </G>
    </Svg>
  );
}
