import {
  buildPartInput,
  insertProject,
  openTestDatabase,
} from "@test/database";
import { dumpTables } from "@test/dumpTables";
import { insertRows } from "./insertRows";
import { parts } from "./schema";

describe("insertRows", () => {
  it("encodes text, numbers, booleans, JSON and nulls as drizzle does", async () => {
    const database = await openTestDatabase();
    const projectId = insertProject(database, []);
    const input = buildPartInput({
      name: 'Полка "A" \\ 🪚',
      widthMm: 596.503125,
      grainLocked: true,
      grooves: [{ side: "right", offsetMm: 0.1, widthMm: 3.175, depthMm: 8 }],
    });
    const row = { ...input, id: "007", sortOrder: 1 };
    database.orm
      .insert(parts)
      .values({ ...row, projectId })
      .run();
    const expectedRows = dumpTables(database).parts;
    database.orm.delete(parts).run();

    insertRows(database, parts, [row], { projectId });

    expect(dumpTables(database).parts).toEqual(expectedRows);
  });
});
