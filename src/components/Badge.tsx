import clsx from "clsx";
import { memo } from "react";
import { View } from "react-native";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";

export const TINT_CLASS_NAMES = {
  primary: "bg-neutral-tint",
  accent: "bg-accent-3",
  success: "bg-success-tint",
  selection: "bg-selection-tint",
  warning: "bg-warning-tint",
  error: "bg-error-tint",
};

export interface BadgeProps {
  label: string;
  icon?: IconComponent;
  tone?: keyof typeof TINT_CLASS_NAMES;
}

export const Badge = memo(function Badge({
  label,
  icon,
  tone = "primary",
}: BadgeProps) {
  return (
    <View
      className={clsx(
        "min-h-[21px] flex-row items-center gap-1 rounded-badge px-1.5",
        TINT_CLASS_NAMES[tone],
      )}
    >
      {icon && <Icon icon={icon} tone={tone} size={13} weight="bold" />}
      <Text
        variant="caption"
        weight="medium"
        tone={tone}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
});
