import { buildEditedSheet } from "@test/cutting-guide/builders";
import { listPinwheelRects } from "@test/editor/builders";
import type { LayoutSheet } from "@/core/model/layout";
import { listCutSteps, listPlacementsInCuttingOrder } from "./cutSequence";

const TWO_STRIPS = buildEditedSheet(
  [
    [0, 0, 600, 700],
    [0, 704, 600, 500],
    [0, 1208, 600, 300],
    [604, 0, 400, 500],
    [604, 504, 400, 500],
    [604, 1008, 400, 300],
  ],
  { widthMm: 1100, heightMm: 1510 },
);

function listFenceSettings(sheet: LayoutSheet): number[] {
  return listCutSteps(sheet, 4).map((step) => step.fenceMm);
}

function listInstances(sheet: LayoutSheet): number[] {
  return listPlacementsInCuttingOrder(sheet, 4).map(({ instance }) => instance);
}

describe("listCutSteps", () => {
  it("cuts the strips, then keeps equal fence settings together across them", () => {
    expect(listFenceSettings(TWO_STRIPS)).toEqual([
      600, 400, 700, 500, 500, 500, 300, 300,
    ]);
  });

  it("trims first, with the sheet and not the trim along the fence", () => {
    const sheet = buildEditedSheet([[10, 10, 600, 2050]], { trimMm: 10 });

    expect(listFenceSettings(sheet)).toEqual([2060, 2050, 2790, 2780, 600]);
  });

  it("leaves nothing of a trim narrower than the kerf", () => {
    const sheet = buildEditedSheet([[2, 2, 2796, 2066]], { trimMm: 2 });

    expect(listCutSteps(sheet, 4).map((step) => step.outerSide)).toEqual([
      null,
      null,
      null,
      null,
    ]);
  });

  it("sets the fence to the piece when an offcut lies before it", () => {
    const sheet = buildEditedSheet([[2200, 0, 600, 2070]]);

    expect(listFenceSettings(sheet)).toEqual([600]);
  });

  it("takes a second pass through a gap of between one and two kerfs", () => {
    const sheet = buildEditedSheet([
      [0, 0, 1394, 2070],
      [1400, 0, 1400, 2070],
    ]);

    expect(listCutSteps(sheet, 4)).toMatchObject([
      { fenceMm: 1394, outerSide: { kind: "remainder", widthMm: 1402 } },
      { fenceMm: 1400, outerSide: null },
    ]);
  });
});

describe("listPlacementsInCuttingOrder", () => {
  it("follows the steps", () => {
    expect(listInstances(TWO_STRIPS)).toEqual([0, 3, 4, 1, 5, 2]);
  });

  it("lists the piece of a sheet that needs no cut", () => {
    expect(listInstances(buildEditedSheet([[0, 0, 2800, 2070]]))).toEqual([0]);
  });

  it.each([2800, 1004])(
    "lists each piece of a non-guillotine sheet of width %d once",
    (widthMm) => {
      const sheet = buildEditedSheet(listPinwheelRects(600, 400, 4), {
        widthMm,
        heightMm: 1004,
      });

      expect(listInstances(sheet).sort()).toEqual([0, 1, 2, 3]);
    },
  );
});
