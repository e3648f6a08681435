import { getBackupData } from "@/db/repositories/backupData";
import { getByName, openFixtureDatabase } from "../backup/fixtures";

/** Opens the fixture database and names the records that the write cases use. */
export async function openWriteContext() {
  const database = await openFixtureDatabase();
  const data = await getBackupData(database);
  // It has layouts, reserved stock and a saved remnant, so that a write which
  // discards its layouts changes several tables.
  const project = getByName(data.projects, "Кухня 🍳");
  return {
    database,
    data,
    projectId: project.id,
    part: project.parts[0],
    sheet: project.sheets[0],
    option: project.options[0],
    cutProjectId: getByName(data.projects, "Cut").id,
    draftProjectId: getByName(data.projects, "Draft").id,
    editedProjectId: getByName(data.projects, "Edited").id,
    material: getByName(data.materials, "Plywood"),
    archivedBand: data.edgeBandTypes.filter((band) => band.isArchived)[0],
    zone: data.locations[0],
    reservedItem: data.stockItems[0],
  };
}

export type WriteContext = Awaited<ReturnType<typeof openWriteContext>>;
