import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Rendered between the message and the buttons. */
  content?: ReactNode;
}

interface ConfirmationState {
  request: (Confirmation & { resolve(isConfirmed: boolean): void }) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({
  request: null,
}));

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}

/** Shows a dialog and resolves with the answer. An open request is declined. */
export function requestConfirmation(
  confirmation: Confirmation,
): Promise<boolean> {
  resolveConfirmation(false);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    useConfirmationStore.setState({ request: { ...confirmation, resolve } });
  });
}
