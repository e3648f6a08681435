import { memo } from "react";
import Svg, { Rect } from "react-native-svg";
import type { Size } from "@/core/model/layout";
import { useTheme } from "@/lib/theme";
import { DeferredDrawing } from "./FirstFrame";
import { type MaterialAppearance, MaterialSurface } from "./MaterialSurface";

const WIDTH = 56;
const HEIGHT = 41;
const MM_PER_PIXEL = 50;
const MIN_SIDE = 4;

interface StockGlyphProps {
  stock: Size & { grainAlongWidth: boolean };
  material: MaterialAppearance;
}

/**
 * Draws a sheet or remnant at a fixed scale, so that rows compare at a glance.
 * Stock that exceeds the dashed frame is scaled down to fit.
 */
export const StockGlyph = memo(function StockGlyph({
  stock,
  material,
}: StockGlyphProps) {
  const { gray } = useTheme().colors;
  const mmPerPixel = Math.max(
    MM_PER_PIXEL,
    stock.widthMm / WIDTH,
    stock.heightMm / HEIGHT,
  );
  const width = Math.max(MIN_SIDE, stock.widthMm / mmPerPixel);
  const height = Math.max(MIN_SIDE, stock.heightMm / mmPerPixel);
  const fillsFrame = WIDTH - width < 1 && HEIGHT - height < 1;

  return (
    <DeferredDrawing width={WIDTH} height={HEIGHT}>
      <Svg aria-hidden width={WIDTH} height={HEIGHT} style={{ flexShrink: 0 }}>
        {!fillsFrame && (
          <Rect
            x={0.5}
            y={0.5}
            width={WIDTH - 1}
            height={HEIGHT - 1}
            rx={2}
            fill="none"
            stroke={gray[6]}
            strokeDasharray="2 2"
          />
        )}
        <MaterialSurface
          material={material}
          y={HEIGHT - height}
          width={width}
          height={height}
          grainAlongWidth={stock.grainAlongWidth}
        />
      </Svg>
    </DeferredDrawing>
  );
});
