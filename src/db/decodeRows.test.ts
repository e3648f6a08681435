import { insertProject, openTestDatabase } from "@test/database";
import { getTableColumns } from "drizzle-orm";
import { decodeRows } from "./decodeRows";
import { parts } from "./schema";

describe("decodeRows", () => {
  it("decodes booleans, JSON and nulls as drizzle does", async () => {
    const database = await openTestDatabase();
    insertProject(database, [
      {
        grainLocked: true,
        grooves: [{ side: "right", offsetMm: 20, widthMm: 4, depthMm: 8 }],
      },
      { grainLocked: false, edgeTop: null },
    ]);
    const columns = getTableColumns(parts);
    const query = database.orm.select(columns).from(parts);

    expect(decodeRows(columns, query.values())).toStrictEqual(query.all());
  });
});
