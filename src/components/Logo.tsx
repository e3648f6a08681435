import Svg, { Path, Rect } from "react-native-svg";
import { BLADE_PATH, LOGO_PANELS } from "@/core/drawing/logo";
import { THEMES } from "@/lib/theme";

const { accent, onAccent } = THEMES.light.colors;

export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={accent[9]} />
      <Path
        d={BLADE_PATH}
        fill={onAccent}
        stroke={onAccent}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
      {LOGO_PANELS.map(({ isOffcut, ...rect }) => (
        <Rect
          key={`${rect.x},${rect.y}`}
          {...rect}
          rx={1.5}
          fill={isOffcut ? accent[9] : accent[1]}
        />
      ))}
    </Svg>
  );
}
