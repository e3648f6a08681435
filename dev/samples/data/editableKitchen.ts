import type { Database } from "@/db/database";
import { presetNextId } from "../presetNextId";
import { type SampleSheet, saveSampleLayout } from "../saveSampleLayout";
import { setSamplePrices } from "../setSamplePrices";
import { insertSample as insertKitchen } from "./kitchen";

function createColumn(
  partName: string,
  xMm: number,
  yPositionsMm: number[],
): SampleSheet {
  return yPositionsMm.map((yMm) => [partName, xMm, yMm]);
}

const SHEETS = [
  [
    ...createColumn("End panel", 10, [10, 572]),
    ...createColumn("Base door", 10, [1134]),
    ...createColumn("Corner shelf", 10, [1730]),
    ...createColumn("Base door", 732, [10, 606]),
    ...createColumn("Wall door", 732, [1202, 1598]),
    ...createColumn("Wall door", 1448, [10, 406]),
    ...createColumn("Drawer front", 1448, [802, 1398]),
    ...createColumn("Drawer front", 1732, [802]),
    ...createColumn("Top drawer", 2016, [802]),
  ],
  createColumn("Drawer front", 10, [10]),
  [
    ...createColumn("Base side", 10, [10, 573, 1136]),
    ...createColumn("Wall side", 10, [1699]),
    ...createColumn("Base side", 734, [10, 573, 1136]),
    ...createColumn("Wall side", 734, [1699]),
    ...createColumn("Base side", 1458, [10, 573]),
    ...createColumn("Wall side", 1458, [1136, 1459]),
    ...createColumn("Bottom", 2182, [10, 578, 1146]),
  ],
  [
    ...createColumn("Bottom", 10, [10, 578]),
    ...createColumn("Carousel", 10, [1146, 1548]),
    ...createColumn("Base shelf", 573, [10, 576, 1142]),
    ...[1076, 1379, 1682, 1985].flatMap((xMm) =>
      createColumn("Wall shelf", xMm, [10, 778]),
    ),
    ...[2288, 2391, 2494].flatMap((xMm) =>
      createColumn("Rail", xMm, [10, 578, 1146]),
    ),
  ],
];

/** Inserts the kitchen under the id "kitchen", with a fixed layout and three unplaced pieces. */
export function insertSample(database: Database): void {
  setSamplePrices(database);
  const projectId = insertKitchen(presetNextId(database, "kitchen"));
  saveSampleLayout(database, projectId, SHEETS);
}
