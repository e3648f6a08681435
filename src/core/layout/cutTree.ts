"worklet";

import type { CutNode, LayoutSheet, Offcut } from "@/core/model/layout";

function appendNodes(node: CutNode, nodes: CutNode[]): void {
  nodes.push(node);
  if (node.kind !== "split") return;
  for (const child of node.children) appendNodes(child, nodes);
}

/** Lists the nodes of `cutTree` in depth-first pre-order. */
export function listNodes(cutTree: CutNode): CutNode[] {
  const nodes: CutNode[] = [];
  appendNodes(cutTree, nodes);
  return nodes;
}

export function isGuillotine(cutTree: CutNode): boolean {
  return listNodes(cutTree).every((node) => node.kind !== "cluster");
}

export function listOffcuts(cutTree: CutNode, minRemnantMm: number): Offcut[] {
  return listNodes(cutTree)
    .filter((node) => node.kind === "offcut")
    .map(({ xMm, yMm, widthMm, heightMm }) => ({
      xMm,
      yMm,
      widthMm,
      heightMm,
      reusable: widthMm >= minRemnantMm && heightMm >= minRemnantMm,
    }));
}

export interface Remnant extends Offcut {
  /** 1-based and consecutive over the whole layout; shown as R1, R2. */
  number: number;
}

/** Returns one array of numbered remnants for each of `sheets`. */
export function listRemnantsBySheet(sheets: LayoutSheet[]): Remnant[][] {
  let remnantCount = 0;
  return sheets.map((sheet) =>
    sheet.offcuts
      .filter((offcut) => offcut.reusable)
      .map((offcut) => {
        remnantCount += 1;
        return { ...offcut, number: remnantCount };
      }),
  );
}

/** Lists the placements that `node` itself holds; a split or an offcut has none. */
export function listPlacementIndexes(node: CutNode): number[] {
  if (node.kind === "piece") return [node.placementIndex];
  return node.kind === "cluster" ? node.placementIndexes : [];
}
