import { z } from "zod";
import { getRequired, groupBy, indexById } from "@/core/collections";
import { computePartsAreaM2 } from "@/core/layout/metrics";
import { formatCatalogName } from "@/core/model/displayNames";
import { createRangeSchema, optionalNameSchema } from "@/core/model/fields";
import type { LayoutOption } from "@/core/model/layoutOption";
import type { ProjectDetails } from "@/core/model/projectDetails";
import type { Settings } from "@/core/model/settings";
import {
  formatArea,
  formatCount,
  formatDistance,
} from "@/core/units/formatNumber";
import type { Unit } from "@/core/units/unit";
import { computeLayoutCosts } from "./layoutCosts";
import { computeMaterialCost } from "./materials";
import { roundMoney, sumCosts } from "./money";

export const quoteTermsSchema = z.object({
  materialBasis: z.enum(["sheets", "area"]),
  markupPct: createRangeSchema("Markup", 0, 1000, "%").nullable(),
  customerName: optionalNameSchema,
});
export type QuoteTerms = z.infer<typeof quoteTermsSchema>;

export const DEFAULT_QUOTE_TERMS: QuoteTerms = {
  materialBasis: "sheets",
  markupPct: null,
  customerName: "",
};

export interface QuoteLine {
  id: string;
  label: string;
  quantityText: string;
  /** Null when the material or band has no price. */
  cost: number | null;
}

export interface Quote {
  lines: QuoteLine[];
  /** The sum of the rounded lines that have a price. */
  totalCost: number;
  /** False when a line has no price. */
  isComplete: boolean;
}

/** Charges the true area of every placed piece, also of those cut from remnants. */
function listAreaLines(
  option: LayoutOption,
  { parts, catalog }: ProjectDetails,
  unit: Unit,
): QuoteLine[] {
  const partsById = indexById(parts);
  const materialsById = indexById(catalog.materials);
  const sheetsByMaterialId = groupBy(
    option.sheets,
    (sheet) => sheet.materialId,
  );
  return [...sheetsByMaterialId].map(([id, sheets]) => {
    const material = getRequired(materialsById, id);
    const areaM2 = computePartsAreaM2(sheets, partsById);
    return {
      id,
      label: formatCatalogName(material, unit),
      quantityText: formatArea(areaM2, unit),
      cost: computeMaterialCost(material, areaM2),
    };
  });
}

/** Lists material, banding and cutting at cost. By whole sheets, these are the lines of Results. */
export function listQuoteLines(
  option: LayoutOption,
  details: ProjectDetails,
  settings: Settings,
  materialBasis: QuoteTerms["materialBasis"],
): QuoteLine[] {
  const { unit } = settings;
  const costs = computeLayoutCosts(option, details, settings);
  const materialLines =
    materialBasis === "area"
      ? listAreaLines(option, details, unit)
      : costs.materialLines.map(({ material, sheetCount, cost }) => ({
          id: material.id,
          label: formatCatalogName(material, unit),
          quantityText: formatCount(sheetCount, "sheet"),
          cost,
        }));
  return [
    ...materialLines,
    ...costs.bandLines.map(({ band, lengthM, cost }) => ({
      id: band.id,
      label: `${formatCatalogName(band, unit)} edge band`,
      quantityText: formatDistance(lengthM, unit),
      cost,
    })),
    {
      id: "cutting",
      label: "Cutting",
      quantityText: formatDistance(option.cutLengthM, unit),
      cost: costs.cuttingCost,
    },
  ];
}

/** The markup goes into each line, so that the customer does not see it. */
export function computeQuote(
  costLines: QuoteLine[],
  markupPct: number | null,
): Quote {
  const markupFactor = 1 + (markupPct ?? 0) / 100;
  const lines = costLines.map((line) => ({
    ...line,
    cost: line.cost === null ? null : roundMoney(line.cost * markupFactor),
  }));
  return {
    lines,
    totalCost: sumCosts(lines),
    isComplete: lines.every((line) => line.cost !== null),
  };
}
