"worklet";

// Every tuning parameter of the search. Lengths are in ticks. Each was set with
// `npm run bench`; docs/optimizer.md explains the phases that they belong to.

import { TICKS_PER_MM } from "@/core/units/ticks";

const TICKS_PER_MM2 = TICKS_PER_MM * TICKS_PER_MM;

/** One worker for each layout option. */
export const WORKER_COUNT = 3;

/** Stages of a cut tree, not counting the cut that trims a single piece. */
export const MAX_STAGE_COUNT = 4;

/** Sums of stock areas that differ by less than this count as equal. */
export const AREA_TOLERANCE = 0.25 * TICKS_PER_MM2;

/** Work units that Hermes completes in a millisecond on a fast core. */
export const WORK_UNITS_PER_MS = 20_000;

/** Cost of each operation in work units; scanning one entry costs 1. */
export const WORK = {
  createdNode: 20,
  sortedEntry: 20,
};

export const GENERATOR = {
  /** Part types that the generator sees at a time. */
  windowSize: 200,
  /** The window is refilled when it falls below this many types. */
  windowRefillSize: 160,
  /** Columns that enter a strip's knapsack. */
  knapsackColumnCount: 10,
  /** Branch-and-bound nodes for one strip. */
  knapsackNodeLimit: 30,
  /** Relative random bonus on a candidate strip's score. */
  stripNoise: 0.08,
  /** Range of the number of part types tried as the start of each strip. */
  minInitialPartCount: 2,
  maxInitialPartCount: 5,
  /** A part's value is `area * (size / meanSize) ** sizeExponent`. */
  sizeExponent: 0.05,
};

export const REPACKING = {
  minSheetCount: 2,
  maxSheetCount: 6,
  /** Share of a sheet's area added to its free area, so full sheets get a turn. */
  baseWeight: 0.01,
  maxSizeExponent: 0.1,
  valueNoise: 0.05,
};

/** Weights of a sheet's value; see `objective.ts`. */
export const OBJECTIVE_WEIGHTS = {
  waste: { remnantArea: 1, squaredOffcut: 0.15, largestRemnant: 0, cut: 0 },
  cuts: {
    remnantArea: 0.2,
    squaredOffcut: 0.05,
    largestRemnant: 0,
    cut: 50_000 * TICKS_PER_MM2,
  },
  remnant: { remnantArea: 0.1, squaredOffcut: 0.3, largestRemnant: 2, cut: 0 },
};

/** Area that a remnant must exceed to be worth storing. */
export const REMNANT_PENALTY = 40_000 * TICKS_PER_MM2;

/** Area that one unit of cut length costs. */
export const CUT_LENGTH_WEIGHT = 5 * TICKS_PER_MM;

export const REPORTING = {
  /** Interval between two progress reports of a worker. */
  intervalMs: 100,
  /** Further delay for each piece before a worker sends solutions again. */
  delayMsPerPiece: 0.2,
};

export const RUNNER_UPS = {
  /** Solutions to return besides the best one. */
  count: 3,
};
