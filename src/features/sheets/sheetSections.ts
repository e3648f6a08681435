import { getRequired, groupBy, indexById, sumBy } from "@/core/collections";
import { computeAreaM2 } from "@/core/layout/rect";
import type { Material } from "@/core/model/catalog";
import type { ProjectSheet } from "@/core/model/project";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { computeCutSize } from "@/core/model/resolvedPart";

export type SheetListItem = { id: string; material: Material } & (
  | { kind: "sheet"; sheet: ProjectSheet }
  | { kind: "no-sheet" }
  | { kind: "actions" }
);

interface SheetSection {
  key: string;
  material: Material;
  /** Triangles and circles need their whole bounding rectangle. */
  requiredAreaM2: number;
  items: SheetListItem[];
}

function listItems(
  material: Material,
  sheets: ProjectSheet[],
  isEditable: boolean,
): SheetListItem[] {
  const items = sheets.map(
    (sheet): SheetListItem => ({
      kind: "sheet",
      id: sheet.id,
      material,
      sheet,
    }),
  );
  if (items.length === 0) {
    items.push({ kind: "no-sheet", id: `no-sheet-${material.id}`, material });
  }
  if (isEditable) {
    items.push({ kind: "actions", id: `actions-${material.id}`, material });
  }
  return items;
}

/** One section per material: those of the parts in list order, then the rest. */
export function listSheetSections({
  project,
  parts,
  sheets,
  catalog,
}: ProjectDetails): SheetSection[] {
  const materialsById = indexById(catalog.materials);
  const partsByMaterial = groupBy(parts, (part) => part.materialId);
  const sheetsByMaterial = groupBy(sheets, (sheet) => sheet.materialId);
  const materialIds = new Set([
    ...partsByMaterial.keys(),
    ...sheetsByMaterial.keys(),
  ]);

  return [...materialIds].map((materialId) => {
    const material = getRequired(materialsById, materialId);
    return {
      key: materialId,
      material,
      requiredAreaM2: sumBy(
        partsByMaterial.get(materialId) ?? [],
        (part) => computeAreaM2(computeCutSize(part)) * part.quantity,
      ),
      items: listItems(
        material,
        sheetsByMaterial.get(materialId) ?? [],
        project.cutAt === null,
      ),
    };
  });
}
