import { groupBy, sumBy } from "@/core/collections";
import { getTrimmedRect, orientSize } from "@/core/layout/rect";
import type { CutMode } from "@/core/model/project";
import { computeCutSize, type ResolvedPart } from "@/core/model/resolvedPart";
import { fitsIn } from "@/core/optimizer/model/stock";
import type { PartType, SheetType, Task } from "@/core/optimizer/model/task";
import { convertMmToTicks } from "@/core/units/ticks";
import type { StockSupply } from "./stockSupply";
import type { CalculationInput } from "./types";
import { createFitTest } from "./unplacedParts";

/** One material's optimizer task, with what its indexes stand for. */
export interface MaterialJob {
  task: Task;
  /** The interchangeable parts of each part type, in list order. */
  partsByType: ResolvedPart[][];
  /** The interchangeable supplies of each sheet type, inventory first. */
  suppliesByType: StockSupply[][];
}

/** A part that may rotate lies on its long side, so equal parts share a type. */
function getPartExtents(part: ResolvedPart, kerf: number) {
  const { widthMm, heightMm } = orientSize(computeCutSize(part), false);
  const canRotate = !part.grainLocked && widthMm !== heightMm;
  const isRotated = canRotate && heightMm > widthMm;
  return {
    width: convertMmToTicks(isRotated ? heightMm : widthMm) + kerf,
    height: convertMmToTicks(isRotated ? widthMm : heightMm) + kerf,
    canRotate,
  };
}

function createPartTypes(
  partsByType: ResolvedPart[][],
  sheetTypes: SheetType[],
  kerf: number,
): PartType[] {
  const partTypes = partsByType.map((parts) => {
    const { width, height, canRotate } = getPartExtents(parts[0], kerf);
    const quantity = sumBy(parts, (part) => part.quantity);
    return { width, height, area: width * height, quantity, canRotate };
  });
  const pieceArea = sumBy(partTypes, ({ area, quantity }) => area * quantity);
  return partTypes.map((partType) => {
    const usableTypes = sheetTypes.filter((sheetType) =>
      fitsIn(partType, sheetType),
    );
    const usableArea = sumBy(
      usableTypes,
      ({ stockArea, count }) => stockArea * count,
    );
    return {
      ...partType,
      isScarce:
        usableTypes.length < sheetTypes.length && usableArea < pieceArea,
    };
  });
}

/** Returns `SheetType.isRootAlongX`. Crosswise strips lie side by side along the length. */
function getRootDirection(
  supply: StockSupply,
  cutMode: CutMode,
): boolean | null {
  if (cutMode === "combined") return null;
  const isLengthAlongX = supply.widthMm >= supply.heightMm;
  return isLengthAlongX === (cutMode === "cross");
}

function computeStockArea(supply: StockSupply): number {
  return convertMmToTicks(supply.widthMm) * convertMmToTicks(supply.heightMm);
}

function groupSupplies(supplies: StockSupply[]): StockSupply[][] {
  const sortedSupplies = [...supplies].sort(
    (first, second) =>
      computeStockArea(first) - computeStockArea(second) ||
      Number(first.stockItemId === null) - Number(second.stockItemId === null),
  );
  const groups = groupBy(
    sortedSupplies,
    ({ kind, widthMm, heightMm, trimMm }) =>
      [kind, widthMm, heightMm, trimMm].join(),
  );
  return [...groups.values()];
}

function createMaterialJob({
  parts,
  supplies,
  cutMode,
  kerfMm,
  minRemnantMm,
}: CalculationInput): MaterialJob {
  const kerf = convertMmToTicks(kerfMm);
  const pieceCount = sumBy(parts, (part) => part.quantity);
  const partsByType = [
    ...groupBy(parts, (part) =>
      Object.values(getPartExtents(part, kerf)).join(),
    ).values(),
  ];
  const suppliesByType = groupSupplies(supplies);
  const sheetTypes = suppliesByType.map((group): SheetType => {
    const [supply] = group;
    const { widthMm, heightMm } = getTrimmedRect(supply);
    return {
      width: convertMmToTicks(widthMm) + kerf,
      height: convertMmToTicks(heightMm) + kerf,
      stockArea: computeStockArea(supply),
      count: sumBy(group, ({ count }) => count ?? pieceCount),
      isRemnant: supply.kind === "remnant",
      isRootAlongX: getRootDirection(supply, cutMode),
    };
  });
  const partTypes = createPartTypes(partsByType, sheetTypes, kerf);
  const task = {
    partTypes,
    sheetTypes,
    pieceCount,
    meanPieceArea:
      sumBy(partTypes, ({ area, quantity }) => area * quantity) / pieceCount,
    kerf,
    minRemnantSide: convertMmToTicks(minRemnantMm) + kerf,
  };
  return { task, partsByType, suppliesByType };
}

/**
 * Creates one job for each material, in parts-list order. Parts that fit no
 * available sheet and sheets that fit no part are left out.
 */
export function createMaterialJobs(input: CalculationInput): MaterialJob[] {
  const suppliesByMaterial = groupBy(
    input.supplies.filter((supply) => supply.count !== 0),
    (supply) => supply.materialId,
  );
  const partsByMaterial = groupBy(input.parts, (part) => part.materialId);
  return [...partsByMaterial].flatMap(([materialId, allParts]) => {
    const allSupplies = suppliesByMaterial.get(materialId) ?? [];
    const usableSizes = allSupplies.map(getTrimmedRect);
    const fitTests = allParts.map((part) => createFitTest(part));
    const parts = allParts.filter((_, index) =>
      usableSizes.some(fitTests[index]),
    );
    const supplies = allSupplies.filter((_, index) =>
      fitTests.some((testFit) => testFit(usableSizes[index])),
    );
    return parts.length > 0
      ? createMaterialJob({ ...input, parts, supplies })
      : [];
  });
}
