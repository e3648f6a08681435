import {
  buildPartInput,
  insertCalculatedProject,
  openTestDatabase,
} from "@test/database";
import type { ProjectSheetInput } from "@/core/model/project";
import type { Database } from "@/db/database";
import { updateProjectRow } from "./invalidation";
import { addParts } from "./parts";
import { getProject, listProjectSheets } from "./projectDetails";
import {
  addProjectSheet,
  deleteProjectSheet,
  updateProjectSheet,
} from "./projectSheets";

const SHEET: ProjectSheetInput = {
  stockItemId: null,
  materialId: "white-chipboard",
  widthMm: 2440,
  heightMm: 1220,
  grainAlongWidth: true,
  count: 2,
};

let database: Database;
let projectId: string;

beforeEach(async () => {
  database = await openTestDatabase();
  projectId = insertCalculatedProject(database);
});

const listSheets = () => listProjectSheets(database, projectId);

describe("addProjectSheet", () => {
  it("replaces the automatic sheet of its material only", () => {
    addParts(database, projectId, [buildPartInput({ materialId: "mdf" })]);

    addProjectSheet(database, projectId, SHEET);

    expect(listSheets()).toMatchObject([{ materialId: "mdf" }, SHEET]);
  });

  it("keeps an automatic sheet that has been edited", () => {
    const [sheet] = listSheets();
    updateProjectSheet(database, projectId, sheet.id, { ...sheet, count: 5 });

    addProjectSheet(database, projectId, SHEET);

    expect(listSheets()).toMatchObject([{ count: 5 }, SHEET]);
  });

  it.each([0, 1.5, 10_000])("rejects the count %d", (count) => {
    expect(() =>
      addProjectSheet(database, projectId, { ...SHEET, count }),
    ).toThrow("Count must be");
  });
});

describe.each([
  ["adding", () => addProjectSheet(database, projectId, SHEET)],
  [
    "updating",
    () => updateProjectSheet(database, projectId, listSheets()[0].id, SHEET),
  ],
  [
    "deleting",
    () => deleteProjectSheet(database, projectId, listSheets()[0].id),
  ],
])("%s a sheet", (_action, write) => {
  it("returns the project to draft", () => {
    write();

    expect(getProject(database, projectId).status).toBe("draft");
  });

  it("is refused in a cut project", () => {
    updateProjectRow(database, projectId, { cutAt: 1 });

    expect(write).toThrow("This project is marked as cut.");
  });
});
