import type { Edge, Groove, PartInput } from "@/core/model/part";
import type { Unit } from "@/core/units/unit";

/** The unit of the lengths that name none. */
export type ListUnit = Unit | "cm";

/** The side that runs along the grain; a "free" part may be rotated. */
export type Grain = "height" | "width" | "free";

export type BandNames = Partial<Record<Edge, string>>;

/** The text of a part's values, before any of it is parsed. */
export interface PartCells {
  width: string;
  height: string;
  quantity: string;
  name: string;
  thickness?: string;
  shape?: string;
  /** True if only its position makes `quantity` the quantity, as in "600×400×18". */
  isQuantityPositional?: boolean;
}

/** The values that only a table with a header can give. */
export interface PartAttributes {
  materialName?: string;
  grain?: Grain;
  bandNames?: BandNames;
  grooves?: Groove[];
}

export interface PartValues
  extends Pick<
      PartInput,
      "widthMm" | "heightMm" | "quantity" | "name" | "shape"
    >,
    Pick<PartCells, "isQuantityPositional">,
    PartAttributes {
  thicknessMm?: number;
}

/** Line numbers are 1-based and count blank lines. */
export interface ParsedPart extends PartValues {
  lineNumber: number;
}

export interface LineMessage {
  lineNumber: number;
  message: string;
}

/** A line that sets how the lines below it are read. */
interface HeaderLine extends LineMessage {
  /**
   * "units" is a row such as ";cm;cm;pcs", which extends the titles above it.
   * "note" is a line such as "Sizes in cm", which holds up to the next note.
   */
  scope: "titles" | "units" | "note";
}

export interface ParsedPartList {
  parts: ParsedPart[];
  errors: LineMessage[];
  headers: HeaderLine[];
  /** Lines that are not meant as parts, each with the reason. */
  skippedLines: LineMessage[];
}

export type LineResult<Value> =
  { success: true; value: Value } | { success: false; message: string };
