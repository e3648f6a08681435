import type { Database } from "@/db/database";
import { stockItems } from "@/db/schema";
import { calculateSample } from "../calculateSample";
import {
  insertSampleProject,
  type SampleProject,
} from "../insertSampleProject";

const PROJECTS: SampleProject[] = [
  {
    settings: {
      name: "Lockers for the changing rooms of the Northside sports hall",
      trimMm: 10,
      cutCostPerM: 0.5,
    },
    partDefaults: { materialId: "oak-chipboard", edgeLeft: "abs-2" },
    parts: [
      [
        "Side panel with ventilation slots and a very long name",
        500,
        1800,
        120,
      ],
      ["Shelf", 480, 300, 400],
      ["Plinth", 3000, 150, 1],
    ],
  },
  {
    settings: { name: "Tokens", kerfMm: 1 },
    partDefaults: { materialId: "acrylic" },
    parts: [["Token", 23, 23, 9999, "square"]],
  },
  {
    settings: { name: "Oversize" },
    partDefaults: { materialId: "mdf" },
    parts: [["Stage floor", 3000, 3000, 2]],
  },
  {
    settings: { name: "Worktop" },
    partDefaults: { materialId: "plywood" },
    parts: [
      ["Top", 2440, 620, 1],
      ["Long rail", 2600, 90, 2],
      ["Back", 2500, 1300, 1],
      ["Trim strip", 3000, 30, 4],
    ],
  },
];

/** Inserts unpriced layouts with identical sheets, a remnant, 9,999 pieces and unplaced parts. */
export async function insertSample(database: Database): Promise<void> {
  database.orm
    .insert(stockItems)
    .values({
      id: database.createId(),
      materialId: "oak-chipboard",
      kind: "remnant",
      widthMm: 700,
      heightMm: 1300,
      count: 1,
      grainAlongWidth: true,
      createdAt: Date.now(),
      isPendingCut: false,
    })
    .run();
  for (const sample of PROJECTS) {
    await calculateSample(database, insertSampleProject(database, sample));
  }
}
