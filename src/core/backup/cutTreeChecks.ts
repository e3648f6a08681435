import { getCutInterval } from "@/core/layout/cuts";
import { listNodes, listPlacementIndexes } from "@/core/layout/cutTree";
import { getTrimmedRect } from "@/core/layout/rect";
import { containsRect, convertRectToTicks } from "@/core/layout/tickRect";
import type { CutNode, LayoutSheet, Rect } from "@/core/model/layout";
import { MAX_DIMENSION_MM } from "@/core/model/limits";
import { areUnique } from "./idChecks";

function containsAll(outer: Rect, rects: Rect[]): boolean {
  const outerTicks = convertRectToTicks(outer);
  return rects.every((rect) =>
    containsRect(outerTicks, convertRectToTicks(rect)),
  );
}

function listsEachPlacementOnce(nodes: CutNode[], sheet: LayoutSheet): boolean {
  const indexes = nodes.flatMap(listPlacementIndexes);
  return (
    indexes.length === sheet.placements.length &&
    indexes.every((index) => index < indexes.length) &&
    areUnique(indexes)
  );
}

/** A split holds its children in ascending position; a leaf holds its placements. */
function holdsContents(node: CutNode, sheet: LayoutSheet): boolean {
  if (node.kind !== "split") {
    const placements = listPlacementIndexes(node).map(
      (index) => sheet.placements[index],
    );
    return containsAll(node, placements);
  }
  const edgesMm = node.children.flatMap((child) =>
    getCutInterval(child, node.direction),
  );
  return (
    node.children.length > 0 &&
    containsAll(node, node.children) &&
    edgesMm.every(
      (edgeMm, index) => index === 0 || edgeMm >= edgesMm[index - 1],
    )
  );
}

export function hasValidCutTree(sheet: LayoutSheet): boolean {
  const nodes = listNodes(sheet.cutTree);
  const offcutNodes = nodes.filter((node) => node.kind === "offcut");
  return (
    Math.max(sheet.widthMm, sheet.heightMm) <= MAX_DIMENSION_MM &&
    containsAll(getTrimmedRect(sheet), [sheet.cutTree]) &&
    sheet.placements.length > 0 &&
    listsEachPlacementOnce(nodes, sheet) &&
    nodes.every((node) => holdsContents(node, sheet)) &&
    offcutNodes.length === sheet.offcuts.length &&
    offcutNodes.every((node, index) =>
      containsAll(node, [sheet.offcuts[index]]),
    )
  );
}
