import {
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from "expo-haptics";

/** A fine grid would otherwise vibrate on every frame. */
const MIN_SNAP_INTERVAL_MS = 70;

let lastSnapTimeMs = 0;

export function playSnapHaptic(): void {
  if (Math.abs(Date.now() - lastSnapTimeMs) < MIN_SNAP_INTERVAL_MS) return;
  lastSnapTimeMs = Date.now();
  selectionAsync();
}

export function playRefusalHaptic(): void {
  notificationAsync(NotificationFeedbackType.Error);
}
