const NORMALIZED_PATTERN = /^[a-z\d]*$/;

/** Drops letter case, accents, spaces and punctuation: "Qté." becomes "qte". */
export function normalizeKeyword(text: string): string {
  if (NORMALIZED_PATTERN.test(text)) return text;
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]|[\s!-/:-@[-`{-~–—°]/g, "")
    .replaceAll("ß", "ss");
}

/** Normalizes each entry of a comma-separated list. */
function listKeywords(keywords: string): string[] {
  return keywords.split(",").map(normalizeKeyword);
}

/** Maps each normalized keyword to the value whose comma-separated list has it. */
export function indexKeywords<Value extends string>(
  keywordsByValue: Record<Value, string>,
): ReadonlyMap<string, Value> {
  const values = Object.keys(keywordsByValue) as Value[];
  return new Map(
    values.flatMap((value) =>
      listKeywords(keywordsByValue[value]).map(
        (keyword) => [keyword, value] as const,
      ),
    ),
  );
}

export const YES_KEYWORDS =
  "yes, y, true, 1, x, ja, j, wahr, oui, vrai, si, sim, tak, ano, да, так, истина";
export const NO_KEYWORDS =
  "no, n, false, 0, none, n/a, null, nein, falsch, non, faux, não, nee, nie, ne, nej, нет, ні, ложь";

const noKeywords = new Set(listKeywords(NO_KEYWORDS));

export function isNegative(text: string): boolean {
  return noKeywords.has(normalizeKeyword(text));
}

const PLACEHOLDER_PATTERN = /^[-–—]*$/;

/** False for an empty cell and for a placeholder such as "-", "0" or "none". */
export function hasValue(text: string): boolean {
  return !PLACEHOLDER_PATTERN.test(text) && !isNegative(text);
}

const TOTAL_PATTERN =
  /^(?:(?:sub|grand )?totals?|sum|summe|gesamt|totale|totaal|razem|итого|всего):?$/i;

export function isTotalLabel(text: string): boolean {
  return TOTAL_PATTERN.test(text);
}
