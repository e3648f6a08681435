import type { Location, LocationInput } from "@/core/model/stock";

const LEVELS = ["zone", "rack", "shelf"] as const;
export type LocationLevel = (typeof LEVELS)[number];

/** Sorts "Shelf 2" before "Shelf 10". */
const nameCollator = new Intl.Collator("en", { numeric: true });

export function getLocationLevel(location: LocationInput): LocationLevel {
  if (location.shelf !== "") return "shelf";
  return location.rack === "" ? "zone" : "rack";
}

/** Returns the last name of the path: "Shelf 2". */
export function getLocationName(location: LocationInput): string {
  return location[getLocationLevel(location)];
}

/** Lists the levels that `location` names, from the zone down. */
export function listLocationLevels(location: LocationInput): LocationLevel[] {
  return LEVELS.filter((level) => location[level] !== "");
}

function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Ignores letter case. */
export function isSameLocation(
  first: LocationInput,
  second: LocationInput,
): boolean {
  return LEVELS.every((level) => isSameName(first[level], second[level]));
}

/** Lists `root` and the racks and shelves in it. */
export function listSubtree(locations: Location[], root: Location): Location[] {
  const levels = listLocationLevels(root);
  return locations.filter((location) =>
    levels.every((level) => location[level] === root[level]),
  );
}

/** Takes different names; the collator alone ranks "1" and "01" as equal. */
function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second) || (first < second ? -1 : 1);
}

/** Sorts by name, with each zone and rack directly before its contents. */
export function sortLocations(locations: Location[]): Location[] {
  return [...locations].sort((first, second) => {
    const level = LEVELS.find((key) => first[key] !== second[key]);
    return level ? compareNames(first[level], second[level]) : 0;
  });
}
