import { buildEdgeBandType, buildPart, buildPlacement } from "@test/builders";
import { createLine } from "./figures";
import {
  computeGrooveCenterLine,
  computeOutline,
  listBandMarks,
} from "./pieceGeometry";

const box = { x: 10, y: 20, width: 60, height: 40 };
const band = buildEdgeBandType({ thicknessMm: 2 });
const fullScale = { scale: 1, originX: 0, originY: 0 };

describe("computeOutline", () => {
  it("inscribes a circle in its box", () => {
    expect(computeOutline("circle", { ...box, width: 40 }, false)).toEqual({
      kind: "circle",
      center: { x: 30, y: 40 },
      radius: 20,
    });
  });

  it.each([
    { rotated: true, cornerX: 10, endX: 70 },
    { rotated: false, cornerX: 70, endX: 10 },
  ])(
    "turns a triangle's right angle with the piece (rotated: $rotated)",
    ({ rotated, cornerX, endX }) => {
      expect(computeOutline("triangle", box, rotated)).toEqual({
        kind: "triangle",
        points: [
          { x: cornerX, y: 60 },
          { x: endX, y: 60 },
          { x: cornerX, y: 20 },
        ],
      });
    },
  );
});

describe("listBandMarks", () => {
  it.each([
    { rotated: true, figure: createLine(10, 20, 70, 20) },
    { rotated: false, figure: createLine(10, 20, 10, 60) },
  ])(
    "turns the top band with the piece (rotated: $rotated)",
    ({ rotated, figure }) => {
      const part = buildPart({ bands: { top: band } });

      expect(listBandMarks(part, box, rotated)).toEqual([{ band, figure }]);
    },
  );

  it("marks a circle's band along its perimeter", () => {
    const part = buildPart({ shape: "circle", bands: { perimeter: band } });

    const [mark] = listBandMarks(part, { ...box, width: 40 }, false);

    expect(mark.figure).toMatchObject({ kind: "circle", radius: 20 });
  });
});

describe("computeGrooveCenterLine", () => {
  const groove = {
    side: "left",
    offsetMm: 20,
    widthMm: 4,
    depthMm: 8,
  } as const;

  it("measures the offset from the finished edge", () => {
    const part = buildPart({ bands: { left: band } });

    const line = computeGrooveCenterLine(
      groove,
      part,
      buildPlacement({ widthMm: 598 }),
      fullScale,
    );

    expect(line).toEqual(createLine(20, 0, 20, 400));
  });

  it("turns the groove with the piece", () => {
    const placement = buildPlacement({
      widthMm: 400,
      heightMm: 600,
      rotated: false,
    });

    const line = computeGrooveCenterLine(
      groove,
      buildPart(),
      placement,
      fullScale,
    );

    expect(line).toEqual(createLine(0, 578, 400, 578));
  });
});
