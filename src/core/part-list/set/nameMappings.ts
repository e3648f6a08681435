import { groupBy } from "@/core/collections";
import type { EdgeBandType, Material } from "@/core/model/catalog";
import type { ParsedPart } from "../types";
import {
  type CatalogEntry,
  isSameThickness,
  type ListedName,
  listMatchingEntries,
  normalizeName,
  parseBandName,
  parseMaterialName,
} from "./listedNames";

/** What a name in the list stands for. */
export interface NameMapping<Entry> extends ListedName {
  key: string;
  /** From the catalog or new. Null until the user chooses. */
  entry: Entry | null;
  /** The initial values of a new entry for this name. */
  template: Entry;
}

/** The user's choices, by the `key` of their mappings. */
export type Choices<Entry> = ReadonlyMap<string, Entry>;

const NEW_ID_PREFIX = "new:";
const BAND_DEFAULTS = {
  id: "",
  widthMm: 22,
  rollLengthM: 50,
  pricePerM: null,
  isArchived: false,
};

export function isNewEntry({ id }: CatalogEntry): boolean {
  return id.startsWith(NEW_ID_PREFIX);
}

/**
 * Returns the catalog's entry of this name and thickness, or else `values` with a
 * provisional id that all its spellings share.
 */
export function findOrCreateEntry<Entry extends CatalogEntry>(
  values: Entry,
  entries: Entry[],
): Entry {
  const id = `${NEW_ID_PREFIX}${normalizeName(values.name)}:${values.thicknessMm}`;
  const matches = listMatchingEntries(
    { ...values, text: values.name },
    entries,
  );
  return matches.at(0) ?? { ...values, id, isArchived: false };
}

/** A new entry that was chosen is in the catalog once part of the list has been added. */
function findChoice<Entry extends CatalogEntry>(
  choices: Choices<Entry>,
  key: string,
  entries: Entry[],
): Entry | undefined {
  const choice = choices.get(key);
  return choice && isNewEntry(choice)
    ? findOrCreateEntry(choice, entries)
    : choice;
}

/** A name that matches several entries is left to the user. */
function suggestEntry<Entry extends CatalogEntry>(
  listedName: ListedName,
  entries: Entry[],
  newValues: Entry | null,
): Entry | null {
  const matches = listMatchingEntries(listedName, entries);
  if (matches.length > 0) return matches.length === 1 ? matches[0] : null;
  return newValues && listedName.name ? findOrCreateEntry(newValues, []) : null;
}

/** Returns null for a part that takes `setMaterial`. */
export function getMaterialKey(
  { materialName = "", thicknessMm }: ParsedPart,
  setMaterial: Material,
): string | null {
  const hasOwnThickness =
    thicknessMm !== undefined &&
    !isSameThickness(thicknessMm, setMaterial.thicknessMm);
  return materialName || hasOwnThickness
    ? `${materialName.toLowerCase()}:${thicknessMm}`
    : null;
}

export function getBandKey(bandName: string): string {
  return bandName.toLowerCase();
}

/** A new material copies the material of the same name, or else `setMaterial`. */
function createMaterialTemplate(
  { name, thicknessMm }: ListedName,
  parts: ParsedPart[],
  materials: Material[],
  setMaterial: Material,
): Material {
  const sameNameMaterial = listMatchingEntries(
    { text: name, name, thicknessMm: undefined },
    materials,
  ).at(0);
  return {
    ...(sameNameMaterial ?? setMaterial),
    name: sameNameMaterial?.name ?? name,
    thicknessMm: thicknessMm ?? setMaterial.thicknessMm,
    hasGrain:
      sameNameMaterial?.hasGrain ??
      parts.some(({ grain = "free" }) => grain !== "free"),
    price: null,
  };
}

export function mapMaterialNames(
  parts: ParsedPart[],
  materials: Material[],
  setMaterial: Material,
  choices: Choices<Material>,
): NameMapping<Material>[] {
  const partsByKey = groupBy(parts, (part) =>
    getMaterialKey(part, setMaterial),
  );
  return [...partsByKey].flatMap(([key, namingParts]) => {
    if (key === null) return [];
    const [{ materialName = "", thicknessMm }] = namingParts;
    const listedName = parseMaterialName(materialName, thicknessMm);
    const template = createMaterialTemplate(
      listedName,
      namingParts,
      materials,
      setMaterial,
    );
    const entry =
      findChoice(choices, key, materials) ??
      suggestEntry(listedName, materials, template);
    return [{ ...listedName, key, entry, template }];
  });
}

export function mapBandNames(
  parts: ParsedPart[],
  bands: EdgeBandType[],
  choices: Choices<EdgeBandType>,
): NameMapping<EdgeBandType>[] {
  const bandNames = parts.flatMap((part) =>
    Object.values(part.bandNames ?? {}),
  );
  return [...groupBy(bandNames, getBandKey)].map(([key, [text]]) => {
    const listedName = parseBandName(text);
    const { name, thicknessMm } = listedName;
    const template = { ...BAND_DEFAULTS, name, thicknessMm: thicknessMm ?? 0 };
    const entry =
      findChoice(choices, key, bands) ??
      suggestEntry(listedName, bands, thicknessMm ? template : null);
    return { ...listedName, key, entry, template };
  });
}
