import { listOffcuts } from "@/core/layout/cutTree";
import type { EdgeBandType, Material } from "@/core/model/catalog";
import type {
  CutNode,
  Layout,
  LayoutSheet,
  Placement,
} from "@/core/model/layout";
import { PART_DEFAULTS } from "@/core/model/part";
import type { Project } from "@/core/model/project";
import type { PartBands, ResolvedPart } from "@/core/model/resolvedPart";
import type { AvailableStockItem } from "@/core/model/stock";

export function buildMaterial(overrides: Partial<Material> = {}): Material {
  return {
    id: "material-1",
    name: "Chipboard",
    thicknessMm: 18,
    hasGrain: false,
    color: "#F4F1EA",
    sheetWidthMm: 2800,
    sheetHeightMm: 2070,
    price: null,
    priceUnit: "sheet",
    isArchived: false,
    ...overrides,
  };
}

export function buildEdgeBandType(
  overrides: Partial<EdgeBandType> = {},
): EdgeBandType {
  return {
    id: "band-1",
    name: "ABS",
    thicknessMm: 2,
    widthMm: 22,
    rollLengthM: 50,
    pricePerM: null,
    isArchived: false,
    ...overrides,
  };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: "project-1",
    name: "Kitchen",
    cutMode: "combined",
    kerfMm: 4,
    trimMm: 0,
    trimRemnants: true,
    deductBandThickness: true,
    useRemnantsFirst: true,
    cutCostPerM: 0,
    status: "draft",
    selectedOptionIndex: null,
    updatedAt: 0,
    cutAt: null,
    catalogSnapshot: null,
    ...overrides,
  };
}

type PartOverrides = Partial<Omit<ResolvedPart, "bands">> & {
  bands?: Partial<PartBands>;
};

/** Builds a 600 × 400 rectangle; the edge id fields follow `bands`. */
export function buildPart({
  bands = {},
  ...overrides
}: PartOverrides = {}): ResolvedPart {
  return {
    ...PART_DEFAULTS,
    id: "part-1",
    projectId: "project-1",
    materialId: "material-1",
    sortOrder: 0,
    number: 1,
    widthMm: 600,
    heightMm: 400,
    deductBandThickness: true,
    bands: {
      top: null,
      right: null,
      bottom: null,
      left: null,
      perimeter: null,
      ...bands,
    },
    edgeTop: bands.top?.id ?? null,
    edgeRight: bands.right?.id ?? null,
    edgeBottom: bands.bottom?.id ?? null,
    edgeLeft: bands.left?.id ?? null,
    edgePerimeter: bands.perimeter?.id ?? null,
    ...overrides,
  };
}

export function buildStockItem(
  overrides: Partial<AvailableStockItem> = {},
): AvailableStockItem {
  return {
    id: "stock-1",
    materialId: "material-1",
    kind: "remnant",
    widthMm: 800,
    heightMm: 800,
    count: 1,
    availableCount: 1,
    grainAlongWidth: true,
    locationId: null,
    location: null,
    createdAt: 0,
    code: null,
    sourceProjectId: null,
    sourceRemnantNumber: null,
    isPendingCut: false,
    ...overrides,
  };
}

export function buildPlacement(overrides: Partial<Placement> = {}): Placement {
  return {
    partId: "part-1",
    instance: 0,
    xMm: 0,
    yMm: 0,
    widthMm: 600,
    heightMm: 400,
    rotated: true,
    scale: 1,
    ...overrides,
  };
}

/** Builds a 2800 × 2070 sheet with one 600 × 400 piece at the origin, kerf 4. */
export function buildLayoutSheet(
  overrides: Partial<LayoutSheet> = {},
): LayoutSheet {
  const strip: CutNode = {
    kind: "split",
    direction: "horizontal",
    xMm: 0,
    yMm: 0,
    widthMm: 600,
    heightMm: 2070,
    children: [
      {
        kind: "piece",
        placementIndex: 0,
        xMm: 0,
        yMm: 0,
        widthMm: 600,
        heightMm: 400,
      },
      { kind: "offcut", xMm: 0, yMm: 404, widthMm: 600, heightMm: 1666 },
    ],
  };
  const cutTree: CutNode = overrides.cutTree ?? {
    kind: "split",
    direction: "vertical",
    xMm: 0,
    yMm: 0,
    widthMm: 2800,
    heightMm: 2070,
    children: [
      strip,
      { kind: "offcut", xMm: 604, yMm: 0, widthMm: 2196, heightMm: 2070 },
    ],
  };
  return {
    materialId: "material-1",
    kind: "sheet",
    stockItemId: null,
    widthMm: 2800,
    heightMm: 2070,
    trimMm: 0,
    cutTree,
    placements: [buildPlacement()],
    offcuts: listOffcuts(cutTree, 200),
    ...overrides,
  };
}

export function buildLayout(overrides: Partial<Layout> = {}): Layout {
  return {
    kerfMm: 4,
    minRemnantMm: 200,
    sheets: [buildLayoutSheet()],
    unplacedParts: [],
    ...overrides,
  };
}
