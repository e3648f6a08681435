import type { CalculationInput } from "@/core/calculation/types";
import { indexById } from "@/core/collections";
import type { DocumentSource } from "@/core/documents/documentSource";
import { computeLayoutMetrics } from "@/core/layout/metrics";
import type { ResolvedPart } from "@/core/model/resolvedPart";
import { DEFAULT_SETTINGS } from "@/core/model/settings";
import type { InventoryItem } from "@/core/model/stock";
import type { Unit } from "@/core/units/unit";
import {
  buildLayout,
  buildMaterial,
  buildPart,
  buildProject,
} from "../builders";
import { calculateCheckedLayouts } from "../optimizer/builders";
import { createTestWorkers } from "../optimizer/testWorkers";

export const MARKUP_NAME = '<b>=A1&"B"</b>';
export const UNICODE_NAME = "Полка 🪚";

type PartOverrides = Parameters<typeof buildPart>[0];
export type SourceOverrides = NonNullable<
  Parameters<typeof buildDocumentSource>[0]
>;

export function buildNumberedParts(parts: PartOverrides[]): ResolvedPart[] {
  return parts.map((part, index) =>
    buildPart({ ...part, id: `part-${index + 1}`, number: index + 1 }),
  );
}

/** Builds the project "Kitchen" with one 600 × 400 "Shelf" on the sheet of `buildLayoutSheet`. */
export function buildDocumentSource({
  parts = [buildPart({ name: "Shelf" })],
  layout = buildLayout(),
  project = buildProject(),
  material = buildMaterial(),
  unit = "mm" as Unit,
  stockItems = [] as InventoryItem[],
  savedRemnants = [] as InventoryItem[],
} = {}): DocumentSource {
  return {
    details: {
      project,
      parts,
      sheets: [],
      catalog: { materials: [material], edgeBandTypes: [] },
    },
    option: {
      ...layout,
      ...computeLayoutMetrics(layout, indexById(parts)),
      id: "option-1",
      projectId: project.id,
      index: 0,
      guideProgress: null,
    },
    settings: { ...DEFAULT_SETTINGS, unit },
    stockItems,
    savedRemnants,
    createdAt: new Date(2027, 0, 9).getTime(),
  };
}

/** Builds a source from the optimizer's first layout for `parts`. */
export async function calculateDocumentSource(
  partOverrides: PartOverrides[],
  input: Partial<CalculationInput> = {},
  overrides: SourceOverrides = {},
): Promise<DocumentSource> {
  const parts = buildNumberedParts(partOverrides);
  const [layout] = await calculateCheckedLayouts(
    { ...input, parts },
    createTestWorkers(0.005),
  );
  return buildDocumentSource({ ...overrides, parts, layout });
}
