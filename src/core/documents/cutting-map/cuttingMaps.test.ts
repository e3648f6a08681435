import {
  buildEdgeBandType,
  buildLayout,
  buildLayoutSheet,
  buildMaterial,
  buildPart,
  buildPlacement,
  buildProject,
} from "@test/builders";
import {
  buildDocumentSource,
  calculateDocumentSource,
  MARKUP_NAME,
  type SourceOverrides,
} from "@test/documents/builders";
import { listDistinctParts, PRINT_JOBS } from "@test/documents/jobs";
import { listTexts } from "@test/documents/pageTexts";
import { buildSupply } from "@test/optimizer/builders";
import { type DocumentSource, listSheetSources } from "../documentSource";
import { getLandscapePaper } from "../page/paper";
import { listCuttingMapRanges, renderCuttingMaps } from "./cuttingMaps";
import { drawMap } from "./mapDrawing";
import { drawSheetPages } from "./sheetPages";

function drawPages(source: DocumentSource) {
  return listSheetSources(source).flatMap(drawSheetPages);
}

function listPageTexts(overrides: SourceOverrides = {}): string[] {
  return drawPages(buildDocumentSource(overrides)).flatMap(listTexts);
}

/** Draws the first sheet without its tables and title block. */
function drawFirstMap(source: DocumentSource) {
  const area = { x: 20, y: 20, width: 600, height: 490 };
  return drawMap(listSheetSources(source)[0], area, getLandscapePaper("mm"))
    .graphics;
}

describe("the drawing", () => {
  it("labels a piece with its number, name and cut size", () => {
    const parts = [
      buildPart({
        name: "Door",
        widthMm: 602,
        bands: { left: buildEdgeBandType() },
      }),
    ];

    expect(listTexts(drawFirstMap(buildDocumentSource({ parts })))).toEqual(
      expect.arrayContaining(["1", "Door", "600 × 400"]),
    );
  });

  it("dimensions the sheet, and its strips without the kerf", () => {
    expect(listTexts(drawFirstMap(buildDocumentSource()))).toEqual(
      expect.arrayContaining(["2800", "2070", "600", "2196", "400", "1666"]),
    );
  });

  it("gives each band type its own line pattern", () => {
    const [top, right, bottom, left] = ["a", "b", "c", "d"].map((id) =>
      buildEdgeBandType({ id }),
    );
    const parts = [buildPart({ bands: { top, right, bottom, left } })];

    const patterns = drawFirstMap(buildDocumentSource({ parts })).flatMap(
      (graphic) =>
        graphic.kind === "path" && graphic.style.lineWidth === 1.5
          ? String(graphic.style.dashes)
          : [],
    );

    expect(new Set(patterns).size).toBe(4);
  });

  it.each(["smallParts", "tinyParts"] as const)(
    "numbers each of the 60 %s",
    async (jobName) => {
      const source = await PRINT_JOBS[jobName]();
      const numbers = drawFirstMap(source).flatMap((graphic) =>
        graphic.kind === "text" && graphic.style.isBold ? graphic.text : [],
      );

      expect(numbers).toEqual(
        expect.arrayContaining(
          source.details.parts.map(({ number }) => String(number)),
        ),
      );
    },
  );

  it("gives adjacent 30 mm strips one callout", async () => {
    const source = await calculateDocumentSource([
      { name: "Slat", widthMm: 30, heightMm: 2800, quantity: 12 },
    ]);

    expect(listTexts(drawFirstMap(source))).toContain(
      "1 · Slat · 30 × 2800 (12×)",
    );
  });

  it("counts the parts that are too many for leader lines", async () => {
    const source = await calculateDocumentSource(
      listDistinctParts(150, 10, 19),
    );

    expect(listTexts(drawFirstMap(source))).toContainEqual(
      expect.stringMatching(/^\d+ small parts without a number/),
    );
  });

  it.each([true, false])(
    "shows the grain direction if hasGrain is %s",
    (hasGrain) => {
      const texts = listPageTexts({ material: buildMaterial({ hasGrain }) });

      expect(texts.includes("Grain direction")).toBe(hasGrain);
    },
  );
});

