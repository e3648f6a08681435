import { View } from "react-native";
import Svg from "react-native-svg";
import { DotGrid } from "@/components/DotGrid";
import { MaterialSurface } from "@/components/MaterialSurface";
import { MAX_CONTROL_FONT_SCALE, Text } from "@/components/Text";
import type { Material } from "@/core/model/catalog";
import {
  type ProjectSheetInput,
  projectSheetInputSchema,
} from "@/core/model/project";
import { formatLength } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";

const MAX_WIDTH = 150;
const MAX_HEIGHT = 96;
const MIN_SIDE = 6;

const sizeSchema = projectSheetInputSchema.pick({
  widthMm: true,
  heightMm: true,
});

interface SheetPreviewProps {
  sheet: Pick<ProjectSheetInput, "widthMm" | "heightMm" | "grainAlongWidth">;
  material: Material;
}

function DimensionLabel({ lengthMm }: { lengthMm: number }) {
  return (
    <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.2}>
      {formatLength(lengthMm, useUnit())}
    </Text>
  );
}

function SheetDrawing({ sheet, material }: SheetPreviewProps) {
  const scale = Math.min(
    MAX_WIDTH / sheet.widthMm,
    MAX_HEIGHT / sheet.heightMm,
  );
  const size = {
    width: Math.max(MIN_SIDE, Math.round(sheet.widthMm * scale)),
    height: Math.max(MIN_SIDE, Math.round(sheet.heightMm * scale)),
  };
  return (
    <View className="w-full items-center gap-1">
      <DimensionLabel lengthMm={sheet.widthMm} />
      <View className="w-full flex-row items-center gap-2">
        <View className="flex-1" />
        <Svg {...size}>
          <MaterialSurface
            {...size}
            material={material}
            grainAlongWidth={sheet.grainAlongWidth}
          />
        </Svg>
        <View className="flex-1">
          <DimensionLabel lengthMm={sheet.heightMm} />
        </View>
      </View>
    </View>
  );
}

/** Draws the sheet of a form, or an outline until its size is valid. */
export function SheetPreview(props: SheetPreviewProps) {
  return (
    <View aria-hidden className="h-[144px] items-center justify-center">
      <DotGrid />
      {sizeSchema.safeParse(props.sheet).success ? (
        <SheetDrawing {...props} />
      ) : (
        <View
          className="justify-center rounded-badge border border-gray-8 border-dashed bg-card px-4"
          style={{ width: MAX_WIDTH, height: MAX_HEIGHT }}
        >
          <Text
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            className="text-center"
          >
            Enter a size below
          </Text>
        </View>
      )}
    </View>
  );
}
