import { assertConsistent } from "./BackupError";
import type { BackupData } from "./backupSchema";

/** Routes embed ids without escaping. */
const ID_PATTERN = /^[a-z0-9][\w.-]{0,99}$/i;

export function areUnique(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

export function hasId(records: { id: string }[], id: string): boolean {
  return records.some((record) => record.id === id);
}

export function assertIdsValid(data: BackupData): void {
  const { projects } = data;
  const recordsByName: Record<string, { id: string }[]> = {
    materials: data.materials,
    "edge bands": data.edgeBandTypes,
    locations: data.locations,
    "inventory items": data.stockItems,
    reservations: data.reservations,
    projects,
    parts: projects.flatMap((project) => project.parts),
    sheets: projects.flatMap((project) => project.sheets),
    layouts: projects.flatMap((project) => project.options),
  };
  for (const [name, records] of Object.entries(recordsByName)) {
    const ids = records.map(({ id }) => id);
    assertConsistent(areUnique(ids), `Two ${name} have the same id.`);
    assertConsistent(
      ids.every((id) => ID_PATTERN.test(id)),
      `One of the ${name} has an invalid id.`,
    );
  }
}
