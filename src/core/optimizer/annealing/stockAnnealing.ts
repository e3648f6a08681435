"worklet";

import { sumBy } from "@/core/collections";
import type { Sheet } from "../model/sheet";
import { createSolution } from "../model/solution";
import { AREA_TOLERANCE, STOCK_ANNEALING, WORK } from "../parameters";
import { countMissingPieces } from "../patterns/demand";
import { drawInteger } from "../random";
import {
  type Step,
  type TaskSearch,
  updateBestSolution,
} from "../search/context";
import { startCooling } from "./cooling";
import { evaluateMove } from "./move";
import { recreateSheets } from "./recreate";
import { ruinSheets } from "./ruin";
import {
  addSpareSheets,
  createStockLimit,
  type StockLimit,
} from "./spareStock";

/** An incomplete solution that is within the limit for a better one. */
interface Attempt {
  limit: StockLimit;
  sheets: Sheet[];
  unplacedPieces: number[];
  /** Cost of leaving a piece out, by part index; grows while it is left out. */
  partWeights: number[];
  weightGrowth: number;
  /** Piece area that the remnants have gained since the attempt began. */
  remnantPieceAreaGain: number;
}

/** Starts from the best solution without its emptiest sheet. */
function createAttempt({ task, best }: TaskSearch): Attempt {
  const limit = createStockLimit(task, best.score);
  const sheets = [...best.sheets];
  const [emptiestSheet] = sheets
    .filter((sheet) => limit.costByType[sheet.typeIndex] > 0)
    .sort((first, second) => first.pieceArea - second.pieceArea);
  if (emptiestSheet) sheets.splice(sheets.indexOf(emptiestSheet), 1);
  const unplacedPieces = [...countMissingPieces(task, sheets)].flatMap(
    ([partIndex, count]) => new Array<number>(count).fill(partIndex),
  );
  const partWeights = task.partTypes.map((partType) => partType.area);
  const hasSizeChoice = limit.costByType.filter((cost) => cost > 0).length > 1;
  return {
    limit,
    sheets,
    unplacedPieces,
    partWeights,
    weightGrowth: hasSizeChoice
      ? STOCK_ANNEALING.mixedStockWeightGrowth
      : STOCK_ANNEALING.weightGrowth,
    remnantPieceAreaGain: 0,
  };
}

/** Makes one move and keeps it if it costs at most `threshold` more. */
function tryMove(
  search: TaskSearch,
  attempt: Attempt,
  threshold: number,
): boolean {
  const { task, random } = search;
  const { sheets, partWeights, weightGrowth } = attempt;
  const move = ruinSheets(search, sheets, STOCK_ANNEALING);
  if (task.sheetTypes.length > 1)
    addSpareSheets(search, sheets, move, attempt.limit);

  const deferredPieces = attempt.unplacedPieces.slice();
  const { retriedPieceCount } = STOCK_ANNEALING;
  const lastStartIndex = Math.max(0, deferredPieces.length - retriedPieceCount);
  const retriedPieces = deferredPieces.splice(
    drawInteger(random, 0, lastStartIndex),
    retriedPieceCount,
  );
  let maxLooseWeight = threshold;
  for (let index = 0; index < retriedPieces.length; index++) {
    const partIndex = retriedPieces[index];
    partWeights[partIndex] += weightGrowth * task.partTypes[partIndex].area;
    maxLooseWeight += partWeights[partIndex];
    move.loosePieces.push(partIndex);
  }

  const looseWeight = recreateSheets(
    search,
    sheets,
    move,
    STOCK_ANNEALING,
    partWeights,
    maxLooseWeight,
  );
  if (looseWeight > maxLooseWeight) return false;
  const outcome = evaluateMove(search, sheets, move);
  if (
    !outcome ||
    attempt.remnantPieceAreaGain + outcome.remnantPieceAreaGain < 0
  )
    return false;
  if (looseWeight > 0 && looseWeight - outcome.valueGain > maxLooseWeight)
    return false;
  attempt.sheets = outcome.sheets;
  attempt.unplacedPieces = deferredPieces.concat(move.loosePieces);
  attempt.remnantPieceAreaGain += outcome.remnantPieceAreaGain;
  return true;
}

/** Fits the pieces on less stock by ruin and recreate, or more of them on all stock. */
export function startStockAnnealing(
  search: TaskSearch,
  deadlineMs: number,
): Step {
  const { task, random, clock } = search;
  const getTemperature = startCooling(search, STOCK_ANNEALING, deadlineMs);
  let attempt = createAttempt(search);
  return () => {
    const temperature = getTemperature();
    const endWorkUnits = clock.workUnits + WORK.step;
    while (clock.workUnits < endWorkUnits) {
      if (!tryMove(search, attempt, -temperature * Math.log(random())))
        continue;
      const { sheets, unplacedPieces } = attempt;
      if (unplacedPieces.length === 0) {
        updateBestSolution(search, createSolution(search, sheets, 0));
        attempt = createAttempt(search);
        break;
      }
      const bestUnplacedArea = search.best.score.unplacedArea;
      if (bestUnplacedArea === 0) continue;
      const unplacedArea = sumBy(
        unplacedPieces,
        (partIndex) => task.partTypes[partIndex].area,
      );
      clock.workUnits += WORK.visitedEntry * unplacedPieces.length;
      if (unplacedArea < bestUnplacedArea - AREA_TOLERANCE)
        updateBestSolution(
          search,
          createSolution(search, sheets, unplacedArea),
        );
    }
    return true;
  };
}
