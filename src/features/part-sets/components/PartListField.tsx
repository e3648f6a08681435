import clsx from "clsx";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { useState } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { TextInput } from "@/components/fields/TextInput";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { splitLines } from "@/core/part-list/rows";
import type { LineMessage, ListUnit } from "@/core/part-list/types";
import { formatNumber } from "@/core/units/formatNumber";
import { LINE_STYLE, LineBackdrop, VERTICAL_PADDING } from "./LineBackdrop";

/** A longer text has no backdrop and scrolls inside the native input. */
const MAX_BACKDROP_LINE_COUNT = 200;
const MAX_BACKDROP_TEXT_LENGTH = 10_000;
const MAX_LISTED_ERROR_COUNT = 3;
/** Keeps the whole field above the keyboard of a small phone. */
const WINDOW_HEIGHT_RATIO = 0.23;

const PLACEHOLDERS: Record<ListUnit, string> = {
  mm: "600×400×2 Shelf\n564x100x10 Rail",
  cm: "60×40×2 Shelf\n56.4x10x10 Rail",
  in: "23 1/2×12×2 Shelf\n22x3 3/4x10 Rail",
};

function ErrorList({ errors }: { errors: LineMessage[] }) {
  const unlistedCount = errors.length - MAX_LISTED_ERROR_COUNT;
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className="gap-1 border-gray-4 border-t px-3 py-2.5"
    >
      {errors
        .slice(0, MAX_LISTED_ERROR_COUNT)
        .map(({ lineNumber, message }) => (
          <View key={lineNumber} className="flex-row gap-2">
            <Icon icon={WarningCircleIcon} tone="error" weight="fill" />
            <Text
              weight="medium"
              tone="error"
              numberOfLines={3}
              className="flex-1"
            >{`Line ${lineNumber} · ${message}`}</Text>
          </View>
        ))}
      {unlistedCount > 0 && (
        <Text
          variant="caption"
          tone="error"
          className="pl-7"
        >{`${formatNumber(unlistedCount)} more in the preview`}</Text>
      )}
    </View>
  );
}

interface PartListFieldProps {
  text: string;
  unit: ListUnit;
  errors: LineMessage[];
  onChangeText(text: string): void;
  onBlur(): void;
}

export function PartListField({
  text,
  unit,
  errors,
  onChangeText,
  onBlur,
}: PartListFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const lines = splitLines(text);
  const hasBackdrop =
    lines.length <= MAX_BACKDROP_LINE_COUNT &&
    text.length <= MAX_BACKDROP_TEXT_LENGTH;

  return (
    <View
      className={clsx(
        "overflow-hidden rounded-card border-[1.5px] bg-card",
        isFocused ? "border-gray-12" : "border-gray-8",
      )}
    >
      <ScrollView
        nestedScrollEnabled
        scrollEnabled={hasBackdrop}
        keyboardShouldPersistTaps="always"
        style={{ height }}
        contentContainerStyle={{ minHeight: height }}
      >
        {hasBackdrop && (
          <LineBackdrop lines={lines} errors={errors} fieldHeight={height} />
        )}
        <TextInput
          multiline
          aria-label="Part list"
          accessibilityHint="One part per line: width × height × quantity, then its name"
          placeholder={PLACEHOLDERS[unit]}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          scrollEnabled={!hasBackdrop}
          textAlignVertical="top"
          textBreakStrategy="simple"
          style={[
            StyleSheet.absoluteFill,
            LINE_STYLE,
            { paddingVertical: VERTICAL_PADDING },
            !hasBackdrop && { paddingLeft: LINE_STYLE.paddingRight },
          ]}
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
        />
      </ScrollView>
      {errors.length > 0 && <ErrorList errors={errors} />}
    </View>
  );
}
