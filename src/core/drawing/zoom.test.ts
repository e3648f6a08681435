import { buildLayoutSheet, buildPlacement } from "@test/builders";
import { isolateWorklet } from "@test/optimizer/isolateWorklet";
import { computeZoomLimits, createMapView, projectRect } from "./projection";
import { applyPan, applyPinch, NO_ZOOM } from "./zoom";

const sheet = buildLayoutSheet();
const viewport = { width: 280, height: 207 };
const limits = computeZoomLimits(sheet, viewport);
const focus = { x: 70, y: 50 };

describe("map zoom", () => {
  it("keeps the point under the focus fixed over successive pinches", () => {
    const zoom = applyPinch(
      applyPinch(NO_ZOOM, 1.5, focus, limits),
      2,
      focus,
      limits,
    );

    const box = projectRect(
      buildPlacement({ xMm: 700, yMm: 500 }),
      createMapView(sheet, viewport, zoom),
    );

    expect(box).toMatchObject({ x: expect.closeTo(70), y: expect.closeTo(50) });
  });

  it("returns to the fitted sheet when pinched below factor 1", () => {
    const zoom = applyPinch(NO_ZOOM, 3, focus, limits);

    expect(applyPinch(zoom, 0.1, { x: 0, y: 0 }, limits)).toEqual(NO_ZOOM);
  });

  it("stops a pan at the sheet's edge", () => {
    const zoom = applyPan({ factor: 2, x: 0, y: 0 }, { x: 999, y: 0 }, limits);

    expect(createMapView(sheet, viewport, zoom).originX).toBeCloseTo(0);
  });

  it("allows enough zoom to label the narrowest piece", () => {
    const placements = [buildPlacement({ heightMm: 20 })];

    expect(
      computeZoomLimits({ ...sheet, placements }, viewport).maxFactor,
    ).toBeCloseTo(50);
  });
});

describe("the serialized zoom worklets", () => {
  const worklets = { applyPinch, applyPan };

  function simulateZoom(functions: typeof worklets) {
    const zoom = functions.applyPinch(NO_ZOOM, 2, focus, limits);
    return functions.applyPan(zoom, { x: -20, y: 10 }, limits);
  }

  it("give the same zoom as the direct calls", () => {
    expect(simulateZoom(isolateWorklet(worklets))).toEqual(
      simulateZoom(worklets),
    );
  });
});
