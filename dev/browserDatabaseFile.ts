import type { DatabaseFile } from "@/platform/services";
import { openSqlJsConnection } from "./sqlJsConnection";

const FILE_NAME = "sawmap.db";

async function getFileHandle(): Promise<FileSystemFileHandle> {
  const directory = await navigator.storage.getDirectory();
  return directory.getFileHandle(FILE_NAME, { create: true });
}

async function readBytes(): Promise<Uint8Array> {
  const file = await (await getFileHandle()).getFile();
  return new Uint8Array(await file.arrayBuffer());
}

export async function writeDatabaseBytes(bytes: Uint8Array): Promise<void> {
  await navigator.locks.request(FILE_NAME, async () => {
    const stream = await (await getFileHandle()).createWritable();
    await stream.write(bytes.slice());
    await stream.close();
  });
}

/** Keeps the database in the browser's origin-private file system. */
export const browserDatabaseFile: DatabaseFile = {
  readBytes,
  async openConnection() {
    const connection = await openSqlJsConnection(await readBytes());
    let saveTimer: ReturnType<typeof setTimeout> | undefined;
    let isInTransaction = false;

    function saveDatabase() {
      // Exporting would roll back an open transaction.
      if (!isInTransaction) writeDatabaseBytes(connection.exportBytes());
    }

    return {
      executeStatement(source, parameters) {
        if (["begin", "commit", "rollback"].includes(source))
          isInTransaction = source === "begin";
        if (!source.startsWith("select")) {
          clearTimeout(saveTimer);
          saveTimer = setTimeout(saveDatabase);
        }
        return connection.executeStatement(source, parameters);
      },
    };
  },
};
