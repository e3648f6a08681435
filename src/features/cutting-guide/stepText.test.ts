import {
  buildLayout,
  buildLayoutSheet,
  buildMaterial,
  buildPart,
  buildPlacement,
} from "@test/builders";
import { buildEditedSheet } from "@test/cutting-guide/builders";
import type { LayoutSheet } from "@/core/model/layout";
import { createCuttingGuide } from "./cuttingGuide";
import { describeStep } from "./stepText";

const THREE_STRIPS = buildEditedSheet(
  [0, 604, 1208].map((xMm) => [xMm, 0, 600, 400]),
  { widthMm: 1808, heightMm: 400 },
);

function describeSteps(
  sheets: LayoutSheet[],
  part = buildPart({ name: "Shelf" }),
) {
  const { stacks, getStackGuide } = createCuttingGuide(
    buildLayout({ sheets }),
    [part],
    [buildMaterial()],
  );
  const guide = getStackGuide(stacks[0]);
  return guide.steps.map((_, index) => describeStep(guide, index + 1));
}

describe("describeStep", () => {
  it("links a strip to the steps that produce and cut it", () => {
    expect(describeSteps([buildLayoutSheet()])).toMatchObject([
      { fenceSide: { name: "Strip for step 2" } },
      { workpieceName: "Strip from step 1" },
    ]);
  });

  it("gives the two strips of one cut different names", () => {
    const sheet = buildEditedSheet(
      [
        [0, 0, 600, 400],
        [0, 404, 600, 596],
        [604, 0, 500, 700],
      ],
      { widthMm: 1104, heightMm: 1000 },
    );

    expect(describeSteps([sheet]).map((step) => step.workpieceName)).toEqual([
      "Whole sheet",
      "Strip from step 1",
      "Rest from step 1",
    ]);
  });

  it("names the edge of each trim cut", () => {
    const sheet = buildEditedSheet([[10, 10, 600, 2050]], { trimMm: 10 });

    expect(describeSteps([sheet]).map((step) => step.title)).toEqual([
      "Trim the top edge",
      "Trim the bottom edge",
      "Trim the left edge",
      "Trim the right edge",
      "Shelf + Remnant R1",
    ]);
  });

  it("says when the fence stays", () => {
    expect(describeSteps([THREE_STRIPS])).toMatchObject([
      { fenceCaption: "Set fence to" },
      { fenceCaption: "Keep fence at" },
    ]);
  });

  it("names a second part that the same cut frees", () => {
    expect(describeSteps([THREE_STRIPS])[1]).toMatchObject({
      outerSideCaption: "The same cut also frees",
      outerSide: { name: "Shelf" },
    });
  });

  it("calls an offcut below the remnant size waste", () => {
    const sheet = buildEditedSheet([[0, 0, 2700, 2070]]);

    expect(describeSteps([sheet])[0].outerSide?.name).toBe("Waste");
  });

  it.each(["circle", "triangle"] as const)(
    "frees the blank of a %s",
    (shape) => {
      const part = buildPart({ name: "Top", shape });

      expect(describeSteps([buildLayoutSheet()], part)[1].fenceSide.name).toBe(
        "Blank for Top",
      );
    },
  );

  it("gives a resized piece its own size", () => {
    const sheet = buildLayoutSheet({
      placements: [buildPlacement({ scale: 0.5 })],
    });
    const part = buildPart({ name: "Top", widthMm: 1200, heightMm: 800 });

    expect(describeSteps([sheet], part)[1].fenceSide).toMatchObject({
      name: "Top (resized)",
      size: { widthMm: 600, heightMm: 400 },
    });
  });

  it.each([
    { sheetCount: 1, expected: "Remnant R1" },
    { sheetCount: 3, expected: "Remnants R1, R3, R5" },
    { sheetCount: 10, expected: "Remnants R1, R3 … R19" },
  ])(
    "leaves $expected from a stack of $sheetCount",
    ({ sheetCount, expected }) => {
      const sheets = Array.from({ length: sheetCount }, () =>
        buildLayoutSheet(),
      );

      expect(describeSteps(sheets)[1].outerSide?.name).toBe(expected);
    },
  );
});
