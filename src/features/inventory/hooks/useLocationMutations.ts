import {
  getLocationLevel,
  getLocationName,
  type LocationLevel,
} from "@/core/inventory/locationTree";
import type { Location } from "@/core/model/stock";
import {
  addLocation,
  deleteLocation,
  renameLocation,
} from "@/db/repositories/locations";
import { useDatabaseMutation } from "@/lib/databaseHooks";
import { requireConfirmation } from "@/lib/requireConfirmation";

const CONTENT_WARNINGS: Record<LocationLevel, string> = {
  zone: "Its racks and shelves are deleted too. ",
  rack: "Its shelves are deleted too. ",
  shelf: "",
};

export function useAddLocation() {
  return useDatabaseMutation(addLocation);
}

export function useRenameLocation(location: Location) {
  return useDatabaseMutation((database, name: string) =>
    renameLocation(database, location, name),
  );
}

export function useDeleteLocation() {
  return useDatabaseMutation(async (database, location: Location) => {
    const level = getLocationLevel(location);
    await requireConfirmation({
      title: `Delete “${getLocationName(location)}”?`,
      message: `${CONTENT_WARNINGS[level]}Stock stored there moves to “Unassigned location”.`,
      confirmLabel: `Delete ${level}`,
      isDestructive: true,
    });
    deleteLocation(database, location);
  });
}
