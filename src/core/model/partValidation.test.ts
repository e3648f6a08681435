import { buildEdgeBandType, buildMaterial, buildPart } from "@test/builders";
import type { Groove, PartInput } from "./part";
import { createPartInputSchema } from "./partValidation";

const GROOVE: Groove = { side: "top", offsetMm: 20, widthMm: 4, depthMm: 8 };

/** Validates a 600 × 400 rectangle with `changes`; "band-1" is 2 mm thick. */
function findErrorMessage(changes: Partial<PartInput>): string | undefined {
  const catalog = {
    materials: [buildMaterial()],
    edgeBandTypes: [buildEdgeBandType()],
  };
  const result = createPartInputSchema(catalog, true).safeParse(
    buildPart(changes),
  );
  return result.error?.issues[0].message;
}

describe("createPartInputSchema", () => {
  it.each<[string, Partial<PartInput>]>([
    ["a side of 1 mm", { widthMm: 1 }],
    ["a side of 10000 mm", { heightMm: 10_000 }],
    ["a quantity of 9999", { quantity: 9999 }],
    ["a name of 200 characters", { name: "a".repeat(200) }],
    ["a cut size just above 0", { heightMm: 2.1, edgeTop: "band-1" }],
  ])("accepts %s", (_description, changes) => {
    expect(findErrorMessage(changes)).toBeUndefined();
  });

  it.each<[string, Partial<PartInput>]>([
    ["Width must be 1–10000 mm", { widthMm: 0.9 }],
    ["Height must be 1–10000 mm", { heightMm: 10_000.1 }],
    ["Quantity must be 1–9999", { quantity: 0 }],
    ["Quantity must be a whole number", { quantity: 1.5 }],
    ["A name can have up to 200 characters", { name: "a".repeat(201) }],
    ["The edge bands leave nothing to cut", { heightMm: 2, edgeTop: "band-1" }],
    [
      "This shape cannot have a band there",
      { shape: "triangle", edgeTop: "band-1" },
    ],
    [
      "Only rectangles and squares can have grooves",
      { shape: "triangle", grooves: [GROOVE] },
    ],
  ])("refuses a part with “%s”", (expected, changes) => {
    expect(findErrorMessage(changes)).toBe(expected);
  });
});
