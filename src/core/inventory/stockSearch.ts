import { groupBy } from "@/core/collections";
import { formatCatalogName, formatLocation } from "@/core/model/displayNames";
import type { InventoryItem } from "@/core/model/stock";
import { createFuzzyFilter } from "@/core/search";
import { formatLength } from "@/core/units/formatLength";
import type { Unit } from "@/core/units/unit";

// In normalized text a space precedes every word, so a substring test matches
// only at the start of a word: " 800" is not in " 2800x2070".

const FUZZY_TERM_PATTERN = /^ \D{3,}$/;

function splitWords(text: string): string[] {
  return text
    .replace(/[¼-¾⅐-⅞]/g, " $&")
    .normalize("NFKC")
    .toLowerCase()
    .replaceAll("⁄", "/")
    .replace(/(\d),(?=\d)/g, "$1.")
    .replace(/(\d)["”]?\s*[x×*х]\s*(?=\d|$)/g, "$1x")
    .replace(/(\d)(?=mm|in)/g, "$1 ")
    .split(/[\s,·"”≈-]+/)
    .filter(Boolean)
    .map((word) => ` ${word}`);
}

/** Joins adjacent words that form a phrase of a name, such as "rack a". */
function splitTerms(query: string, names: string[]): string[] {
  const terms: string[] = [];
  for (const word of splitWords(query)) {
    const phrase = `${terms.at(-1)}${word}`;
    if (terms.length > 0 && names.some((name) => name.includes(phrase))) {
      terms[terms.length - 1] = phrase;
    } else {
      terms.push(word);
    }
  }
  return terms;
}

/** Normalizes each distinct name once. */
function indexNames(
  items: InventoryItem[],
  key: "materialId" | "locationId",
  formatName: (item: InventoryItem) => string,
) {
  return new Map(
    [...groupBy(items, (item) => item[key])].map(([id, [item]]) => [
      id,
      splitWords(formatName(item)).join(""),
    ]),
  );
}

function formatSizeWords(item: InventoryItem, unit: Unit): string {
  const width = formatLength(item.widthMm, unit).replace("≈", "");
  const height = formatLength(item.heightMm, unit).replace("≈", "");
  return ` ${width}x${height} ${height}x${width}`;
}

/**
 * Returns a search by material, size, location and code, in which every term
 * must match. Only the few distinct names are searched with typo tolerance.
 */
export function createStockSearch(items: InventoryItem[], unit: Unit) {
  const materialNames = indexNames(items, "materialId", (item) =>
    formatCatalogName(item.material, unit),
  );
  const locationNames = indexNames(items, "locationId", (item) =>
    formatLocation(item.location),
  );
  const itemTexts = items.map(
    (item) =>
      `${materialNames.get(item.materialId)}|${locationNames.get(item.locationId)}|${formatSizeWords(item, unit)} ${item.code?.toLowerCase() ?? ""}`,
  );
  const names = [...materialNames.values(), ...locationNames.values()];
  const nameWords = [...new Set(names.join("").split(/(?= )/))];
  const findSimilarWords = createFuzzyFilter(nameWords, (word) => word.trim());

  function listSpellings(term: string): string[] {
    const isMisspelled =
      FUZZY_TERM_PATTERN.test(term) &&
      !names.some((name) => name.includes(term));
    return isMisspelled ? findSimilarWords(term) : [term];
  }

  return (query: string): InventoryItem[] => {
    const terms = splitTerms(query, names).map(listSpellings);
    if (terms.length === 0) return items;
    return items.filter((_, index) =>
      terms.every((spellings) =>
        spellings.some((spelling) => itemTexts[index].includes(spelling)),
      ),
    );
  };
}
