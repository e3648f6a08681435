import type { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ComponentProps, memo } from "react";
import { type Tone, useTheme } from "@/lib/theme";
import { DeferredDrawing } from "./FirstFrame";

export type IconComponent = typeof PlusIcon;

interface IconProps extends Pick<ComponentProps<IconComponent>, "weight"> {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  tone = "primary",
  size = 20,
  weight,
}: IconProps) {
  const { tones } = useTheme();
  return (
    <DeferredDrawing width={size} height={size}>
      <Glyph
        color={tones[tone]}
        size={size}
        weight={weight}
        style={{ flexShrink: 0 }}
      />
    </DeferredDrawing>
  );
});
