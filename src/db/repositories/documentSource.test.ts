import { insertCalculatedProject, openTestDatabase } from "@test/database";
import { DEFAULT_SETTINGS } from "@/core/model/settings";
import { getDocumentSource } from "./documentSource";
import { findProjectResults } from "./projectResults";
import { saveRemnants } from "./remnantWrites";

async function listSavedNumbers(optionIndex: number) {
  const database = await openTestDatabase();
  const projectId = insertCalculatedProject(database);
  saveRemnants(database, projectId);
  const results = findProjectResults(database, projectId);
  if (!results?.option) throw new Error(`Project ${projectId} has no layout`);

  const { savedRemnants } = getDocumentSource(database, {
    details: results.details,
    option: { ...results.option, index: optionIndex },
    settings: DEFAULT_SETTINGS,
  });
  return savedRemnants.map((item) => item.sourceRemnantNumber);
}

describe("getDocumentSource", () => {
  it("has the remnants saved from the selected option", async () => {
    expect(await listSavedNumbers(0)).toEqual([1, 2]);
  });

  it("has no saved remnants for another option", async () => {
    expect(await listSavedNumbers(1)).toEqual([]);
  });
});
