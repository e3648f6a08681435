import {
  buildLayout,
  buildLayoutSheet,
  buildPart,
  buildPlacement,
} from "@test/builders";
import type { LayoutSheet } from "@/core/model/layout";
import { rankLayouts } from "./ranking";

describe("rankLayouts", () => {
  it.each<[string, Partial<LayoutSheet>, Partial<LayoutSheet>]>([
    [
      "placed area above new-sheet area",
      { placements: [buildPlacement(), buildPlacement()] },
      { kind: "remnant" },
    ],
    [
      "new-sheet area above the area of remnants used",
      { kind: "remnant", widthMm: 5000 },
      {},
    ],
    [
      "the area of remnants used above net efficiency",
      { kind: "remnant", offcuts: [] },
      { kind: "remnant", widthMm: 2801 },
    ],
    ["net efficiency above cut length", { trimMm: 10 }, { offcuts: [] }],
    ["by cut length last", {}, { trimMm: 10 }],
  ])("ranks %s", (_, betterSheet, worseSheet) => {
    const [better, worse] = [betterSheet, worseSheet].map((sheet) =>
      buildLayout({ sheets: [buildLayoutSheet(sheet)] }),
    );

    expect(rankLayouts([worse, better], [buildPart()])[0]).toBe(better);
  });
});
