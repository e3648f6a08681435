import {
  buildEdgeBandType,
  buildMaterial,
  buildPart,
  buildProject,
} from "@test/builders";
import { renderPartsCsv } from "@/core/documents/partsCsv";
import { partFieldsSchema } from "@/core/model/part";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { UNITS } from "@/core/units/unit";
import { parsePartList } from "../parsePartList";
import { canAddPartSet, createPartSet } from "./createPartSet";
import { listPreviewLines } from "./previewLines";
import { createSetOptions, type SetOptions } from "./setOptions";

const CHIPBOARD = buildMaterial();
const PLYWOOD = buildMaterial({
  id: "plywood",
  name: "Plywood",
  hasGrain: true,
  sheetWidthMm: 2440,
});
const ABS_1 = buildEdgeBandType({ id: "abs-1", thicknessMm: 1 });
const ABS_2 = buildEdgeBandType({ id: "abs-2" });
const DETAILS: ProjectDetails = {
  project: buildProject(),
  parts: [],
  sheets: [],
  catalog: { materials: [CHIPBOARD, PLYWOOD], edgeBandTypes: [ABS_1, ABS_2] },
};

function readSet(
  text: string,
  changes: Partial<SetOptions> = {},
  details = DETAILS,
) {
  const options = { ...createSetOptions(CHIPBOARD, "mm"), ...changes };
  return createPartSet(parsePartList(text, options.unit), options, details);
}

/** Reads a table with one 600 × 400 part for each of `cells`. */
function readColumn(
  title: string,
  cells: string[],
  changes?: Partial<SetOptions>,
) {
  const rows = cells.map((cell) => `600;400;${cell}`);
  return readSet([`Width;Height;${title}`, ...rows].join("\n"), changes);
}

describe("material names", () => {
  it.each([
    "Plywood",
    "PLYWOOD 18 mm",
    "18mm plywood",
    "plywood_18",
    "Plywood (18 mm)",
  ])("finds %j in the catalog", (name) => {
    expect(readColumn("Material", [name]).parts).toMatchObject([
      { materialId: "plywood" },
    ]);
  });

  it.each([
    [
      "Plywood 12 mm",
      { name: "Plywood", thicknessMm: 12, hasGrain: true, sheetWidthMm: 2440 },
    ],
    ['3/4" Maple', { name: "Maple", thicknessMm: 19.05 }],
    ["Egger 1145", { name: "Egger 1145", thicknessMm: 18, hasGrain: false }],
  ])("proposes a new material for %j", (name, expected) => {
    expect(readColumn("Material", [name]).newEntries.materials).toMatchObject([
      expected,
    ]);
  });

  it("proposes one material for several spellings", () => {
    expect(
      readColumn("Material", ["Oak 19mm", "19 mm oak"]).newEntries.materials,
    ).toHaveLength(1);
  });

  it("creates nothing for a name that the user maps to the catalog", () => {
    const [{ key }] = readColumn("Material", ["Birch"]).materialMappings;

    expect(
      readColumn("Material", ["Birch"], {
        materialChoices: new Map([[key, PLYWOOD]]),
      }),
    ).toMatchObject({
      parts: [{ materialId: "plywood" }],
      newEntries: { materials: [] },
    });
  });

  it("holds back a line whose thickness is not that of the set's material", () => {
    expect(readColumn("Thickness", ["18", "3"])).toMatchObject({
      parts: [{ materialId: CHIPBOARD.id }],
      errors: [{ lineNumber: 3, message: "Choose a material for this line" }],
    });
  });
});

describe("band names", () => {
  it.each([
    "ABS 2 mm",
    "2mm abs",
    "ABS 2",
    "ABS (2 mm x 22 mm)",
    "ABS 22x2",
    "ABS ≈5/64 in",
  ])("finds %j in the catalog", (name) => {
    expect(readColumn("Top band", [name]).parts).toMatchObject([
      { edgeTop: "abs-2" },
    ]);
  });

  it("proposes a new band for a name with a thickness", () => {
    expect(
      readColumn("Top band", ["PVC 0,8"]).newEntries.edgeBandTypes,
    ).toMatchObject([{ name: "PVC", thicknessMm: 0.8 }]);
  });

  it.each(["ABS", "Oak", "White 2", "PVC 22 mm", "x", "1"])(
    "holds back a line until %j is chosen",
    (name) => {
      expect(readColumn("Top band", [name]).errors).toEqual([
        { lineNumber: 2, message: `Choose a band for “${name}”` },
      ]);
    },
  );

  it.each(["", "-", "0", "None"])("reads %j as no band", (name) => {
    expect(readColumn("Top band", [name]).parts).toMatchObject([
      { edgeTop: null },
    ]);
  });
});

