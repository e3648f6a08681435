import clsx from "clsx";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { Pressable, View } from "react-native";
import { TINT_CLASS_NAMES } from "./Badge";
import { Icon } from "./Icon";
import { Text } from "./Text";

const ICONS = {
  primary: InfoIcon,
  success: CheckCircleIcon,
  warning: WarningIcon,
  error: WarningCircleIcon,
};

interface NoticeProps {
  tone?: keyof typeof ICONS;
  title: string;
  message?: string;
  onPress?(): void;
}

export function Notice({
  tone = "primary",
  title,
  message,
  onPress,
}: NoticeProps) {
  const className = clsx(
    "min-h-14 flex-row items-center gap-3 rounded-field px-3.5 py-2",
    TINT_CLASS_NAMES[tone],
  );
  const content = (
    <>
      <Icon icon={ICONS[tone]} tone={tone} size={22} weight="fill" />
      <View className="flex-1">
        <Text weight="semibold" tone={tone} numberOfLines={3}>
          {title}
        </Text>
        {message !== undefined && <Text variant="caption">{message}</Text>}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View
        accessible
        role={tone === "error" ? "alert" : "status"}
        className={className}
      >
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(className, "active:opacity-70")}
    >
      {content}
      <Icon icon={CaretRightIcon} tone={tone} size={16} weight="bold" />
    </Pressable>
  );
}
