import type { DatabaseFile } from "@/platform/services";
import { openSqlJsConnection } from "./sqlJsConnection";

const FILE_NAME = "sawmap.db";
const MAX_SAVE_DELAY_MS = 1000;

async function getFileHandle(): Promise<FileSystemFileHandle> {
  const directory = await navigator.storage.getDirectory();
  return directory.getFileHandle(FILE_NAME, { create: true });
}

async function readBytes(): Promise<Uint8Array> {
  const file = await (await getFileHandle()).getFile();
  return new Uint8Array(await file.arrayBuffer());
}

export async function writeDatabaseBytes(bytes: Uint8Array): Promise<void> {
  const stream = await (await getFileHandle()).createWritable();
  await stream.write(bytes.slice());
  await stream.close();
}

function waitForIdle(): Promise<unknown> {
  return new Promise((resolve) =>
    requestIdleCallback(resolve, { timeout: MAX_SAVE_DELAY_MS }),
  );
}

/** Keeps the database in the browser's origin-private file system. */
export const browserDatabaseFile: DatabaseFile = {
  readBytes,
  async openConnection() {
    const connection = await openSqlJsConnection(await readBytes());
    let isSaveScheduled = false;
    let isInTransaction = false;

    async function saveDatabase() {
      await waitForIdle();
      isSaveScheduled = false;
      // Exporting would roll back an open transaction.
      if (!isInTransaction) await writeDatabaseBytes(connection.exportBytes());
    }

    return {
      executeStatement(source, parameters) {
        if (["begin", "commit", "rollback"].includes(source))
          isInTransaction = source === "begin";
        if (!source.startsWith("select") && !isSaveScheduled) {
          isSaveScheduled = true;
          navigator.locks.request(FILE_NAME, saveDatabase);
        }
        return connection.executeStatement(source, parameters);
      },
    };
  },
};
