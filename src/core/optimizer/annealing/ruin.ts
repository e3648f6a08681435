"worklet";

import type { Sheet } from "../model/sheet";
import {
  type AnnealingParameters,
  RUIN_AND_RECREATE,
  WORK,
} from "../parameters";
import { drawInteger, type Random } from "../random";
import type { SearchContext } from "../search/context";
import { createDraft, type Draft, getMutableNodes, type Move } from "./move";
import { removeNode } from "./removal";
import { tightenStrips } from "./tightening";

/** Draws a sheet; a tournament favours one with a large offcut. */
function drawSheetIndex(random: Random, sheets: Sheet[]): number {
  const index = (random() * sheets.length) | 0;
  if (random() >= RUIN_AND_RECREATE.tournamentProbability) return index;
  const otherIndex = (random() * sheets.length) | 0;
  return sheets[otherIndex].maxOffcutArea > sheets[index].maxOffcutArea
    ? otherIndex
    : index;
}

function getRuinedDraft(
  drafts: Draft[],
  sheets: Sheet[],
  sheetIndex: number,
): Draft {
  for (let index = 0; index < drafts.length; index++) {
    if (drafts[index].sheetIndex === sheetIndex) return drafts[index];
  }
  const draft = createDraft(sheets, sheetIndex);
  draft.maxOffcutArea = Infinity;
  draft.maxOffcutWidth = Infinity;
  drafts.push(draft);
  return draft;
}

/** Starts a move by removing a few random nodes from copies of `sheets`. */
export function ruinSheets(
  { random, clock }: SearchContext,
  sheets: Sheet[],
  parameters: AnnealingParameters,
): Move {
  const drafts: Draft[] = [];
  const loosePieces: number[] = [];
  const removalCount = drawInteger(
    random,
    parameters.minRemovalCount,
    parameters.maxRemovalCount,
  );
  let draft: Draft | undefined;
  for (let count = 0; count < removalCount && sheets.length > 0; count++) {
    if (!draft || random() >= parameters.sameSheetProbability)
      draft = getRuinedDraft(drafts, sheets, drawSheetIndex(random, sheets));
    const nodes = getMutableNodes(draft, clock);
    const nodeIndex = (random() * nodes.length) | 0;
    const { depth, parentIndex } = nodes[nodeIndex];
    const takesParent =
      depth > 1 && random() < RUIN_AND_RECREATE.parentProbability;
    removeNode(nodes, takesParent ? parentIndex : nodeIndex, loosePieces);
  }
  if (random() < parameters.tighteningProbability) {
    for (const { nodes } of drafts) {
      tightenStrips(nodes);
      clock.workUnits += WORK.visitedEntry * nodes.length;
    }
  }
  clock.workUnits += WORK.move;
  clock.iterationCount++;
  return { drafts, loosePieces };
}
