import { subDays } from "date-fns/subDays";
import { eq } from "drizzle-orm";
import type { Database } from "@/db/database";
import { projects } from "@/db/schema";
import { calculateSample } from "../calculateSample";
import {
  insertSampleProject,
  type SampleProject,
} from "../insertSampleProject";
import { insertSample as insertCalculatedKitchen } from "./calculatedKitchen";

const OLDER_PROJECTS: (SampleProject & {
  ageInDays: number;
  isDraft?: boolean;
})[] = [
  {
    ageInDays: 1,
    settings: { name: "Hallway wardrobe", trimMm: 10, cutCostPerM: 0.5 },
    partDefaults: {
      materialId: "oak-chipboard",
      grainLocked: true,
      edgeLeft: "abs-1",
    },
    parts: [
      ["Side", 580, 2200, 3],
      ["Shelf", 560, 864, 7],
      ["Door", 446, 2096, 4],
      ["Drawer front", 180, 860, 4],
      ["Plinth", 100, 1764, 2],
    ],
  },
  {
    ageInDays: 3,
    settings: { name: "Café signs", kerfMm: 3, cutCostPerM: 0.8 },
    partDefaults: { materialId: "composite-panel" },
    parts: [
      ["Fascia", 2900, 620, 1],
      ["Round sign", 800, 800, 2, "circle"],
      ["Menu board", 594, 841, 2],
    ],
  },
  {
    ageInDays: 4,
    isDraft: true,
    settings: { name: "Garage shelving", kerfMm: 3 },
    partDefaults: { materialId: "plywood" },
    parts: [
      ["Upright", 400, 2000, 3],
      ["Shelf", 800, 400, 10],
      ["Brace", 200, 200, 6, "triangle"],
    ],
  },
  {
    ageInDays: 22,
    settings: { name: "Display cabinet", kerfMm: 0, cutCostPerM: 1.2 },
    partDefaults: { materialId: "glass" },
    parts: [
      ["Door", 550, 1600, 2],
      ["Side", 400, 1600, 2],
      ["Shelf", 1060, 380, 4],
      ["Turntable", 360, 360, 4, "circle"],
      ["Corner shelf", 380, 380, 4, "triangle"],
    ],
  },
];

/** Inserts five projects in different materials, states and ages. */
export async function insertSample(database: Database): Promise<void> {
  await insertCalculatedKitchen(database);
  for (const sample of OLDER_PROJECTS) {
    const projectId = insertSampleProject(database, sample);
    if (!sample.isDraft) await calculateSample(database, projectId);
    database.orm
      .update(projects)
      .set({ updatedAt: subDays(Date.now(), sample.ageInDays).getTime() })
      .where(eq(projects.id, projectId))
      .run();
  }
}
