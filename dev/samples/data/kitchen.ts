import { PART_DEFAULTS, type PartInput } from "@/core/model/part";
import type { Database } from "@/db/database";
import { addParts } from "@/db/repositories/parts";
import { createProject } from "@/db/repositories/projects";

const front = {
  ...PART_DEFAULTS,
  materialId: "oak-chipboard",
  grainLocked: true,
  edgeTop: "abs-2",
  edgeRight: "abs-2",
  edgeBottom: "abs-2",
  edgeLeft: "abs-2",
};
const carcass = { ...PART_DEFAULTS, materialId: "white-chipboard" };
const shelf = { ...carcass, edgeBottom: "abs-1" };
const side: Omit<PartInput, "widthMm" | "heightMm"> = {
  ...carcass,
  edgeLeft: "abs-1",
  grooves: [{ side: "right", offsetMm: 20, widthMm: 4, depthMm: 8 }],
};

const KITCHEN_PARTS: PartInput[] = [
  { ...front, name: "Base door", widthMm: 596, heightMm: 716, quantity: 3 },
  { ...front, name: "Wall door", widthMm: 396, heightMm: 716, quantity: 4 },
  { ...front, name: "Drawer front", widthMm: 596, heightMm: 284, quantity: 4 },
  { ...front, name: "Top drawer", widthMm: 596, heightMm: 140, quantity: 2 },
  {
    ...front,
    name: "End panel",
    widthMm: 560,
    heightMm: 720,
    quantity: 2,
    edgeTop: null,
    edgeRight: null,
    grooves: side.grooves,
  },
  {
    ...PART_DEFAULTS,
    materialId: "oak-chipboard",
    name: "Corner shelf",
    shape: "triangle",
    widthMm: 300,
    heightMm: 300,
    quantity: 2,
  },
  { ...side, name: "Base side", widthMm: 560, heightMm: 720, quantity: 8 },
  { ...shelf, name: "Bottom", widthMm: 564, heightMm: 560, quantity: 5 },
  { ...side, name: "Wall side", widthMm: 320, heightMm: 720, quantity: 4 },
  { ...shelf, name: "Rail", widthMm: 564, heightMm: 100, quantity: 10 },
  { ...shelf, name: "Wall shelf", widthMm: 764, heightMm: 300, quantity: 8 },
  { ...shelf, name: "Base shelf", widthMm: 562, heightMm: 500, quantity: 3 },
  {
    ...carcass,
    name: "Carousel",
    shape: "circle",
    widthMm: 400,
    heightMm: 400,
    diameterMm: 400,
    quantity: 2,
    edgePerimeter: "abs-1",
  },
];

/** Inserts a draft kitchen in two materials and returns its project id. */
export function insertSample(database: Database): string {
  const projectId = createProject(database, {
    name: "Oak kitchen",
    trimMm: 10,
    cutCostPerM: 0.5,
  });
  addParts(database, projectId, KITCHEN_PARTS);
  return projectId;
}
