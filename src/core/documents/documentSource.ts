import { getRequired, indexById } from "@/core/collections";
import { listRemnantsBySheet, type Remnant } from "@/core/layout/cutTree";
import type { Material } from "@/core/model/catalog";
import type { LayoutSheet } from "@/core/model/layout";
import type { LayoutOption } from "@/core/model/layoutOption";
import type { ProjectDetails } from "@/core/model/projectDetails";
import type { PartsById } from "@/core/model/resolvedPart";
import type { Settings } from "@/core/model/settings";
import type { InventoryItem } from "@/core/model/stock";
import type { Unit } from "@/core/units/unit";
import { listBandTypes } from "./bandMarks";

/** All that the documents of one layout option are made from. */
export interface DocumentSource {
  details: ProjectDetails;
  option: LayoutOption;
  settings: Settings;
  /** The inventory items that the option's sheets are cut from. */
  stockItems: InventoryItem[];
  /** The remnants saved from this option. */
  savedRemnants: InventoryItem[];
  createdAt: number;
}

/** One sheet, joined with the records that describe it. */
export interface SheetSource
  extends Pick<DocumentSource, "details" | "option" | "createdAt"> {
  sheet: LayoutSheet;
  sheetNumber: number;
  material: Material;
  /** Null for a sheet to buy and for a deleted item. */
  stockItem: InventoryItem | null;
  remnants: (Remnant & { savedItem: InventoryItem | null })[];
  partsById: PartsById;
  /** The project's band types; the index selects the line pattern on every page. */
  bandIds: string[];
  unit: Unit;
}

export function listSheetSources(source: DocumentSource): SheetSource[] {
  const { details, option, createdAt } = source;
  const partsById = indexById(details.parts);
  const materialsById = indexById(details.catalog.materials);
  const stockItemsById = indexById(source.stockItems);
  const savedItemsByNumber = new Map(
    source.savedRemnants.map((item) => [item.sourceRemnantNumber, item]),
  );
  const remnantsBySheet = listRemnantsBySheet(option.sheets);
  const bandIds = listBandTypes(details.parts).map((band) => band.id);

  return option.sheets.map((sheet, sheetIndex) => ({
    details,
    option,
    createdAt,
    sheet,
    sheetNumber: sheetIndex + 1,
    material: getRequired(materialsById, sheet.materialId),
    stockItem:
      sheet.stockItemId === null
        ? null
        : (stockItemsById.get(sheet.stockItemId) ?? null),
    remnants: remnantsBySheet[sheetIndex].map((remnant) => ({
      ...remnant,
      savedItem: savedItemsByNumber.get(remnant.number) ?? null,
    })),
    partsById,
    bandIds,
    unit: source.settings.unit,
  }));
}
