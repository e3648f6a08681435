import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { Keyboard, Platform } from "react-native";
import { type ParseResult, parseNumber } from "@/core/units/parseNumber";
import { type KeyboardBarTarget, useKeyboardBarStore } from "./KeyboardBar";
import { TextField, type TextFieldProps } from "./TextField";

export interface NumberFieldProps
  extends Omit<TextFieldProps, "value" | "onChange" | "onFocus" | "onBlur"> {
  /** Null while the field is empty, and NaN while its text does not parse. */
  value: number | null;
  onChange(value: number | null): void;
  /** The keyboard offers Next when this is set, and Done otherwise. */
  onNext?(): void;
  onDone?(): void;
  hasFractionKeys?: boolean;
  parseText?(text: string): ParseResult;
  formatValue?(value: number): string;
}

const TRAILING_FRACTION_PATTERN = /-?\d+\/\d+ *$/;

/** A key with a whole fraction replaces the fraction that `text` ends in. */
function appendKeyText(text: string, keyText: string): string {
  const keptText = TRAILING_FRACTION_PATTERN.test(keyText)
    ? text.replace(TRAILING_FRACTION_PATTERN, "")
    : text;
  return (keptText.replace("≈", "").trimEnd() + keyText).trimStart();
}

/** Returns the focus handlers that connect a field to the keyboard bar. */
function useKeyboardBar(target: KeyboardBarTarget) {
  const targetRef = useRef<KeyboardBarTarget>(null);
  useImperativeHandle(targetRef, () => target);

  const disconnect = useCallback(() => {
    if (useKeyboardBarStore.getState().target === targetRef)
      useKeyboardBarStore.setState({ target: null });
  }, []);
  useEffect(() => disconnect, [disconnect]);

  return {
    onFocus: () => useKeyboardBarStore.setState({ target: targetRef }),
    onBlur: disconnect,
  };
}

/**
 * Reports a value only when the user types, so that a value displayed rounded
 * is saved unchanged.
 */
export function NumberField({
  value,
  onChange,
  onNext,
  onDone = Keyboard.dismiss,
  hasFractionKeys = false,
  parseText = parseNumber,
  formatValue = String,
  error,
  ...props
}: NumberFieldProps) {
  const [typed, setTyped] = useState<{
    text: string;
    value: number | null;
    parseError?: string;
  }>();
  const current = typed && Object.is(typed.value, value) ? typed : undefined;
  const text =
    current?.text ??
    (value === null || Number.isNaN(value) ? "" : formatValue(value));

  function handleChangeText(nextText: string) {
    const result =
      nextText.trim() === ""
        ? ({ success: true, value: null } as const)
        : parseText(nextText);
    const nextValue = result.success ? result.value : Number.NaN;
    setTyped({
      text: nextText,
      value: nextValue,
      parseError: result.success ? undefined : result.message,
    });
    onChange(nextValue);
  }

  const submit = onNext ?? onDone;
  const focusHandlers = useKeyboardBar({
    hasFractionKeys,
    submitLabel: onNext ? "Next" : "Done",
    appendText: (keyText) => handleChangeText(appendKeyText(text, keyText)),
    submit,
  });

  return (
    <TextField
      keyboardType="decimal-pad"
      // On iOS a return key type adds a second toolbar above the decimal keypad.
      returnKeyType={Platform.select({ android: onNext ? "next" : "done" })}
      submitBehavior="submit"
      selectTextOnFocus
      value={text}
      onChangeText={handleChangeText}
      onSubmitEditing={() => submit()}
      error={error && (current?.parseError ?? error)}
      {...focusHandlers}
      {...props}
    />
  );
}
