"worklet";

import type { LayoutOptionSummary } from "@/core/model/layoutOption";

/** `stepIndex` 0 is the sheet's overview, so a cut's index equals its step number. */
export type GuidePosition = NonNullable<LayoutOptionSummary["guideProgress"]>;

export const START_POSITION: GuidePosition = { sheetIndex: 0, stepIndex: 0 };

export function isStartPosition(position: GuidePosition): boolean {
  return position.sheetIndex === 0 && position.stepIndex === 0;
}

interface ResolvedPosition<Stack> {
  stack: Stack;
  stepIndex: number;
  previousPosition: GuidePosition | null;
  nextPosition: GuidePosition | null;
  /** At the last cut of identical sheets, the start of the same steps. */
  repeatPosition: GuidePosition | null;
}

/**
 * Clamps `position` to a step of `stacks`, which must not be empty, and finds
 * its neighbours. A stack of identical sheets is stepped through once.
 */
export function resolvePosition<
  Stack extends { sheetIndex: number; sheetCount: number },
>(
  position: GuidePosition,
  stacks: Stack[],
  countSteps: (stack: Stack) => number,
): ResolvedPosition<Stack> {
  const stackIndex =
    stacks.filter(({ sheetIndex }) => sheetIndex <= position.sheetIndex)
      .length - 1;
  const stack = stacks[stackIndex];
  const { sheetIndex } = stack;
  const stepCount = countSteps(stack);
  const stepIndex = Math.min(position.stepIndex, stepCount);

  const findPrevious = (): GuidePosition | null => {
    if (stepIndex > 0) return { sheetIndex, stepIndex: stepIndex - 1 };
    if (stackIndex === 0) return null;
    const previousStack = stacks[stackIndex - 1];
    return {
      sheetIndex: previousStack.sheetIndex,
      stepIndex: countSteps(previousStack),
    };
  };
  const findNext = (): GuidePosition | null => {
    if (stepIndex < stepCount) return { sheetIndex, stepIndex: stepIndex + 1 };
    if (stackIndex === stacks.length - 1) return null;
    return { sheetIndex: stacks[stackIndex + 1].sheetIndex, stepIndex: 0 };
  };

  const canRepeat =
    stack.sheetCount > 1 && stepCount > 0 && stepIndex === stepCount;
  return {
    stack,
    stepIndex,
    previousPosition: findPrevious(),
    nextPosition: findNext(),
    repeatPosition: canRepeat ? { sheetIndex, stepIndex: 0 } : null,
  };
}
