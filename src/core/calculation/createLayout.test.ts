import { buildEdgeBandType, buildPart } from "@test/builders";
import {
  buildCabinetParts,
  buildRemnantSupply,
  buildSizedPart,
  buildSupply,
  calculateCheckedLayouts,
} from "@test/optimizer/builders";
import { listSheetStacks } from "@/core/drawing/sheetStacks";
import type { Layout } from "@/core/model/layout";

function listStockItemIds({ sheets }: Layout) {
  return sheets.map((sheet) => sheet.stockItemId);
}

describe("placements", () => {
  it("have the cut size, with band thickness deducted", async () => {
    const band = buildEdgeBandType({ thicknessMm: 2 });
    const part = buildPart({
      grainLocked: true,
      bands: { left: band, right: band },
    });

    const [layout] = await calculateCheckedLayouts({ parts: [part] });

    expect(layout.sheets[0].placements).toMatchObject([
      { widthMm: 400, heightMm: 596, rotated: false },
    ]);
  });

  it("keep their own part when two parts have the same size", async () => {
    const [layout] = await calculateCheckedLayouts({
      parts: [buildSizedPart(600, 400, 2), buildSizedPart(400, 600)],
    });

    expect(layout.sheets[0].placements.map(({ partId }) => partId)).toEqual([
      "600x400",
      "600x400",
      "400x600",
    ]);
  });
});

describe("cut modes", () => {
  it.each([
    ["length", 2800, 2070, "horizontal"],
    ["length", 2070, 2800, "vertical"],
    ["cross", 2800, 2070, "vertical"],
    ["cross", 2070, 2800, "horizontal"],
  ] as const)(
    "%s starts a %i × %i sheet with %s cuts",
    async (cutMode, widthMm, heightMm, direction) => {
      const layouts = await calculateCheckedLayouts({
        cutMode,
        parts: buildCabinetParts(1),
        supplies: [buildSupply({ widthMm, heightMm })],
      });

      for (const sheet of layouts.flatMap((layout) => layout.sheets))
        expect(sheet.cutTree).toMatchObject({ direction });
    },
  );

  it("still place a locked part that leaves no room for a first cut", async () => {
    const [layout] = await calculateCheckedLayouts({
      cutMode: "length",
      parts: [buildSizedPart(500, 2070, 2, { grainLocked: true })],
    });

    expect(layout.sheets[0].placements).toHaveLength(2);
  });
});

describe("stock", () => {
  it("uses a remnant instead of a new sheet, in every option", async () => {
    const layouts = await calculateCheckedLayouts({
      parts: [buildSizedPart(500, 300)],
      supplies: [buildSupply(), buildRemnantSupply(800, 800)],
    });

    expect(layouts.map(listStockItemIds)).toEqual([["800x800"], ["800x800"]]);
  });

  it("uses the smallest remnant that fits", async () => {
    const [layout] = await calculateCheckedLayouts({
      parts: [buildSizedPart(500, 500)],
      supplies: [
        buildRemnantSupply(900, 900),
        buildRemnantSupply(400, 400),
        buildRemnantSupply(600, 600),
      ],
    });

    expect(listStockItemIds(layout)).toEqual(["600x600"]);
  });

  it("fills a remnant even though the new sheet has room for its piece", async () => {
    const layouts = await calculateCheckedLayouts({
      parts: [buildSizedPart(2000, 600), buildSizedPart(500, 500)],
      supplies: [buildSupply(), buildRemnantSupply(600, 600)],
    });

    expect(layouts.map(listStockItemIds)).toEqual(
      Array(2).fill(["600x600", null]),
    );
  });

  it("finds the one part that fits a remnant among hundreds", async () => {
    const largeParts = Array.from({ length: 299 }, (_, index) =>
      buildSizedPart(700 + index, 650),
    );

    const [layout] = await calculateCheckedLayouts({
      parts: [...largeParts, buildSizedPart(250, 250)],
      supplies: [buildSupply(), buildRemnantSupply(300, 300)],
    });

    expect(layout.sheets[0].stockItemId).toBe("300x300");
  });

  it("ignores a remnant that the trim consumes", async () => {
    const [layout] = await calculateCheckedLayouts({
      parts: [buildSizedPart(10, 10)],
      supplies: [
        { ...buildRemnantSupply(100, 100), trimMm: 60 },
        buildSupply(),
      ],
    });

    expect(listStockItemIds(layout)).toEqual([null]);
  });

  it("uses inventory sheets before equal sheets to buy", async () => {
    const [layout] = await calculateCheckedLayouts({
      parts: [buildSizedPart(2000, 2000, 3)],
      supplies: [
        buildSupply(),
        buildSupply({ stockItemId: "stock-1", count: 2 }),
      ],
    });

    expect(listStockItemIds(layout)).toEqual(["stock-1", "stock-1", null]);
  });

  it("takes the sheet size with the least area", async () => {
    const [layout] = await calculateCheckedLayouts({
      supplies: [buildSupply(), buildSupply({ widthMm: 2440, heightMm: 1220 })],
    });

    expect(layout.sheets).toMatchObject([{ widthMm: 2440 }]);
  });
});

describe("sheet order", () => {
  it("follows the materials of the parts list", async () => {
    const [layout] = await calculateCheckedLayouts({
      parts: [
        buildSizedPart(2000, 2000, 1, { materialId: "oak" }),
        buildSizedPart(600, 400),
        buildSizedPart(1900, 1900, 1, { materialId: "oak" }),
      ],
      supplies: [buildSupply(), buildSupply({ materialId: "oak" })],
    });

    expect(layout.sheets.map((sheet) => sheet.materialId)).toEqual([
      "oak",
      "oak",
      "material-1",
    ]);
  });

  it("keeps identical sheets adjacent and the emptiest last", async () => {
    const [layout] = await calculateCheckedLayouts({
      parts: [buildSizedPart(1398, 2070, 7)],
    });

    expect(
      listSheetStacks(layout.sheets).map((stack) => stack.sheetCount),
    ).toEqual([3, 1]);
  });
});
