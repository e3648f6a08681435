"worklet";

import { appendNode, createRoot, NO_INDEX } from "../model/sheet";
import type { PartType } from "../model/task";
import { MAX_STAGE_COUNT, RUIN_AND_RECREATE, WORK } from "../parameters";
import type { SearchContext } from "../search/context";
import { type Draft, getMutableNodes } from "./move";

interface Insertion {
  draft: Draft;
  nodeIndex: number;
  /** Extent of the piece along the node's length. */
  mainSize: number;
  /** Whether the first cut runs along the offcut instead of across it. */
  isRipped: boolean;
}

/** The running state of the search for one piece's position. */
interface InsertionScan {
  partType: PartType;
  /** Weight of the offcut area that an insertion makes non-reusable. */
  remnantPenalty: number;
  best: Insertion | null;
  bestLoss: number;
}

/** Tries the piece in one offcut, in each orientation and with each first cut. */
function scanOffcut(
  { task, random }: SearchContext,
  scan: InsertionScan,
  draft: Draft,
  nodeIndex: number,
): void {
  const { minRemnantSide } = task;
  const { remnantPenalty } = scan;
  const { width, height, area, canRotate } = scan.partType;
  const { freeLength, stripWidth, depth, isAlongX } = draft.nodes[nodeIndex];
  const oldArea = freeLength * stripWidth;
  const wasReusable =
    freeLength >= minRemnantSide && stripWidth >= minRemnantSide;
  const canRip =
    depth + 2 <= MAX_STAGE_COUNT &&
    (draft.nodes.length > 1 ||
      task.sheetTypes[draft.typeIndex].isRootAlongX === null);
  for (
    let rotationCount = canRotate ? 1 : 0;
    rotationCount >= 0;
    rotationCount--
  ) {
    const mainSize = isAlongX === (rotationCount === 0) ? width : height;
    const crossSize = width + height - mainSize;
    const endLength = freeLength - mainSize;
    const sideWidth = stripWidth - crossSize;
    if (endLength < 0 || sideWidth < 0) continue;
    for (
      let ripCount = canRip && endLength > 0 && sideWidth > 0 ? 1 : 0;
      ripCount >= 0;
      ripCount--
    ) {
      const isRipped = ripCount === 1;
      const endWidth = isRipped ? crossSize : stripWidth;
      const sideLength = isRipped ? freeLength : mainSize;
      const endArea = endLength * endWidth;
      const sideArea = sideLength * sideWidth;
      let loss = oldArea * oldArea - endArea * endArea - sideArea * sideArea;
      if (wasReusable) {
        if (endLength < minRemnantSide || endWidth < minRemnantSide)
          loss += remnantPenalty * endArea;
        if (sideLength < minRemnantSide || sideWidth < minRemnantSide)
          loss += remnantPenalty * sideArea;
      } else {
        loss -= remnantPenalty * area;
      }
      if (loss >= scan.bestLoss) continue;
      const isSkipped = random() < RUIN_AND_RECREATE.blinkProbability;
      if (isSkipped && scan.best) continue;
      scan.best = { draft, nodeIndex, mainSize, isRipped };
      if (!isSkipped) scan.bestLoss = loss;
    }
  }
}

/** Finds where a piece lowers the sum of squared offcut areas least. */
export function findInsertion(
  context: SearchContext,
  drafts: Draft[],
  partIndex: number,
  remnantPenalty: number,
): Insertion | null {
  const { minRemnantSide, partTypes } = context.task;
  const partType = partTypes[partIndex];
  const { width, height, area } = partType;
  const shortSide = Math.min(width, height);
  const longSide = width + height - shortSide;
  const scan: InsertionScan = {
    partType,
    remnantPenalty,
    best: null,
    bestLoss: Infinity,
  };
  let workUnits = WORK.insertion + drafts.length;
  for (let draftIndex = 0; draftIndex < drafts.length; draftIndex++) {
    const draft = drafts[draftIndex];
    if (draft.maxOffcutArea < area || draft.maxOffcutWidth < shortSide)
      continue;
    const { nodes } = draft;
    workUnits += nodes.length;
    for (let nodeIndex = nodes.length - 1; nodeIndex >= 0; nodeIndex--) {
      if (nodes[nodeIndex].freeLength < shortSide) continue;
      const { freeLength, stripWidth, depth } = nodes[nodeIndex];
      if (
        stripWidth < shortSide ||
        (freeLength < longSide && stripWidth < longSide)
      )
        continue;
      // The loss is least when the rest of the offcut stays in one piece.
      let minLoss = area * (2 * freeLength * stripWidth - area);
      if (freeLength < minRemnantSide || stripWidth < minRemnantSide)
        minLoss -= remnantPenalty * area;
      if (minLoss >= scan.bestLoss || depth >= MAX_STAGE_COUNT) continue;
      scanOffcut(context, scan, draft, nodeIndex);
      workUnits += WORK.scannedOffcut;
    }
  }
  context.clock.workUnits += workUnits;
  return scan.best;
}

export function insertPiece(
  { task, clock }: SearchContext,
  { draft, nodeIndex, mainSize, isRipped }: Insertion,
  partIndex: number,
): void {
  const nodes = getMutableNodes(draft, clock);
  const { width, height } = task.partTypes[partIndex];
  const crossSize = width + height - mainSize;
  if (!isRipped) {
    appendNode(nodes, nodeIndex, mainSize, partIndex, crossSize);
  } else if (nodes.length === 1) {
    // Turning an empty sheet's first stage saves the stage that a rip takes.
    nodes[0] = createRoot(task.sheetTypes[draft.typeIndex], !nodes[0].isAlongX);
    appendNode(nodes, 0, crossSize, partIndex, mainSize);
  } else {
    const stripIndex = appendNode(
      nodes,
      nodeIndex,
      nodes[nodeIndex].freeLength,
      NO_INDEX,
      0,
    );
    appendNode(nodes, stripIndex, crossSize, partIndex, mainSize);
  }
}
