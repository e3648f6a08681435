import { memo, type ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from "react-native";
import { FONT_FAMILIES } from "@/lib/fonts";
import { THEMES, type Tone, useTheme } from "@/lib/theme";

const { regular, medium, semibold, bold } = FONT_FAMILIES;

const VARIANTS = StyleSheet.create({
  progress: { fontSize: 48, lineHeight: 52, fontFamily: bold },
  figure: { fontSize: 22, lineHeight: 28, fontFamily: bold },
  input: { fontSize: 20, lineHeight: 26, fontFamily: semibold },
  header: { fontSize: 17, lineHeight: 22, fontFamily: semibold },
  title: { fontSize: 16, lineHeight: 22, fontFamily: semibold },
  label: { fontSize: 16, lineHeight: 22, fontFamily: medium },
  body: { fontSize: 15, lineHeight: 20, fontFamily: regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: regular },
});

function createStyles(
  property: "color" | "fontFamily",
  valuesByName: Record<string, string>,
) {
  const entries = Object.entries(valuesByName).map(
    ([name, value]): [string, TextStyle] => [name, { [property]: value }],
  );
  return StyleSheet.create(Object.fromEntries(entries));
}

const WEIGHTS = createStyles("fontFamily", FONT_FAMILIES);
const TONES = {
  light: createStyles("color", THEMES.light.tones),
  dark: createStyles("color", THEMES.dark.tones),
};

export const MAX_FONT_SCALE = 2;
/** Headers and buttons do not scroll, so they must leave room for the content. */
export const MAX_CONTROL_FONT_SCALE = 1.4;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof FONT_FAMILIES;
  tone?: Tone;
}

const SPACE_IN_LENGTH_PATTERN = /(\d) (?=\d+\/\d|(?:mm|m|in|ft)\b)/g;

/** Keeps "48 1/32" and "18 mm" on one line: a wrapped fraction is easily missed. */
function preventBreaksInLengths(children: ReactNode): ReactNode {
  if (Array.isArray(children)) return children.map(preventBreaksInLengths);
  return typeof children === "string"
    ? children.replace(SPACE_IN_LENGTH_PATTERN, "$1\u00a0")
    : children;
}

/** Size, weight and colour come from the props; `className` is for layout. */
export const Text = memo(function Text({
  variant = "body",
  weight,
  tone = "primary",
  style,
  children,
  ...props
}: TextProps) {
  const { scheme } = useTheme();
  return (
    <NativeText
      // NativeWind wraps even a component that has no class.
      cssInterop={props.className !== undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        VARIANTS[variant],
        weight && WEIGHTS[weight],
        TONES[scheme][tone],
        style,
      ]}
      {...props}
    >
      {preventBreaksInLengths(children)}
    </NativeText>
  );
});
