import assert from "node:assert/strict";
import { getFenceEdge, type SheetGuide } from "@/core/layout/sheetGuide";
import type { Rect, Size } from "@/core/model/layout";
import type { Side } from "@/core/model/part";

// A simulated saw with its own integer geometry. It follows only what the
// operator is told: which board to take, its fence edge and the fence setting.

const UNITS_PER_MM = 8000;

type Board = Record<Side, number>;

function convertToUnits(lengthMm: number): number {
  return Math.round(lengthMm * UNITS_PER_MM);
}

function createBoard({ xMm, yMm, widthMm, heightMm }: Rect): Board {
  return {
    left: convertToUnits(xMm),
    top: convertToUnits(yMm),
    right: convertToUnits(xMm + widthMm),
    bottom: convertToUnits(yMm + heightMm),
  };
}

function formatBoard({ left, top, right, bottom }: Board): string {
  return [left, top, right, bottom].map((edge) => edge / UNITS_PER_MM).join();
}

/** Formats `rect` like the `boardKeys` of a replay. */
export function formatBoardKey(rect: Rect): string {
  return formatBoard(createBoard(rect));
}

/** Returns the board at the fence, then the one beyond the blade if any is left. */
function cutBoard(
  board: Board,
  fenceEdge: Side,
  fence: number,
  kerf: number,
): Board[] {
  const [bladeEdge, sign] = (
    {
      left: ["right", 1],
      top: ["bottom", 1],
      right: ["left", -1],
      bottom: ["top", -1],
    } as const
  )[fenceEdge];
  const size = sign * (board[bladeEdge] - board[fenceEdge]);
  assert(fence > 0 && fence < size, `fence ${fence} misses board size ${size}`);
  const bladePosition = board[fenceEdge] + sign * fence;
  const fenceSide = { ...board, [bladeEdge]: bladePosition };
  const outerSide = { ...board, [fenceEdge]: bladePosition + sign * kerf };
  return fence + kerf < size ? [fenceSide, outerSide] : [fenceSide];
}

/** Throws if a step asks for a board that does not exist or misstates what comes off. */
export function replaySteps(guide: SheetGuide, sheet: Size, kerfMm: number) {
  const wholeSheetKey = formatBoardKey({ ...sheet, xMm: 0, yMm: 0 });
  const producerNumbers = new Map([[wholeSheetKey, 0]]);
  let cutLength = 0;

  for (const [index, step] of guide.steps.entries()) {
    const board = createBoard(step.workpiece);
    assert.equal(
      producerNumbers.get(formatBoard(board)),
      guide.producerNumbers.get(step.workpiece) ?? 0,
      `step ${index + 1} takes a board that its source step did not leave`,
    );
    producerNumbers.delete(formatBoard(board));

    const fenceEdge = getFenceEdge(step);
    const outputKeys = cutBoard(
      board,
      fenceEdge,
      convertToUnits(step.fenceMm),
      convertToUnits(kerfMm),
    ).map(formatBoard);
    const statedOutputs = [step.fenceSide, step.outerSide ?? []].flat();
    assert.deepEqual(statedOutputs.map(formatBoardKey), outputKeys);
    for (const key of outputKeys) producerNumbers.set(key, index + 1);

    cutLength +=
      fenceEdge === "left" || fenceEdge === "right"
        ? board.bottom - board.top
        : board.right - board.left;
  }
  return {
    /** The boards that remain, in the order in which they came off. */
    boardKeys: [...producerNumbers.keys()],
    cutLengthM: cutLength / UNITS_PER_MM / 1000,
  };
}
