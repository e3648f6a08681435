import { useIsFocused, useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "@/platform/services";

interface ScreenNavigation {
  setOptions(options: { gestureEnabled: boolean; swipeEnabled: boolean }): void;
}

/** Counted, because a sheet can open above another. */
const swipeLockCounts = new WeakMap<ScreenNavigation, number>();

/** A locked screen has neither iOS's swipe back nor the drawer's edge swipe. */
function changeSwipeLockCount(navigation: ScreenNavigation, delta: 1 | -1) {
  const lockCount = (swipeLockCounts.get(navigation) ?? 0) + delta;
  swipeLockCounts.set(navigation, lockCount);
  const isEnabled = lockCount === 0;
  navigation.setOptions({ gestureEnabled: isEnabled, swipeEnabled: isEnabled });
}

/**
 * Replaces the action of Android's back button while the caller is mounted on
 * the focused screen. Edge swipes, which would bypass `onBack`, are disabled.
 */
export function useBackButton(onBack: () => void): void {
  const { backHandler } = useServices();
  const navigation = useNavigation<ScreenNavigation>();
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isFocused) return;
    const subscription = backHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [backHandler, isFocused]);

  useEffect(() => {
    changeSwipeLockCount(navigation, 1);
    return () => changeSwipeLockCount(navigation, -1);
  }, [navigation]);
}
