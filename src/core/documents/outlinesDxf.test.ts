import {
  buildEdgeBandType,
  buildLayout,
  buildLayoutSheet,
  buildPart,
  buildPlacement,
} from "@test/builders";
import {
  buildDocumentSource,
  MARKUP_NAME,
  type SourceOverrides,
  UNICODE_NAME,
} from "@test/documents/builders";
import { PRINT_JOBS } from "@test/documents/jobs";
import DxfParser from "dxf-parser";
import { type DocumentSource, listSheetSources } from "./documentSource";
import { renderOutlinesDxf } from "./outlinesDxf";

async function readBack(source: DocumentSource) {
  return new DxfParser().parseSync(
    await renderOutlinesDxf(listSheetSources(source)),
  );
}

async function readLayer(layerName: string, overrides: SourceOverrides = {}) {
  const dxf = await readBack(buildDocumentSource(overrides));
  return dxf?.entities.filter(({ layer }) => layer === layerName);
}

function buildPolygon(...points: string[]) {
  const vertices = points
    .map((point) => point.split(" ").map(Number))
    .map(([x, y]) => ({ x, y }));
  return { type: "LWPOLYLINE", shape: true, vertices };
}

describe("renderOutlinesDxf, read back by dxf-parser", () => {
  it("declares the four layers", async () => {
    const dxf = await readBack(buildDocumentSource());

    expect(Object.keys(dxf?.tables.layer.layers ?? {})).toEqual([
      "0",
      "SHEET",
      "PARTS",
      "GROOVES",
      "LABELS",
    ]);
  });

  it.each([
    { unit: "mm", unitCode: 4 },
    { unit: "in", unitCode: 1 },
  ] as const)("declares $unit as its unit", async ({ unit, unitCode }) => {
    const dxf = await readBack(buildDocumentSource({ unit }));

    expect(dxf?.header.$INSUNITS).toBe(unitCode);
  });

  it("stacks the sheets downwards from the origin", async () => {
    const layout = buildLayout({
      sheets: [buildLayoutSheet(), buildLayoutSheet()],
    });

    expect(await readLayer("SHEET", { layout })).toMatchObject([
      buildPolygon("0 0", "2800 0", "2800 2070", "0 2070"),
      buildPolygon("0 -2270", "2800 -2270", "2800 -200", "0 -200"),
    ]);
  });

  it("converts coordinates to inches", async () => {
    const layout = buildLayout({
      sheets: [buildLayoutSheet({ widthMm: 2438.4, heightMm: 1219.2 })],
    });

    expect(await readLayer("SHEET", { layout, unit: "in" })).toMatchObject([
      buildPolygon("0 0", "96 0", "96 48", "0 48"),
    ]);
  });

  it.each([
    {
      shape: "rect",
      expected: buildPolygon("0 1670", "400 1670", "400 2070", "0 2070"),
    },
    {
      shape: "triangle",
      expected: buildPolygon("0 1670", "400 1670", "0 2070"),
    },
    {
      shape: "circle",
      expected: { type: "CIRCLE", center: { x: 200, y: 1870 }, radius: 200 },
    },
  ] as const)(
    "draws the true shape of a $shape in the top left corner",
    async ({ shape, expected }) => {
      const parts = [buildPart({ shape, widthMm: 400 })];
      const layout = buildLayout({
        sheets: [
          buildLayoutSheet({ placements: [buildPlacement({ widthMm: 400 })] }),
        ],
      });

      expect(await readLayer("PARTS", { parts, layout })).toMatchObject([
        expected,
      ]);
    },
  );

  it("draws a groove at its width, measured from the finished edge", async () => {
    const parts = [
      buildPart({
        heightMm: 402,
        bands: { top: buildEdgeBandType() },
        grooves: [{ side: "top", offsetMm: 20, widthMm: 4, depthMm: 8 }],
      }),
    ];

    expect(await readLayer("GROOVES", { parts })).toMatchObject([
      buildPolygon("0 2048", "600 2048", "600 2052", "0 2052"),
    ]);
  });

  it("has one outline for each piece of a calculated layout", async () => {
    const source = await PRINT_JOBS.kitchen();
    const dxf = await readBack(source);

    expect(dxf?.entities.filter(({ layer }) => layer === "PARTS")).toHaveLength(
      source.option.pieceCount,
    );
  });

  it.each([
    { name: MARKUP_NAME, text: MARKUP_NAME },
    { name: UNICODE_NAME, text: UNICODE_NAME },
    { name: "Two\nlines", text: "Two lines" },
    { name: "%%d", text: "%%%%%%d" },
    { name: "A^B", text: "A^ B" },
  ])("writes the name $name as $text", async ({ name, text }) => {
    expect(
      await readLayer("LABELS", { parts: [buildPart({ name })] }),
    ).toContainEqual(expect.objectContaining({ type: "TEXT", text }));
  });
});
