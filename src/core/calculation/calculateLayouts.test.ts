import { buildPart } from "@test/builders";
import { createTestWorkers } from "@test/optimizer/testWorkers";
import { startCalculation } from "./calculateLayouts";

it("gives three one-sheet layouts for ten 600 × 400 pieces", async () => {
  const layouts = await startCalculation(
    {
      parts: [buildPart({ quantity: 10 })],
      supplies: [
        {
          materialId: "material-1",
          kind: "sheet",
          stockItemId: null,
          widthMm: 2800,
          heightMm: 2070,
          trimMm: 0,
          count: 1,
        },
      ],
      cutMode: "combined",
      kerfMm: 4,
      minRemnantMm: 200,
    },
    createTestWorkers(),
  ).layouts;

  expect(
    layouts.map(({ sheets }) => sheets.map((sheet) => sheet.placements.length)),
  ).toEqual([[10], [10], [10]]);
});
