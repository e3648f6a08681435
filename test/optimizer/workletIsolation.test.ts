import { readdirSync } from "node:fs";
import { join } from "node:path";
import { buildLayoutSheet, buildPart, buildPlacement } from "@test/builders";
import { indexById } from "@/core/collections";
import { deriveCutTree } from "@/core/layout/deriveCutTree";
import { createSheetSpace } from "@/core/layout/draftSheet";
import { computeLayoutMetrics } from "@/core/layout/metrics";
import { snapRect } from "@/core/layout/snapping";
import { convertRectToTicks } from "@/core/layout/tickRect";
import { validateSheet } from "@/core/layout/validateSheet";
import type { Goal } from "@/core/optimizer/search/messages";
import { runSearch } from "@/core/optimizer/search/search";
import { convertMmToTicks } from "@/core/units/ticks";
import { buildCabinetParts, buildRemnantSupply, buildSupply } from "./builders";
import { isolateWorklet } from "./isolateWorklet";
import { buildSearchRequest, collectReports } from "./searchBuilders";

const CORE_DIRECTORY = join(__dirname, "../../src/core");

const workletModulePaths = ["optimizer", "layout"].flatMap((directory) =>
  readdirSync(join(CORE_DIRECTORY, directory), {
    recursive: true,
    encoding: "utf8",
  })
    .filter((path) => path.endsWith(".ts") && !path.endsWith(".test.ts"))
    .map((path) => join(directory, path)),
);

function expectSameResult<Args extends unknown[]>(
  worklet: (...args: Args) => unknown,
  ...args: Args
): void {
  expect(isolateWorklet(worklet)(...args)).toEqual(worklet(...args));
}

describe("isolateWorklet", () => {
  it("rejects a worklet that captures a plain function", () => {
    const getPlainValue = () => 1;
    const getValue = () => {
      "worklet";
      return getPlainValue();
    };

    expect(() => isolateWorklet(getValue)).toThrow(
      "getPlainValue is not a worklet",
    );
  });

  it("breaks a worklet that relies on shared state", () => {
    const values: number[] = [];
    const appendValue = () => {
      "worklet";
      values.push(1);
    };

    expect(isolateWorklet(appendValue)).toThrow("not extensible");
  });
});

describe("worklet modules", () => {
  it.each(workletModulePaths)(
    "%s captures only worklets and constants",
    (path) => {
      expect(() =>
        isolateWorklet(jest.requireActual(join(CORE_DIRECTORY, path))),
      ).not.toThrow();
    },
  );
});

describe("the serialized search", () => {
  const isolatedRunSearch = isolateWorklet(runSearch);
  const narrowSheets = buildSupply({ widthMm: 2440, heightMm: 1050 });

  it.each([
    ["one sheet size", [narrowSheets]],
    [
      "sheets and a remnant",
      [narrowSheets, buildSupply(), buildRemnantSupply(900, 800)],
    ],
    ["exhausted stock", [buildSupply({ count: 2 })]],
  ])("minimizes stock like the direct call, with %s", (_, supplies) => {
    const request = buildSearchRequest({
      parts: buildCabinetParts(4),
      supplies,
      cutMode: "length",
    });

    expect(collectReports(request, {}, isolatedRunSearch)).toEqual(
      collectReports(request),
    );
  });

  it.each<Goal>(["waste", "cuts", "remnant", "runner-ups"])(
    "pursues the goal %s like the direct call",
    (goal) => {
      const stockRequest = buildSearchRequest({ parts: buildCabinetParts(2) });
      const [{ results }] = collectReports(stockRequest);
      const request = { ...stockRequest, goal, initialResults: results };

      expect(collectReports(request, {}, isolatedRunSearch)).toEqual(
        collectReports(request),
      );
    },
  );
});

describe("the serialized layout functions", () => {
  const sheet = buildLayoutSheet({
    placements: [
      buildPlacement(),
      buildPlacement({ xMm: 700, yMm: 300 }),
      buildPlacement({ xMm: 100, yMm: 900 }),
    ],
  });

  it("derive the same cut tree", () => {
    expectSameResult(
      deriveCutTree,
      sheet,
      { kerfMm: 4, minRemnantMm: 200 },
      "vertical",
    );
  });

  it("compute the same metrics", () => {
    expectSameResult(
      computeLayoutMetrics,
      { sheets: [buildLayoutSheet()], kerfMm: 4 },
      indexById([buildPart()]),
    );
  });

  it("find the same overlap", () => {
    const placements = [...sheet.placements, buildPlacement({ xMm: 500 })];

    expectSameResult(validateSheet, { ...sheet, placements }, 4);
  });

  it("snap to the same edge", () => {
    expectSameResult(
      snapRect,
      convertRectToTicks(buildPlacement({ xMm: 1310, yMm: 295 })),
      createSheetSpace(sheet, 4),
      {
        isGridEnabled: false,
        step: convertMmToTicks(1),
        radius: convertMmToTicks(20),
      },
    );
  });
});
