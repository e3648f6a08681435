import {
  buildSizedPart,
  buildSupply,
  calculateCheckedLayouts,
} from "@test/optimizer/builders";
import { sumBy } from "@/core/collections";

function buildLockedPart(xMm: number, yMm: number, quantity: number) {
  return buildSizedPart(xMm, yMm, quantity, { grainLocked: true });
}

function buildSheets(
  widthMm: number,
  heightMm: number,
  count: number,
  trimMm = 0,
) {
  return buildSupply({ widthMm, heightMm, count, trimMm });
}

describe("jobs that cutting optimizers often get wrong", () => {
  it.each([
    {
      title: "needs no kerf at a sheet edge",
      kerfMm: 4,
      supplies: [buildSheets(700, 804, 2)],
      parts: [buildLockedPart(700, 400, 2)],
      sheetCount: 1,
    },
    {
      title: "opens a second sheet when the kerf exceeds the first by 1 mm",
      kerfMm: 4,
      supplies: [buildSheets(700, 803, 2)],
      parts: [buildLockedPart(700, 400, 2)],
      sheetCount: 2,
    },
    {
      title: "cuts full-length strips from an untrimmed sheet",
      kerfMm: 3.175,
      supplies: [buildSheets(3048, 1524, 1)],
      parts: [buildSizedPart(3048, 101.6, 4)],
      sheetCount: 1,
    },
    {
      title: "rejects full-length strips after trim",
      kerfMm: 3.175,
      supplies: [buildSheets(3048, 1524, 1, 6.35)],
      parts: [buildSizedPart(3048, 101.6, 4)],
      sheetCount: 0,
      unplacedCount: 4,
    },
    {
      title: "fits a part equal to the trimmed sheet, and none larger",
      kerfMm: 3,
      supplies: [buildSheets(2500, 1250, 2, 15)],
      parts: [
        buildLockedPart(2470, 1220, 1),
        buildLockedPart(2470, 1220.001, 1),
      ],
      sheetCount: 1,
      unplacedCount: 1,
    },
    {
      title: "does not fit five 12 in strips on a 60 in sheet",
      kerfMm: 3.175,
      supplies: [buildSheets(3048, 1524, 2)],
      parts: [buildLockedPart(3048, 304.8, 5)],
      sheetCount: 2,
    },
    {
      title: "finds an exact fit in fractional inches",
      kerfMm: 2.38125,
      supplies: [buildSheets(3048, 1524, 2)],
      parts: [
        buildLockedPart(3048, 304.403125, 4),
        buildLockedPart(3048, 296.8625, 1),
      ],
      sheetCount: 1,
    },
    {
      title: "finds an exact fit with a decimal kerf",
      kerfMm: 2.2,
      supplies: [buildSheets(2000, 1076.6, 2)],
      parts: [buildLockedPart(2000, 87.7, 12)],
      sheetCount: 1,
    },
    {
      title: "fills an open sheet before a new one",
      kerfMm: 4,
      supplies: [buildSheets(4100, 600, 3)],
      parts: [buildLockedPart(2500, 600, 2), buildLockedPart(1500, 600, 1)],
      sheetCount: 2,
    },
    {
      title: "keeps the only large sheet for the part that needs it",
      kerfMm: 0,
      supplies: [buildSheets(2000, 1000, 2), buildSheets(4000, 1500, 1)],
      parts: [buildLockedPart(2000, 1000, 2), buildLockedPart(4000, 1500, 1)],
      sheetCount: 3,
    },
    {
      title:
        "keeps the only large sheet for a part that fills it worse than others",
      kerfMm: 0,
      supplies: [buildSheets(1100, 1100, 9), buildSheets(3000, 1000, 1)],
      parts: [buildLockedPart(1000, 1000, 3), buildLockedPart(3000, 50, 1)],
      sheetCount: 4,
    },
    {
      title: "places no more pieces than the quantity",
      kerfMm: 3,
      supplies: [buildSheets(2500, 1250, 1)],
      parts: [buildLockedPart(640, 120, 1)],
      sheetCount: 1,
    },
    {
      title: "rotates a free part to save a sheet",
      kerfMm: 3,
      supplies: [buildSheets(2500, 1250, 2)],
      parts: [buildLockedPart(2100, 1250, 1), buildSizedPart(1240, 350)],
      sheetCount: 1,
    },
    {
      title: "takes a second sheet rather than rotate a locked part",
      kerfMm: 3,
      supplies: [buildSheets(2500, 1250, 2)],
      parts: [buildLockedPart(2100, 1250, 1), buildLockedPart(1240, 350, 1)],
      sheetCount: 2,
    },
    {
      title: "does not count sheets that are too small for every part",
      kerfMm: 3,
      supplies: [buildSheets(250, 250, 3), buildSheets(2500, 1250, 1)],
      parts: [buildSizedPart(500, 300, 2)],
      sheetCount: 1,
    },
    {
      title: "ranks fewer sheets above a higher net efficiency",
      kerfMm: 3,
      supplies: [buildSheets(2500, 1250, 2)],
      parts: [buildLockedPart(1170, 1250, 2)],
      sheetCount: 1,
    },
  ])(
    "$title",
    async ({ kerfMm, supplies, parts, sheetCount, unplacedCount = 0 }) => {
      const [layout] = await calculateCheckedLayouts({
        kerfMm,
        supplies,
        parts,
      });

      expect({
        sheetCount: layout.sheets.length,
        unplacedCount: sumBy(layout.unplacedParts, (part) => part.quantity),
      }).toEqual({ sheetCount, unplacedCount });
    },
  );
});
