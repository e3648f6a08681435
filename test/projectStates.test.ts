import type { Database } from "@/db/database";
import {
  saveCalculatedLayouts,
  selectLayoutOption,
} from "@/db/repositories/layoutWrites";
import { getProject } from "@/db/repositories/projectDetails";
import { createProject } from "@/db/repositories/projects";
import { buildLayout } from "./builders";
import { openTestDatabase } from "./database";

let database: Database;
let projectId: string;

beforeEach(async () => {
  database = await openTestDatabase();
  projectId = createProject(database);
});

describe("A project", () => {
  it("starts as a draft with the default settings", () => {
    expect(getProject(database, projectId)).toMatchObject({
      status: "draft",
      cutMode: "combined",
      kerfMm: 4,
      trimMm: 0,
      trimRemnants: true,
      deductBandThickness: true,
      useRemnantsFirst: true,
    });
  });

  it("selects the first option again when it is recalculated", () => {
    const layouts = Array(2).fill(buildLayout({ sheets: [] }));
    saveCalculatedLayouts(database, projectId, layouts);
    selectLayoutOption(database, projectId, 1);

    saveCalculatedLayouts(database, projectId, layouts);

    expect(getProject(database, projectId).selectedOptionIndex).toBe(0);
  });
});