describe("the tables", () => {
  it("hold 60 parts on the sheet's page", async () => {
    expect(drawPages(await PRINT_JOBS.smallParts())).toHaveLength(1);
  });

  it("continue on an extra page, with a row for each of 150 parts", async () => {
    const source = await PRINT_JOBS.longTable();
    const pages = drawPages(source);

    expect(pages).toHaveLength(2);
    expect(pages.flatMap(listTexts)).toEqual(
      expect.arrayContaining(source.details.parts.map(({ name }) => name)),
    );
  });

  it("count their extra page towards the page limit", async () => {
    const sheets = listSheetSources(await PRINT_JOBS.longTable());

    expect(listCuttingMapRanges(sheets)).toEqual([
      { firstNumber: 1, lastNumber: 1, pageCount: 2 },
    ]);
  });

  it("list a resized piece at its own size", () => {
    const sheet = buildLayoutSheet({
      placements: [buildPlacement({ scale: 0.5, widthMm: 300, heightMm: 200 })],
    });

    expect(listPageTexts({ layout: buildLayout({ sheets: [sheet] }) })).toEqual(
      expect.arrayContaining(["Shelf (resized)", "300 × 200"]),
    );
  });

  it("total the areas and the cuts", () => {
    expect(listPageTexts()).toEqual(
      expect.arrayContaining([
        "0.240 m²",
        "5.796 m²",
        "Cut length, 2 cuts",
        "2.67 m",
      ]),
    );
  });

  it("mention parts that are on no sheet", () => {
    const layout = buildLayout({
      unplacedParts: [
        { partId: "part-1", quantity: 3, reason: "not-enough-sheets" },
      ],
    });

    expect(listPageTexts({ layout })).toEqual(
      expect.arrayContaining(["Not placed on any sheet", "3 parts"]),
    );
  });

  it("describe a groove in the key", () => {
    const parts = [
      buildPart({
        grooves: [{ side: "top", offsetMm: 20, widthMm: 4, depthMm: 8 }],
      }),
    ];

    expect(listPageTexts({ parts }).join(" ")).toContain(
      "Groove: 4 wide, 8 deep, 20 from finished edge",
    );
  });
});

describe("the title block", () => {
  it("names the storage location", async () => {
    const [page] = drawPages(await PRINT_JOBS.portraitRemnant());

    expect(listTexts(page)).toContain("K7M4 in Main shop · Rack A · Shelf 2");
  });

  it.each([
    { widthMm: 2800, heightMm: 2070, expected: "1:15 on A4" },
    { widthMm: 80, heightMm: 60, expected: "2:1 on A4" },
  ])(
    "states $expected for $widthMm × $heightMm",
    async ({ expected, ...size }) => {
      const source = await calculateDocumentSource(
        [{ widthMm: 50, heightMm: 50 }],
        { supplies: [buildSupply(size)] },
      );

      expect(drawPages(source).flatMap(listTexts)).toContain(expected);
    },
  );
});

describe("renderCuttingMaps", () => {
  it.each([
    { unit: "mm", pageWidthPt: 842, pageHeightPt: 595 },
    { unit: "in", pageWidthPt: 792, pageHeightPt: 612 },
  ] as const)("uses the paper of $unit", async ({ unit, ...paper }) => {
    expect(
      await renderCuttingMaps(listSheetSources(buildDocumentSource({ unit }))),
    ).toMatchObject(paper);
  });

  it("escapes markup in every name", async () => {
    const name = MARKUP_NAME;
    const source = buildDocumentSource({
      project: buildProject({ name }),
      material: buildMaterial({ name }),
      parts: [buildPart({ name, bands: { top: buildEdgeBandType({ name }) } })],
    });

    const { html } = await renderCuttingMaps(listSheetSources(source));

    expect(html).not.toContain("<b>");
  });

  it("reports progress after each sheet", async () => {
    const layout = buildLayout({
      sheets: [buildLayoutSheet(), buildLayoutSheet()],
    });
    const onProgress = jest.fn();

    await renderCuttingMaps(
      listSheetSources(buildDocumentSource({ layout })),
      onProgress,
    );

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });
});