describe("set options", () => {
  it.each([
    ["", null, true],
    ["No", null, false],
    ["No", true, true],
    ["Yes", false, false],
  ])(
    "on a grain material, cell %j and option %j give grainLocked %j",
    (cell, grainLocked, expected) => {
      const { parts } = readColumn("Grain lock", [cell], {
        material: PLYWOOD,
        grainLocked,
      });

      expect(parts).toMatchObject([{ grainLocked: expected }]);
    },
  );

  it("swaps a part whose grain runs along its width", () => {
    expect(readColumn("Grain", ["Width"]).parts).toMatchObject([
      { widthMm: 400, heightMm: 600, grainLocked: true },
    ]);
  });

  it("turns a line's bands with a swap, but not the bands of the set", () => {
    const { parts } = readColumn("Top band", ["ABS 2"], {
      isSwapped: true,
      bands: { edgeTop: "abs-1", edgeRight: null },
    });

    expect(parts).toMatchObject([
      { widthMm: 400, heightMm: 600, edgeTop: "abs-1", edgeRight: "abs-2" },
    ]);
  });

  it("rejects a line of which the bands leave nothing", () => {
    expect(
      readSet("600×2", { bands: { edgeTop: "abs-2" } }).errors,
    ).toMatchObject([{ message: "The edge bands leave nothing to cut" }]);
  });
});

describe("a third number that equals the material's thickness", () => {
  it.each([
    ["600×400×18", false],
    ["600\t400\t18", false],
    ["600×400×17", true],
    ["600×400 18 pcs", true],
    ["Width;Height;Qty\n600;400;18", true],
  ])("without an answer, canAddPartSet of %j is %j", (text, expected) => {
    expect(canAddPartSet(readSet(text))).toBe(expected);
  });

  it.each([
    ["600×400×18 Shelf", "quantity", 18],
    ["600×400×18 Shelf", "thickness", 1],
    ["600×400×18 2 Shelf", "thickness", 2],
  ] as const)(
    "reads %j as the %s, for a quantity of %d",
    (text, thirdNumberMeaning, quantity) => {
      expect(readSet(text, { thirdNumberMeaning }).parts).toMatchObject([
        { quantity, name: "Shelf" },
      ]);
    },
  );
});

describe("limits", () => {
  it.each([
    ["2,000 parts", "600×400\n".repeat(2000)],
    ["20,000 pieces", "600×400×9999\n".repeat(2)],
  ])("counts the project's parts towards %s", (limit, text) => {
    const details = { ...DETAILS, parts: [buildPart({ quantity: 3 })] };

    expect(readSet(text, {}, details).limitMessage).toBe(
      `A project can have up to ${limit}.`,
    );
  });
});

describe("the parts CSV", () => {
  const parts = [
    buildPart({ name: '=Side, "left"', widthMm: 1.125, quantity: 18 }),
    buildPart({
      name: "Дверь 600x400",
      widthMm: 301.625,
      materialId: "plywood",
      bands: { top: ABS_1, left: ABS_2 },
      grooves: [
        { side: "left", offsetMm: 0, widthMm: 3.175, depthMm: 8 },
        { side: "top", offsetMm: 20.5, widthMm: 4, depthMm: 6 },
      ],
    }),
    buildPart({ shape: "triangle", grainLocked: true }),
    buildPart({ shape: "square", heightMm: 600, name: "Total" }),
    buildPart({
      shape: "circle",
      heightMm: 600,
      diameterMm: 600,
      bands: { perimeter: ABS_2 },
    }),
  ];

  it.each(UNITS)("reads back every value that it writes in %s", (unit) => {
    const partSet = readSet(renderPartsCsv({ ...DETAILS, parts }, unit));

    expect(partSet.parts).toMatchObject(partFieldsSchema.array().parse(parts));
  });
});

describe("listPreviewLines", () => {
  it("lists every line in order and numbers the parts from firstPartNumber", () => {
    const partSet = readSet("Order\nW;H\n600;400\n0;1\n300;200");

    expect(listPreviewLines(partSet, 7)).toMatchObject([
      { kind: "skipped" },
      { kind: "header" },
      { part: { number: 7 } },
      { kind: "error" },
      { part: { number: 8 } },
    ]);
  });
});
