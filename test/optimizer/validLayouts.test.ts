import { buildEdgeBandType, buildPart } from "@test/builders";
import fc from "fast-check";
import type { CalculationInput } from "@/core/calculation/types";
import { indexById } from "@/core/collections";
import { computeLayoutMetrics } from "@/core/layout/metrics";
import { type Layout, layoutSchema } from "@/core/model/layout";
import { calculateCheckedLayouts } from "./builders";
import { createTestWorkers } from "./testWorkers";

const RUN_COUNT = Number(process.env.OPTIMIZER_RUN_COUNT ?? 120);

const materialId = fc.constantFrom("material-1", "material-1", "material-2");

/** Round lengths make exact fits likely; sixteenths of an inch test the ticks. */
function createLengthArbitrary(maxMm: number) {
  return fc.oneof(
    {
      weight: 3,
      arbitrary: fc
        .integer({ min: 1, max: maxMm / 200 })
        .map((count) => 200 * count),
    },
    fc.integer({ min: 10, max: maxMm }),
    fc
      .integer({ min: 8, max: maxMm / 2 })
      .map((count) => (count * 15_875) / 10_000),
  );
}

const part = fc.record({
  materialId,
  widthMm: createLengthArbitrary(1200),
  heightMm: createLengthArbitrary(1200),
  quantity: fc.integer({ min: 1, max: 12 }),
  grainLocked: fc.boolean(),
  deductBandThickness: fc.boolean(),
  bands: fc.constantFrom(
    {},
    {},
    { left: buildEdgeBandType() },
    { top: buildEdgeBandType({ thicknessMm: 0.4 }) },
  ),
});

const supply = fc.record({
  materialId,
  kind: fc.constantFrom("sheet", "remnant"),
  stockItemId: fc.constantFrom(null, "stock-1", "stock-2"),
  widthMm: createLengthArbitrary(2800),
  heightMm: createLengthArbitrary(2000),
  trimMm: fc.constantFrom(0, 0, 10, 100),
  count: fc.option(fc.integer({ min: 0, max: 4 }), { freq: 3 }),
});

const calculationInput: fc.Arbitrary<CalculationInput> = fc.noBias(
  fc.record({
    parts: fc
      .array(part, { minLength: 1, maxLength: 8 })
      .map((parts) =>
        parts.map((fields, index) =>
          buildPart({ ...fields, id: `part-${index}` }),
        ),
      ),
    supplies: fc.array(supply, { minLength: 1, maxLength: 5 }),
    cutMode: fc.constantFrom("combined", "length", "cross"),
    kerfMm: fc.constantFrom(0, 0, 3.175, 4, 20),
    minRemnantMm: fc.constantFrom(1, 200, 500),
  }),
);

function assertForRandomJobs(
  runCount: number,
  check: (layouts: Layout[], input: CalculationInput) => void,
) {
  return fc.assert(
    fc.asyncProperty(calculationInput, async (input) => {
      check(
        await calculateCheckedLayouts(input, createTestWorkers(0.005)),
        input,
      );
    }),
    { numRuns: runCount },
  );
}

describe("layouts of random jobs", () => {
  it("pass the independent checker and the storage schema", () =>
    assertForRandomJobs(RUN_COUNT, (layouts) => {
      expect(
        layoutSchema.array().min(1).max(3).safeParse(layouts).error,
      ).toBeUndefined();
    }));

  it("have parts, remnants and waste that add up to the stock", () =>
    assertForRandomJobs(Math.ceil(RUN_COUNT / 4), ([layout], { parts }) => {
      const metrics = computeLayoutMetrics(layout, indexById(parts));

      expect(
        metrics.partsAreaM2 + metrics.remnantAreaM2 + metrics.wasteAreaM2,
      ).toBeCloseTo(metrics.stockAreaM2, 6);
    }));

  it("differ from each other in their placements", () =>
    assertForRandomJobs(Math.ceil(RUN_COUNT / 4), (layouts) => {
      const keys = layouts.map(({ sheets }) =>
        JSON.stringify(
          sheets.map(({ widthMm, heightMm, placements }) => [
            widthMm,
            heightMm,
            placements,
          ]),
        ),
      );

      expect(new Set(keys).size).toBe(layouts.length);
    }));
});
