import {
  buildPartInput,
  insertCalculatedProject,
  insertCutProject,
  openTestDatabase,
} from "@test/database";
import type { CutSettings } from "@/core/model/project";
import type { Database } from "@/db/database";
import { listLayoutOptionSummaries } from "./layoutReads";
import { addParts, deleteParts } from "./parts";
import { listParts } from "./projectDetails";
import { duplicateProject, updateCutSettings } from "./projects";

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function addPart(projectId: string): void {
  addParts(database, projectId, [buildPartInput()]);
}

function deletePart(projectId: string): void {
  deleteParts(database, projectId, [listParts(database, projectId)[0].id]);
}

function createSettingsWrite(changes: Partial<CutSettings>) {
  return (projectId: string) => updateCutSettings(database, projectId, changes);
}

describe.each([
  ["adding a part", addPart],
  ["deleting a part", deletePart],
  ["changing kerfMm", createSettingsWrite({ kerfMm: 3 })],
  ["changing trimMm", createSettingsWrite({ trimMm: 10 })],
  ["changing trimRemnants", createSettingsWrite({ trimRemnants: false })],
  [
    "changing deductBandThickness",
    createSettingsWrite({ deductBandThickness: false }),
  ],
])("%s", (_action, write) => {
  it("discards the layouts", () => {
    const projectId = insertCalculatedProject(database);

    write(projectId);

    expect(listLayoutOptionSummaries(database, projectId)).toEqual([]);
  });

  it("is refused in a cut project", () => {
    const projectId = insertCutProject(database);

    expect(() => write(projectId)).toThrow("This project is marked as cut.");
  });

  it("is allowed in the duplicate of a cut project", () => {
    const copyId = duplicateProject(database, insertCutProject(database));

    expect(() => write(copyId)).not.toThrow();
  });
});
