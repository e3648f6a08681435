import { useEffect, useState } from "react";
import { waitForPaint } from "./scheduling";

/**
 * Returns `value` once it has been painted, and until then the previous one.
 * The render follows at once, whereas other updates restart and delay that of
 * `useDeferredValue`.
 */
export function usePaintedValue<Value>(value: Value): Value | undefined {
  const [paintedValue, setPaintedValue] = useState<Value>();
  useEffect(() => {
    waitForPaint().then(() => setPaintedValue(value));
  }, [value]);
  return paintedValue;
}
