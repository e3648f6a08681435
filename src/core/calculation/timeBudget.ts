import { sumBy } from "@/core/collections";
import type { Task } from "@/core/optimizer/model/task";
import { TIME_BUDGET } from "@/core/optimizer/parameters";

/** Times from the start of a calculation. */
export interface TimeBudget {
  stockDeadlineMs: number;
  searchDeadlineMs: number;
  /** Real time at which searching ends, however little work has been done. */
  hardDeadlineMs: number;
}

/** Interpolates the curve, whose last segment continues without end. */
function computeSearchMs(pieceCount: number): number {
  const { curve } = TIME_BUDGET;
  let index = 1;
  while (index < curve.length - 1 && curve[index].pieceCount < pieceCount)
    index++;
  const [start, end] = [curve[index - 1], curve[index]];
  const msPerPiece =
    (end.searchMs - start.searchMs) / (end.pieceCount - start.pieceCount);
  return start.searchMs + msPerPiece * (pieceCount - start.pieceCount);
}

function computeReserveMs(tasks: Task[]): number {
  const { reserveMs, reserveMsPerPiece, reserveMsPerSheet } = TIME_BUDGET;
  const taskReserveMs = sumBy(
    tasks,
    ({ pieceCount, meanPieceArea, sheetTypes }) => {
      const maxSheetArea = sheetTypes[sheetTypes.length - 1].stockArea;
      const minSheetCount = Math.ceil(
        (pieceCount * meanPieceArea) / maxSheetArea,
      );
      return reserveMsPerPiece * pieceCount + reserveMsPerSheet * minSheetCount;
    },
  );
  return reserveMs + taskReserveMs;
}

/** Scales the time with the job, so that a small one returns at once. */
export function computeTimeBudget(
  tasks: Task[],
  timeoutMs: number,
): TimeBudget {
  const { stockShare, mixedStockShare } = TIME_BUDGET;
  const pieceCount = sumBy(tasks, (task) => task.pieceCount);
  const hardDeadlineMs = Math.max(1, timeoutMs - computeReserveMs(tasks));
  const searchDeadlineMs = Math.min(
    hardDeadlineMs,
    computeSearchMs(pieceCount),
  );
  const hasMixedStock = tasks.some((task) => task.sheetTypes.length > 1);
  const stockDeadlineMs =
    searchDeadlineMs * (hasMixedStock ? mixedStockShare : stockShare);
  return { stockDeadlineMs, searchDeadlineMs, hardDeadlineMs };
}
