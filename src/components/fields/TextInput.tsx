import { type Ref, useImperativeHandle, useRef } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  Platform,
} from "react-native";
import { MAX_FONT_SCALE } from "@/components/Text";
import { useTheme } from "@/lib/theme";

type InputHandle = NativeTextInput | null;

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame; its container shows the focus. */
export function TextInput({
  ref,
  style,
  selectTextOnFocus,
  onFocus,
  ...props
}: TextInputProps) {
  const { scheme, colors, tones } = useTheme();
  const inputRef = useRef<NativeTextInput>(null);
  useImperativeHandle<InputHandle, InputHandle>(
    ref,
    () => inputRef.current,
    [],
  );

  return (
    <NativeTextInput
      ref={inputRef}
      // React Native's prop is not enough: iOS ignores it on `autoFocus`, and
      // Android selects again on the next layout, even in the middle of typing.
      selectTextOnFocus={selectTextOnFocus && Platform.OS !== "android"}
      onFocus={(event) => {
        if (selectTextOnFocus && props.value)
          inputRef.current?.setSelection?.(0, props.value.length);
        onFocus?.(event);
      }}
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
