import clsx from "clsx";
import { Pressable } from "react-native";
import { Icon, type IconComponent } from "@/components/Icon";
import { Text } from "@/components/Text";
import { formatNumber } from "@/core/units/formatNumber";

interface DrawerItemProps {
  label: string;
  icon: IconComponent;
  count?: number;
  isActive: boolean;
  onPress(): void;
}

export function DrawerItem({
  label,
  icon,
  count,
  isActive,
  onPress,
}: DrawerItemProps) {
  return (
    <Pressable
      role="link"
      aria-label={label}
      onPress={onPress}
      className={clsx(
        "min-h-[52px] flex-row items-center gap-3.5 rounded-field px-3.5 active:opacity-70",
        isActive ? "bg-accent-3" : "bg-gray-1",
      )}
    >
      <Icon
        icon={icon}
        size={24}
        tone={isActive ? "accent" : "primary"}
        weight={isActive ? "fill" : "regular"}
      />
      <Text variant={isActive ? "title" : "label"} className="flex-1">
        {label}
      </Text>
      {count !== undefined && (
        <Text tone="secondary">{formatNumber(count)}</Text>
      )}
    </Pressable>
  );
}
