import clsx from "clsx";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";
import { useIsLargeText } from "@/lib/useIsLargeText";
import { Icon } from "./Icon";
import { Text } from "./Text";

const ROW_CLASS_NAME = "min-h-14 flex-row items-center gap-3 px-4 py-2.5";

interface RowProps extends Omit<PressableProps, "children" | "style"> {
  label: string;
  description?: string;
  /** Secondary text on the right, or below the label with large text. */
  value?: string;
  valueIcon?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a caret when the row has `onPress`. */
  trailing?: ReactNode;
}

type RowTextProps = Pick<RowProps, "label" | "description" | "value">;

function RowText({ label, description, value }: RowTextProps) {
  const isStacked = useIsLargeText();
  // Beside a short label the value wraps; beside a description, the description does.
  const isValueDominant =
    !isStacked && value !== undefined && description === undefined;
  const renderValue = (className?: string) =>
    value !== undefined && (
      <Text
        variant="label"
        weight="regular"
        tone="secondary"
        numberOfLines={3}
        className={className}
      >
        {value}
      </Text>
    );
  return (
    <>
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
        {isStacked && renderValue()}
      </View>
      {!isStacked &&
        renderValue(
          clsx(
            "text-right",
            isValueDominant ? "ml-auto min-w-0 shrink" : "max-w-[50%] shrink-0",
          ),
        )}
    </>
  );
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
  const content = (
    <>
      {leading}
      <RowText label={label} description={description} value={value} />
      {valueIcon && <View className="-mx-1">{valueIcon}</View>}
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
