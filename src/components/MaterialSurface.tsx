import { G, Path, Rect } from "react-native-svg";
import type { Material } from "@/core/model/catalog";
import { useTheme } from "@/lib/theme";

const GRAIN_LINE_PITCH = 8;
const GRAIN_LINE_INSET = 2;
const GRAIN_WAVE_HEIGHT = 3;

export type MaterialAppearance = Pick<Material, "color" | "hasGrain">;

function createGrainPath(width: number, height: number, isAlongWidth: boolean) {
  const [length, span] = isAlongWidth ? [width, height] : [height, width];
  const formatPoint = (along: number, across: number) =>
    isAlongWidth ? `${along} ${across}` : `${across} ${along}`;
  const gapCount = Math.ceil(span / GRAIN_LINE_PITCH);

  return Array.from({ length: gapCount - 1 }, (_, index) => {
    const offset = (span * (index + 1)) / gapCount;
    const wave = index % 2 === 0 ? -GRAIN_WAVE_HEIGHT : -GRAIN_WAVE_HEIGHT / 3;
    const start = formatPoint(GRAIN_LINE_INSET, offset);
    const control = formatPoint(length / 4, offset + wave);
    const middle = formatPoint(length / 2, offset);
    const end = formatPoint(length - GRAIN_LINE_INSET, offset);
    return `M${start}Q${control} ${middle}T${end}`;
  }).join("");
}

interface MaterialSurfaceProps {
  material: MaterialAppearance;
  /** The bounds inside the parent `Svg`, outline included. */
  x?: number;
  y?: number;
  width: number;
  height: number;
  cornerRadius?: number;
  outlineOpacity?: number;
  grainAlongWidth?: boolean;
}

/** An SVG rectangle with the material's colour and grain. */
export function MaterialSurface({
  material,
  x = 0,
  y = 0,
  width,
  height,
  cornerRadius = 2,
  outlineOpacity = 1,
  grainAlongWidth = true,
}: MaterialSurfaceProps) {
  const { gray } = useTheme().colors;
  const grainPath = material.hasGrain
    ? createGrainPath(width, height, grainAlongWidth)
    : "";
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        x={0.5}
        y={0.5}
        width={width - 1}
        height={height - 1}
        rx={cornerRadius}
        fill={material.color}
        stroke={gray[8]}
        strokeOpacity={outlineOpacity}
      />
      {grainPath !== "" && (
        // A dark line on a light one shows on every material colour.
        <G fill="none" strokeLinecap="round">
          <Path
            d={grainPath}
            stroke="white"
            strokeOpacity={0.14}
            strokeWidth={2.5}
          />
          <Path
            d={grainPath}
            stroke="black"
            strokeOpacity={0.28}
            strokeWidth={0.9}
          />
        </G>
      )}
    </G>
  );
}
