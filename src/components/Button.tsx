import clsx from "clsx";
import type { ReactNode } from "react";
import {
  ActivityIndicator,
  Pressable,
  type PressableProps,
} from "react-native";
import { useTheme } from "@/lib/theme";
import { useIsLargeText } from "@/lib/useIsLargeText";
import { Icon, type IconComponent } from "./Icon";
import { MAX_CONTROL_FONT_SCALE, Text } from "./Text";

const VARIANTS = {
  primary: { className: "bg-accent-9 active:bg-accent-10", tone: "onAccent" },
  secondary: {
    className: "border border-gray-5 bg-card active:bg-gray-3",
    tone: "primary",
  },
  destructive: { className: "bg-gray-12 active:bg-gray-11", tone: "inverse" },
  plain: { className: "active:bg-gray-3", tone: "accent" },
} as const;

const DISABLED_VARIANT = {
  className: "bg-gray-3 active:bg-gray-3",
  tone: "muted",
} as const;

interface ButtonProps extends Omit<PressableProps, "children"> {
  label: string;
  icon?: IconComponent;
  variant?: keyof typeof VARIANTS;
  size?: "large" | "small";
  isLoading?: boolean;
  trailing?: ReactNode;
}

export function Button({
  label,
  icon,
  variant = "primary",
  size = "large",
  isLoading = false,
  disabled,
  trailing,
  className,
  ...props
}: ButtonProps) {
  const { tones } = useTheme();
  const isLargeText = useIsLargeText();
  const { tone, className: variantClassName } = disabled
    ? DISABLED_VARIANT
    : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={clsx(
        "max-w-full flex-row items-center justify-center gap-2 rounded-full py-1.5",
        size === "large" ? "min-h-14" : "min-h-11",
        size === "large" && !isLargeText ? "px-5" : "px-3.5",
        variantClassName,
        className,
      )}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={tones[tone]} />}
      {icon && !isLoading && !isLargeText && (
        <Icon
          icon={icon}
          tone={tone}
          weight="bold"
          size={size === "large" ? 20 : 18}
        />
      )}
      <Text
        variant={size === "large" ? "title" : "body"}
        weight="semibold"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
      {trailing}
    </Pressable>
  );
}
