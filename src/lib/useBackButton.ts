import { useEffect, useEffectEvent } from "react";
import { useServices } from "@/platform/services";

/** Replaces the action of Android's back button while the caller is mounted. */
export function useBackButton(onBack: () => void): void {
  const { backHandler } = useServices();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    const subscription = backHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [backHandler]);
}
