import clsx from "clsx";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

const ROW_CLASS_NAME = "min-h-14 flex-row items-center gap-3 px-4 py-2.5";

interface RowProps extends Omit<PressableProps, "children" | "style"> {
  label: string;
  description?: string;
  /** Secondary text on the right. */
  value?: string;
  valueIcon?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a caret when the row has `onPress`. */
  trailing?: ReactNode;
}

export function Row({
  label,
  description,
  value,
  valueIcon,
  leading,
  trailing,
  className,
  ...props
}: RowProps) {
  const hasCaret = trailing === undefined && props.onPress && !props.disabled;
  // Beside a short label the value wraps; beside a description, the description does.
  const isValueDominant = value !== undefined && description === undefined;
  const content = (
    <>
      {leading}
      <View
        className={clsx("grow", isValueDominant ? "max-w-[70%]" : "shrink")}
      >
        <Text variant="label" numberOfLines={3}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <View
          className={clsx(
            "flex-row items-center gap-2",
            isValueDominant ? "ml-auto shrink" : "max-w-[50%]",
          )}
        >
          {valueIcon}
          <Text
            variant="label"
            weight="regular"
            tone="secondary"
            numberOfLines={2}
            className="shrink text-right"
          >
            {value}
          </Text>
        </View>
      )}
      {hasCaret ? (
        <Icon icon={CaretRightIcon} tone="muted" size={16} weight="bold" />
      ) : (
        trailing
      )}
    </>
  );

  if (!props.onPress)
    return <View className={clsx(ROW_CLASS_NAME, className)}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={value === undefined ? label : `${label}, ${value}`}
      accessibilityHint={description}
      className={clsx(ROW_CLASS_NAME, "active:bg-gray-2", className)}
      {...props}
    >
      {content}
    </Pressable>
  );
}
