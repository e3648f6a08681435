import {
  buildCabinetParts,
  buildCalculationInput,
  buildSizedPart,
  calculateCheckedLayouts,
} from "@test/optimizer/builders";
import { checkLayout } from "@test/optimizer/layoutChecker";
import { createTestWorkers } from "@test/optimizer/testWorkers";
import { indexById } from "@/core/collections";
import { computeLayoutMetrics } from "@/core/layout/metrics";
import { startCalculation } from "./calculateLayouts";
import { getOptionTitles } from "./optionTitles";
import type { CalculationProgress, OptimizerWorker } from "./types";

const kitchenInput = buildCalculationInput({ parts: buildCabinetParts(2) });

function createBusyWorker(stop: () => void): OptimizerWorker {
  return { startSearch: () => ({ completion: new Promise(() => {}), stop }) };
}

describe("layout options", () => {
  it("are three on one sheet for ten 600 × 400 pieces", async () => {
    const layouts = await calculateCheckedLayouts({
      parts: [buildSizedPart(600, 400, 10)],
    });

    expect(layouts.map((layout) => layout.sheets.length)).toEqual([1, 1, 1]);
  });

  it.each([
    ["one square", 1, [buildSizedPart(500, 500)]],
    ["one rectangle", 2, [buildSizedPart(600, 400)]],
    ["two rectangles", 3, [buildSizedPart(600, 400, 2)]],
    [
      "two strips that can only be reordered",
      1,
      [buildSizedPart(2800, 900), buildSizedPart(2800, 700)],
    ],
  ])("for %s number %i", async (_, optionCount, parts) => {
    expect(await calculateCheckedLayouts({ parts })).toHaveLength(optionCount);
  });

  it("each win at their own objective for a kitchen", async () => {
    const layouts = await calculateCheckedLayouts(
      kitchenInput,
      createTestWorkers(0.5),
    );
    const metrics = layouts.map((layout) =>
      computeLayoutMetrics(layout, indexById(kitchenInput.parts)),
    );

    expect(getOptionTitles(metrics).sort()).toEqual([
      "Fewest cuts",
      "Largest remnant",
      "Least waste",
    ]);
  });

  it("keep a sheet that an objective saves after the stock round", async () => {
    const workers = createTestWorkers().map(
      (worker): OptimizerWorker => ({
        startSearch: (request, onReport) =>
          worker.startSearch(
            request.goal === "waste" ? request : { ...request, timeoutMs: 0 },
            onReport,
          ),
      }),
    );
    // The greedy first pass pairs the two widest strips and needs three sheets.
    const parts = [buildSizedPart(1200, 2070, 2), buildSizedPart(790, 2070, 4)];

    const layouts = await calculateCheckedLayouts({ parts }, workers);

    expect(layouts[0].sheets).toHaveLength(2);
  });
});

describe("progress", () => {
  const updates: CalculationProgress[] = [];
  beforeAll(
    () =>
      startCalculation(kitchenInput, createTestWorkers(), {
        onProgress: (progress) => updates.push(progress),
      }).layouts,
  );

  it("never decreases", () => {
    const fractions = updates.map((update) => update.fraction);

    expect(fractions).toEqual(
      [...fractions].sort((first, second) => first - second),
    );
  });

  it("nears 1 at the end", () => {
    expect(updates.at(-1)?.fraction).toBeGreaterThan(0.9);
  });

  it("has a complete layout from the first update", () => {
    expect(updates[0].bestLayout?.unplacedParts).toEqual([]);
  });

  it("keeps the best layout's identity until it changes", () => {
    const layouts = [...new Set(updates.map((update) => update.bestLayout))];

    expect(new Set(layouts.map((layout) => JSON.stringify(layout))).size).toBe(
      layouts.length,
    );
  });
});

describe("stop", () => {
  it("before the first layout still gives a valid one", async () => {
    const calculation = startCalculation(kitchenInput, createTestWorkers());

    calculation.stop();

    const [layout] = await calculation.layouts;
    expect(() => checkLayout(kitchenInput, layout)).not.toThrow();
  });

  it("ends the search long before its timeout", async () => {
    const timeShares: number[] = [];
    const workers = createTestWorkers().map(
      (worker): OptimizerWorker => ({
        startSearch: (request, onReport) =>
          worker.startSearch(request, (report) => {
            if (request.goal !== "runner-ups")
              timeShares.push(report.elapsedMs / request.timeoutMs);
            onReport(report);
          }),
      }),
    );
    const calculation = startCalculation(kitchenInput, workers, {
      onProgress({ fraction }) {
        if (fraction > 0.1) calculation.stop();
      },
    });

    await calculation.layouts;

    expect(Math.max(...timeShares)).toBeLessThan(0.3);
  });

  it("ends the progress updates", async () => {
    const onProgress = jest.fn();
    const calculation = startCalculation(kitchenInput, createTestWorkers(), {
      onProgress,
    });

    calculation.stop();

    await calculation.layouts;
    expect(onProgress).not.toHaveBeenCalled();
  });
});

describe("cancel", () => {
  it("builds no layout", async () => {
    const calculation = startCalculation(kitchenInput, createTestWorkers());

    calculation.cancel();

    expect(await calculation.layouts).toEqual([]);
  });

  it("stops every worker", () => {
    const stop = jest.fn();

    startCalculation(
      kitchenInput,
      Array(3).fill(createBusyWorker(stop)),
    ).cancel();

    expect(stop).toHaveBeenCalledTimes(3);
  });
});

describe("a failing worker", () => {
  const error = new Error("Out of memory");
  const rejectingWorker: OptimizerWorker = {
    startSearch: () => ({ completion: Promise.reject(error), stop() {} }),
  };
  const throwingWorker: OptimizerWorker = {
    startSearch() {
      throw error;
    },
  };

  it.each([
    ["rejects", rejectingWorker],
    ["cannot start", throwingWorker],
  ])(
    "that %s fails the calculation and stops the others",
    async (_, failingWorker) => {
      const stop = jest.fn();
      const busyWorker = createBusyWorker(stop);

      const { layouts } = startCalculation(kitchenInput, [
        busyWorker,
        failingWorker,
        busyWorker,
      ]);

      await expect(layouts).rejects.toBe(error);
      expect(stop).toHaveBeenCalledTimes(2);
    },
  );
});
