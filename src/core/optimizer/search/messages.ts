import type { EncodedSheet, LayoutHashes } from "../model/encodedSheet";
import type { Score } from "../model/solution";
import type { Task } from "../model/task";

// Requests and reports are plain JSON, since they cross threads.

export type Objective = "waste" | "cuts" | "remnant";

export type Goal = "stock" | Objective | "runner-ups";

/** Identical sheets, which a shop can cut as one stack. */
export interface PatternStack extends EncodedSheet {
  count: number;
}

export interface TaskResult extends LayoutHashes {
  taskIndex: number;
  stacks: PatternStack[];
  score: Score;
  /** True when no solution can use less stock. */
  isStockOptimal: boolean;
}

export interface SearchRequest {
  tasks: Task[];
  /** One for each task, or null to start from a first pass. */
  initialResults: TaskResult[] | null;
  goal: Goal;
  /** Selects the part order and the first-cut direction of the first pass. */
  workerIndex: number;
  seed: number;
  timeoutMs: number;
}

export interface SearchReport {
  elapsedMs: number;
  /** Iterations since the previous report. */
  iterationCount: number;
  /** Solutions found since the previous report. The first covers every task. */
  results: TaskResult[];
}

/** What a search needs from the thread that runs it. */
export interface SearchHost {
  workUnitsPerMs: number;
  getTimeMs(): number;
  isStopRequested(): boolean;
  sendReport(report: SearchReport): void;
}
