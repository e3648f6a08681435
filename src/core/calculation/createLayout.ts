import { listOffcuts } from "@/core/layout/cutTree";
import { orientSize } from "@/core/layout/rect";
import type { Layout, LayoutSheet, Placement, Rect } from "@/core/model/layout";
import { computeCutSize, type ResolvedPart } from "@/core/model/resolvedPart";
import type { Pattern } from "@/core/optimizer/model/pattern";
import type { TaskResult } from "@/core/optimizer/search/messages";
import type { MaterialJob } from "./materialJobs";
import { computePatternGeometry } from "./patternGeometry";
import type { CalculationInput } from "./types";
import { listUnplacedParts } from "./unplacedParts";

/** Returns a function that yields each of `items` `getCount(item)` times. */
function createQueue<Item>(items: Item[], getCount: (item: Item) => number) {
  let itemIndex = 0;
  let takenCount = 0;
  return () => {
    if (takenCount === getCount(items[itemIndex])) {
      itemIndex++;
      takenCount = 0;
    }
    return { item: items[itemIndex], instance: takenCount++ };
  };
}

/** Returns a function that assigns the next piece of `parts` to a rectangle. */
function createPlacementFactory(
  parts: ResolvedPart[],
): (rect: Rect) => Placement {
  const takePiece = createQueue(
    parts.map((part) => ({
      part,
      unrotatedSize: orientSize(computeCutSize(part), false),
    })),
    ({ part }) => part.quantity,
  );
  return ({ xMm, yMm, widthMm, heightMm }) => {
    const { item, instance } = takePiece();
    const rotated = widthMm !== item.unrotatedSize.widthMm;
    return {
      xMm,
      yMm,
      widthMm,
      heightMm,
      partId: item.part.id,
      instance,
      rotated,
      scale: 1,
    };
  };
}

function createSheets(
  job: MaterialJob,
  result: TaskResult,
  minRemnantMm: number,
): LayoutSheet[] {
  const placementFactories = job.partsByType.map(createPlacementFactory);
  const supplyQueues = job.suppliesByType.map((supplies) =>
    createQueue(supplies, (supply) => supply.count ?? Infinity),
  );
  return result.stacks.flatMap(({ patternJson, count }) => {
    const pattern: Pattern = JSON.parse(patternJson);
    const [{ trimMm }] = job.suppliesByType[pattern.typeIndex];
    const { cutTree, pieces } = computePatternGeometry(
      job.task,
      pattern,
      trimMm,
    );
    const offcuts = listOffcuts(cutTree, minRemnantMm);
    return Array.from({ length: count }, () => {
      const { count: _supplyCount, ...stock } =
        supplyQueues[pattern.typeIndex]().item;
      const placements = pieces.map(({ partIndex, rect }) =>
        placementFactories[partIndex](rect),
      );
      return { ...stock, cutTree, placements, offcuts };
    });
  });
}

/** Combines one result for each of `jobs` into a layout. */
export function createLayout(
  input: CalculationInput,
  jobs: MaterialJob[],
  results: TaskResult[],
): Layout {
  const { kerfMm, minRemnantMm } = input;
  const sheets = results.flatMap((result) =>
    createSheets(jobs[result.taskIndex], result, minRemnantMm),
  );
  return {
    kerfMm,
    minRemnantMm,
    sheets,
    unplacedParts: listUnplacedParts(input, sheets),
  };
}
