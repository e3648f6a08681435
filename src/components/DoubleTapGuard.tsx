import { useEffect, useState } from "react";
import { View } from "react-native";

const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Takes every touch inside its parent. */
export function TouchBlocker() {
  return (
    <View
      aria-hidden
      testID="touch-blocker"
      collapsable={false}
      className="absolute inset-0 z-20"
    />
  );
}

/**
 * Blocks touches for a moment after `contentKey` changes, so that the second tap
 * of a double tap does not press what has appeared under the finger.
 */
export function DoubleTapGuard({ contentKey }: { contentKey: string }) {
  const [settledKey, setSettledKey] = useState(contentKey);
  const isSettled = contentKey === settledKey;

  useEffect(() => {
    if (isSettled) return;
    const timer = setTimeout(
      () => setSettledKey(contentKey),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [contentKey, isSettled]);

  return isSettled ? null : <TouchBlocker />;
}
