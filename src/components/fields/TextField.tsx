import clsx from "clsx";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { MAX_FONT_SCALE, Text } from "@/components/Text";
import { FieldError } from "./FieldError";
import { TextInput, type TextInputProps } from "./TextInput";

const LABEL_LINE_HEIGHT = 18;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** The unit of the value, shown beside the label. */
  suffix?: string;
  error?: string;
}

export function TextField({
  label,
  suffix,
  error,
  className,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const validBorderClassName = isFocused ? "border-gray-12" : "border-gray-8";

  return (
    <View className={className}>
      <View
        className={clsx(
          "rounded-field bg-card",
          isFocused ? "border-2" : "border p-px",
          error ? "border-error" : validBorderClassName,
        )}
      >
        <View
          aria-hidden
          className="absolute top-[7px] right-3 left-3 flex-row justify-between gap-1"
          style={{ pointerEvents: "none" }}
        >
          <Text
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            className="shrink"
          >
            {label}
          </Text>
          {suffix !== undefined && (
            <Text variant="caption" tone="muted">
              {suffix}
            </Text>
          )}
        </View>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? suffix}
          className={clsx(
            "min-h-14 px-[11px] pb-1 text-[20px]",
            // A bold placeholder would look like a typed value.
            inputProps.value ? "font-semibold" : "font-regular",
          )}
          style={[{ paddingTop: LABEL_LINE_HEIGHT * fontScale + 5 }, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
