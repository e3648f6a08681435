import {
  buildSizedPart,
  buildSupply,
  calculateCheckedLayouts,
} from "@test/optimizer/builders";

describe("unplaced parts", () => {
  it.each([
    ["larger-than-sheet", buildSizedPart(3000, 3000), buildSupply()],
    [
      "too-large-after-trim",
      buildSizedPart(2790, 300),
      buildSupply({ trimMm: 10 }),
    ],
    [
      "too-large-when-locked",
      buildSizedPart(300, 2500, 1, { grainLocked: true }),
      buildSupply(),
    ],
    ["no-sheet", buildSizedPart(600, 400), buildSupply({ materialId: "oak" })],
    ["not-enough-sheets", buildSizedPart(600, 400), buildSupply({ count: 0 })],
  ])(
    "give one empty layout with the reason %s",
    async (reason, part, supply) => {
      const layouts = await calculateCheckedLayouts({
        parts: [part],
        supplies: [supply],
      });

      expect(layouts).toMatchObject([
        {
          sheets: [],
          unplacedParts: [{ partId: part.id, quantity: 1, reason }],
        },
      ]);
    },
  );

  it("do not keep the other parts from being placed", async () => {
    const [layout] = await calculateCheckedLayouts({
      parts: [buildSizedPart(3000, 3000), buildSizedPart(600, 400, 2)],
    });

    expect(layout.sheets[0].placements).toHaveLength(2);
  });

  it("count the pieces left over when the stock runs out", async () => {
    const [layout] = await calculateCheckedLayouts({
      parts: [buildSizedPart(1300, 2000, 7)],
      supplies: [buildSupply({ count: 2 })],
    });

    expect(layout.unplacedParts).toEqual([
      { partId: "1300x2000", quantity: 3, reason: "not-enough-sheets" },
    ]);
  });

  it("are those with the least area when the stock runs out", async () => {
    const [layout] = await calculateCheckedLayouts({
      parts: [buildSizedPart(1500, 2070), buildSizedPart(1390, 2070, 2)],
      supplies: [buildSupply({ count: 1 })],
    });

    expect(layout.unplacedParts).toMatchObject([{ partId: "1500x2070" }]);
  });
});
