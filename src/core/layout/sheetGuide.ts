"worklet";

import type { LayoutSheet } from "@/core/model/layout";
import type { Side } from "@/core/model/part";
import { listCutSteps } from "./cutSequence";
import type { CutStep, Workpiece } from "./cutSteps";
import { getCutInterval } from "./cuts";
import { isGuillotine } from "./cutTree";

/** The steps of one sheet. Step numbers are 1-based. */
export interface SheetGuide {
  /** Empty if the sheet needs no cut or is not guillotine. */
  steps: CutStep[];
  /** The step that produces a workpiece; the whole sheet has none. */
  producerNumbers: ReadonlyMap<Workpiece, number>;
  /** The step that cuts a workpiece; a piece or an offcut has none. */
  consumerNumbers: ReadonlyMap<Workpiece, number>;
}

export function createSheetGuide(
  sheet: LayoutSheet,
  kerfMm: number,
): SheetGuide {
  const steps = isGuillotine(sheet.cutTree) ? listCutSteps(sheet, kerfMm) : [];
  const producerNumbers = new Map<Workpiece, number>();
  const consumerNumbers = new Map<Workpiece, number>();
  steps.forEach(({ workpiece, fenceSide, outerSide }, index) => {
    consumerNumbers.set(workpiece, index + 1);
    producerNumbers.set(fenceSide, index + 1);
    if (outerSide) producerNumbers.set(outerSide, index + 1);
  });
  return { steps, producerNumbers, consumerNumbers };
}

/** Returns the edge of the workpiece that runs along the fence, as seen on the map. */
export function getFenceEdge({ cut, fenceSide }: CutStep): Side {
  const [startMm] = getCutInterval(fenceSide, cut.direction);
  const isAtStart = startMm < cut.positionMm;
  if (cut.direction === "horizontal") return isAtStart ? "top" : "bottom";
  return isAtStart ? "left" : "right";
}

/** Returns the sheet edge that `step` trims, or null if it is not a trim cut. */
export function findTrimmedEdge(
  step: CutStep,
  { cutTree }: LayoutSheet,
): Side | null {
  const oppositeEdges = {
    top: "bottom",
    right: "left",
    bottom: "top",
    left: "right",
  } as const;
  const { widthMm, heightMm } = step.workpiece;
  const hasTrim = widthMm > cutTree.widthMm || heightMm > cutTree.heightMm;
  return hasTrim ? oppositeEdges[getFenceEdge(step)] : null;
}
