import { useEffect, useMemo, useState } from "react";
import { parsePartList } from "@/core/part-list/parsePartList";
import { findTypedLineNumber } from "@/core/part-list/textEdits";
import { findTextLimitMessage } from "@/core/part-list/textLimits";
import type { ListUnit } from "@/core/part-list/types";
import { showToast } from "@/lib/toastStore";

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
export function usePartListText(unit: ListUnit) {
  const [state, setState] = useState<TextState>({
    text: "",
    typedLineNumber: null,
  });
  const { text, typedLineNumber } = useDebouncedState(state);
  const completeList = useMemo(() => parsePartList(text, unit), [text, unit]);
  const parsedList = useMemo(
    () => ({
      ...completeList,
      errors: completeList.errors.filter(
        (error) => error.lineNumber !== typedLineNumber,
      ),
    }),
    [completeList, typedLineNumber],
  );

  /** A text past a limit is refused, and the previous text stays. */
  function changeState(nextState: TextState) {
    const message = findTextLimitMessage(nextState.text);
    if (message) showToast({ message, isError: true });
    else setState(nextState);
  }

  return {
    text: state.text,
    parsedList,
    /** Does not wait for the delay, and reports the line being typed too. */
    parseCurrentText: () =>
      state.text === text ? completeList : parsePartList(state.text, unit),
    editText: (nextText: string) =>
      changeState({
        text: nextText,
        typedLineNumber: findTypedLineNumber(state.text, nextText),
      }),
    replaceText: (nextText: string) =>
      changeState({ text: nextText, typedLineNumber: null }),
    finishTyping: () =>
      setState((previous) => ({ ...previous, typedLineNumber: null })),
  };
}
