"worklet";

import type {
  CutDirection,
  CutNode,
  LayoutSheet,
  Rect,
} from "@/core/model/layout";
import { roundToTick } from "@/core/units/ticks";
import { listNodes } from "./cutTree";
import { getBottomMm, getRightMm, getTrimmedRect } from "./rect";

export interface Cut {
  direction: CutDirection;
  /** The kerf's lower edge: y for a horizontal cut, x for a vertical one. */
  positionMm: number;
  /** Where the cut starts along its own direction. */
  startMm: number;
  lengthMm: number;
}

function getStartMm(rect: Rect, direction: CutDirection): number {
  return direction === "horizontal" ? rect.yMm : rect.xMm;
}

function getEndMm(rect: Rect, direction: CutDirection): number {
  return direction === "horizontal" ? getBottomMm(rect) : getRightMm(rect);
}

/** Returns the interval of `rect` on the axis that cuts in `direction` divide. */
export function getCutInterval(
  rect: Rect,
  direction: CutDirection,
): [startMm: number, endMm: number] {
  return [getStartMm(rect, direction), getEndMm(rect, direction)];
}

/** Creates a cut that is as long as the side of `rect` that it runs along. */
function createCut(
  rect: Rect,
  direction: CutDirection,
  positionMm: number,
): Cut {
  const isHorizontal = direction === "horizontal";
  return {
    direction,
    positionMm,
    startMm: isHorizontal ? rect.xMm : rect.yMm,
    lengthMm: isHorizontal ? rect.widthMm : rect.heightMm,
  };
}

/** Lists the cuts across `region` that free `children`, in ascending position. */
export function listSplitCuts(
  region: Rect,
  direction: CutDirection,
  children: Rect[],
  kerfMm: number,
): Cut[] {
  const regionEndMm = getEndMm(region, direction);
  const cuts: Cut[] = [];
  let edgeMm = getStartMm(region, direction);
  for (const child of children) {
    const startMm = getStartMm(child, direction);
    const endMm = getEndMm(child, direction);
    if (startMm > edgeMm)
      cuts.push(createCut(child, direction, roundToTick(startMm - kerfMm)));
    if (endMm < regionEndMm) cuts.push(createCut(child, direction, endMm));
    edgeMm = roundToTick(endMm + kerfMm);
  }
  return cuts;
}

/**
 * Extends the cut tree to the untrimmed sheet. A trim adds two stages: two
 * horizontal cuts over the full width, then two vertical cuts between them.
 */
export function addTrimStages(sheet: LayoutSheet): CutNode {
  const { widthMm, heightMm, trimMm, cutTree } = sheet;
  if (trimMm === 0) return cutTree;
  const fullWidthStrip: CutNode = {
    ...getTrimmedRect(sheet),
    xMm: 0,
    widthMm,
    kind: "split",
    direction: "vertical",
    children: [cutTree],
  };
  return {
    xMm: 0,
    yMm: 0,
    widthMm,
    heightMm,
    kind: "split",
    direction: "horizontal",
    children: [fullWidthStrip],
  };
}

/** An estimate: one cut along each piece side that lies inside `cluster`. */
function listClusterCuts(
  cluster: Extract<CutNode, { kind: "cluster" }>,
  placements: Rect[],
  kerfMm: number,
): Cut[] {
  return cluster.placementIndexes.flatMap((index) => [
    ...listSplitCuts(cluster, "horizontal", [placements[index]], kerfMm),
    ...listSplitCuts(cluster, "vertical", [placements[index]], kerfMm),
  ]);
}

/** Lists every cut of `sheet`, trim cuts included. */
export function listCuts(sheet: LayoutSheet, kerfMm: number): Cut[] {
  const cuts: Cut[] = [];
  for (const node of listNodes(addTrimStages(sheet))) {
    if (node.kind === "piece" || node.kind === "offcut") continue;
    const nodeCuts =
      node.kind === "split"
        ? listSplitCuts(node, node.direction, node.children, kerfMm)
        : listClusterCuts(node, sheet.placements, kerfMm);
    for (const cut of nodeCuts) cuts.push(cut);
  }
  return cuts;
}
