import { memo, useDeferredValue } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import type { LineMessage } from "@/core/part-list/types";
import { FONT_FAMILIES } from "@/lib/fonts";

const LINE_HEIGHT = 28;
export const VERTICAL_PADDING = 10;

/** The input and its backdrop share this style, so that they wrap alike. */
export const LINE_STYLE = {
  fontFamily: FONT_FAMILIES.mono,
  fontSize: 16,
  lineHeight: LINE_HEIGHT,
  paddingLeft: 42,
  paddingRight: 12,
};

const BackdropLine = memo(function BackdropLine({
  text,
  lineNumber,
  isInvalid,
}: {
  text: string;
  lineNumber: number;
  isInvalid: boolean;
}) {
  return (
    <View className={isInvalid ? "bg-error-tint" : "bg-card"}>
      <Text textBreakStrategy="simple" style={[LINE_STYLE, { opacity: 0 }]}>
        {text || " "}
      </Text>
      <Text
        variant="caption"
        weight="mono"
        tone={isInvalid ? "error" : "muted"}
        maxFontSizeMultiplier={1.2}
        className="absolute w-7 text-right"
        style={{ lineHeight: LINE_HEIGHT }}
      >
        {lineNumber}
      </Text>
    </View>
  );
});

/**
 * Line numbers and error tints for the input above it. An invisible copy of each
 * line gives its row the height of the wrapped text. The spare line at the end
 * keeps the input from scrolling before a new row is laid out.
 */
export function LineBackdrop({
  lines,
  errors,
  fieldHeight,
}: {
  fieldHeight: number;
  lines: string[];
  errors: LineMessage[];
}) {
  const invalidLineNumbers = new Set(errors.map((error) => error.lineNumber));
  // A paste fills the field at once, and its other lines mount in the background.
  const mountedCount =
    useDeferredValue(lines.length) + Math.ceil(fieldHeight / LINE_HEIGHT);
  const numberedLines = lines.slice(0, mountedCount).map((text, index) => ({
    text,
    lineNumber: index + 1,
  }));
  return (
    <View
      aria-hidden
      style={{
        paddingTop: VERTICAL_PADDING,
        paddingBottom: VERTICAL_PADDING + LINE_HEIGHT,
      }}
    >
      {numberedLines.map((line) => (
        <BackdropLine
          key={line.lineNumber}
          {...line}
          isInvalid={invalidLineNumbers.has(line.lineNumber)}
        />
      ))}
    </View>
  );
}
