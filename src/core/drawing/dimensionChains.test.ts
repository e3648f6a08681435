import { buildLayoutSheet, buildPlacement } from "@test/builders";
import {
  createDimension,
  listChainDimensions,
  listSheetChains,
  mergeShortDimensions,
} from "./dimensionChains";

describe("listChainDimensions", () => {
  const rects = [
    { xMm: 0, yMm: 0, widthMm: 600, heightMm: 400 },
    { xMm: 304, yMm: 404, widthMm: 200, heightMm: 90 },
    { xMm: 0, yMm: 404, widthMm: 300, heightMm: 100 },
  ];

  it.each([
    { side: "top", lengthsMm: [600] },
    { side: "bottom", lengthsMm: [300, 200] },
    { side: "left", lengthsMm: [400, 100] },
    { side: "right", lengthsMm: [400, 90] },
  ] as const)(
    "measures the rectangles nearest to the $side",
    ({ side, lengthsMm }) => {
      expect(
        listChainDimensions(rects, side).map(({ lengthMm }) => lengthMm),
      ).toEqual(lengthsMm);
    },
  );
});

describe("listSheetChains", () => {
  it("omits a chain that repeats the opposite one", () => {
    expect(listSheetChains(buildLayoutSheet())).toMatchObject({
      bottom: [],
      right: [],
    });
  });

  it("measures a remnant rather than the piece behind it", () => {
    const sheet = buildLayoutSheet({
      placements: [buildPlacement({ widthMm: 598, heightMm: 1500 })],
      offcuts: [
        { xMm: 0, yMm: 1504, widthMm: 600, heightMm: 566, reusable: true },
      ],
    });

    expect(listSheetChains(sheet).bottom).toMatchObject([{ lengthMm: 600 }]);
  });
});

describe("mergeShortDimensions", () => {
  it("merges equal lengths that are one kerf apart", () => {
    const chain = [0, 34, 68, 200].map((startMm) =>
      createDimension(startMm, 30),
    );

    expect(mergeShortDimensions(chain, 4, () => true)).toEqual([
      { startMm: 0, endMm: 98, lengthMm: 30, count: 3 },
      { startMm: 200, endMm: 230, lengthMm: 30, count: 1 },
    ]);
  });
});
