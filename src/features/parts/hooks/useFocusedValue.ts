import { useIsFocused } from "expo-router";
import { useState } from "react";

/**
 * Returns `value` as it was when the screen last had the focus. A FlashList
 * that renders in a hidden tab measures every row as 0 high and mounts them all.
 */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && value !== focusedValue) setFocusedValue(value);
  return focusedValue;
}
