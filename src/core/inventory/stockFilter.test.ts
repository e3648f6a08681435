import { buildMaterial } from "@test/builders";
import { buildInventoryItem } from "@test/inventory/buildInventoryItem";
import { EMPTY_STOCK_FILTER, filterStock } from "./stockFilter";

describe("filterStock", () => {
  const mdf = buildMaterial({ id: "mdf", thicknessMm: 16 });
  const usages = [{ id: "usage", project: null, quantity: 1 }];
  const items = [
    buildInventoryItem({ id: "mdf", material: mdf }),
    buildInventoryItem({ id: "partly-used", usages }),
    buildInventoryItem({ id: "used-up", usages, count: 0 }),
  ];

  it.each([
    ["hides used stock by default", {}, ["mdf", "partly-used"]],
    ["selects used stock", { isUsed: true }, ["partly-used", "used-up"]],
    ["selects a material", { material: mdf }, ["mdf"]],
    ["selects a thickness", { thicknessMm: 18 }, ["partly-used"]],
  ])("%s", (_title, filter, expectedIds) => {
    const matches = filterStock(items, { ...EMPTY_STOCK_FILTER, ...filter });

    expect(matches.map(({ id }) => id)).toEqual(expectedIds);
  });

  it.each([
    {
      hasGrain: false,
      grainLocked: true,
      widthMm: 900,
      heightMm: 400,
      expectedCount: 1,
    },
    {
      hasGrain: false,
      grainLocked: true,
      widthMm: 401,
      heightMm: 401,
      expectedCount: 0,
    },
    {
      hasGrain: true,
      grainLocked: true,
      widthMm: 400,
      heightMm: 900,
      expectedCount: 1,
    },
    {
      hasGrain: true,
      grainLocked: true,
      widthMm: 900,
      heightMm: 400,
      expectedCount: 0,
    },
    {
      hasGrain: true,
      grainLocked: false,
      widthMm: 900,
      heightMm: 400,
      expectedCount: 1,
    },
  ])(
    "fits $widthMm × $heightMm on $expectedCount items of 900 × 400 (hasGrain $hasGrain, grainLocked $grainLocked)",
    ({ hasGrain, expectedCount, ...minimumSize }) => {
      const material = buildMaterial({ hasGrain });
      const item = buildInventoryItem({
        material,
        widthMm: 900,
        heightMm: 400,
      });

      expect(
        filterStock([item], { ...EMPTY_STOCK_FILTER, minimumSize }),
      ).toHaveLength(expectedCount);
    },
  );
});
