import { readdirSync } from "node:fs";
import { dumpTables } from "../dumpTables";
import { WRITE_CASES } from "./writeCases";
import { openWriteContext, type WriteContext } from "./writeContext";

/** Every other function that a repository exports counts as a write. */
const READ_NAME_PATTERN =
  /^(get|find|list|count|is|will|assert|match|load)[A-Z]/;

function listExportedWrites(): string[] {
  return readdirSync("src/db/repositories")
    .filter((fileName) => !fileName.endsWith(".test.ts"))
    .flatMap((fileName) =>
      Object.entries(require(`@/db/repositories/${fileName}`)),
    )
    .filter(
      ([name, value]) =>
        typeof value === "function" && !READ_NAME_PATTERN.test(name),
    )
    .map(([name]) => name);
}

/** Runs `write` and fails its statement at `failingIndex`, if it has one. */
async function runWithFailure(
  context: WriteContext,
  write: (context: WriteContext) => unknown,
  failingIndex: number,
): Promise<{ statementCount: number }> {
  const { connection } = context.database;
  const { executeStatement } = connection;
  let statementCount = 0;
  connection.executeStatement = (source, parameters) => {
    statementCount += 1;
    if (statementCount - 1 === failingIndex)
      throw new Error(`Injected failure of: ${source}`);
    return executeStatement(source, parameters);
  };
  try {
    await write(context);
    return { statementCount };
  } finally {
    connection.executeStatement = executeStatement;
  }
}

/** Comparing text is much faster than `toEqual` on every table. */
function serializeTables({ database }: WriteContext): string {
  return JSON.stringify(dumpTables(database), null, 1);
}

describe("Repository writes", () => {
  it("each have an entry in WRITE_CASES", () => {
    expect(Object.keys(WRITE_CASES).sort()).toEqual(
      listExportedWrites().sort(),
    );
  });

  it.each(Object.entries(WRITE_CASES))(
    "%s throws and changes nothing when any one of its statements fails",
    async (_name, write) => {
      const { statementCount } = await runWithFailure(
        await openWriteContext(),
        write,
        Number.POSITIVE_INFINITY,
      );
      const context = await openWriteContext();
      const expected = serializeTables(context);

      expect(statementCount).toBeGreaterThan(0);
      for (let index = 0; index < statementCount; index += 1) {
        await expect(runWithFailure(context, write, index)).rejects.toThrow();
        expect(serializeTables(context)).toEqual(expected);
      }
    },
  );
});
