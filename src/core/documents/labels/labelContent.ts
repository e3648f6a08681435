import { getRequired } from "@/core/collections";
import { formatShapeSize } from "@/core/drawing/labelForms";
import { listPlacementsInCuttingOrder } from "@/core/layout/cutSequence";
import { formatCatalogName, formatLocation } from "@/core/model/displayNames";
import type { Placement, Size } from "@/core/model/layout";
import { EDGES } from "@/core/model/part";
import {
  computeCutSize,
  computeFinishedSize,
  type ResolvedPart,
} from "@/core/model/resolvedPart";
import type { InventoryItem } from "@/core/model/stock";
import { formatSize } from "@/core/units/formatLength";
import type { Unit } from "@/core/units/unit";
import { formatEdgeCodes, listBandTypes } from "../bandMarks";
import type { SheetSource } from "../documentSource";
import { formatPieceName } from "../pieceName";

export interface LabelContent {
  numberText: string;
  name: string;
  /** Tells a piece's two sizes apart; null for a remnant. */
  sizeCaption: string | null;
  sizeText: string;
  /** A piece's cut size, or a remnant's location. */
  detailText: string;
  materialText: string;
  bandText: string;
  sheetText: string;
  /** The upright size that the diagram shows. */
  size: Size;
  /** Null for a remnant. */
  part: ResolvedPart | null;
  grainAxis: "width" | "height" | null;
}

/** Formats as "TB: ABS 2 mm · L: ABS 1 mm". */
function formatBands(part: ResolvedPart, unit: Unit): string {
  const texts = listBandTypes([part]).map((band) => {
    const edges = EDGES.filter((edge) => part.bands[edge]?.id === band.id);
    return `${formatEdgeCodes(edges)}: ${formatCatalogName(band, unit)}`;
  });
  return texts.length === 0 ? "No edge bands" : `Bands ${texts.join(" · ")}`;
}

function describePiece(
  { partId, scale, rotated }: Placement,
  source: SheetSource,
): LabelContent {
  const { material, unit } = source;
  const part = getRequired(source.partsById, partId);
  const size = computeFinishedSize(part, scale);
  const grainAxis = rotated ? "width" : "height";
  return {
    numberText: String(part.number),
    name: formatPieceName(part, scale),
    sizeCaption: "Finished",
    sizeText: formatShapeSize(part.shape, size, unit),
    detailText: `Cut ${formatShapeSize(part.shape, computeCutSize(part, scale), unit)} ${unit}`,
    materialText: formatCatalogName(material, unit),
    bandText: formatBands(part, unit),
    sheetText: `Sheet ${source.sheetNumber}`,
    size,
    part,
    grainAxis: material.hasGrain || part.grainLocked ? grainAxis : null,
  };
}

function describeRemnant(
  item: InventoryItem,
  { sheetNumber, unit }: SheetSource,
): LabelContent {
  const grainAxis = item.grainAlongWidth ? "width" : "height";
  return {
    numberText: `R${item.sourceRemnantNumber}`,
    name: `Remnant ${item.code ?? ""}`.trim(),
    sizeCaption: null,
    sizeText: `${formatSize(item, unit)} ${unit}`,
    detailText: formatLocation(item.location),
    materialText: formatCatalogName(item.material, unit),
    bandText: "",
    sheetText: `Sheet ${sheetNumber}`,
    size: item,
    part: null,
    grainAxis: item.material.hasGrain ? grainAxis : null,
  };
}

function listSavedItems({ remnants }: SheetSource): InventoryItem[] {
  return remnants.flatMap(({ savedItem }) => savedItem ?? []);
}

export function countLabels(source: SheetSource): number {
  return source.sheet.placements.length + listSavedItems(source).length;
}

/** Lists the sheet's pieces in cutting order, then its saved remnants. */
export function listLabelContents(source: SheetSource): LabelContent[] {
  return [
    ...listPlacementsInCuttingOrder(source.sheet, source.option.kerfMm).map(
      (placement) => describePiece(placement, source),
    ),
    ...listSavedItems(source).map((item) => describeRemnant(item, source)),
  ];
}
