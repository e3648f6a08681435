import { inArray } from "drizzle-orm";
import {
  getLocationLevel,
  isSameLocation,
  listLocationLevels,
  listSubtree,
  sortLocations,
} from "@/core/inventory/locationTree";
import { nameSchema } from "@/core/model/fields";
import {
  type Location,
  type LocationInput,
  locationInputSchema,
} from "@/core/model/stock";
import { UserError } from "@/core/model/UserError";
import type { Database } from "@/db/database";
import { locations } from "@/db/schema";

export function listLocations({ orm }: Database): Location[] {
  return sortLocations(orm.select().from(locations).all());
}

function matchSubtree(database: Database, root: Location) {
  const subtree = listSubtree(listLocations(database), root);
  return inArray(
    locations.id,
    subtree.map(({ id }) => id),
  );
}

/** Creates the levels of `input` that do not exist, and returns the last one's id. */
export function addLocation(database: Database, input: LocationInput): string {
  const names = locationInputSchema.parse(input);
  return database.runTransaction(() => {
    const existingLocations = listLocations(database);
    let parent: Location = { id: "", zone: "", rack: "", shelf: "" };
    for (const level of listLocationLevels(names)) {
      const child = {
        ...parent,
        id: database.createId(),
        [level]: names[level],
      };
      const existing = existingLocations.find((location) =>
        isSameLocation(location, child),
      );
      if (!existing) database.orm.insert(locations).values(child).run();
      parent = existing ?? child;
    }
    return parent.id;
  });
}

export function renameLocation(
  database: Database,
  location: Location,
  name: string,
): void {
  const level = getLocationLevel(location);
  const change = { [level]: nameSchema.parse(name) };
  const isTaken = listLocations(database).some(
    (other) =>
      other.id !== location.id &&
      isSameLocation(other, { ...location, ...change }),
  );
  if (isTaken) {
    throw new UserError(
      `There is already a ${level} named “${change[level]}”.`,
    );
  }
  database.orm
    .update(locations)
    .set(change)
    .where(matchSubtree(database, location))
    .run();
}

/** Deletes the racks and shelves in `location` too. Their items become unassigned. */
export function deleteLocation(database: Database, location: Location): void {
  database.orm.delete(locations).where(matchSubtree(database, location)).run();
}
