import { buildEdgeBandType, buildMaterial, buildPart } from "@test/builders";
import type { Groove } from "./part";
import {
  convertDraftToPart,
  convertPartToDraft,
  createMaterialChanges,
  createNextDraft,
  findDefaultMaterial,
  findLastBandId,
  type PartDraft,
  swapDimensions,
} from "./partDraft";

const GROOVE: Groove = { side: "bottom", offsetMm: 20, widthMm: 4, depthMm: 8 };

function buildDraft(overrides: Partial<PartDraft> = {}): PartDraft {
  return {
    ...convertPartToDraft(buildPart()),
    edgeTop: "band-1",
    grooves: [GROOVE],
    ...overrides,
  };
}

describe("findDefaultMaterial", () => {
  const materials = [
    buildMaterial({ id: "archived", isArchived: true }),
    buildMaterial({ id: "mdf" }),
    buildMaterial({ id: "oak" }),
  ];
  const catalog = { materials, edgeBandTypes: [] };

  it("returns the material of the last part", () => {
    const parts = [
      buildPart({ materialId: "mdf" }),
      buildPart({ materialId: "oak" }),
    ];

    expect(findDefaultMaterial({ parts, catalog })?.id).toBe("oak");
  });

  it("skips archived materials in a project without parts", () => {
    expect(findDefaultMaterial({ parts: [], catalog })?.id).toBe("mdf");
  });
});

describe("findLastBandId", () => {
  it("skips an archived band", () => {
    const parts = [
      buildPart({ bands: { top: buildEdgeBandType({ id: "current" }) } }),
      buildPart({ bands: { top: buildEdgeBandType({ isArchived: true }) } }),
    ];

    expect(findLastBandId(parts)).toBe("current");
  });
});

describe("convertDraftToPart", () => {
  it.each([
    [
      "rect",
      {
        heightMm: 400,
        diameterMm: null,
        edgeTop: "band-1",
        edgePerimeter: null,
        grooves: [GROOVE],
      },
    ],
    [
      "square",
      { heightMm: 600, diameterMm: null, edgeTop: "band-1", grooves: [GROOVE] },
    ],
    [
      "triangle",
      { heightMm: 400, edgeTop: null, edgePerimeter: null, grooves: [] },
    ],
    [
      "circle",
      {
        heightMm: 600,
        diameterMm: 600,
        edgeTop: null,
        edgePerimeter: "band-2",
        grooves: [],
      },
    ],
  ] as const)("keeps only the values that a %s uses", (shape, expected) => {
    const draft = buildDraft({ shape, edgePerimeter: "band-2" });

    expect(convertDraftToPart(draft)).toMatchObject(expected);
  });
});

describe("createNextDraft", () => {
  it("resets sizes, quantity, name and grooves", () => {
    const part = buildPart({ name: "Side", quantity: 4, grooves: [GROOVE] });

    expect(createNextDraft(part)).toMatchObject({
      widthMm: null,
      heightMm: null,
      quantity: 1,
      name: "",
      grooves: [],
    });
  });
});

describe("createMaterialChanges", () => {
  const plain = buildMaterial();
  const grained = buildMaterial({ hasGrain: true });

  it.each([
    ["turns the lock on for a grain material", false, plain, grained, true],
    [
      "turns the default lock off for a plain material",
      true,
      grained,
      plain,
      false,
    ],
    ["keeps a lock that the user turned on", true, plain, plain, true],
    ["keeps a lock that the user turned off", false, grained, grained, false],
  ])("%s", (_title, grainLocked, previousMaterial, material, expected) => {
    expect(
      createMaterialChanges(grainLocked, previousMaterial, material)
        .grainLocked,
    ).toBe(expected);
  });
});

describe("swapDimensions", () => {
  it("keeps a band and a groove on their 600 mm edges", () => {
    expect(swapDimensions(buildDraft())).toMatchObject({
      widthMm: 400,
      heightMm: 600,
      edgeTop: null,
      edgeRight: "band-1",
      grooves: [{ side: "left" }],
    });
  });

  it("restores the draft when applied twice", () => {
    expect(swapDimensions(swapDimensions(buildDraft()))).toEqual(buildDraft());
  });
});
