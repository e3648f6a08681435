import { formatCatalogName } from "@/core/model/displayNames";
import { MAX_THICKNESS_MM } from "@/core/model/limits";
import { parseLength } from "@/core/units/parseLength";
import { LENGTH, TIMES } from "../patterns";
import { collapseWhitespace } from "../rows";

export interface CatalogEntry {
  id: string;
  name: string;
  thicknessMm: number;
  isArchived: boolean;
}

/** A material or a band as a list names it. */
export interface ListedName {
  /** As written: "18mm Birch ply". Empty if the list gives only a thickness. */
  text: string;
  /** Without the thickness: "Birch ply". */
  name: string;
  thicknessMm: number | undefined;
}

/** Lets 3/4 in match 19 mm, but not 0.4 mm match 0.45 mm. */
const THICKNESS_TOLERANCE_RATIO = 0.005;
const MIN_THICKNESS_MM = 0.1;
/** A larger length in a band's name is its width. */
const MAX_BAND_THICKNESS_MM = 5;
/** Outside this range, a number without a unit is more likely a decor code. */
const TYPICAL_THICKNESS_MM = { min: 3, max: 40 };

const DIMENSIONS_PATTERN = new RegExp(
  String.raw`(?:^|[ _(]+)(${LENGTH})(?: ?${TIMES} ?(${LENGTH}))?(?:\)|(?=[ _,])|$)`,
  "gi",
);

export function normalizeName(name: string): string {
  return collapseWhitespace(
    name.toLowerCase().replaceAll("_", " ").replaceAll(",", "."),
  );
}

export function isSameThickness(firstMm: number, secondMm: number): boolean {
  return Math.abs(firstMm - secondMm) <= firstMm * THICKNESS_TOLERANCE_RATIO;
}

/** Of a cross-section such as "22×2", the smaller length is the thickness. */
function splitThickness(
  text: string,
  isThickness: (lengthMm: number, isPlainInteger: boolean) => boolean,
): ListedName {
  for (const [dimensions, first, second] of text.matchAll(DIMENSIONS_PATTERN)) {
    const lengthsMm = [first, second ?? first].map((length) => {
      const result = parseLength(
        length,
        /[/¼-¾⅐-⅞]/.test(length) ? "in" : "mm",
        MAX_THICKNESS_MM,
      );
      return result.success ? result.value : Number.NaN;
    });
    const thicknessMm = Math.min(...lengthsMm);
    if (
      thicknessMm >= MIN_THICKNESS_MM &&
      isThickness(thicknessMm, !second && /^\d+$/.test(first))
    ) {
      const name = collapseWhitespace(text.replace(dimensions, " ")).replace(
        /[ ,-]+$/,
        "",
      );
      return { text, name, thicknessMm };
    }
  }
  return { text, name: text, thicknessMm: undefined };
}

/** `thicknessMm`, from a column of its own, overrides a thickness in `text`. */
export function parseMaterialName(
  text: string,
  thicknessMm: number | undefined,
): ListedName {
  const listedName = splitThickness(text, (lengthMm, isPlainInteger) => {
    if (thicknessMm !== undefined)
      return isSameThickness(lengthMm, thicknessMm);
    return isPlainInteger
      ? lengthMm >= TYPICAL_THICKNESS_MM.min &&
          lengthMm <= TYPICAL_THICKNESS_MM.max
      : lengthMm <= MAX_THICKNESS_MM;
  });
  return { ...listedName, thicknessMm: thicknessMm ?? listedName.thicknessMm };
}

/** A band's thickness changes cut sizes, so the "2" of "White 2" is not taken for it. */
export function parseBandName(text: string): ListedName {
  return splitThickness(
    text,
    (lengthMm, isPlainInteger) =>
      !isPlainInteger && lengthMm <= MAX_BAND_THICKNESS_MM,
  );
}

/** Lists the entries that `listedName` can mean. */
export function listMatchingEntries<Entry extends CatalogEntry>(
  { text, name, thicknessMm }: ListedName,
  entries: Entry[],
): Entry[] {
  const spellings = [text, name].map(normalizeName);
  const isListed = (entryName: string) =>
    spellings.includes(normalizeName(entryName));
  return entries.filter((entry) => {
    if (entry.isArchived) return false;
    // In inches, a displayed thickness is rounded beyond the tolerance.
    if (isListed(formatCatalogName(entry, "in"))) return true;
    return (
      isSameThickness(entry.thicknessMm, thicknessMm ?? entry.thicknessMm) &&
      (isListed(entry.name) || isListed(`${entry.name} ${entry.thicknessMm}`))
    );
  });
}
