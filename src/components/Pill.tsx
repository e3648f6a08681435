import clsx from "clsx";
import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";
import { Icon, type IconComponent } from "./Icon";
import { MAX_CONTROL_FONT_SCALE, Text } from "./Text";

interface PillProps extends Omit<PressableProps, "children"> {
  label: string;
  isActive?: boolean;
  leading?: ReactNode;
  trailingIcon?: IconComponent;
}

/** A filter or choice; pass `role` and its state for anything but a button. */
export function Pill({
  label,
  isActive = false,
  leading,
  trailingIcon,
  className,
  ...props
}: PillProps) {
  const tone = isActive ? "inverse" : "primary";
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={clsx(
        "min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5",
        isActive
          ? "border-gray-12 bg-gray-12 active:bg-gray-11"
          : "border-gray-5 bg-card active:bg-gray-3",
        className,
      )}
      {...props}
    >
      {leading}
      <Text
        weight="medium"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon icon={trailingIcon} tone={tone} size={14} weight="bold" />
      )}
    </Pressable>
  );
}
