"worklet";

import { startStockAnnealing } from "../annealing/stockAnnealing";
import { startValueAnnealing } from "../annealing/valueAnnealing";
import { OBJECTIVE_PHASE_SHARES, STOCK_PHASE_SHARES } from "../parameters";
import { startColumnGeneration } from "../patterns/columnGeneration";
import { fillUnusedSheets } from "../patterns/firstPass";
import {
  startStockRepacking,
  startValueRepacking,
} from "../patterns/repacking";
import { startValueCorrection } from "../patterns/valueCorrection";
import { getElapsedMs } from "./clock";
import { isStockOptimal, type Step, type TaskSearch } from "./context";
import type { SearchRequest } from "./messages";

interface Phase {
  start(search: TaskSearch, deadlineMs: number): Step;
  /** Share of the time that the earlier phases leave. */
  share: number;
}

function listPhases({ goal, workerIndex }: SearchRequest): Phase[] {
  if (goal !== "stock") {
    return [
      { start: startValueRepacking, share: OBJECTIVE_PHASE_SHARES.repacking },
      { start: startValueAnnealing, share: 1 },
    ];
  }
  const shares = STOCK_PHASE_SHARES[workerIndex];
  return [
    { start: startValueCorrection, share: shares.valueCorrection },
    { start: startColumnGeneration, share: shares.columnGeneration },
    { start: startStockRepacking, share: shares.repacking },
    { start: startStockAnnealing, share: 1 },
  ];
}

/** Runs the phases of the request's goal on one task, one after the other. */
export function startSchedule(
  search: TaskSearch,
  request: SearchRequest,
  deadlineMs: number,
): Step {
  const phases = listPhases(request);
  let runStep: Step = () => false;
  let phaseDeadlineMs = 0;
  return () => {
    if (isStockOptimal(search, search.best.score)) return false;
    const elapsedMs = getElapsedMs(search.clock);
    const previousBest = search.best;
    if (elapsedMs < phaseDeadlineMs && runStep()) {
      if (search.best !== previousBest) fillUnusedSheets(search);
      return true;
    }
    const phase = phases.shift();
    if (!phase || elapsedMs >= deadlineMs) return false;
    phaseDeadlineMs = elapsedMs + phase.share * (deadlineMs - elapsedMs);
    runStep = phase.start(search, phaseDeadlineMs);
    return true;
  };
}
