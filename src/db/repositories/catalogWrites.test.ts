import { buildEdgeBandType, buildLayout, buildMaterial } from "@test/builders";
import { insertProject, openTestDatabase } from "@test/database";
import { getRequired, indexById } from "@/core/collections";
import type { EdgeBandTypeInput, MaterialInput } from "@/core/model/catalog";
import type { Database } from "@/db/database";
import { getCatalog } from "./catalog";
import {
  createEdgeBandType,
  createMaterial,
  updateEdgeBandType,
  updateMaterial,
} from "./catalogWrites";
import { runAndRollBack } from "./dryRun";
import { updateProjectRow } from "./invalidation";
import { listLayoutOptionSummaries } from "./layoutReads";
import { saveCalculatedLayouts } from "./layoutWrites";
import { getProject } from "./projectDetails";

const MATERIAL_ID = "white-chipboard";
const BAND_ID = "abs-2";

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

const getMaterial = (id = MATERIAL_ID) =>
  getRequired(indexById(getCatalog(database).materials), id);
const getBand = (id = BAND_ID) =>
  getRequired(indexById(getCatalog(database).edgeBandTypes), id);
const changeMaterial = (changes: Partial<MaterialInput>) =>
  updateMaterial(database, MATERIAL_ID, { ...getMaterial(), ...changes });
const changeBand = (changes: Partial<EdgeBandTypeInput>) =>
  updateEdgeBandType(database, BAND_ID, { ...getBand(), ...changes });
const countLayouts = (projectId: string) =>
  listLayoutOptionSummaries(database, projectId).length;

/** Inserts a calculated project with a 30 mm wide, banded rail and an 8 mm deep groove. */
function insertRailProject(deductBandThickness = true): string {
  const projectId = insertProject(
    database,
    [
      {
        name: "Rail",
        widthMm: 30,
        edgeLeft: BAND_ID,
        grooves: [{ side: "top", offsetMm: 10, widthMm: 4, depthMm: 8 }],
      },
    ],
    { deductBandThickness },
  );
  saveCalculatedLayouts(database, projectId, [buildLayout({ sheets: [] })]);
  return projectId;
}

describe("createMaterial", () => {
  it("stores the material under the returned id", () => {
    const material = buildMaterial({ price: 2.35, priceUnit: "ft2" });

    const id = createMaterial(database, material);

    expect(getMaterial(id)).toEqual({ ...material, id });
  });

  it("rejects a blank name", () => {
    expect(() =>
      createMaterial(database, buildMaterial({ name: " " })),
    ).toThrow("Enter a name");
  });
});

describe("createEdgeBandType", () => {
  it("stores the edge band type under the returned id", () => {
    const band = buildEdgeBandType({ pricePerM: 0.8 });

    const id = createEdgeBandType(database, band);

    expect(getBand(id)).toEqual({ ...band, id });
  });
});

describe.each([
  ["material grain", () => changeMaterial({ hasGrain: true })],
  ["band thickness", () => changeBand({ thicknessMm: 3 })],
])("a change of %s", (_field, applyChange) => {
  it("discards the layouts of a project that uses the entry", () => {
    const projectId = insertRailProject();

    applyChange();

    expect(countLayouts(projectId)).toBe(0);
  });

  it("returns the affected projects from a dry run without changing them", () => {
    const project = getProject(database, insertRailProject());

    expect(runAndRollBack(database, applyChange)).toEqual([project]);
    expect(getProject(database, project.id)).toEqual(project);
  });

  it("keeps the layouts of a project that uses other entries", () => {
    const projectId = insertProject(database, [
      { materialId: "mdf", edgeTop: "abs-1" },
    ]);
    saveCalculatedLayouts(database, projectId, [buildLayout({ sheets: [] })]);

    applyChange();

    expect(countLayouts(projectId)).toBe(1);
  });

  it("keeps the layouts of a cut project", () => {
    const projectId = insertRailProject();
    updateProjectRow(database, projectId, { cutAt: 1 });

    applyChange();

    expect(countLayouts(projectId)).toBe(1);
  });

  it("does not count a draft as affected", () => {
    insertProject(database, [{ edgeTop: BAND_ID }]);

    expect(applyChange()).toEqual([]);
  });
});

describe("updateMaterial", () => {
  it.each([
    { name: "Renamed" },
    { price: 70 },
    { color: "#000000" },
    { thicknessMm: 16 },
    { sheetWidthMm: 2440 },
  ])("keeps the layouts after the change %j", (changes) => {
    const projectId = insertRailProject();

    changeMaterial(changes);

    expect(getMaterial()).toMatchObject(changes);
    expect(countLayouts(projectId)).toBe(1);
  });

  it("refuses a thickness that a groove would cut through", () => {
    insertRailProject();

    expect(() => changeMaterial({ thicknessMm: 8 })).toThrow(
      "Rail in Kitchen: The groove must be shallower",
    );
    expect(getMaterial().thicknessMm).toBe(18);
  });

  it("does not validate the parts of a cut project", () => {
    updateProjectRow(database, insertRailProject(), { cutAt: 1 });

    changeMaterial({ thicknessMm: 8 });

    expect(getMaterial().thicknessMm).toBe(8);
  });

  it("refuses an unknown id", () => {
    expect(() => updateMaterial(database, "unknown", buildMaterial())).toThrow(
      "This material has been deleted.",
    );
  });
});

describe("updateEdgeBandType", () => {
  it.each([
    { name: "Renamed" },
    { pricePerM: 1 },
    { widthMm: 43 },
    { rollLengthM: 100 },
  ])("keeps the layouts after the change %j", (changes) => {
    const projectId = insertRailProject();

    changeBand(changes);

    expect(getBand()).toMatchObject(changes);
    expect(countLayouts(projectId)).toBe(1);
  });

  it("keeps the layouts of a project that does not deduct band thickness", () => {
    const projectId = insertRailProject(false);

    changeBand({ thicknessMm: 3 });

    expect(countLayouts(projectId)).toBe(1);
  });

  it("refuses a thickness that reduces a cut size to zero", () => {
    insertRailProject();

    expect(() => changeBand({ thicknessMm: 30 })).toThrow(
      "Rail in Kitchen: The edge bands leave nothing to cut",
    );
    expect(getBand().thicknessMm).toBe(2);
  });
});
