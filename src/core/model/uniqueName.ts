import { MAX_NAME_LENGTH } from "./limits";

/** Returns `name`, or "name (2)" with the lowest number that is not taken. */
export function createUniqueName(
  name: string,
  existingNames: string[],
): string {
  const takenNames = new Set(existingNames);
  const baseName = name.replace(/ \(\d+\)$/, "");
  let candidate = name;
  for (let copyNumber = 2; takenNames.has(candidate); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    candidate = baseName.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
