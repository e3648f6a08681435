"worklet";

// Every tuning parameter of the search, set with `npm run bench`. Lengths are
// in ticks. docs/optimizer.md explains the phases that they belong to.

import { TICKS_PER_MM } from "@/core/units/ticks";

const TICKS_PER_MM2 = TICKS_PER_MM * TICKS_PER_MM;

/** One worker for each layout option. */
export const WORKER_COUNT = 3;

/** Stages of a cut tree, not counting the cut that trims a single piece. */
export const MAX_STAGE_COUNT = 4;

/** Sums of areas that differ by less than this count as equal. */
export const AREA_TOLERANCE = 0.25 * TICKS_PER_MM2;

/** Layouts are the same if they differ by less than this share of a mean side. */
export const HASH_RESOLUTION = 0.125;

export const TIME_BUDGET = {
  /** Search time by piece count; linear between these points. */
  curve: [
    { pieceCount: 0, searchMs: 50 },
    { pieceCount: 20, searchMs: 750 },
    { pieceCount: 40, searchMs: 2500 },
    { pieceCount: 100, searchMs: 3700 },
    { pieceCount: 150, searchMs: 10_000 },
  ],
  /** Time kept back from the timeout to turn results into layouts. */
  reserveMs: 50,
  reserveMsPerPiece: 0.08,
  reserveMsPerSheet: 0.12,
  /** Share of the search time that minimizes stock. */
  stockShare: 0.55,
  /** The same share when a material has several sheet types. */
  mixedStockShare: 0.8,
  runnerUpMs: 40,
};

/** Work units that Hermes completes in a millisecond on a fast core. */
export const WORK_UNITS_PER_MS = 22_000;

/** Cost of each operation in work units; skipping an entry in a scan costs 1. */
export const WORK = {
  scannedColumn: 3,
  visitedEntry: 6,
  copiedNode: 10,
  knapsackNode: 12,
  createdNode: 20,
  sortedEntry: 20,
  scannedOffcut: 25,
  insertion: 60,
  windowEntry: 100,
  move: 200,
  /** Annealing work between two reads of the clock and the stop flag. */
  step: 40_000,
};

/**
 * The share of the remaining time that each phase takes, one row a worker.
 * Annealing takes the rest. No single mix is best for every kind of job.
 */
export const STOCK_PHASE_SHARES = [
  { valueCorrection: 0.05, columnGeneration: 0.8, repacking: 0.7 },
  { valueCorrection: 0.1, columnGeneration: 0.6, repacking: 0.3 },
  { valueCorrection: 0.05, columnGeneration: 0, repacking: 0.1 },
];

export const OBJECTIVE_PHASE_SHARES = { repacking: 0.5 };

/** `ObjectiveWeights` explains the terms. */
export const OBJECTIVE_WEIGHTS = {
  stock: {
    remnantArea: 0,
    remnantCount: 0,
    squaredOffcut: 1,
    largestRemnant: 0,
    cutLength: 0,
    cutCount: 0,
    nodeCount: 0,
    patternCount: 0,
  },
  waste: {
    remnantArea: 1,
    remnantCount: 44_000 * TICKS_PER_MM2,
    squaredOffcut: 0.05,
    largestRemnant: 0,
    cutLength: 5 * TICKS_PER_MM,
    cutCount: 0,
    nodeCount: 300 * TICKS_PER_MM2,
    patternCount: 0,
  },
  cuts: {
    remnantArea: 0.1,
    remnantCount: 4000 * TICKS_PER_MM2,
    squaredOffcut: 0.05,
    largestRemnant: 0,
    cutLength: 2 * TICKS_PER_MM,
    cutCount: 25_000 * TICKS_PER_MM2,
    nodeCount: 300 * TICKS_PER_MM2,
    patternCount: 50_000 * TICKS_PER_MM2,
  },
  remnant: {
    remnantArea: 0.1,
    remnantCount: 4000 * TICKS_PER_MM2,
    squaredOffcut: 0.3,
    largestRemnant: 1,
    cutLength: 2 * TICKS_PER_MM,
    cutCount: 1000 * TICKS_PER_MM2,
    nodeCount: 300 * TICKS_PER_MM2,
    patternCount: 0,
  },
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
  /** Largest relative random bonus on a candidate strip's score. */
  stripNoise: 0.08,
  /** Range of the number of part types tried as the start of each strip. */
  minInitialPartCount: 2,
  maxInitialPartCount: 5,
  /** A part's value is `area * (area / meanPieceArea) ** sizeExponent`. */
  sizeExponent: 0.05,
  /** Multiplies the value of a part whose sheets could run out. */
  scarcityFactor: 3,
  /** A first pass that takes longer tries only the largest usable sheet. */
  firstPassMs: 300,
};

