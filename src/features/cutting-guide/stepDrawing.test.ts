import { buildEditedSheet } from "@test/cutting-guide/builders";
import type { RectTuple } from "@test/editor/builders";
import { getCenter, type Point } from "@/core/drawing/figures";
import type { Label } from "@/core/drawing/labelFit";
import { listCutSteps } from "@/core/layout/cutSequence";
import {
  createGuideView,
  drawStep,
  listVisibleLabels,
  MAP_MARGIN,
} from "./stepDrawing";

/** Shows a 2800 × 2070 sheet at a scale of 0.1. */
const VIEWPORT = { width: 280 + 2 * MAP_MARGIN, height: 207 + 2 * MAP_MARGIN };

function drawSteps(rect: RectTuple) {
  const sheet = buildEditedSheet([rect]);
  const view = createGuideView(sheet, VIEWPORT);
  return listCutSteps(sheet, 4).map((step) => drawStep(step, view, "mm"));
}

function buildLabel(center: Point): Label {
  return {
    center,
    isVertical: false,
    lines: [{ role: "number", text: "1", fontSize: 12, baselineOffset: 4 }],
  };
}

describe("drawStep", () => {
  it.each([
    { xMm: 0, expectedX: 60 },
    { xMm: 2200, expectedX: 220 },
  ])(
    "draws the cut at the inner edge of a piece at x $xMm",
    ({ xMm, expectedX }) => {
      const [{ cutLine }] = drawSteps([xMm, 0, 600, 2070]);

      expect(cutLine.from.x - MAP_MARGIN).toBeCloseTo(expectedX);
    },
  );

  it.each<RectTuple>([
    [0, 0, 30, 30],
    [2770, 2040, 30, 30],
    [20, 20, 2760, 2030],
  ])("keeps the label in view for a piece at %d, %d", (...rect) => {
    const margins = drawSteps(rect).flatMap(({ labelBox: box }) => [
      box.x,
      box.y,
      VIEWPORT.width - box.x - box.width,
      VIEWPORT.height - box.y - box.height,
    ]);

    expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
  });
});

describe("listVisibleLabels", () => {
  it("drops labels off the workpiece or under the fence setting", () => {
    const drawing = drawSteps([0, 0, 2700, 2070])[0];
    const clearLabel = buildLabel({ x: 30, y: 30 });
    const labels = [
      clearLabel,
      buildLabel({ x: 1, y: 1 }),
      buildLabel(getCenter(drawing.labelBox)),
    ];

    expect(listVisibleLabels(labels, drawing)).toEqual([clearLabel]);
  });
});
