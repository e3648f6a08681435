import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type RefObject, useRef } from "react";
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

/** A component, because `usePreventRemove` renders its caller a second time. */
function RemovalGuard({ isBypassed }: { isBypassed: RefObject<boolean> }) {
  const navigation = useNavigation();
  usePreventRemove(true, async ({ data }) => {
    if (isBypassed.current || (await confirmDiscardChanges()))
      navigation.dispatch(data.action);
  });
  return null;
}

/**
 * While `guard` is rendered, it asks before the screen closes by any route: a
 * button, Android's back button or iOS's swipe. `closeScreen` does not ask.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean) {
  const isBypassed = useRef(false);
  return {
    guard: hasUnsavedChanges && <RemovalGuard isBypassed={isBypassed} />,
    closeScreen() {
      isBypassed.current = true;
      goBack();
    },
  };
}
