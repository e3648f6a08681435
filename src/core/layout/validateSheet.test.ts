import {
  buildDraftSheet,
  listPinwheelRects,
  type RectTuple,
} from "@test/editor/builders";
import fc from "fast-check";
import { validateSheet } from "./validateSheet";

function listIssues(rects: RectTuple[], kerfMm = 4, trimMm = 0) {
  const { issues } = validateSheet(buildDraftSheet(rects, { trimMm }), kerfMm);
  return issues.map(({ kind, placements }) => [
    kind,
    placements.map(({ instance }) => instance).sort(),
  ]);
}

describe("validateSheet", () => {
  it.each([
    { xMm: 599.999, expected: [["overlap", [0, 1]]] },
    { xMm: 600, expected: [["narrow-gap", [0, 1]]] },
    { xMm: 603.999, expected: [["narrow-gap", [0, 1]]] },
    { xMm: 604, expected: [] },
  ])(
    "judges a piece at x $xMm beside one that ends at 600",
    ({ xMm, expected }) => {
      expect(
        listIssues([
          [0, 0, 600, 400],
          [xMm, 0, 600, 400],
        ]),
      ).toEqual(expected);
    },
  );

  it("lets pieces touch with kerf 0", () => {
    expect(
      listIssues(
        [
          [0, 0, 600, 400],
          [0, 400, 600, 400],
        ],
        0,
      ),
    ).toEqual([]);
  });

  it("accepts an exact fit that floating-point addition rejects", () => {
    expect(
      listIssues(
        [
          [0, 0, 100.4, 400],
          [103.6, 0, 600, 400],
        ],
        3.2,
      ),
    ).toEqual([]);
  });

  it.each([
    { xMm: 9.999, expected: [["outside", [0]]] },
    { xMm: 10, expected: [] },
    { xMm: 2190, expected: [] },
    { xMm: 2190.001, expected: [["outside", [0]]] },
  ])("judges a piece at x $xMm against a 10 mm trim", ({ xMm, expected }) => {
    expect(listIssues([[xMm, 10, 600, 400]], 4, 10)).toEqual(expected);
  });

  it("returns the area that two pieces share", () => {
    const sheet = buildDraftSheet([
      [0, 0, 600, 400],
      [500, 350, 600, 400],
    ]);

    expect(validateSheet(sheet, 4).overlapAreas).toEqual([
      { xMm: 500, yMm: 350, widthMm: 100, heightMm: 50 },
    ]);
  });

  it("finds that any pinwheel is not guillotine, and spares the piece beside it", () => {
    const lengthArbitrary = fc.integer({ min: 30, max: 600 });
    fc.assert(
      fc.property(
        lengthArbitrary,
        lengthArbitrary,
        fc.nat(20),
        (shortMm, extraMm, kerfMm) => {
          const pinwheel = listPinwheelRects(
            shortMm + extraMm,
            shortMm,
            kerfMm,
          );

          expect(
            listIssues([...pinwheel, [2000, 0, 500, 500]], kerfMm),
          ).toEqual([["not-guillotine", [0, 1, 2, 3]]]);
        },
      ),
    );
  });
});
