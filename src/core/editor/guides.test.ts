import { buildDraftSheet, buildDragScene } from "@test/editor/builders";
import { listGridLines, listRulerMarks } from "./guides";

const sheet = buildDraftSheet([]);
const { view } = buildDragScene(sheet);

describe("listRulerMarks", () => {
  it.each([
    { unit: "mm", expected: "0 500 1000 1500 2000 2500" },
    { unit: "in", expected: "0 24 48 72 96" },
  ] as const)("labels round lengths in $unit", ({ unit, expected }) => {
    expect(
      listRulerMarks(sheet, view, unit)
        .flatMap(({ label }) => label ?? [])
        .join(" "),
    ).toBe(expected);
  });
});

describe("listGridLines", () => {
  it.each([
    { stepMm: 1000, expectedCount: 6 },
    { stepMm: 10, expectedCount: 0 },
  ])(
    "lists $expectedCount lines for a step of $stepMm mm",
    ({ stepMm, expectedCount }) => {
      expect(listGridLines(sheet, view, stepMm)).toHaveLength(expectedCount);
    },
  );
});
