"worklet";

import { getMaxFirstStripWidth } from "../model/cutMode";
import { NO_INDEX, type StripNode } from "../model/sheet";
import { GENERATOR, WORK } from "../parameters";
import type { SearchContext } from "../search/context";
import { buildStrip, type Strip } from "./strip";
import type { DemandWindow, Orientation } from "./window";

export interface StripOptions {
  typeIndex: number;
  /** Part types to try as the start of each strip. */
  initialPartCount: number;
  knapsackNodeLimit: number;
  /** Share of its offcuts' objective value that a strip is credited with. */
  offcutCredit: number;
}

/** Free space that the next strip spans in `length`, and where it lies in the tree. */
interface StripSpace {
  length: number;
  maxWidth: number;
  depth: number;
  isAlongX: boolean;
}

interface ScoredStrip {
  strip: Strip;
  score: number;
}

/** Lists the orientations that fit `space` of the parts with the highest priority. */
function listInitialParts(
  { task, clock }: SearchContext,
  { visible }: DemandWindow,
  { length, maxWidth, depth, isAlongX }: StripSpace,
  { typeIndex, initialPartCount }: StripOptions,
): Orientation[] {
  const orientations: Orientation[] = [];
  let partCount = 0;
  let index = 0;
  for (; index < visible.length && partCount < initialPartCount; index++) {
    const demand = visible[index];
    const { width, height, canRotate } = demand.partType;
    if ((width > maxWidth && height > maxWidth) || demand.remaining === 0)
      continue;
    const previousLength = orientations.length;
    for (
      let rotationCount = 0;
      rotationCount <= (canRotate ? 1 : 0);
      rotationCount++
    ) {
      const mainSize = isAlongX === (rotationCount === 0) ? width : height;
      const crossSize = width + height - mainSize;
      if (mainSize > length || crossSize > maxWidth) continue;
      if (
        depth === 1 &&
        crossSize >
          getMaxFirstStripWidth(demand.partType, task.sheetTypes[typeIndex])
      )
        continue;
      orientations.push({ demand, mainSize, crossSize });
    }
    if (orientations.length > previousLength) partCount++;
  }
  clock.workUnits += WORK.scannedColumn * index;
  return orientations;
}

function computeOffcutValue(
  { task, weights }: SearchContext,
  nodes: StripNode[],
): number {
  let value = 0;
  for (let index = 0; index < nodes.length; index++) {
    const { freeLength, stripWidth } = nodes[index];
    if (freeLength > 0) value -= weights.cutCount;
    if (freeLength >= task.minRemnantSide && stripWidth >= task.minRemnantSide)
      value +=
        weights.remnantArea * freeLength * stripWidth - weights.remnantCount;
  }
  return value;
}

/** Builds a strip from each initial part and returns the most valuable by area. */
export function selectStrip(
  context: SearchContext,
  window: DemandWindow,
  space: StripSpace,
  options: StripOptions,
): ScoredStrip | null {
  const { length, maxWidth, depth, isAlongX } = space;
  const { knapsackNodeLimit, offcutCredit } = options;
  const minWidth = (isAlongX ? window.alongY : window.alongX)[0].mainSize;
  if (maxWidth < minWidth) return null;
  let best: ScoredStrip | null = null;
  for (const initialPart of listInitialParts(context, window, space, options)) {
    const stripWidth = initialPart.crossSize;
    const root = {
      parentIndex: NO_INDEX,
      stripWidth,
      freeLength: length,
      partIndex: NO_INDEX,
      depth,
      isAlongX,
    };
    const strip = buildStrip(
      root,
      initialPart,
      window,
      knapsackNodeLimit,
      context.clock,
    );
    const credit =
      offcutCredit > 0
        ? offcutCredit * computeOffcutValue(context, strip.nodes)
        : 0;
    // A strip pays its share of a remainder that its repeats would leave useless.
    const chargedWidth =
      maxWidth % stripWidth < minWidth
        ? maxWidth / Math.floor(maxWidth / stripWidth)
        : stripWidth;
    const noise = 1 + GENERATOR.stripNoise * context.random();
    const score = (noise * (strip.value + credit)) / (chargedWidth * length);
    if (!best || score > best.score) best = { strip, score };
  }
  return best;
}
