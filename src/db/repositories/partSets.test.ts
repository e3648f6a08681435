import { buildEdgeBandType, buildMaterial } from "@test/builders";
import {
  buildPartInput,
  insertProject,
  openTestDatabase,
} from "@test/database";
import { getCatalog } from "./catalog";
import { addPartSet } from "./partSets";
import { getProjectDetails } from "./projectDetails";

const PART = buildPartInput({
  materialId: "new:birch",
  edgeTop: "new:pvc",
  quantity: 9999,
});
const NEW_ENTRIES = {
  materials: [buildMaterial({ id: "new:birch", name: "Birch" })],
  edgeBandTypes: [buildEdgeBandType({ id: "new:pvc", name: "PVC" })],
};

describe("addPartSet", () => {
  it("links the parts to the entries that it creates", async () => {
    const database = await openTestDatabase();
    const projectId = insertProject(database, []);

    addPartSet(database, projectId, { parts: [PART], newEntries: NEW_ENTRIES });

    const { parts, catalog } = getProjectDetails(database, projectId);
    const birch = catalog.materials.find(({ name }) => name === "Birch");
    expect(parts).toMatchObject([
      { materialId: birch?.id, bands: { top: { name: "PVC" } } },
    ]);
  });

  it("creates no entry when the parts are refused", async () => {
    const database = await openTestDatabase();
    const projectId = insertProject(database, []);
    const catalog = getCatalog(database);
    const partSet = { parts: [PART, PART, PART], newEntries: NEW_ENTRIES };

    expect(() => addPartSet(database, projectId, partSet)).toThrow(
      "20,000 pieces",
    );
    expect(getCatalog(database)).toEqual(catalog);
  });
});
