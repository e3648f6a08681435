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
import { isExpired } from "../search/clock";
import type { SearchContext } from "../search/context";
import type { Demand } from "./demand";
import type { Strip } from "./strip";
import { type StripOptions, selectStrip } from "./stripSelection";
import { type DemandWindow, refreshWindow } from "./window";

interface GeneratorOptions extends StripOptions {
  /** Applies unless the cut mode fixes the direction. */
  isRootAlongX: boolean;
  /** The pattern is left incomplete at this time or on a stop; null for never. */
  deadlineMs: number | null;
}

export interface GeneratedPattern {
  sheet: Sheet;
  /** One entry for each piece. */
  pieces: Demand[];
  /** Sum of the pieces' demand values. */
  value: number;
}

/** Selects a strip across the offcut of `region` or, a stage deeper, along it. */
function selectNextStrip(
  context: SearchContext,
  window: DemandWindow,
  { freeLength, stripWidth, depth, isAlongX }: StripNode,
  isFirstStrip: boolean,
  options: StripOptions,
): Strip | undefined {
  const space = {
    length: stripWidth,
    maxWidth: freeLength,
    depth: depth + 1,
    isAlongX: !isAlongX,
  };
  const straight = selectStrip(context, window, space, options);
  if (!straight || isFirstStrip || depth + 3 > MAX_STAGE_COUNT)
    return straight?.strip;
  const turnedSpace = {
    length: freeLength,
    maxWidth: stripWidth,
    depth: depth + 2,
    isAlongX,
  };
  const turned = selectStrip(context, window, turnedSpace, options);
  return turned && turned.score > straight.score
    ? turned.strip
    : straight.strip;
}

/** Moves the nodes of `strip` into `nodes`, and returns the index of its parent. */
function attachStrip(
  nodes: StripNode[],
  regionIndex: number,
  strip: Strip,
): number {
  const region = nodes[regionIndex];
  const stripRoot = strip.nodes[0];
  const isTurned = stripRoot.isAlongX === region.isAlongX;
  const parentIndex = isTurned
    ? appendNode(nodes, regionIndex, region.freeLength, NO_INDEX, 0)
    : regionIndex;
  const offset = nodes.length;
  for (const node of strip.nodes) {
    node.parentIndex =
      node === stripRoot ? parentIndex : node.parentIndex + offset;
    nodes.push(node);
  }
  nodes[parentIndex].freeLength -= stripRoot.stripWidth;
  return parentIndex;
}

/** Fills one sheet strip by strip. The demands are unchanged on return. */
export function generatePattern(
  context: SearchContext,
  initialWindow: DemandWindow,
  options: GeneratorOptions,
): GeneratedPattern {
  const { task, clock } = context;
  const { typeIndex, deadlineMs } = options;
  const sheetType = task.sheetTypes[typeIndex];
  const nodes = [
    createRoot(sheetType, sheetType.isRootAlongX ?? options.isRootAlongX),
  ];
  const pieces: Demand[] = [];
  let window = initialWindow;
  let regionIndex = 0;
  let value = 0;
  while (deadlineMs === null || !isExpired(clock, deadlineMs)) {
    const strip = selectNextStrip(
      context,
      window,
      nodes[regionIndex],
      pieces.length === 0,
      options,
    );
    if (!strip) break;
    regionIndex = attachStrip(nodes, regionIndex, strip);
    value += strip.value;
    for (const demand of strip.pieces) {
      demand.remaining--;
      pieces.push(demand);
    }
    // A sheet of very small pieces can use up a whole window.
    if (window.hidden.length > 0 && pieces.length > GENERATOR.windowSize / 2)
      window = refreshWindow(window, clock);
  }
  for (const demand of pieces) demand.remaining++;
  return { sheet: createSheet(context, typeIndex, nodes), pieces, value };
}
