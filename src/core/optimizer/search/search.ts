"worklet";

import { sumBy } from "@/core/collections";
import { computeMinStockArea } from "../model/lowerBound";
import { OBJECTIVE_WEIGHTS } from "../parameters";
import { runFirstPass } from "../patterns/firstPass";
import { createRandom } from "../random";
import { type Clock, createClock, getElapsedMs, isExpired } from "./clock";
import type { Step, TaskSearch } from "./context";
import type { SearchHost, SearchRequest } from "./messages";
import { createReporter, sendResults } from "./reporter";
import { createResultCodec, type ResultCodec } from "./results";
import { findRunnerUps } from "./runnerUps";
import { startSchedule } from "./schedule";

function createTaskSearches(
  request: SearchRequest,
  clock: Clock,
  codec: ResultCodec,
): TaskSearch[] {
  const { goal, initialResults } = request;
  const random = createRandom(request.seed);
  const weights = OBJECTIVE_WEIGHTS[goal === "runner-ups" ? "waste" : goal];
  return request.tasks.map((task, taskIndex) => {
    const context = { task, weights, random, clock };
    const best = initialResults
      ? codec.decodeResult(context, initialResults[taskIndex])
      : runFirstPass(context, request.workerIndex);
    const minStockArea = goal === "stock" ? computeMinStockArea(task) : 0;
    return { task, weights, random, clock, taskIndex, best, minStockArea };
  });
}

/**
 * Tasks share the time in proportion to their pieces. Small ones run first, so
 * that the time they leave unused goes to the large ones.
 */
function startTaskQueue(request: SearchRequest, searches: TaskSearch[]): Step {
  const queue = [...searches].sort(
    (first, second) => first.task.pieceCount - second.task.pieceCount,
  );
  let queuedPieceCount = sumBy(queue, ({ task }) => task.pieceCount);
  let runStep: Step | null = null;
  return () => {
    if (runStep?.()) return true;
    const search = queue.shift();
    if (!search) return false;
    const timeShare = search.task.pieceCount / queuedPieceCount;
    queuedPieceCount -= search.task.pieceCount;
    const elapsedMs = getElapsedMs(search.clock);
    const deadlineMs = elapsedMs + timeShare * (request.timeoutMs - elapsedMs);
    runStep = startSchedule(search, request, deadlineMs);
    return true;
  };
}

/** Returns a step function; call it until it returns false. */
export function startSearch(request: SearchRequest, host: SearchHost): Step {
  const clock = createClock(host);
  const codec = createResultCodec();
  const searches = createTaskSearches(request, clock, codec);
  if (request.goal === "runner-ups") {
    sendResults(clock, findRunnerUps(searches, codec, request.timeoutMs));
    return () => false;
  }
  const reportProgress = createReporter(clock, searches, codec);
  const runStep = startTaskQueue(request, searches);
  reportProgress(false);
  return () => {
    const isRunning = !isExpired(clock, request.timeoutMs) && runStep();
    reportProgress(!isRunning);
    return isRunning;
  };
}

/** Runs a whole search on the calling thread. */
export function runSearch(request: SearchRequest, host: SearchHost): void {
  const runStep = startSearch(request, host);
  let isRunning = true;
  while (isRunning) isRunning = runStep();
}
