import clsx from "clsx";
import {
  Pressable,
  type PressableProps,
  View,
  type ViewProps,
} from "react-native";
import { RAISED_SHADOW } from "@/lib/theme";
import { Icon, type IconComponent } from "./Icon";
import { MAX_CONTROL_FONT_SCALE, Text } from "./Text";

interface SegmentProps extends Omit<PressableProps, "children" | "style"> {
  label: string;
  icon?: IconComponent;
  isSelected: boolean;
}

export function Segment({ label, icon, isSelected, ...props }: SegmentProps) {
  const tone = isSelected ? "primary" : "secondary";
  return (
    <Pressable
      aria-label={label}
      className={clsx(
        "min-h-11 flex-1 items-center justify-center px-1 active:opacity-70",
        icon ? "rounded-[14px] py-1.5" : "rounded-full",
        isSelected ? "bg-raised" : "bg-gray-3",
      )}
      style={isSelected ? [RAISED_SHADOW, { zIndex: 1 }] : undefined}
      {...props}
    >
      {icon && (
        <Icon
          icon={icon}
          tone={tone}
          size={22}
          weight={isSelected ? "bold" : "regular"}
        />
      )}
      <Text
        variant={icon ? "caption" : "body"}
        weight={isSelected ? "semibold" : "medium"}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function SegmentTrack({
  hasIcons = false,
  className,
  ...props
}: ViewProps & { hasIcons?: boolean }) {
  return (
    <View
      className={clsx(
        "flex-row bg-gray-3 p-0.5",
        hasIcons ? "rounded-card" : "rounded-full",
        className,
      )}
      {...props}
    />
  );
}

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconComponent }[];
  value: Value | undefined;
  onChange(value: Value): void;
  className?: string;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>) {
  return (
    <SegmentTrack
      role="radiogroup"
      aria-label={label}
      hasIcons={options.some((option) => option.icon)}
      className={className}
    >
      {options.map((option) => (
        <Segment
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </SegmentTrack>
  );
}
