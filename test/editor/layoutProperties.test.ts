import fc from "fast-check";
import { listCuts } from "@/core/layout/cuts";
import { isGuillotine, listNodes, listOffcuts } from "@/core/layout/cutTree";
import { deriveCutTree } from "@/core/layout/deriveCutTree";
import type { DraftSheet } from "@/core/layout/draftSheet";
import { computeAreaM2 } from "@/core/layout/rect";
import { validateSheet } from "@/core/layout/validateSheet";
import type { CutNode, Layout, LayoutSheet, Rect } from "@/core/model/layout";
import { roundToTick } from "@/core/units/ticks";
import {
  buildRemnantSupply,
  buildSizedPart,
  buildSupply,
  calculateCheckedLayouts,
} from "../optimizer/builders";
import { createTestWorkers } from "../optimizer/testWorkers";
import { buildDraftSheet, type RectTuple } from "./builders";

const CUT_RULES = { kerfMm: 4, minRemnantMm: 200 };

/** Whole millimetres, round lengths that fit exactly, or sixteenths of an inch. */
const lengthArbitrary = fc
  .tuple(fc.integer({ min: 30, max: 1200 }), fc.constantFrom(1, 200, 1.5875))
  .map(([lengthMm, stepMm]) =>
    roundToTick(Math.ceil(lengthMm / stepMm) * stepMm),
  );

const jobArbitrary = fc.record({
  parts: fc
    .array(
      fc.tuple(
        lengthArbitrary,
        lengthArbitrary,
        fc.integer({ min: 1, max: 10 }),
        fc.boolean(),
      ),
      { minLength: 1 },
    )
    .map((rows) =>
      rows.map(([alongXMm, alongYMm, quantity, grainLocked], index) =>
        buildSizedPart(alongXMm, alongYMm, quantity, {
          id: `part-${index}`,
          grainLocked,
        }),
      ),
    ),
  supplies: fc
    .constantFrom(0, 6.35, 10)
    .map((trimMm) => [buildSupply({ trimMm }), buildRemnantSupply(800, 1200)]),
  cutMode: fc.constantFrom("combined", "length", "cross"),
  kerfMm: fc.constantFrom(0, 3.175, 4),
});

function assertForOptimizerSheets(
  check: (sheet: LayoutSheet, layout: Layout) => void,
) {
  return fc.assert(
    fc.asyncProperty(jobArbitrary, async (job) => {
      for (const layout of await calculateCheckedLayouts(
        job,
        createTestWorkers(0.005),
      ))
        for (const sheet of layout.sheets) check(sheet, layout);
    }),
    { numRuns: 40, unbiased: true },
  );
}

function isApart(
  [x, y, width, height]: RectTuple,
  other: RectTuple,
  gapMm: number,
): boolean {
  const [otherX, otherY, otherWidth, otherHeight] = other;
  return (
    x + width + gapMm <= otherX ||
    otherX + otherWidth + gapMm <= x ||
    y + height + gapMm <= otherY ||
    otherY + otherHeight + gapMm <= y
  );
}

function convertToTuple({ xMm, yMm, widthMm, heightMm }: Rect): RectTuple {
  return [xMm, yMm, widthMm, heightMm];
}

const sideArbitrary = fc.integer({ min: 20, max: 600 });

/** Pieces at any valid position, with their derived tree; many such sheets are not guillotine. */
const scatteredSheetArbitrary = fc
  .noBias(
    fc.array(
      fc.tuple(fc.nat(2200), fc.nat(1470), sideArbitrary, sideArbitrary),
      { minLength: 1, maxLength: 80, size: "max" },
    ),
  )
  .map((candidates): DraftSheet => {
    const rects: RectTuple[] = [];
    for (const candidate of candidates)
      if (rects.every((rect) => isApart(rect, candidate, CUT_RULES.kerfMm)))
        rects.push(candidate);
    return buildDraftSheet(rects);
  })
  .map((sheet): LayoutSheet => {
    const cutTree = deriveCutTree(sheet, CUT_RULES, "horizontal");
    return {
      ...sheet,
      cutTree,
      offcuts: listOffcuts(cutTree, CUT_RULES.minRemnantMm),
    };
  });

function computeLargestRemnantM2(cutTree: CutNode): number {
  const remnants = listOffcuts(cutTree, CUT_RULES.minRemnantMm).filter(
    ({ reusable }) => reusable,
  );
  return Math.max(0, ...remnants.map(computeAreaM2));
}

describe("every optimizer layout", () => {
  it("is valid in the editor", () =>
    assertForOptimizerSheets((sheet, { kerfMm }) => {
      expect(validateSheet(sheet, kerfMm).issues).toEqual([]);
    }));

  it("keeps a remnant at least as large when its tree is derived again", () =>
    assertForOptimizerSheets((sheet, layout) => {
      expect(
        computeLargestRemnantM2(deriveCutTree(sheet, layout, "horizontal")),
      ).toBeGreaterThanOrEqual(computeLargestRemnantM2(sheet.cutTree));
    }));
});

describe("the derived tree of scattered pieces", () => {
  it("holds each piece once, as an exact leaf or in a cluster", () => {
    fc.assert(
      fc.property(scatteredSheetArbitrary, ({ cutTree, placements }) => {
        const rects = listNodes(cutTree).flatMap((node): Rect[] => {
          if (node.kind === "cluster")
            return node.placementIndexes.map((index) => placements[index]);
          return node.kind === "piece" ? [node] : [];
        });

        expect(rects.map(convertToTuple).sort()).toEqual(
          placements.map(convertToTuple).sort(),
        );
      }),
    );
  });

  it("has a cluster only if the editor warned", () => {
    fc.assert(
      fc.property(scatteredSheetArbitrary, (sheet) => {
        expect(isGuillotine(sheet.cutTree)).toBe(
          validateSheet(sheet, CUT_RULES.kerfMm).issues.length === 0,
        );
      }),
    );
  });

  it("has no guillotine cut that touches a piece or an offcut", () => {
    const { kerfMm } = CUT_RULES;
    fc.assert(
      fc.property(scatteredSheetArbitrary, (sheet) => {
        fc.pre(isGuillotine(sheet.cutTree));
        const leaves = [...sheet.placements, ...sheet.offcuts].map(
          convertToTuple,
        );
        const kerfRects = listCuts(sheet, kerfMm).map(
          ({ direction, positionMm, startMm, lengthMm }): RectTuple =>
            direction === "horizontal"
              ? [startMm, positionMm, lengthMm, kerfMm]
              : [positionMm, startMm, kerfMm, lengthMm],
        );

        expect(
          kerfRects.filter((kerf) =>
            leaves.some((leaf) => !isApart(kerf, leaf, 0)),
          ),
        ).toEqual([]);
      }),
    );
  });
});
