import type { Ref } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";
import { MAX_FONT_SCALE } from "@/components/Text";
import { useTheme } from "@/lib/theme";

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame; its container shows the focus. */
export function TextInput({ style, ...props }: TextInputProps) {
  const { scheme, colors, tones } = useTheme();
  return (
    <NativeTextInput
      keyboardAppearance={scheme}
      placeholderTextColor={tones.muted}
      cursorColor={colors.accent[8]}
      selectionColor={colors.accent[7]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        { color: tones.primary, outlineStyle: "solid", outlineWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}
