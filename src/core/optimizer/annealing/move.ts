"worklet";

import { satisfiesCutMode } from "../model/cutMode";
import { createSheet } from "../model/objective";
import { NO_INDEX, type Sheet, type StripNode } from "../model/sheet";
import { WORK } from "../parameters";
import type { Clock } from "../search/clock";
import type { SearchContext } from "../search/context";

/** A sheet that a move may change. It shares its nodes until it does. */
export interface Draft {
  /** Position in the current sheets; `NO_INDEX` for a sheet that is not used yet. */
  sheetIndex: number;
  typeIndex: number;
  nodes: StripNode[];
  /** These two are upper bounds once the draft has changed. */
  maxOffcutArea: number;
  maxOffcutWidth: number;
  isChanged: boolean;
}

/** One ruin-and-recreate iteration. Dropping it undoes it. */
export interface Move {
  drafts: Draft[];
  /** The part index of each piece that is on no sheet. */
  loosePieces: number[];
}

interface MoveOutcome {
  sheets: Sheet[];
  valueGain: number;
  /** Change in the area of the pieces that lie on remnants. */
  remnantPieceAreaGain: number;
  /** True when a sheet was emptied or opened. */
  isStockChanged: boolean;
}

export function createDraft(sheets: Sheet[], sheetIndex: number): Draft {
  const { typeIndex, nodes, maxOffcutArea, maxOffcutWidth } =
    sheets[sheetIndex];
  return {
    sheetIndex,
    typeIndex,
    nodes,
    maxOffcutArea,
    maxOffcutWidth,
    isChanged: false,
  };
}

/** Returns the nodes of `draft`, copied on first use so that they may change. */
export function getMutableNodes(draft: Draft, clock: Clock): StripNode[] {
  if (draft.isChanged) return draft.nodes;
  const nodes = draft.nodes.slice();
  for (let index = 0; index < nodes.length; index++) {
    // The fields are listed, since a spread is slow on Hermes.
    const { parentIndex, stripWidth, freeLength, partIndex, depth, isAlongX } =
      nodes[index];
    nodes[index] = {
      parentIndex,
      stripWidth,
      freeLength,
      partIndex,
      depth,
      isAlongX,
    };
  }
  clock.workUnits += WORK.copiedNode * nodes.length;
  draft.nodes = nodes;
  draft.isChanged = true;
  return nodes;
}

/** Returns `oldSheets` with `move` applied, or null if it breaks the cut mode. */
export function evaluateMove(
  context: SearchContext,
  oldSheets: Sheet[],
  { drafts }: Move,
): MoveOutcome | null {
  const { task, clock } = context;
  clock.workUnits += oldSheets.length;
  let sheets = oldSheets.slice();
  let valueGain = 0;
  let remnantPieceAreaGain = 0;
  let isStockChanged = false;
  for (let index = 0; index < drafts.length; index++) {
    const { sheetIndex, typeIndex, nodes, isChanged } = drafts[index];
    if (!isChanged) continue;
    const isEmpty = nodes.length === 1;
    if (!isEmpty && !satisfiesCutMode(task, typeIndex, nodes)) return null;
    const oldSheet = sheetIndex === NO_INDEX ? null : oldSheets[sheetIndex];
    const sheet = createSheet(context, typeIndex, nodes);
    sheets[oldSheet ? sheetIndex : sheets.length] = sheet;
    valueGain += (isEmpty ? 0 : sheet.value) - (oldSheet?.value ?? 0);
    if (task.sheetTypes[typeIndex].isRemnant)
      remnantPieceAreaGain += sheet.pieceArea - (oldSheet?.pieceArea ?? 0);
    if (isEmpty || !oldSheet) isStockChanged = true;
  }
  if (isStockChanged) sheets = sheets.filter((sheet) => sheet.nodes.length > 1);
  return { sheets, valueGain, remnantPieceAreaGain, isStockChanged };
}
