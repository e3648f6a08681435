import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { requestConfirmation } from "./confirmationStore";
import { goBack } from "./navigation";

export function confirmDiscardChanges(): Promise<boolean> {
  return requestConfirmation({
    title: "Discard changes?",
    message: "Your changes have not been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
  });
}

/**
 * Asks before the screen closes by any route: a button, Android's back button
 * or iOS's swipe. Returns a function that closes it without asking.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isBypassed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isBypassed.current || (await confirmDiscardChanges()))
      navigation.dispatch(data.action);
  });

  return () => {
    isBypassed.current = true;
    goBack();
  };
}
