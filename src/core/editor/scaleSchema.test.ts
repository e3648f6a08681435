import { buildEdgeBandType, buildMaterial, buildPart } from "@test/builders";
import fc from "fast-check";
import { computeCutSize } from "@/core/model/resolvedPart";
import { formatSize } from "@/core/units/formatLength";
import { roundToTick } from "@/core/units/ticks";
import { createScaleSchema } from "./scaleSchema";

const band = buildEdgeBandType();
const catalog = { materials: [buildMaterial()], edgeBandTypes: [band] };

describe("createScaleSchema", () => {
  it.each([
    { unit: "mm", stepMm: 1, pattern: /^\d+(\.\d)? × \d+(\.\d)?$/ },
    { unit: "in", stepMm: 25.4 / 16, pattern: /^[\d /×]+$/ },
  ] as const)(
    "gives only sizes that can be set on a saw in $unit",
    ({ unit, stepMm, pattern }) => {
      const lengthArbitrary = fc
        .integer({ min: 50, max: 2000 })
        .map((count) => roundToTick(count * stepMm));
      const percentArbitrary = fc.double({ min: 20, max: 300, noNaN: true });
      fc.assert(
        fc.property(
          lengthArbitrary,
          lengthArbitrary,
          percentArbitrary,
          (widthMm, heightMm, percent) => {
            const part = buildPart({ widthMm, heightMm });
            const scale = createScaleSchema(part, catalog).parse(percent);

            expect(formatSize(computeCutSize(part, scale), unit)).toMatch(
              pattern,
            );
          },
        ),
      );
    },
  );

  it.each([
    { part: {}, percent: 0, message: "Scale must be 1–1000%" },
    {
      part: { widthMm: 2000 },
      percent: 600,
      message: "Width must be 1–10000 mm",
    },
    {
      part: { bands: { top: band, bottom: band } },
      percent: 1,
      message: "The edge bands leave nothing to cut",
    },
    {
      part: {
        grooves: [
          { side: "left" as const, offsetMm: 400, widthMm: 4, depthMm: 8 },
        ],
      },
      percent: 50,
      message: "The groove must lie inside the part",
    },
  ])("refuses $percent% with “$message”", ({ part, percent, message }) => {
    const { error } = createScaleSchema(buildPart(part), catalog).safeParse(
      percent,
    );

    expect(error?.issues[0].message).toBe(message);
  });
});
