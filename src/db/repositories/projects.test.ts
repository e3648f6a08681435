import {
  insertCalculatedProject,
  insertProject,
  openTestDatabase,
  type TestDatabase,
} from "@test/database";
import { placements } from "@/db/schema";
import { getProjectDetails } from "./projectDetails";
import {
  deleteProject,
  duplicateProject,
  renameProject,
  updateCutSettings,
} from "./projects";

let database: TestDatabase;

beforeEach(async () => {
  database = await openTestDatabase();
});

describe("duplicateProject", () => {
  it("copies settings, parts and sheets into a draft", () => {
    const copyId = duplicateProject(
      database,
      insertCalculatedProject(database, { trimMm: 10 }),
    );

    expect(getProjectDetails(database, copyId)).toMatchObject({
      project: { name: "Kitchen (2)", trimMm: 10, status: "draft" },
      parts: [{ name: "Shelf" }],
      sheets: [{ widthMm: 2800 }],
    });
  });
});

describe("renameProject", () => {
  it("keeps the layouts", () => {
    const projectId = insertCalculatedProject(database);

    renameProject(database, projectId, "Desk");

    expect(getProjectDetails(database, projectId).project).toMatchObject({
      name: "Desk",
      status: "calculated",
    });
  });
});

describe("updateCutSettings", () => {
  it("refuses a band deduction that leaves a part with nothing to cut", () => {
    const parts = [{ name: "Filler", widthMm: 2, edgeLeft: "abs-2" }];
    const projectId = insertProject(database, parts, {
      deductBandThickness: false,
    });

    expect(() =>
      updateCutSettings(database, projectId, { deductBandThickness: true }),
    ).toThrow("Filler in Kitchen");
  });
});

describe("deleteProject", () => {
  it("deletes the project's placements", () => {
    deleteProject(database, insertCalculatedProject(database));

    expect(database.orm.select().from(placements).all()).toEqual([]);
  });
});
