import type { RefObject } from "react";
import { ScrollView, View } from "react-native";
import {
  KeyboardStickyView,
  useKeyboardState,
} from "react-native-keyboard-controller";
import { create } from "zustand";
import { Button } from "@/components/Button";
import { Pill } from "@/components/Pill";

export const KEYBOARD_BAR_HEIGHT = 56;

const FRACTION_KEYS = [
  { label: "Space", text: " " },
  { label: "/", text: "/" },
  { label: "½", text: " 1/2" },
  { label: "¼", text: " 1/4" },
  { label: "¾", text: " 3/4" },
  { label: "⅛", text: " 1/8" },
  { label: "⅜", text: " 3/8" },
  { label: "⅝", text: " 5/8" },
  { label: "⅞", text: " 7/8" },
  { label: "/16", text: "/16" },
  { label: "/32", text: "/32" },
  { label: "ft", text: "' " },
];

export interface KeyboardBarTarget {
  hasFractionKeys: boolean;
  submitLabel: string;
  appendText(text: string): void;
  submit(): void;
}

/** Holds the number field that has the focus. */
export const useKeyboardBarStore = create<{
  target: RefObject<KeyboardBarTarget | null> | null;
}>(() => ({ target: null }));

export function useIsKeyboardBarVisible(): boolean {
  const hasTarget = useKeyboardBarStore((state) => state.target !== null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return hasTarget && isKeyboardVisible;
}

/** Adds the keys that a decimal keypad lacks: fractions, and Next or Done. */
export function KeyboardBar() {
  const target = useKeyboardBarStore((state) => state.target);
  const isVisible = useIsKeyboardBarVisible();
  if (!isVisible || !target?.current) return null;

  return (
    <KeyboardStickyView
      style={{ position: "absolute", left: 0, right: 0, bottom: 0 }}
    >
      <View
        role="toolbar"
        className="flex-row items-center border-gray-5 border-t bg-gray-2 pr-2"
        style={{ height: KEYBOARD_BAR_HEIGHT }}
      >
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          className="mr-2"
          contentContainerClassName="gap-1 px-2"
        >
          {target.current.hasFractionKeys &&
            FRACTION_KEYS.map(({ label, text }) => (
              <Pill
                key={label}
                label={label}
                onPress={() => target.current?.appendText(text)}
              />
            ))}
        </ScrollView>
        <Button
          size="small"
          label={target.current.submitLabel}
          onPress={() => target.current?.submit()}
        />
      </View>
    </KeyboardStickyView>
  );
}
