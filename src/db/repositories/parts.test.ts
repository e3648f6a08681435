import {
  buildPartInput,
  insertCalculatedProject,
  insertProject,
  openTestDatabase,
  type TestDatabase,
} from "@test/database";
import { listLayoutOptionSummaries } from "./layoutReads";
import { addParts, deleteParts, restoreParts, updateParts } from "./parts";
import { getProject, listParts, listProjectSheets } from "./projectDetails";

let database: TestDatabase;

beforeEach(async () => {
  database = await openTestDatabase();
});

describe("addParts", () => {
  it("adds the standard sheet with a material's first part", () => {
    const projectId = insertProject(database, [{}, {}]);

    expect(listProjectSheets(database, projectId)).toMatchObject([
      { widthMm: 2800, heightMm: 2070, count: null },
    ]);
  });

  it.each(["'); drop table parts; --", "007", '["a"]', "Дверь 🚪"])(
    "stores the name %j as text",
    (name) => {
      const projectId = insertProject(database, [{ name }]);

      expect(listParts(database, projectId)[0].name).toBe(name);
    },
  );

  it("stores a 1/64 in length exactly", () => {
    const projectId = insertProject(database, [{ widthMm: 584.596875 }]);

    expect(listParts(database, projectId)[0].widthMm).toBe(584.596875);
  });

  it("refuses more than 2,000 parts", () => {
    expect(() => insertProject(database, Array(2001).fill({}))).toThrow(
      "up to 2,000 parts",
    );
  });

  it("refuses more than 20,000 pieces", () => {
    expect(() =>
      insertProject(database, Array(3).fill({ quantity: 6667 })),
    ).toThrow("up to 20,000 pieces");
  });

  it("keeps the layouts when a part is refused", () => {
    const projectId = insertCalculatedProject(database);

    expect(() =>
      addParts(database, projectId, [buildPartInput({ widthMm: 0 })]),
    ).toThrow("Width must be");
    expect(getProject(database, projectId).status).toBe("calculated");
  });
});

describe("updateParts", () => {
  it("changes only the given parts, which keep their ids and positions", () => {
    const projectId = insertProject(database, [{}, {}, {}]);
    const [first, second, third] = listParts(database, projectId);
    const changedFirst = { ...first, widthMm: 500 };
    const changedThird = { ...third, quantity: 3 };

    updateParts(database, projectId, [changedThird, changedFirst]);

    expect(listParts(database, projectId)).toEqual([
      changedFirst,
      second,
      changedThird,
    ]);
  });

  it("discards the layouts", () => {
    const projectId = insertCalculatedProject(database);
    const [part] = listParts(database, projectId);

    updateParts(database, projectId, [{ ...part, quantity: 2 }]);

    expect(listLayoutOptionSummaries(database, projectId)).toEqual([]);
  });
});

describe("deleteParts", () => {
  it("removes the standard sheet with the material's last part", () => {
    const projectId = insertProject(database);

    deleteParts(database, projectId, [listParts(database, projectId)[0].id]);

    expect(listProjectSheets(database, projectId)).toEqual([]);
  });
});

describe("restoreParts", () => {
  it("puts parts back in their positions, before a part that was added since", () => {
    const projectId = insertProject(
      database,
      [..."ABCD"].map((name) => ({ name })),
    );
    const deletedParts = listParts(database, projectId).filter(
      ({ name }) => name !== "B",
    );
    deleteParts(
      database,
      projectId,
      deletedParts.map(({ id }) => id),
    );
    addParts(database, projectId, [buildPartInput({ name: "E" })]);

    restoreParts(database, projectId, deletedParts);

    expect(listParts(database, projectId).map(({ name }) => name)).toEqual([
      ..."ABCDE",
    ]);
  });
});
