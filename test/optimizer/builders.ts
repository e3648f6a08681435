import { buildPart } from "@test/builders";
import { startCalculation } from "@/core/calculation/calculateLayouts";
import type { StockSupply } from "@/core/calculation/stockSupply";
import type { CalculationInput } from "@/core/calculation/types";
import type { Layout } from "@/core/model/layout";
import type { ResolvedPart } from "@/core/model/resolvedPart";
import { checkLayout } from "./layoutChecker";
import { createTestWorkers } from "./testWorkers";

/** Builds unlimited 2800 × 2070 sheets to buy. */
export function buildSupply(overrides: Partial<StockSupply> = {}): StockSupply {
  return {
    materialId: "material-1",
    kind: "sheet",
    stockItemId: null,
    widthMm: 2800,
    heightMm: 2070,
    trimMm: 0,
    count: null,
    ...overrides,
  };
}

/** Builds one inventory remnant, whose id is its size, such as "800x600". */
export function buildRemnantSupply(
  widthMm: number,
  heightMm: number,
): StockSupply {
  const stockItemId = `${widthMm}x${heightMm}`;
  return buildSupply({
    kind: "remnant",
    stockItemId,
    widthMm,
    heightMm,
    count: 1,
  });
}

/** Builds a part from its extents on a sheet when it is not rotated. */
export function buildSizedPart(
  alongXMm: number,
  alongYMm: number,
  quantity = 1,
  overrides: Partial<ResolvedPart> = {},
): ResolvedPart {
  return buildPart({
    id: `${alongXMm}x${alongYMm}`,
    widthMm: alongYMm,
    heightMm: alongXMm,
    quantity,
    ...overrides,
  });
}

export function buildCalculationInput(
  overrides: Partial<CalculationInput> = {},
): CalculationInput {
  return {
    parts: [buildSizedPart(600, 400, 10)],
    supplies: [buildSupply()],
    cutMode: "combined",
    kerfMm: 4,
    minRemnantMm: 200,
    ...overrides,
  };
}

/** Builds the parts of `cabinetCount` kitchen cabinets in each of three widths. */
export function buildCabinetParts(cabinetCount: number): ResolvedPart[] {
  return [
    buildSizedPart(720, 560, 6 * cabinetCount),
    ...[450, 600, 900].flatMap((widthMm) => [
      buildSizedPart(widthMm - 36, 560, 2 * cabinetCount),
      buildSizedPart(widthMm - 38, 520, cabinetCount),
      buildSizedPart(widthMm - 36, 100, cabinetCount),
      buildSizedPart(716, widthMm - 4, cabinetCount, { grainLocked: true }),
    ]),
  ];
}

/** Runs a whole calculation and checks every layout that it returns. */
export async function calculateCheckedLayouts(
  overrides: Partial<CalculationInput>,
  workers = createTestWorkers(),
): Promise<Layout[]> {
  const input = buildCalculationInput(overrides);
  const layouts = await startCalculation(input, workers).layouts;
  for (const layout of layouts) checkLayout(input, layout);
  return layouts;
}
