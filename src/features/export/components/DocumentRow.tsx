import clsx from "clsx";
import { Pressable, View } from "react-native";
import { CheckMark } from "@/components/CheckMark";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import type { DocumentChoice } from "../documentChoices";

interface DocumentRowProps {
  choice: DocumentChoice;
  isSelected: boolean;
  disabled: boolean;
  onSelect(): void;
}

export function DocumentRow({
  choice: { title, format, description, icon },
  isSelected,
  disabled,
  onSelect,
}: DocumentRowProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${title}, ${format}`}
      accessibilityHint={description}
      disabled={disabled}
      onPress={onSelect}
      className={clsx(
        "flex-row items-center gap-3 py-3 pr-4 pl-3 active:bg-gray-2",
        isSelected ? "bg-accent-2" : "bg-card",
      )}
    >
      <View
        className={clsx(
          "h-11 w-11 items-center justify-center rounded-field",
          isSelected ? "bg-accent-4" : "bg-neutral-tint",
        )}
      >
        <Icon icon={icon} size={22} />
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="title">{title}</Text>
          <Text variant="caption" weight="medium" tone="secondary">
            {format}
          </Text>
        </View>
        <Text variant="caption" tone="secondary">
          {description}
        </Text>
      </View>
      <CheckMark isChecked={isSelected} />
    </Pressable>
  );
}
