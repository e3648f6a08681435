import type { ComponentProps } from "react";
import Svg, { Path } from "react-native-svg";
import type { IconComponent } from "@/components/Icon";

/** The icon set has no right triangle. This one matches its grid and strokes. */
export function RightTriangleIcon({
  color,
  size,
  weight,
}: ComponentProps<IconComponent>) {
  return (
    <Svg width={size} height={size} viewBox="0 0 256 256">
      <Path
        d="M44 40v176h176Z"
        fill="none"
        stroke={color}
        strokeWidth={weight === "bold" ? 24 : 16}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
