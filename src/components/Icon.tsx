import type { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ComponentProps, memo } from "react";
import { type Tone, useTheme } from "@/lib/theme";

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
    <Glyph
      color={tones[tone]}
      size={size}
      weight={weight}
      style={{ flexShrink: 0 }}
    />
  );
});
