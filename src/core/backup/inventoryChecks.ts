import { indexById } from "@/core/collections";
import { getLocationLevel } from "@/core/inventory/locationTree";
import type { Project } from "@/core/model/project";
import {
  type Location,
  locationInputSchema,
  type Reservation,
} from "@/core/model/stock";
import { assertConsistent } from "./BackupError";
import type { BackupData } from "./backupSchema";
import { areUnique } from "./idChecks";

function getPathKey({ zone, rack, shelf }: Location): string {
  return JSON.stringify([zone, rack, shelf]);
}

function assertLocationsConsistent(locations: Location[]): void {
  const pathKeys = new Set(locations.map(getPathKey));
  assertConsistent(
    pathKeys.size === locations.length,
    "Two locations have the same name.",
  );
  for (const location of locations) {
    const level = getLocationLevel(location);
    if (level === "zone") continue;
    assertConsistent(
      locationInputSchema.safeParse(location).success &&
        pathKeys.has(getPathKey({ ...location, [level]: "" })),
      `“${location[level]}” is in a missing location.`,
    );
  }
}

function assertStockItemsConsistent(data: BackupData): void {
  const materialsById = indexById(data.materials);
  const locationsById = indexById(data.locations);
  const projectsById = indexById(data.projects);
  assertConsistent(
    areUnique(data.stockItems.flatMap((item) => item.code ?? [])),
    "Two remnants have the same code.",
  );
  for (const item of data.stockItems) {
    assertConsistent(
      materialsById.has(item.materialId),
      "An inventory item has a missing material.",
    );
    assertConsistent(
      item.locationId === null || locationsById.has(item.locationId),
      "An inventory item is in a missing location.",
    );
    assertConsistent(
      item.sourceProjectId === null
        ? !item.isPendingCut
        : projectsById.has(item.sourceProjectId),
      "A remnant comes from a missing project.",
    );
  }
}

/** Used stock outlives its project; reserved stock needs an uncut layout. */
function matchesProject(
  { projectId, status }: Reservation,
  projectsById: ReadonlyMap<string, Project>,
): boolean {
  if (projectId === null) return status === "used";
  const project = projectsById.get(projectId);
  if (!project || project.status === "draft") return false;
  return status === (project.cutAt === null ? "reserved" : "used");
}

/** A count below its reservations is accepted: Results reports it as a conflict. */
function assertReservationsConsistent(data: BackupData): void {
  const itemsById = indexById(data.stockItems);
  const projectsById = indexById(data.projects);
  for (const reservation of data.reservations) {
    assertConsistent(
      itemsById.has(reservation.stockItemId),
      "A reservation is for a missing inventory item.",
    );
    assertConsistent(
      matchesProject(reservation, projectsById),
      "A reservation does not match its project.",
    );
  }
}

export function assertInventoryConsistent(data: BackupData): void {
  assertConsistent(
    data.materials.some((material) => !material.isArchived),
    "There is no material to choose for a part.",
  );
  assertLocationsConsistent(data.locations);
  assertStockItemsConsistent(data);
  assertReservationsConsistent(data);
}
