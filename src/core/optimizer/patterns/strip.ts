"worklet";

import { appendNode, NO_INDEX, type StripNode } from "../model/sheet";
import { MAX_STAGE_COUNT, WORK } from "../parameters";
import type { Clock } from "../search/clock";
import type { Demand } from "./demand";
import { listBestColumns, solveKnapsack } from "./knapsack";
import type { DemandWindow, Orientation } from "./window";

/** A filled strip that is not part of a sheet yet. */
export interface Strip {
  /** The strip itself comes first; parent indexes refer to this array. */
  nodes: StripNode[];
  /** One entry for each piece. */
  pieces: Demand[];
  value: number;
}

function appendColumn(
  strip: Strip,
  parentIndex: number,
  { demand, mainSize, crossSize }: Orientation,
  pieceCount: number,
): number {
  const { nodes, pieces } = strip;
  demand.remaining -= pieceCount;
  strip.value += pieceCount * demand.value;
  if (pieceCount === 1) {
    pieces.push(demand);
    return appendNode(
      nodes,
      parentIndex,
      mainSize,
      demand.partIndex,
      crossSize,
    );
  }
  const columnIndex = appendNode(nodes, parentIndex, mainSize, NO_INDEX, 0);
  for (let count = 0; count < pieceCount; count++) {
    pieces.push(demand);
    appendNode(nodes, columnIndex, crossSize, demand.partIndex, mainSize);
  }
  return columnIndex;
}

/** Fills a node's offcut recursively, each time with the most valuable column. */
function fillOffcut(
  strip: Strip,
  nodeIndex: number,
  window: DemandWindow,
  clock: Clock,
): void {
  const node = strip.nodes[nodeIndex];
  if (node.depth >= MAX_STAGE_COUNT) return;
  const orientations = node.isAlongX ? window.alongX : window.alongY;
  const canStack = node.depth + 2 <= MAX_STAGE_COUNT;
  while (node.freeLength > 0) {
    const { freeLength, stripWidth } = node;
    let best: Orientation | null = null;
    let bestPieceCount = 0;
    let bestValue = 0;
    let index = 0;
    for (; index < orientations.length; index++) {
      const orientation = orientations[index];
      if (orientation.mainSize > freeLength) break;
      if (orientation.crossSize > stripWidth) continue;
      const { remaining, value } = orientation.demand;
      let pieceCount = canStack ? (stripWidth / orientation.crossSize) | 0 : 1;
      if (pieceCount > remaining) pieceCount = remaining;
      if (pieceCount * value <= bestValue) continue;
      best = orientation;
      bestPieceCount = pieceCount;
      bestValue = pieceCount * value;
    }
    clock.workUnits += index;
    if (!best) return;
    const columnIndex = appendColumn(strip, nodeIndex, best, bestPieceCount);
    fillOffcut(strip, columnIndex, window, clock);
  }
}

/**
 * Fills the empty node `root`, starting with one piece of `initialPart`. The
 * demands are unchanged on return, so that candidate strips can be compared.
 */
export function buildStrip(
  root: StripNode,
  initialPart: Orientation,
  window: DemandWindow,
  knapsackNodeLimit: number,
  clock: Clock,
): Strip {
  const strip: Strip = { nodes: [root], pieces: [], value: 0 };
  appendColumn(strip, 0, initialPart, 1);

  const columns = listBestColumns(
    root.isAlongX ? window.alongX : window.alongY,
    root.freeLength,
    root.stripWidth,
    root.depth + 2 <= MAX_STAGE_COUNT,
    clock,
  );
  const copyCounts = solveKnapsack(
    columns,
    root.freeLength,
    knapsackNodeLimit,
    clock,
  );
  const openIndexes = [0];
  for (let index = 0; index < copyCounts.length; index++) {
    const { orientation, pieceCount } = columns[index];
    for (let count = 0; count < copyCounts[index]; count++) {
      const columnIndex = appendColumn(strip, 0, orientation, pieceCount);
      if (strip.nodes[columnIndex].freeLength > 0)
        openIndexes.push(columnIndex);
    }
  }
  for (let index = 0; index < openIndexes.length; index++)
    fillOffcut(strip, openIndexes[index], window, clock);

  const { pieces } = strip;
  for (let index = 0; index < pieces.length; index++) pieces[index].remaining++;
  clock.workUnits += WORK.createdNode * strip.nodes.length;
  return strip;
}
