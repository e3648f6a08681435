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

/** Returns the interval of `rect` on the axis that cuts in `direction` divide. */
export function getCutInterval(
  rect: Rect,
  direction: CutDirection,
): [startMm: number, endMm: number] {
  return direction === "horizontal"
    ? [rect.yMm, getBottomMm(rect)]
    : [rect.xMm, getRightMm(rect)];
}

function createCut(
  region: Rect,
  direction: CutDirection,
  positionMm: number,
): Cut {
  const isHorizontal = direction === "horizontal";
  return {
    direction,
    positionMm: roundToTick(positionMm),
    startMm: isHorizontal ? region.xMm : region.yMm,
    lengthMm: isHorizontal ? region.widthMm : region.heightMm,
  };
}

/** Lists the cuts across `region` that free `children`, in ascending position. */
export function listSplitCuts(
  region: Rect,
  direction: CutDirection,
  children: Rect[],
  kerfMm: number,
): Cut[] {
  const [regionStartMm, regionEndMm] = getCutInterval(region, direction);
  const cuts: Cut[] = [];
  let edgeMm = regionStartMm;
  for (const child of children) {
    const [startMm, endMm] = getCutInterval(child, direction);
    if (startMm > edgeMm)
      cuts.push(createCut(child, direction, startMm - kerfMm));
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

function listNodeCuts(
  node: CutNode,
  sheet: LayoutSheet,
  kerfMm: number,
): Cut[] {
  if (node.kind === "split")
    return listSplitCuts(node, node.direction, node.children, kerfMm);
  if (node.kind !== "cluster") return [];
  // An estimate: one cut along each piece side that lies inside the cluster.
  return node.placementIndexes.flatMap((index) => [
    ...listSplitCuts(node, "horizontal", [sheet.placements[index]], kerfMm),
    ...listSplitCuts(node, "vertical", [sheet.placements[index]], kerfMm),
  ]);
}

/** Lists every cut of `sheet`, trim cuts included. */
export function listCuts(sheet: LayoutSheet, kerfMm: number): Cut[] {
  return listNodes(addTrimStages(sheet)).flatMap((node) =>
    listNodeCuts(node, sheet, kerfMm),
  );
}
