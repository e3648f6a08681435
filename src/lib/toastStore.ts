import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
