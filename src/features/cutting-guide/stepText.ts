import { getRequired } from "@/core/collections";
import { formatRemnantNumbers } from "@/core/drawing/labelForms";
import type { CutStep, Workpiece } from "@/core/layout/cutSteps";
import { findTrimmedEdge } from "@/core/layout/sheetGuide";
import { formatPartName } from "@/core/model/displayNames";
import type { Placement, Size } from "@/core/model/layout";
import { computeCutSize, type ResolvedPart } from "@/core/model/resolvedPart";
import { formatNumber } from "@/core/units/formatNumber";
import type { StackGuide } from "./cuttingGuide";

export type WorkpieceDescription = { name: string; size: Size } & (
  | { kind: "part"; part: ResolvedPart }
  | { kind: "unfinished" | "remnant" | "waste" }
);

interface StepDescription {
  /** Summarizes the step in a list. */
  title: string;
  fenceCaption: string;
  fenceMm: number;
  workpieceName: string;
  workpiece: Size;
  fenceSideCaption: string;
  fenceSide: WorkpieceDescription;
  outerSideCaption: string;
  outerSide: WorkpieceDescription | null;
}

function describePiece(
  { partId, scale }: Placement,
  { partsById }: StackGuide,
): WorkpieceDescription {
  const part = getRequired(partsById, partId);
  const isBlank = part.shape === "circle" || part.shape === "triangle";
  const name = `${isBlank ? "Blank for " : ""}${formatPartName(part)}`;
  return {
    kind: "part",
    part,
    name: scale === 1 ? name : `${name} (resized)`,
    size: computeCutSize(part, scale),
  };
}

function describeOffcut(
  offcut: Workpiece,
  guide: StackGuide,
): WorkpieceDescription {
  const remnant = guide.remnants.find(
    ({ xMm, yMm }) => xMm === offcut.xMm && yMm === offcut.yMm,
  );
  if (!remnant) return { kind: "waste", name: "Waste", size: offcut };
  const noun = guide.sheetCount === 1 ? "Remnant" : "Remnants";
  const name = `${noun} ${formatRemnantNumbers(remnant.numbers)}`;
  return { kind: "remnant", name, size: offcut };
}

/** True for the outer side of a cut whose fence side is cut further too. */
function isSecondOutput(workpiece: Workpiece, guide: StackGuide): boolean {
  const producerNumber = guide.producerNumbers.get(workpiece);
  if (producerNumber === undefined) return false;
  const { fenceSide } = guide.steps[producerNumber - 1];
  return fenceSide !== workpiece && guide.consumerNumbers.has(fenceSide);
}

function getWorkpieceNoun(workpiece: Workpiece, guide: StackGuide): string {
  const { kind, widthMm, heightMm } = workpiece;
  const { cutTree } = guide.sheet;
  const spansWidth = widthMm >= cutTree.widthMm;
  const spansHeight = heightMm >= cutTree.heightMm;
  if (spansWidth && spansHeight) return "Sheet";
  if (kind === "remainder" || isSecondOutput(workpiece, guide)) return "Rest";
  return spansWidth || spansHeight ? "Strip" : "Piece";
}

function describeWorkpiece(
  workpiece: Workpiece,
  guide: StackGuide,
): WorkpieceDescription {
  if (workpiece.kind === "offcut") return describeOffcut(workpiece, guide);
  if (workpiece.kind === "piece") {
    const placement = guide.sheet.placements[workpiece.placementIndex];
    return describePiece(placement, guide);
  }
  const consumerNumber = getRequired(guide.consumerNumbers, workpiece);
  return {
    kind: "unfinished",
    name: `${getWorkpieceNoun(workpiece, guide)} for step ${formatNumber(consumerNumber)}`,
    size: workpiece,
  };
}

function describeSource(workpiece: Workpiece, guide: StackGuide): string {
  const producerNumber = guide.producerNumbers.get(workpiece);
  if (producerNumber === undefined) return `Whole ${guide.sheet.kind}`;
  const noun = getWorkpieceNoun(workpiece, guide);
  return `${noun} from step ${formatNumber(producerNumber)}`;
}

function describeDirection({ cut, workpiece }: CutStep): string {
  return cut.lengthMm > Math.min(workpiece.widthMm, workpiece.heightMm)
    ? "Cut along it"
    : "Cut across it";
}

function formatOutputNames(
  fenceSide: WorkpieceDescription,
  outerSide: WorkpieceDescription | null,
): string {
  return outerSide?.kind === "part" || outerSide?.kind === "remnant"
    ? `${fenceSide.name} + ${outerSide.name}`
    : fenceSide.name;
}

export function describeStep(
  guide: StackGuide,
  stepNumber: number,
): StepDescription {
  const step = guide.steps[stepNumber - 1];
  const { workpiece, fenceMm } = step;
  const fenceSide = describeWorkpiece(step.fenceSide, guide);
  const outerSide = step.outerSide && describeWorkpiece(step.outerSide, guide);
  const trimmedEdge = findTrimmedEdge(step, guide.sheet);
  const trimText = trimmedEdge && `Trim the ${trimmedEdge} edge`;
  const keepsFence =
    stepNumber > 1 && guide.steps[stepNumber - 2].fenceMm === fenceMm;
  return {
    title: trimText ?? formatOutputNames(fenceSide, outerSide),
    fenceCaption: keepsFence ? "Keep fence at" : "Set fence to",
    fenceMm,
    workpieceName: describeSource(workpiece, guide),
    workpiece,
    fenceSideCaption: `${trimText ?? describeDirection(step)} to get`,
    fenceSide,
    outerSideCaption:
      outerSide?.kind === "part" ? "The same cut also frees" : "This leaves",
    outerSide,
  };
}
