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

const EMPTY_STATE: TextState = { text: "", typedLineNumber: null };
const MAX_IMMEDIATE_TEXT_LENGTH = 2000;
const DEBOUNCE_DELAY_MS = 250;

/** Returns false, and shows a message, if `text` is past a limit. */
function checkTextLimits(text: string): boolean {
  const message = findTextLimitMessage(text);
  if (message) showToast({ message, isError: true });
  return !message;
}

/**
 * Holds the text of a part list. While the user types in a long one,
 * `parsedList` follows after a pause. `useDeferredValue` is not an option:
 * FlashList crashes when a render with new data is interrupted.
 */
export function usePartListText(unit: ListUnit) {
  const [state, setState] = useState(EMPTY_STATE);
  const [{ text, typedLineNumber }, setParsedState] = useState(EMPTY_STATE);

  useEffect(() => {
    const delayMs =
      state.text.length > MAX_IMMEDIATE_TEXT_LENGTH ? DEBOUNCE_DELAY_MS : 0;
    const timer = setTimeout(() => setParsedState(state), delayMs);
    return () => clearTimeout(timer);
  }, [state]);

  const completeList = useMemo(() => parsePartList(text, unit), [text, unit]);
  const parsedList = useMemo(
    () =>
      typedLineNumber === null
        ? completeList
        : {
            ...completeList,
            errors: completeList.errors.filter(
              (error) => error.lineNumber !== typedLineNumber,
            ),
          },
    [completeList, typedLineNumber],
  );

  function editText(nextText: string) {
    if (!checkTextLimits(nextText)) return;
    setState({
      text: nextText,
      typedLineNumber: findTypedLineNumber(state.text, nextText),
    });
  }

  function replaceText(nextText: string) {
    if (!checkTextLimits(nextText)) return;
    const nextState = { text: nextText, typedLineNumber: null };
    setState(nextState);
    setParsedState(nextState);
  }

  return {
    text: state.text,
    parsedList,
    /** Does not wait for the delay, and reports the line being typed too. */
    parseCurrentText: () =>
      state.text === text ? completeList : parsePartList(state.text, unit),
    editText,
    replaceText,
    finishTyping: () =>
      setState((previous) => ({ ...previous, typedLineNumber: null })),
  };
}
