// Imports only types from src/, so that it shares no mistake with the optimizer.

import assert from "node:assert";
import type { CalculationInput } from "@/core/calculation/types";
import type { CutNode, LayoutSheet, Rect } from "@/core/model/layout";

type Split = Extract<CutNode, { kind: "split" }>;

const MAX_STAGE_COUNT = 4;

export function countTicks(lengthMm: number): number {
  return Math.round(lengthMm * 8000);
}

function listEdges({ xMm, yMm, widthMm, heightMm }: Rect): number[] {
  return [xMm, xMm + widthMm, yMm, yMm + heightMm].map(countTicks);
}

/**
 * Children span their parent and follow each other one kerf apart, up to a rest
 * no wider than the kerf. That implies bounds, no overlap, the guillotine rule
 * and areas that add up.
 */
function checkSplit(split: Split, kerf: number): void {
  const getEdges = (rect: Rect) => {
    const [left, right, top, bottom] = listEdges(rect);
    return split.direction === "vertical"
      ? [left, right, top, bottom]
      : [top, bottom, left, right];
  };
  const [start, end, ...span] = getEdges(split);
  let position = start;
  for (const child of split.children) {
    const [childStart, childEnd, ...childSpan] = getEdges(child);
    assert.deepEqual(childSpan, span, "A cut does not run edge to edge");
    assert.equal(childStart, position, "Neighbours are not one kerf apart");
    assert(childStart < childEnd && childEnd <= end, "A node is out of bounds");
    assert(
      child.kind !== "split" || child.direction !== split.direction,
      "Two stages in a row have the same direction",
    );
    position = childEnd + kerf;
  }
  assert(position >= end, "An area is neither piece, offcut nor kerf");
}

function listCheckedLeaves(
  node: CutNode,
  kerf: number,
  stage: number,
): CutNode[] {
  assert(node.kind !== "cluster", "No guillotine cut separates a cluster");
  if (node.kind !== "split") return [node];
  checkSplit(node, kerf);
  const leaves = node.children.flatMap((child) =>
    listCheckedLeaves(child, kerf, stage + 1),
  );
  const isTrimming =
    stage === MAX_STAGE_COUNT + 1 &&
    leaves.filter((leaf) => leaf.kind === "piece").length === 1;
  assert(stage <= MAX_STAGE_COUNT || isTrimming, `A cut is at stage=${stage}`);
  return leaves;
}

/** Throws unless the cut tree, placements and offcuts of `sheet` are valid and agree. */
export function checkSheet(
  sheet: LayoutSheet,
  { kerfMm, minRemnantMm }: CalculationInput,
): void {
  const { cutTree, placements, offcuts, trimMm, widthMm, heightMm } = sheet;
  assert.deepEqual(
    listEdges(cutTree),
    [trimMm, widthMm - trimMm, trimMm, heightMm - trimMm].map(countTicks),
    "The cut tree does not cover the trimmed sheet",
  );
  assert(placements.length > 0, "A sheet has no placements");

  const leaves = listCheckedLeaves(cutTree, countTicks(kerfMm), 1);
  assert.deepEqual(
    leaves
      .filter((leaf) => leaf.kind === "piece")
      .map((leaf) => [leaf.placementIndex, ...listEdges(leaf)])
      .sort(([first], [second]) => first - second),
    placements.map((placement, index) => [index, ...listEdges(placement)]),
    "The placements differ from the piece leaves",
  );
  assert.deepEqual(
    offcuts.map((offcut) => [offcut.reusable, ...listEdges(offcut)]),
    leaves
      .filter((leaf) => leaf.kind === "offcut")
      .map((leaf) => [
        Math.min(leaf.widthMm, leaf.heightMm) >= minRemnantMm,
        ...listEdges(leaf),
      ]),
    "The offcuts differ from the offcut leaves",
  );
}
