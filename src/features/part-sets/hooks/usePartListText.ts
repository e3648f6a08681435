import { useEffect, useMemo, useState } from "react";
import { parsePartList } from "@/core/part-list/parsePartList";
import { findTypedLineNumber } from "@/core/part-list/partSet";
import type { Unit } from "@/core/units/unit";

interface TextState {
  text: string;
  /** The line that is still being typed; it shows no error yet. */
  typedLineNumber: number | null;
}

const MAX_IMMEDIATE_TEXT_LENGTH = 2000;
const DEBOUNCE_DELAY_MS = 250;

/**
 * Delays a long text until typing pauses. `useDeferredValue` is not an option:
 * FlashList crashes when a render with new data is interrupted.
 */
function useDebouncedState(state: TextState): TextState {
  const [debouncedState, setDebouncedState] = useState(state);
  useEffect(() => {
    const delayMs =
      state.text.length > MAX_IMMEDIATE_TEXT_LENGTH ? DEBOUNCE_DELAY_MS : 0;
    const timer = setTimeout(() => setDebouncedState(state), delayMs);
    return () => clearTimeout(timer);
  }, [state]);
  return debouncedState;
}

/** Holds the text of a part list; `parsedList` follows it after a delay. */
export function usePartListText(unit: Unit) {
  const [state, setState] = useState<TextState>({
    text: "",
    typedLineNumber: null,
  });
  const { text, typedLineNumber } = useDebouncedState(state);
  const parsedList = useMemo(() => {
    const { parts, errors } = parsePartList(text, unit);
    return {
      parts,
      errors: errors.filter((error) => error.lineNumber !== typedLineNumber),
    };
  }, [text, typedLineNumber, unit]);

  return {
    text: state.text,
    parsedList,
    editText: (nextText: string) =>
      setState((previous) => ({
        text: nextText,
        typedLineNumber: findTypedLineNumber(previous.text, nextText),
      })),
    replaceText: (nextText: string) =>
      setState({ text: nextText, typedLineNumber: null }),
    finishTyping: () =>
      setState((previous) => ({ ...previous, typedLineNumber: null })),
  };
}