export const VALUE_CORRECTION = {
  /** A piece's factor is `1 / fill` of its sheet, with at least this fill. */
  minFill: 0.8,
  unplacedFactor: 2,
  /** Damps the factor's effect on the value. */
  exponent: 0.35,
  /** Pulls values back to their initial ones. */
  decayExponent: 0.05,
  noise: 0.02,
};

export const COLUMN_GENERATION = {
  /** The phase runs only on tasks within these three limits. */
  maxTypeCount: 60,
  minMeanQuantity: 5,
  minSheetCount: 6,
  /** Cost, in sheets, of a piece that no pattern covers. */
  artificialCost: 2,
  /** Value of a whole sheet's area on top of the duals, which fills gaps. */
  areaValue: 0.001,
  maxInitialPartCount: 8,
  orderNoise: 0.5,
  /** Useless patterns in a row that end a dive's first and later relaxations. */
  firstFailureLimit: 80,
  laterFailureLimit: 25,
  /** Largest random amount added to a pattern's amount before rounding down. */
  roundingNoise: 0.4,
};

export const REPACKING = {
  /** Range of the number of released sheets. */
  minSheetCount: 2,
  maxSheetCount: 6,
  /** Share of its area added to a sheet's weight, so full sheets are drawn too. */
  baseWeight: 0.01,
  maxSizeExponent: 0.1,
  valueNoise: 0.05,
  /** Chance of drawing sheets by their waste instead of their free area. */
  wasteRankingProbability: 0.3,
};

export const RUIN_AND_RECREATE = {
  /** Chance of ruining whichever of two sheets has the larger offcut. */
  tournamentProbability: 0.25,
  /** Chance of removing the drawn node's parent instead of the node. */
  parentProbability: 0.2,
  /** Cumulative chances of each piece order; the rest order by weight. */
  orderThresholds: { width: 0.1, height: 0.2, longSide: 0.4 },
  orderNoise: 1,
  /** Chance of skipping a better insertion. */
  blinkProbability: 0.05,
  /** Chance that a move's insertions keep offcuts reusable, and how strongly. */
  remnantPenaltyProbability: 0.85,
  remnantPenaltyWeight: 2,
};

export interface AnnealingParameters {
  /** Range of the number of nodes that one move removes. */
  minRemovalCount: number;
  maxRemovalCount: number;
  /** Chance that the next removal stays on the same sheet. */
  sameSheetProbability: number;
  /** Chance of narrowing the ruined sheets' strips to their content. */
  tighteningProbability: number;
  /** Sheets tried for the removed pieces besides the ruined ones. */
  scannedSheetCount: number;
  /** A move that frees more pieces is dropped: it is slow and rarely kept. */
  maxLoosePieceCount: number;
  /** As shares of the mean piece area. */
  startTemperature: number;
  endTemperature: number;
}

export const STOCK_ANNEALING = {
  minRemovalCount: 2,
  maxRemovalCount: 5,
  sameSheetProbability: 0.5,
  tighteningProbability: 0.2,
  scannedSheetCount: 30,
  maxLoosePieceCount: 150,
  startTemperature: 0.008,
  endTemperature: 0.002,
  /** Share of its area that a piece's weight gains in each move it is left out. */
  weightGrowth: 0.00004,
  mixedStockWeightGrowth: 0.004,
  /** Unplaced pieces that one move tries to insert. */
  retriedPieceCount: 20,
  /** Unused sheets that one move may open. */
  spareSheetCount: 3,
};

export const VALUE_ANNEALING = {
  minRemovalCount: 2,
  maxRemovalCount: 4,
  sameSheetProbability: 0.6,
  tighteningProbability: 0.25,
  scannedSheetCount: 16,
  maxLoosePieceCount: 40,
  startTemperature: 0.02,
  endTemperature: 0.003,
  /** Chance that a move merges offcuts instead of moving pieces. */
  mergingProbability: 0.1,
};

export const RUNNER_UPS = {
  /** Different solutions to find; some may repeat an existing option. */
  solutionCount: 5,
  /** Limits on the moves tried for one task: in all, and times its pieces. */
  maxMoveCount: 1200,
  maxMovePieceProduct: 400_000,
  /** Tasks tried before a calculation settles for fewer options. */
  maxTaskCount: 10,
};

export const REPORTING = {
  /** Shortest interval between two progress reports. */
  intervalMs: 100,
  /** Time for the last report after a stop; otherwise the previous one stands. */
  stopTimeoutMs: 50,
  /** Delay for each piece sent before a worker sends solutions again. */
  resultDelayMsPerPiece: 0.1,
  /** Delay for each piece before the JS thread rebuilds the best layout. */
  layoutDelayMsPerPiece: 0.3,
};
