import type { StockSupply } from "@/core/calculation/stockSupply";
import {
  indexPickedItems,
  listMatchingRemnants,
  listStockSupplies,
} from "@/core/calculation/stockSupply";
import { getRequired, groupBy, indexById, sumBy } from "@/core/collections";
import { computeAreaM2 } from "@/core/layout/rect";
import type { Material } from "@/core/model/catalog";
import type { ProjectSheet } from "@/core/model/project";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { computeCutSize } from "@/core/model/resolvedPart";
import type { AvailableStockItem } from "@/core/model/stock";

/** More remnants would push a material's sheets off the screen. */
const COLLAPSED_REMNANT_COUNT = 3;
/** Keeps rounding errors from reporting an exact fit as a shortage. */
const AREA_TOLERANCE_M2 = 1e-6;

type RowContent =
  | { kind: "remnant"; item: AvailableStockItem }
  | { kind: "remnant-toggle"; hiddenCount: number }
  | { kind: "sheet"; sheet: ProjectSheet }
  | {
      kind: "picked-sheet";
      sheet: ProjectSheet;
      item: AvailableStockItem | null;
    }
  | { kind: "no-sheet" }
  | { kind: "shortage" }
  | { kind: "actions" };

export type SheetListItem = RowContent & { id: string; material: Material };

interface SheetSection {
  key: string;
  material: Material;
  /** Triangles and circles need their whole bounding rectangle. */
  requiredAreaM2: number;
  items: SheetListItem[];
}

function listRemnantRows(
  remnants: AvailableStockItem[],
  isExpanded: boolean,
): RowContent[] {
  const rows = remnants
    .slice(0, isExpanded ? undefined : COLLAPSED_REMNANT_COUNT)
    .map((item): RowContent => ({ kind: "remnant", item }));
  if (remnants.length <= COLLAPSED_REMNANT_COUNT) return rows;
  const hiddenCount = remnants.length - rows.length;
  return [...rows, { kind: "remnant-toggle", hiddenCount }];
}

/** Infinite for "As many as needed". */
function computeSupplyAreaM2(supply: StockSupply): number {
  return computeAreaM2(supply) * (supply.count ?? Number.POSITIVE_INFINITY);
}

function getRowId(row: RowContent, material: Material): string {
  if (row.kind === "remnant") return row.item.id;
  return "sheet" in row ? row.sheet.id : `${row.kind}-${material.id}`;
}

/**
 * One section per material: those of the parts in list order, then the rest.
 * A cut project's sections do not depend on `availableStock`.
 */
export function listSheetSections(
  details: ProjectDetails,
  availableStock: AvailableStockItem[],
  expandedMaterialIds: ReadonlySet<string>,
): SheetSection[] {
  const { project, parts, sheets, catalog } = details;
  const isEditable = project.cutAt === null;
  const materialsById = indexById(catalog.materials);
  const pickedItems = indexPickedItems(sheets, availableStock);
  const partsByMaterial = groupBy(parts, (part) => part.materialId);
  const sheetsByMaterial = groupBy(sheets, (sheet) => sheet.materialId);
  const suppliesByMaterial = groupBy(
    listStockSupplies(details, availableStock),
    (supply) => supply.materialId,
  );
  const remnantsByMaterial = groupBy(
    isEditable && project.useRemnantsFirst
      ? listMatchingRemnants(details, availableStock)
      : [],
    (item) => item.materialId,
  );

  function createSheetRow(sheet: ProjectSheet): RowContent {
    return isEditable && sheet.stockItemId !== null
      ? { kind: "picked-sheet", sheet, item: pickedItems.get(sheet.id) ?? null }
      : { kind: "sheet", sheet };
  }

  const materialIds = [...partsByMaterial.keys(), ...sheetsByMaterial.keys()];
  return [...new Set(materialIds)].map((materialId) => {
    const material = getRequired(materialsById, materialId);
    const rows = [
      ...listRemnantRows(
        remnantsByMaterial.get(materialId) ?? [],
        expandedMaterialIds.has(materialId),
      ),
      ...(sheetsByMaterial.get(materialId) ?? []).map(createSheetRow),
    ];
    const requiredAreaM2 = sumBy(
      partsByMaterial.get(materialId) ?? [],
      (part) => computeAreaM2(computeCutSize(part)) * part.quantity,
    );
    const stockAreaM2 = sumBy(
      suppliesByMaterial.get(materialId) ?? [],
      computeSupplyAreaM2,
    );
    if (rows.length === 0) rows.push({ kind: "no-sheet" });
    else if (isEditable && requiredAreaM2 - stockAreaM2 > AREA_TOLERANCE_M2)
      rows.push({ kind: "shortage" });
    if (isEditable) rows.push({ kind: "actions" });
    return {
      key: materialId,
      material,
      requiredAreaM2,
      items: rows.map((row) => ({
        ...row,
        id: getRowId(row, material),
        material,
      })),
    };
  });
}
