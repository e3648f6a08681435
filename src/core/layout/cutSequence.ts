"worklet";

import type { CutNode, LayoutSheet, Placement } from "@/core/model/layout";
import {
  type CutStep,
  listSplitSteps,
  listStepOutputs,
  type SplitNode,
  type Workpiece,
} from "./cutSteps";
import { addTrimStages } from "./cuts";
import { listPlacementIndexes } from "./cutTree";
import { mergeByFence } from "./fenceOrder";

function isSplitNode(node: CutNode): node is SplitNode {
  return node.kind === "split";
}

/**
 * Orders the guillotine cuts of `sheet` for the saw, one stage at a time: the
 * trim, the strips, then the cuts across all strips, and so on. Within a stage,
 * equal fence settings stay together. A cluster is freed but not divided.
 */
export function listCutSteps(sheet: LayoutSheet, kerfMm: number): CutStep[] {
  const stages: CutStep[][] = [];
  let nodes = [addTrimStages(sheet)].filter(isSplitNode);
  while (nodes.length > 0) {
    stages.push(
      mergeByFence(nodes.map((node) => listSplitSteps(node, kerfMm))),
    );
    nodes = nodes.flatMap((node) => node.children.filter(isSplitNode));
  }
  return stages.flat();
}

/** Lists every placement of `sheet` once, in the order in which the cuts free them. */
export function listPlacementsInCuttingOrder(
  sheet: LayoutSheet,
  kerfMm: number,
): Placement[] {
  const steps = listCutSteps(sheet, kerfMm);
  const workpieces: Workpiece[] =
    steps.length > 0 ? steps.flatMap(listStepOutputs) : [sheet.cutTree];
  return workpieces
    .filter((workpiece) => workpiece.kind !== "remainder")
    .flatMap(listPlacementIndexes)
    .map((placementIndex) => sheet.placements[placementIndex]);
}
