"worklet";

import { createSheet } from "../model/objective";
import {
  appendNode,
  createRoot,
  NO_INDEX,
  type Sheet,
  type StripNode,
} from "../model/sheet";
import { GENERATOR, MAX_STAGE_COUNT } from "../parameters";
import type { SearchContext } from "../search/context";
import { type Demand, type DemandWindow, refreshWindow } from "./demand";
import { buildStrip, type Strip } from "./strip";

export interface GeneratorOptions {
  typeIndex: number;
  /** Applies unless the cut mode fixes the direction. */
  isRootAlongX: boolean;
  initialPartCount: number;
  knapsackNodeLimit: number;
}

export interface GeneratedPattern {
  sheet: Sheet;
  /** One entry for each piece. */
  pieces: Demand[];
  /** Sum of the pieces' demand values. */
  value: number;
}

/** Returns the best strip for the offcut of `region`, or null if nothing fits. */
function selectStrip(
  { random, clock }: SearchContext,
  window: DemandWindow,
  region: StripNode,
  canTurn: boolean,
  options: GeneratorOptions,
): Strip | null {
  let bestStrip: Strip | null = null;
  let bestScore = 0;
  for (let turnCount = 0; turnCount <= (canTurn ? 1 : 0); turnCount++) {
    const isTurned = turnCount === 1;
    const isAlongX = region.isAlongX === isTurned;
    const length = isTurned ? region.freeLength : region.stripWidth;
    const maxWidth = isTurned ? region.stripWidth : region.freeLength;
    const minWidth = (isAlongX ? window.alongY : window.alongX)[0].mainSize;
    let initialPartCount = 0;
    for (const demand of window.visible) {
      clock.workUnits += 4;
      if (demand.remaining === 0) continue;
      const { width, height, canRotate } = demand.partType;
      let fits = false;
      for (let rotation = 0; rotation <= (canRotate ? 1 : 0); rotation++) {
        const mainSize = isAlongX === (rotation === 0) ? width : height;
        const crossSize = width + height - mainSize;
        if (mainSize > length || crossSize > maxWidth) continue;
        fits = true;
        const root = {
          parentIndex: NO_INDEX,
          stripWidth: crossSize,
          freeLength: length,
          partIndex: NO_INDEX,
          depth: region.depth + 1 + turnCount,
          isAlongX,
        };
        const strip = buildStrip(
          root,
          { demand, mainSize, crossSize },
          window,
          options.knapsackNodeLimit,
          clock,
        );
        const remainder = maxWidth % crossSize;
        const chargedWidth =
          remainder < minWidth
            ? maxWidth / Math.floor(maxWidth / crossSize)
            : crossSize;
        const score =
          (strip.value / (chargedWidth * length)) *
          (1 + GENERATOR.stripNoise * random());
        if (score <= bestScore) continue;
        bestStrip = strip;
        bestScore = score;
      }
      if (fits && ++initialPartCount === options.initialPartCount) break;
    }
  }
  return bestStrip;
}

/** Fills one sheet strip by strip. The demands are unchanged on return. */
export function generatePattern(
  context: SearchContext,
  initialWindow: DemandWindow,
  options: GeneratorOptions,
): GeneratedPattern {
  const { task, weights, clock } = context;
  const sheetType = task.sheetTypes[options.typeIndex];
  const nodes = [
    createRoot(sheetType, sheetType.isRootAlongX ?? options.isRootAlongX),
  ];
  const pieces: Demand[] = [];
  let window = initialWindow;
  let regionIndex = 0;
  let value = 0;
  while (true) {
    const region = nodes[regionIndex];
    const canTurn = pieces.length > 0 && region.depth + 3 <= MAX_STAGE_COUNT;
    const strip = selectStrip(context, window, region, canTurn, options);
    if (!strip) break;
    const stripRoot = strip.nodes[0];
    if (stripRoot.isAlongX === region.isAlongX)
      regionIndex = appendNode(
        nodes,
        regionIndex,
        region.freeLength,
        NO_INDEX,
        0,
      );
    const offset = nodes.length;
    for (const node of strip.nodes) {
      node.parentIndex += offset;
      nodes.push(node);
    }
    stripRoot.parentIndex = regionIndex;
    nodes[regionIndex].freeLength -= stripRoot.stripWidth;
    for (const demand of strip.pieces) {
      demand.remaining--;
      pieces.push(demand);
    }
    value += strip.value;
    if (
      window.hidden.length > 0 &&
      pieces.length > GENERATOR.windowRefillSize / 2
    )
      window = refreshWindow(window, clock);
  }
  for (const demand of pieces) demand.remaining++;
  return {
    sheet: createSheet(task, weights, options.typeIndex, nodes),
    pieces,
    value,
  };
}
