import { convertMmToTicks, roundToTick } from "@/core/units/ticks";
import { MM_PER_INCH } from "@/core/units/unit";
import type { EdgeBandType } from "./catalog";
import type { Size } from "./layout";
import type { Edge, Part, PartInput } from "./part";

export type PartBands = Record<Edge, EdgeBandType | null>;

interface BandedSize extends Size {
  bands: PartBands;
  deductBandThickness: boolean;
}

/** A part joined with its band types and its project's deduction setting. */
export interface ResolvedPart extends Part, BandedSize {
  /** 1-based position in the parts list; identifies the part on maps. */
  number: number;
}

export type PartsById = ReadonlyMap<string, ResolvedPart>;

export function resolveBands(
  part: PartInput,
  edgeBandTypes: EdgeBandType[],
): PartBands {
  const findBand = (id: string | null) =>
    edgeBandTypes.find((band) => band.id === id) ?? null;
  return {
    top: findBand(part.edgeTop),
    right: findBand(part.edgeRight),
    bottom: findBand(part.edgeBottom),
    left: findBand(part.edgeLeft),
    perimeter: findBand(part.edgePerimeter),
  };
}

/** `parts` must be in list order. */
export function resolveParts(
  parts: Part[],
  edgeBandTypes: EdgeBandType[],
  deductBandThickness: boolean,
): ResolvedPart[] {
  return parts.map((part, index) => ({
    ...part,
    number: index + 1,
    bands: resolveBands(part, edgeBandTypes),
    deductBandThickness,
  }));
}

/** The finest fence setting: 1/64 in for a size in inches, otherwise 0.1 mm. */
function getSawStepMm({ widthMm, heightMm }: Size): number {
  const inchStepMm = MM_PER_INCH / 64;
  const isInchSize = [widthMm, heightMm].every(
    (sideMm) => convertMmToTicks(sideMm) % convertMmToTicks(inchStepMm) === 0,
  );
  return isInchSize ? inchStepMm : 0.1;
}

/** Applies a placement's `scale`, rounding to a size that can be set on a saw. */
export function computeFinishedSize(part: Size, scale = 1): Size {
  if (scale === 1) return { widthMm: part.widthMm, heightMm: part.heightMm };
  const stepMm = getSawStepMm(part);
  const scaleSide = (sideMm: number) =>
    roundToTick(Math.round((sideMm * scale) / stepMm) * stepMm);
  return {
    widthMm: scaleSide(part.widthMm),
    heightMm: scaleSide(part.heightMm),
  };
}

/** Returns the thickness that the band on `edge` takes off the cut size. */
export function getBandDeductionMm(part: BandedSize, edge: Edge): number {
  if (!part.deductBandThickness) return 0;
  return (part.bands.perimeter ?? part.bands[edge])?.thicknessMm ?? 0;
}

export function computeCutSize(part: BandedSize, scale = 1): Size {
  const { widthMm, heightMm } = computeFinishedSize(part, scale);
  return {
    widthMm: roundToTick(
      widthMm -
        getBandDeductionMm(part, "left") -
        getBandDeductionMm(part, "right"),
    ),
    heightMm: roundToTick(
      heightMm -
        getBandDeductionMm(part, "top") -
        getBandDeductionMm(part, "bottom"),
    ),
  };
}
