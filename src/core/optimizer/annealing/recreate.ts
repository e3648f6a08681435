"worklet";

import type { Sheet } from "../model/sheet";
import {
  type AnnealingParameters,
  RUIN_AND_RECREATE,
  WORK,
} from "../parameters";
import type { SearchContext } from "../search/context";
import { findInsertion, insertPiece } from "./insertion";
import { createDraft, type Move } from "./move";

/** Orders pieces roughly from large to small, by a measure drawn at random. */
function sortPieces(
  { task, random, clock }: SearchContext,
  pieces: number[],
  partWeights: number[],
) {
  const { orderThresholds, orderNoise } = RUIN_AND_RECREATE;
  const draw = random();
  const entries: { partIndex: number; key: number }[] = [];
  for (let index = 0; index < pieces.length; index++) {
    const partIndex = pieces[index];
    const { width, height } = task.partTypes[partIndex];
    let size = partWeights[partIndex];
    if (draw < orderThresholds.width) size = width * width;
    else if (draw < orderThresholds.height) size = height * height;
    else if (draw < orderThresholds.longSide)
      size = Math.max(width, height) ** 2;
    entries.push({ partIndex, key: size * (1 + orderNoise * random()) });
  }
  clock.workUnits += WORK.sortedEntry * pieces.length;
  return entries.sort((first, second) => second.key - first.key);
}

/** Adds a random run of the other sheets, as further insertion targets. */
function addScannedSheets(
  { task, random, clock }: SearchContext,
  sheets: Sheet[],
  { drafts, loosePieces }: Move,
  maxCount: number,
): void {
  let minSide = Infinity;
  for (let index = 0; index < loosePieces.length; index++) {
    const { width, height } = task.partTypes[loosePieces[index]];
    minSide = Math.min(minSide, width, height);
  }
  const ruinedIndexes = drafts.map((draft) => draft.sheetIndex);
  const startIndex = (random() * sheets.length) | 0;
  const count = Math.min(maxCount, sheets.length);
  for (let offset = 0; offset < count; offset++) {
    const index = (startIndex + offset) % sheets.length;
    if (
      sheets[index].maxOffcutWidth >= minSide &&
      !ruinedIndexes.includes(index)
    )
      drafts.push(createDraft(sheets, index));
  }
  clock.workUnits += 2 * count + WORK.visitedEntry * drafts.length;
}

/**
 * Inserts the loose pieces of `move` and leaves in it those that fit nowhere.
 * Returns their weight, or Infinity as soon as it exceeds `maxLooseWeight`.
 */
export function recreateSheets(
  context: SearchContext,
  sheets: Sheet[],
  move: Move,
  parameters: AnnealingParameters,
  partWeights: number[],
  maxLooseWeight: number,
): number {
  if (move.loosePieces.length > parameters.maxLoosePieceCount) return Infinity;
  const { task, weights, random } = context;
  const { stockArea } = task.sheetTypes[task.sheetTypes.length - 1];
  addScannedSheets(context, sheets, move, parameters.scannedSheetCount);
  const remnantPenalty =
    random() < RUIN_AND_RECREATE.remnantPenaltyProbability
      ? RUIN_AND_RECREATE.remnantPenaltyWeight * weights.remnantArea * stockArea
      : 0;
  const entries = sortPieces(context, move.loosePieces, partWeights);
  const loosePieces: number[] = [];
  let looseWeight = 0;
  for (let index = 0; index < entries.length; index++) {
    const { partIndex } = entries[index];
    const hasFailed = looseWeight > 0 && loosePieces.includes(partIndex);
    const insertion = hasFailed
      ? null
      : findInsertion(context, move.drafts, partIndex, remnantPenalty);
    if (insertion) {
      insertPiece(context, insertion, partIndex);
      continue;
    }
    loosePieces.push(partIndex);
    looseWeight += partWeights[partIndex];
    if (looseWeight > maxLooseWeight) return Infinity;
  }
  move.loosePieces = loosePieces;
  return looseWeight;
}
