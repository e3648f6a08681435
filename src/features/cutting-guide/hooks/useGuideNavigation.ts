import { router } from "expo-router";
import { useState } from "react";
import {
  type GuidePosition,
  resolvePosition,
  START_POSITION,
} from "@/core/layout/guidePosition";
import type { LayoutOptionSummary } from "@/core/model/layoutOption";
import type { CuttingGuide } from "../cuttingGuide";
import { useGuideProgress, useSaveGuideProgress } from "./useGuideProgress";

/** The position is local state, so that a slow or failed save never holds up the saw. */
export function useGuideNavigation(
  { stacks, getStackGuide }: CuttingGuide,
  option: LayoutOptionSummary,
) {
  const [position, setPosition] = useState(useGuideProgress(option.id));
  const saveProgress = useSaveGuideProgress(option.id).mutate;
  return {
    ...resolvePosition(
      position,
      stacks,
      (stack) => getStackGuide(stack).steps.length,
    ),
    goToPosition(nextPosition: GuidePosition) {
      setPosition(nextPosition);
      saveProgress(nextPosition);
    },
    finishGuide() {
      saveProgress(START_POSITION);
      router.dismissTo(`/projects/${option.projectId}/results`);
    },
  };
}
