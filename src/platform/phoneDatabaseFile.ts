import { File } from "expo-file-system";
import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";
import type { DatabaseFile } from "./services";

const DATABASE_NAME = "sawmap.db";

export const phoneDatabaseFile: DatabaseFile = {
  readBytes: () =>
    new File(`file://${defaultDatabaseDirectory}`, DATABASE_NAME).bytes(),

  async openConnection() {
    const sqlite = await openDatabaseAsync(DATABASE_NAME);
    return {
      executeStatement(source, parameters) {
        const statement = sqlite.prepareSync(source);
        try {
          return statement
            .executeForRawResultSync<Record<string, unknown>>(parameters)
            .getAllSync();
        } finally {
          statement.finalizeSync();
        }
      },
    };
  },
};
