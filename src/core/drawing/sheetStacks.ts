import { listRemnantsBySheet } from "@/core/layout/cutTree";
import type { LayoutSheet, Rect } from "@/core/model/layout";

/** Each sheet of a stack yields the same remnant under a number of its own. */
export interface StackRemnant extends Rect {
  numbers: number[];
}

/** A run of adjacent identical sheets, shown as one map. */
export interface SheetStack {
  /** The run's first sheet, which `sheetIndex` refers to. */
  sheet: LayoutSheet;
  sheetIndex: number;
  remnants: StackRemnant[];
  sheetCount: number;
}

const RECT_KEYS = ["xMm", "yMm", "widthMm", "heightMm"] as const;
const PLACEMENT_KEYS = [...RECT_KEYS, "partId", "rotated", "scale"] as const;
const STOCK_KEYS = [
  "materialId",
  "kind",
  "stockItemId",
  "widthMm",
  "heightMm",
  "trimMm",
] as const;

function areListsEqual<Item>(
  first: Item[],
  second: Item[],
  keys: readonly (keyof Item)[],
): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) =>
      keys.every((key) => item[key] === second[index][key]),
    )
  );
}

function areSheetsIdentical(first: LayoutSheet, second: LayoutSheet): boolean {
  return (
    STOCK_KEYS.every((key) => first[key] === second[key]) &&
    areListsEqual(first.placements, second.placements, PLACEMENT_KEYS) &&
    areListsEqual(first.offcuts, second.offcuts, RECT_KEYS)
  );
}

export function listSheetStacks(sheets: LayoutSheet[]): SheetStack[] {
  const remnantsBySheet = listRemnantsBySheet(sheets);
  const stacks: SheetStack[] = [];
  for (const [sheetIndex, sheet] of sheets.entries()) {
    const sheetRemnants = remnantsBySheet[sheetIndex];
    const lastStack = stacks.at(-1);
    if (lastStack && areSheetsIdentical(lastStack.sheet, sheet)) {
      lastStack.sheetCount += 1;
      for (const [index, { number }] of sheetRemnants.entries()) {
        lastStack.remnants[index].numbers.push(number);
      }
    } else {
      const remnants = sheetRemnants.map(({ number, ...offcut }) => ({
        ...offcut,
        numbers: [number],
      }));
      stacks.push({ sheet, sheetIndex, remnants, sheetCount: 1 });
    }
  }
  return stacks;
}

/** Formats the stack's 1-based sheet numbers as "4" or "1–3". */
export function formatSheetNumbers({
  sheetIndex,
  sheetCount,
}: SheetStack): string {
  return sheetCount === 1
    ? `${sheetIndex + 1}`
    : `${sheetIndex + 1}–${sheetIndex + sheetCount}`;
}

/** Formats as "Sheet 4" or "Sheets 1–3". */
export function formatStackName(stack: SheetStack): string {
  return `${stack.sheetCount === 1 ? "Sheet" : "Sheets"} ${formatSheetNumbers(stack)}`;
}
