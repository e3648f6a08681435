"worklet";

import { groupBy, sumBy } from "@/core/collections";
import { createEncodedSheet, type EncodedSheet } from "../model/encodedSheet";
import { createSheet, type Valuation } from "../model/objective";
import { convertPatternToNodes, type Pattern } from "../model/pattern";
import { countPieces, type Sheet } from "../model/sheet";
import { createSolution, type Solution } from "../model/solution";
import type { Task } from "../model/task";
import { isStockOptimal, type TaskSearch } from "./context";
import type { PatternStack, TaskResult } from "./messages";

/** Converts between solutions and messages, and arranges each sheet only once. */
export interface ResultCodec {
  encodeSheet(task: Task, sheet: Sheet): EncodedSheet;
  encodeResult(search: TaskSearch, solution: Solution): TaskResult;
  decodeResult(valuation: Valuation, result: TaskResult): Solution;
}

/** The copies of one sheet in a solution. */
interface SheetCopies {
  sheet: Sheet;
  encoded: EncodedSheet;
  count: number;
}

/** Splits sheets of equal hash by type and pieces, in case the hashes collide. */
function splitByContent(entries: SheetCopies[]): SheetCopies[][] {
  if (entries.length === 1) return [entries];
  const groups = groupBy(entries, ({ sheet }) =>
    [sheet.typeIndex, ...[...countPieces([sheet])].sort()].join(),
  );
  return [...groups.values()];
}

/**
 * Gives sheets that look alike the cuts of the best of them. Remnants come
 * first, smallest first, and then new sheets, fullest first.
 */
function stackSheets(
  task: Task,
  sheets: Sheet[],
  encodeSheet: ResultCodec["encodeSheet"],
): PatternStack[] {
  const getStockRank = ({ typeIndex }: Sheet) =>
    task.sheetTypes[typeIndex].isRemnant ? typeIndex : task.sheetTypes.length;
  const entries = [...groupBy(sheets, (sheet) => sheet)].map(
    ([sheet, copies]) => ({
      sheet,
      encoded: encodeSheet(task, sheet),
      count: copies.length,
      stockRank: getStockRank(sheet),
    }),
  );
  entries.sort(
    (first, second) =>
      first.stockRank - second.stockRank ||
      first.sheet.freeArea - second.sheet.freeArea ||
      second.sheet.value - first.sheet.value,
  );
  return [...groupBy(entries, ({ encoded }) => encoded.compactHash).values()]
    .flatMap(splitByContent)
    .map((group) => ({
      ...group[0].encoded,
      count: sumBy(group, (entry) => entry.count),
    }));
}

export function createResultCodec(): ResultCodec {
  const cache = new WeakMap<Sheet, EncodedSheet>();

  function encodeSheet(task: Task, sheet: Sheet): EncodedSheet {
    const encoded = cache.get(sheet) ?? createEncodedSheet(task, sheet);
    cache.set(sheet, encoded);
    return encoded;
  }

  return {
    encodeSheet,
    encodeResult: (search, { sheets, score }) => {
      const stacks = stackSheets(search.task, sheets, encodeSheet);
      return {
        taskIndex: search.taskIndex,
        stacks,
        score,
        hash: sumBy(stacks, (stack) => stack.count * stack.hash),
        compactHash: sumBy(stacks, (stack) => stack.count * stack.compactHash),
        isStockOptimal: isStockOptimal(search, score),
      };
    },
    decodeResult: (valuation, { stacks, score }) => {
      const sheets = stacks.flatMap((stack) => {
        const pattern: Pattern = JSON.parse(stack.patternJson);
        const nodes = convertPatternToNodes(valuation.task, pattern);
        const sheet = createSheet(valuation, pattern.typeIndex, nodes);
        cache.set(sheet, stack);
        return new Array<Sheet>(stack.count).fill(sheet);
      });
      return createSolution(valuation, sheets, score.unplacedArea);
    },
  };
}
