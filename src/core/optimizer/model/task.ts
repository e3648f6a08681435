// Lengths are in ticks and include one kerf, so the search itself is kerf-free.

export interface PartType {
  /** Extent along x, unless the part is rotated. */
  width: number;
  height: number;
  area: number;
  quantity: number;
  canRotate: boolean;
  /** True when other parts could use up every sheet that this one fits. */
  isScarce: boolean;
}

export interface SheetType {
  /** Usable extent along x: the side minus both trims. */
  width: number;
  height: number;
  /** Area of the untrimmed stock, which is what using the sheet costs. */
  stockArea: number;
  count: number;
  isRemnant: boolean;
  /** Whether first-stage strips lie side by side along x; null allows both. */
  isRootAlongX: boolean | null;
}

/** One material's problem. Every part type fits at least one sheet type. */
export interface Task {
  partTypes: PartType[];
  /** In ascending `stockArea`. */
  sheetTypes: SheetType[];
  pieceCount: number;
  meanPieceArea: number;
  kerf: number;
  minRemnantSide: number;
}
