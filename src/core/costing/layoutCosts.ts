import { indexById } from "@/core/collections";
import { listPieceGroups } from "@/core/drawing/pieceGroups";
import type { LayoutOption } from "@/core/model/layoutOption";
import type { ProjectDetails } from "@/core/model/projectDetails";
import type { Settings } from "@/core/model/settings";
import { type BandLine, listBandLines } from "./edgeBanding";
import { type GrooveLine, listGrooveLines } from "./grooves";
import {
  listMaterialLines,
  listSheetPurchases,
  type MaterialLine,
  type SheetPurchase,
} from "./materials";
import { roundMoney, sumCosts } from "./money";

export interface LayoutCosts {
  materialLines: MaterialLine[];
  bandLines: BandLine[];
  bandAllowancePct: number;
  grooveLines: GrooveLine[];
  sheetPurchases: SheetPurchase[];
  cuttingCost: number;
  /** The sum of the rounded material, band and cutting lines that have a price. */
  totalCost: number;
  /** False when a line has no price. */
  isComplete: boolean;
}

/** Costs the placed pieces of `option`. A cut project keeps its own band allowance. */
export function computeLayoutCosts(
  option: Pick<LayoutOption, "sheets" | "cutLengthM">,
  { project, parts, catalog }: Omit<ProjectDetails, "sheets">,
  settings: Pick<Settings, "bandAllowancePct">,
): LayoutCosts {
  const { bandAllowancePct } = project.catalogSnapshot ?? settings;
  const materialsById = indexById(catalog.materials);
  const pieceGroups = listPieceGroups(
    option.sheets.flatMap((sheet) => sheet.placements),
    indexById(parts),
  );

  const materialLines = listMaterialLines(option.sheets, materialsById);
  const bandLines = listBandLines(pieceGroups, bandAllowancePct);
  const cuttingCost = roundMoney(option.cutLengthM * project.cutCostPerM);
  const lines = [...materialLines, ...bandLines, { cost: cuttingCost }];
  return {
    materialLines,
    bandLines,
    bandAllowancePct,
    grooveLines: listGrooveLines(pieceGroups),
    sheetPurchases: listSheetPurchases(option.sheets, materialsById),
    cuttingCost,
    totalCost: sumCosts(lines),
    isComplete: lines.every((line) => line.cost !== null),
  };
}
