"worklet";

import { groupBy } from "@/core/collections";
import type { Sheet } from "../model/sheet";
import { createSolution } from "../model/solution";
import { VALUE_ANNEALING, WORK } from "../parameters";
import { drawInteger } from "../random";
import {
  type SearchContext,
  type Step,
  type TaskSearch,
  updateBestSolution,
} from "../search/context";
import { startCooling } from "./cooling";
import { mergeOffcuts } from "./merging";
import { createDraft, evaluateMove, getMutableNodes } from "./move";
import { recreateSheets } from "./recreate";
import { ruinSheets } from "./ruin";

/** Sheets that exchange pieces. Each stands for `copyCount` identical sheets. */
interface Group {
  copyCount: number;
  sheets: Sheet[];
  bestSheets: Sheet[];
  /** Value of `bestSheets` minus value of `sheets`. */
  valueDeficit: number;
}

/** Rearranges a few pieces of `sheets`. Null when they do not all fit back. */
export function rearrangeSheets(
  context: SearchContext,
  sheets: Sheet[],
  partAreas: number[],
) {
  const move = ruinSheets(context, sheets, VALUE_ANNEALING);
  if (recreateSheets(context, sheets, move, VALUE_ANNEALING, partAreas, 0) > 0)
    return null;
  const outcome = evaluateMove(context, sheets, move);
  return outcome && outcome.remnantPieceAreaGain >= 0 ? outcome : null;
}

function mergeRandomOffcuts(context: SearchContext, sheets: Sheet[]) {
  const { random, clock } = context;
  const draft = createDraft(sheets, drawInteger(random, 0, sheets.length - 1));
  const nodes = getMutableNodes(draft, clock);
  mergeOffcuts(nodes, drawInteger(random, 0, nodes.length - 1));
  return evaluateMove(context, sheets, { drafts: [draft], loosePieces: [] });
}

function createGroup(copyCount: number, sheets: Sheet[]): Group {
  return { copyCount, sheets, bestSheets: sheets, valueDeficit: 0 };
}

/** Stacks stay whole when only stacks of equal height exchange pieces. */
function groupStacksByHeight(sheets: Sheet[]): Group[] {
  const stacks = [...groupBy(sheets, (sheet) => sheet).values()];
  return [...groupBy(stacks, (stack) => stack.length)].map(
    ([copyCount, equalStacks]) =>
      createGroup(
        copyCount,
        equalStacks.map(([sheet]) => sheet),
      ),
  );
}

/** Raises the objective's value by ruin and recreate, on the same stock. */
export function startValueAnnealing(
  search: TaskSearch,
  deadlineMs: number,
): Step {
  const { task, weights, random, clock, best } = search;
  const partAreas = task.partTypes.map((partType) => partType.area);
  const getTemperature = startCooling(search, VALUE_ANNEALING, deadlineMs);
  const groups =
    weights.patternCount > 0
      ? groupStacksByHeight(best.sheets)
      : [createGroup(1, best.sheets)];
  const groupBySheet = groups.flatMap((group) => group.sheets.map(() => group));

  return () => {
    const temperature = getTemperature();
    const endWorkUnits = clock.workUnits + WORK.step;
    let isImproved = false;
    while (clock.workUnits < endWorkUnits) {
      const group = groupBySheet[(random() * groupBySheet.length) | 0];
      const outcome =
        random() < VALUE_ANNEALING.mergingProbability
          ? mergeRandomOffcuts(search, group.sheets)
          : rearrangeSheets(search, group.sheets, partAreas);
      if (!outcome) continue;
      const improvesStock =
        outcome.isStockChanged || outcome.remnantPieceAreaGain > 0;
      if (
        !improvesStock &&
        outcome.valueGain < temperature * Math.log(random())
      )
        continue;
      group.sheets = outcome.sheets;
      group.valueDeficit -= outcome.valueGain;
      if (!improvesStock && group.valueDeficit >= 0) continue;
      group.bestSheets = outcome.sheets;
      group.valueDeficit = 0;
      isImproved = true;
    }
    if (isImproved) {
      const sheets = groups.flatMap(({ bestSheets, copyCount }) =>
        new Array<Sheet[]>(copyCount).fill(bestSheets).flat(),
      );
      updateBestSolution(
        search,
        createSolution(search, sheets, best.score.unplacedArea),
      );
    }
    return true;
  };
}
