import type { Layout } from "@/core/model/layout";
import type { CutMode } from "@/core/model/project";
import type { ResolvedPart } from "@/core/model/resolvedPart";
import type {
  SearchReport,
  SearchRequest,
} from "@/core/optimizer/search/messages";
import type { StockSupply } from "./stockSupply";

export interface CalculationInput {
  parts: ResolvedPart[];
  supplies: StockSupply[];
  cutMode: CutMode;
  kerfMm: number;
  minRemnantMm: number;
}

export interface CalculationProgress {
  /** From 0 to 1; never decreases. */
  fraction: number;
  remainingMs: number;
  /** "first-layout" is the state until the first `onProgress` call. */
  phase: "first-layout" | "reducing-sheets" | "refining-options";
  /** Arrangements tried by all workers together. */
  iterationCount: number;
  /** Keeps its identity until a better layout is found. */
  bestLayout: Layout | null;
}

export interface RunningSearch {
  /** Resolves after the last report, and rejects when the search fails. */
  completion: Promise<void>;
  /** Asks the search to send its last report and end. */
  stop(): void;
}

/** A thread that runs one search at a time. */
export interface OptimizerWorker {
  startSearch(
    request: SearchRequest,
    onReport: (report: SearchReport) => void,
  ): RunningSearch;
}
