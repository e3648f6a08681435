import { memo } from "react";
import { Pressable } from "react-native";
import { RAISED_SHADOW } from "@/lib/theme";
import { Icon, type IconComponent } from "./Icon";

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center rounded-full border border-gray-5 bg-card active:bg-gray-3"
      style={RAISED_SHADOW}
    >
      <Icon icon={icon} weight="bold" />
    </Pressable>
  );
});
