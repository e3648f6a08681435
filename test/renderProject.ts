import type { Database } from "@/db/database";
import { getProjectDetails } from "@/db/repositories/projectDetails";
import { openTestDatabase } from "./database";
import { type RenderAppOptions, renderApp } from "./renderApp";

/** Opens the route `routeName` of the project whose id `insertData` returns. */
export async function renderProject(
  routeName: string,
  insertData: (database: Database) => string,
  options: Pick<RenderAppOptions, "settings" | "services"> = {},
) {
  const database = await openTestDatabase();
  const projectId = insertData(database);
  const url = `/projects/${projectId}/${routeName}`;
  const app = await renderApp({ ...options, database, url });
  const readDetails = () => getProjectDetails(database, projectId);
  return {
    ...app,
    projectId,
    url,
    readDetails,
    readProject: () => readDetails().project,
    readParts: () => readDetails().parts,
  };
}
