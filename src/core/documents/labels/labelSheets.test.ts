import {
  buildEdgeBandType,
  buildLayout,
  buildLayoutSheet,
  buildMaterial,
  buildPart,
  buildPlacement,
} from "@test/builders";
import {
  buildDocumentSource,
  type SourceOverrides,
} from "@test/documents/builders";
import { PRINT_JOBS } from "@test/documents/jobs";
import { listTexts } from "@test/documents/pageTexts";
import { buildInventoryItem } from "@test/inventory/buildInventoryItem";
import { listPlacementsInCuttingOrder } from "@/core/layout/cutSequence";
import { listSheetSources } from "../documentSource";
import { POINTS_PER_MM } from "../page/paper";
import { listLabelContents } from "./labelContent";
import { getLabelBox, LABEL_FORMATS } from "./labelFormats";
import { generateLabelPages } from "./labelSheets";

function listSheets(overrides: SourceOverrides) {
  return listSheetSources(buildDocumentSource(overrides));
}

describe("a label", () => {
  it("names the piece, both sizes, the material, the bands and the sheet", () => {
    const band = buildEdgeBandType();
    const parts = [
      buildPart({ name: "Door", bands: { left: band, right: band } }),
    ];

    const [page] = generateLabelPages(listSheets({ parts }));

    expect(listTexts(page)).toEqual([
      "1",
      "Door",
      "Finished",
      "600 × 400",
      "Cut 596 × 400 mm",
      "Chipboard 18 mm",
      "Bands RL: ABS 2 mm",
      "Kitchen",
      "Sheet 1",
    ]);
  });

  it.each([
    { hasGrain: true, rotated: false, grainAxis: "height" },
    { hasGrain: true, rotated: true, grainAxis: "width" },
    { hasGrain: false, rotated: true, grainAxis: null },
  ])(
    "has grainAxis $grainAxis for hasGrain $hasGrain and rotated $rotated",
    ({ hasGrain, rotated, grainAxis }) => {
      const layout = buildLayout({
        sheets: [
          buildLayoutSheet({ placements: [buildPlacement({ rotated })] }),
        ],
      });
      const [sheet] = listSheets({
        layout,
        material: buildMaterial({ hasGrain }),
      });

      expect(listLabelContents(sheet)).toMatchObject([{ grainAxis }]);
    },
  );
});

describe("the labels of a sheet", () => {
  it("follow the cutting order", async () => {
    const [sheet] = listSheetSources(await PRINT_JOBS.shapes());
    const placements = listPlacementsInCuttingOrder(
      sheet.sheet,
      sheet.option.kerfMm,
    );

    expect(listLabelContents(sheet).map(({ part }) => part?.id)).toEqual(
      placements.map(({ partId }) => partId),
    );
  });

  it("include only the remnants that are saved", () => {
    const [sheet] = listSheets({
      savedRemnants: [
        buildInventoryItem({ code: "K7M4", sourceRemnantNumber: 2 }),
      ],
    });

    expect(listLabelContents(sheet)).toMatchObject([
      { name: "Shelf" },
      { numberText: "R2", name: "Remnant K7M4" },
    ]);
  });

  it("continue on the previous sheet's page", () => {
    const layout = buildLayout({
      sheets: Array.from({ length: 22 }, () => buildLayoutSheet()),
    });

    expect([...generateLabelPages(listSheets({ layout }))]).toHaveLength(2);
  });
});

describe("getLabelBox", () => {
  it.each([
    { unit: "mm", labelIndex: 0, xMm: 7.2, yMm: 15.15 },
    { unit: "mm", labelIndex: 20, xMm: 139.3, yMm: 243.75 },
    { unit: "in", labelIndex: 0, xMm: 4.76, yMm: 12.7 },
    { unit: "in", labelIndex: 29, xMm: 144.46, yMm: 241.3 },
  ] as const)(
    "puts label $labelIndex of the $unit format within 0.1 mm of its position",
    ({ unit, labelIndex, xMm, yMm }) => {
      const { x, y } = getLabelBox(LABEL_FORMATS[unit], labelIndex);

      expect(
        Math.hypot(x / POINTS_PER_MM - xMm, y / POINTS_PER_MM - yMm),
      ).toBeLessThan(0.1);
    },
  );
});
