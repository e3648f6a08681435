import fc from "fast-check";
import { listPlacementsInCuttingOrder } from "@/core/layout/cutSequence";
import { isGuillotine } from "@/core/layout/cutTree";
import { computeLayoutMetrics } from "@/core/layout/metrics";
import { createSheetGuide } from "@/core/layout/sheetGuide";
import { isPlacementError, validateSheet } from "@/core/layout/validateSheet";
import type { LayoutSheet } from "@/core/model/layout";
import { roundToTick } from "@/core/units/ticks";
import { buildDraftSheet, type RectTuple } from "../editor/builders";
import {
  buildSizedPart,
  buildSupply,
  calculateCheckedLayouts,
} from "../optimizer/builders";
import { createTestWorkers } from "../optimizer/testWorkers";
import { buildEditedSheet } from "./builders";
import { formatBoardKey, replaySteps } from "./replaySteps";

const GRID_PITCH_MM = 230;

const kerfMm = fc.constantFrom(0, 3.175, 4, 20);
const trimMm = fc.constantFrom(0, 0, 2, 4, 10);
const lengthMm = fc.oneof(
  fc.constantFrom(200, 400, 596.9, 1033, 1398, 2070),
  fc.integer({ min: 20, max: 1400 }),
);

const optimizerJob = fc.record({
  kerfMm,
  cutMode: fc.constantFrom("combined", "length", "cross"),
  supplies: trimMm.map((trimMm) => [buildSupply({ trimMm })]),
  parts: fc.uniqueArray(
    fc
      .tuple(lengthMm, lengthMm, fc.integer({ min: 1, max: 8 }))
      .map((fields) => buildSizedPart(...fields)),
    { minLength: 1, maxLength: 8, selector: (part) => part.id },
  ),
});

/** Pieces lie near grid lines, which makes gaps of one to three kerfs common. */
const interval = fc.record({
  cellIndex: fc.nat(10),
  cellCount: fc.integer({ min: 1, max: 3 }),
  offsetKerfs: fc.constantFrom(0, 0, 0, 0.4, 1, 1.2, 2),
});

const editedSheet = fc
  .record({
    kerfMm,
    trimMm,
    direction: fc.constantFrom("horizontal", "vertical"),
    pieces: fc.array(fc.tuple(interval, interval), {
      maxLength: 40,
      size: "max",
    }),
  })
  .map(({ pieces, ...settings }) => {
    const { kerfMm, trimMm } = settings;
    const rects: RectTuple[] = [];
    for (const intervals of pieces) {
      const [[xMm, widthMm], [yMm, heightMm]] = intervals.map(
        ({ cellIndex, cellCount, offsetKerfs }) =>
          [
            trimMm + cellIndex * GRID_PITCH_MM + offsetKerfs * kerfMm,
            cellCount * GRID_PITCH_MM - (1 + offsetKerfs) * kerfMm,
          ].map(roundToTick),
      );
      const rect: RectTuple = [xMm, yMm, widthMm, heightMm];
      const draft = buildDraftSheet([...rects, rect], { trimMm });
      if (!validateSheet(draft, kerfMm).issues.some(isPlacementError))
        rects.push(rect);
    }
    return { sheet: buildEditedSheet(rects, settings), kerfMm };
  });

function expectReplayToMatch(sheet: LayoutSheet, kerfMm: number): void {
  const guide = createSheetGuide(sheet, kerfMm);
  const { boardKeys, cutLengthM } = replaySteps(guide, sheet, kerfMm);
  const pieceKeys = sheet.placements.map(formatBoardKey);
  const offcutKeys = sheet.offcuts.map(formatBoardKey);
  const trimStripCount = sheet.trimMm > kerfMm ? 4 : 0;
  const metrics = computeLayoutMetrics(
    { sheets: [sheet], kerfMm },
    new Map(sheet.placements.map(({ partId }) => [partId, { shape: "rect" }])),
  );

  expect(boardKeys).toEqual(
    expect.arrayContaining([...pieceKeys, ...offcutKeys]),
  );
  expect(boardKeys).toHaveLength(
    pieceKeys.length + offcutKeys.length + trimStripCount,
  );
  expect(
    listPlacementsInCuttingOrder(sheet, kerfMm).map(formatBoardKey),
  ).toEqual(boardKeys.filter((key) => pieceKeys.includes(key)));
  expect(guide.steps).toHaveLength(metrics.cutCount);
  expect(cutLengthM).toBeCloseTo(metrics.cutLengthM, 9);
}

describe("replaying the guide on a bare sheet", () => {
  it("yields the pieces and cut length of optimizer layouts", () =>
    fc.assert(
      fc.asyncProperty(fc.noBias(optimizerJob), async (job) => {
        const workers = createTestWorkers(0.005);
        for (const { sheets } of await calculateCheckedLayouts(job, workers)) {
          for (const sheet of sheets) expectReplayToMatch(sheet, job.kerfMm);
        }
      }),
      { numRuns: 25 },
    ));

  it("yields the pieces and cut length of edited sheets", () =>
    fc.assert(
      fc.property(fc.noBias(editedSheet), ({ sheet, kerfMm }) => {
        fc.pre(isGuillotine(sheet.cutTree));
        expectReplayToMatch(sheet, kerfMm);
      }),
      { numRuns: 150 },
    ));
});
