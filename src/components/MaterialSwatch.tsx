import Svg, { Path } from "react-native-svg";
import { DeferredDrawing } from "./FirstFrame";
import { type MaterialAppearance, MaterialSurface } from "./MaterialSurface";
import { MATERIAL_COLORS } from "./materialColors";

const VIEW_BOX_SIZE = 40;

interface MaterialSwatchProps {
  material: MaterialAppearance;
  size?: number;
}

/** A square sample of the material, with its grain or gloss. */
export function MaterialSwatch({ material, size = 42 }: MaterialSwatchProps) {
  const isGlossy = MATERIAL_COLORS.some(
    (entry) => entry.isGlossy && entry.color === material.color,
  );
  return (
    <DeferredDrawing width={size} height={size}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        style={{ flexShrink: 0 }}
      >
        <MaterialSurface
          material={material}
          width={VIEW_BOX_SIZE}
          height={VIEW_BOX_SIZE}
          cornerRadius={10}
          outlineOpacity={0.5}
        />
        {isGlossy && !material.hasGrain && (
          <Path
            d="M9 21 21 9M13 27 26 14"
            stroke="white"
            strokeWidth={2}
            strokeLinecap="round"
          />
        )}
      </Svg>
    </DeferredDrawing>
  );
}
