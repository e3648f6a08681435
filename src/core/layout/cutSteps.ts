"worklet";

import type { CutDirection, CutNode, Rect } from "@/core/model/layout";
import { roundToTick } from "@/core/units/ticks";
import { type Cut, getCutInterval, listSplitCuts } from "./cuts";

export type SplitNode = Extract<CutNode, { kind: "split" }>;

/** A separate piece of material. A remainder is a split node that is partly cut. */
export type Workpiece = CutNode | (Rect & { kind: "remainder" });

/** A step's `workpiece` is the same object as a side of the step that produced it. */
export interface CutStep {
  cut: Cut;
  workpiece: Workpiece;
  /** The distance between the fence and the blade. */
  fenceMm: number;
  fenceSide: Workpiece;
  /** What lies beyond the blade; null if the kerf consumes it. */
  outerSide: Workpiece | null;
}

function sliceWorkpiece(
  { xMm, yMm, widthMm, heightMm, direction }: SplitNode,
  startMm: number,
  endMm: number,
  kind: "offcut" | "remainder",
): Workpiece | null {
  const sizeMm = roundToTick(endMm - startMm);
  if (sizeMm <= 0) return null;
  return direction === "horizontal"
    ? { xMm, yMm: startMm, widthMm, heightMm: sizeMm, kind }
    : { xMm: startMm, yMm, widthMm: sizeMm, heightMm, kind };
}

function getFenceMm(side: Rect, direction: CutDirection): number {
  return direction === "horizontal" ? side.heightMm : side.widthMm;
}

/**
 * The side that holds parts runs along the fence, so that its size does not
 * depend on the kerf and no sliver is trapped between the fence and the blade.
 */
function getFencePriority(
  side: Workpiece | null,
  direction: CutDirection,
): number {
  if (!side) return 0;
  return side.kind === "offcut" ? getFenceMm(side, direction) : Infinity;
}

function createStep(
  cut: Cut,
  workpiece: Workpiece,
  startSide: Workpiece | null,
  endSide: Workpiece | null,
): CutStep {
  const isFenceAtEnd =
    getFencePriority(endSide, cut.direction) >
    getFencePriority(startSide, cut.direction);
  const fenceSide = isFenceAtEnd ? endSide : startSide;
  if (!fenceSide)
    throw new Error(`Cut at positionMm ${cut.positionMm} leaves no material`);
  return {
    cut,
    workpiece,
    fenceMm: getFenceMm(fenceSide, cut.direction),
    fenceSide,
    outerSide: isFenceAtEnd ? startSide : endSide,
  };
}

/** Lists the steps that free the children of `node`; each cuts the remainder of the previous one. */
export function listSplitSteps(node: SplitNode, kerfMm: number): CutStep[] {
  const { direction, children } = node;
  const [, nodeEndMm] = getCutInterval(node, direction);
  let childIndex = 0;

  const takeSide = (startMm: number, endMm: number): Workpiece | null => {
    if (childIndex === children.length)
      return sliceWorkpiece(node, startMm, endMm, "offcut");
    const child = children[childIndex];
    const [childStartMm, childEndMm] = getCutInterval(child, direction);
    if (childStartMm === startMm && childEndMm === endMm) {
      childIndex += 1;
      return child;
    }
    const kind = childStartMm < endMm ? "remainder" : "offcut";
    return sliceWorkpiece(node, startMm, endMm, kind);
  };

  const steps: CutStep[] = [];
  let workpiece: Workpiece = node;
  for (const cut of listSplitCuts(node, direction, children, kerfMm)) {
    const [startMm] = getCutInterval(workpiece, direction);
    const startSide = takeSide(startMm, cut.positionMm);
    const endSide = takeSide(roundToTick(cut.positionMm + kerfMm), nodeEndMm);
    steps.push(createStep(cut, workpiece, startSide, endSide));
    if (endSide) workpiece = endSide;
  }
  return steps;
}

/** Lists what `step` produces, the fence side first. */
export function listStepOutputs(step: CutStep): Workpiece[] {
  return step.outerSide ? [step.fenceSide, step.outerSide] : [step.fenceSide];
}
