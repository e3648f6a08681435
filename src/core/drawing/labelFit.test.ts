import { buildEdgeBandType, buildPart } from "@test/builders";
import type { Shape } from "@/core/model/part";
import type { Unit } from "@/core/units/unit";
import { fitLabel, measureForm, SCREEN_LABEL_METRICS } from "./labelFit";
import { listPieceLabelForms } from "./labelForms";
import { computeOutline } from "./pieceGeometry";
import { estimateTextWidth } from "./textWidth";

function fitPieceLabel({
  part = buildPart({ name: "Base door" }),
  width = 200,
  height = 200,
  scale = 1,
  unit = "mm" as Unit,
}) {
  const label = fitLabel(
    listPieceLabelForms(part, scale, unit).map((form) =>
      measureForm(form, SCREEN_LABEL_METRICS),
    ),
    computeOutline(part.shape, { x: 0, y: 0, width, height }, true),
  );
  return (
    label && { ...label, text: label.lines.map((line) => line.text).join("|") }
  );
}

describe("fitLabel", () => {
  it.each([
    { width: 80, height: 60, text: "1|Base door|600×400", isVertical: false },
    { width: 60, height: 80, text: "1|Base door|600×400", isVertical: true },
    { width: 80, height: 30, text: "1|600×400", isVertical: false },
    { width: 16, height: 80, text: "600×400", isVertical: true },
    { width: 10, height: 16, text: "1", isVertical: false },
  ])(
    "labels a $width × $height box with $text",
    ({ width, height, ...expected }) => {
      expect(fitPieceLabel({ width, height })).toMatchObject(expected);
    },
  );

  it("numbers a strip that is narrower than a line of text", () => {
    expect(fitPieceLabel({ width: 68, height: 10.5 })).toMatchObject({
      text: "1",
      isVertical: false,
    });
  });

  it("breaks a long fractional size over two lines", () => {
    const part = buildPart({ widthMm: 596.9, heightMm: 301.625 });

    const label = fitPieceLabel({ part, unit: "in", width: 70, height: 50 });

    expect(label?.text).toBe("1|23 1/2|× 11 7/8");
  });

  it("omits the label when not even the number fits", () => {
    expect(fitPieceLabel({ width: 10, height: 10 })).toBeNull();
  });

  it.each<[Shape, string]>([
    ["rect", "1|Base door|400×400"],
    ["circle", "1|Ø400"],
    ["triangle", "1"],
  ])("fits the label to the true outline of a %s", (shape, text) => {
    const part = buildPart({ name: "Base door", shape, widthMm: 400 });

    expect(fitPieceLabel({ part, width: 70, height: 70 })?.text).toBe(text);
  });

  it("centres a triangle's label below the hypotenuse", () => {
    const label = fitPieceLabel({ part: buildPart({ shape: "triangle" }) });

    expect(label?.center.x).toBeLessThan(80);
    expect(label?.center.y).toBeGreaterThan(120);
  });
});

describe("listPieceLabelForms", () => {
  it("shows the cut size of a banded part", () => {
    const band = buildEdgeBandType({ thicknessMm: 2 });
    const part = buildPart({ bands: { left: band, right: band } });

    expect(fitPieceLabel({ part })?.text).toBe("1|596×400");
  });

  it("marks a scaled piece as resized, with its real size", () => {
    expect(fitPieceLabel({ scale: 0.5 })?.text).toBe(
      "1|Base door|Resized|300×200",
    );
  });

  it("keeps the terms of a fractional inch size apart", () => {
    const part = buildPart({ widthMm: 596.9, heightMm: 304.8 });

    expect(fitPieceLabel({ part, unit: "in" })?.text).toBe("1|23 1/2 × 12");
  });
});

describe("estimateTextWidth", () => {
  it.each([
    ["592×712", 4.264],
    ["Base door", 4.865],
  ])(
    "estimates %s within 2 percent of the font's advance width",
    (text, widthEm) => {
      expect(Math.abs(estimateTextWidth(text, 1) / widthEm - 1)).toBeLessThan(
        0.02,
      );
    },
  );

  it("gives an emoji or a CJK character at least one em", () => {
    expect(estimateTextWidth("🚪棚", 10)).toBeGreaterThanOrEqual(20);
  });
});
