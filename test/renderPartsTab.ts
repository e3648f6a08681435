import type { Database } from "@/db/database";
import { getProjectDetails } from "@/db/repositories/projectDetails";
import { openTestDatabase } from "./database";
import { renderApp } from "./renderApp";

/** Opens the Parts tab of the project whose id `insertData` returns. */
export async function renderPartsTab(
  insertData: (database: Database) => string,
) {
  const database = await openTestDatabase();
  const projectId = insertData(database);
  const app = await renderApp({
    database,
    url: `/projects/${projectId}/parts`,
  });
  return { ...app, readDetails: () => getProjectDetails(database, projectId) };
}
