import type { ReactNode } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { KEYBOARD_BAR_HEIGHT } from "./fields/KeyboardBar";

/** Room for the focused field's border and error message above the keyboard bar. */
const FOCUSED_FIELD_MARGIN = 56;

/** A screen's scrolling content; it keeps the focused field above the keyboard. */
export function ScrollContent({
  children,
  gap = 12,
}: {
  children: ReactNode;
  gap?: number;
}) {
  const { contentPadding } = useScreenInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_BAR_HEIGHT + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={[contentPadding, { gap }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
