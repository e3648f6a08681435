import type { InputUnit } from "@/core/units/parseLength";
import { normalizeKeyword } from "../keywords";
import { LETTER, TIMES } from "../patterns";
import { parseUnitName } from "../unitNames";
import { COLUMN_BY_KEYWORD, type Column } from "./columnNames";

export interface ColumnTitle {
  column: Column;
  unit: InputUnit | undefined;
  /** Of two titles that name one column, the lower rank is used. */
  rank: number;
  isCutSize: boolean;
}

const KEYWORDS = [...COLUMN_BY_KEYWORD.keys()];
const REMARK_PATTERN = /[([,].*/;
const UNIT_SUFFIX_PATTERN = /(?: (?:in|en|в))?[- _([,/]([^- _([,/]{1,13})$/i;
const QUALIFIER_PATTERN = /^(?:finished|finish|final|part|panel|total|fertig)/;
const CUT_SIZE_PATTERN = /^(?:cutting|cut|raw)|raw$/;
/** Matches the "H" of "HxW" and the "Length" of "Length × Width". */
const FIRST_SIDE_PATTERN = new RegExp(
  `${LETTER}{1,20}?(?= ?${TIMES} ?${LETTER})`,
  "gi",
);

function splitUnitSuffix(text: string): { name: string; unit?: InputUnit } {
  const suffix = UNIT_SUFFIX_PATTERN.exec(text);
  const unit = suffix && parseUnitName(suffix[1]);
  return unit ? { name: text.slice(0, suffix.index), unit } : { name: text };
}

/** Finds the unit in "Length (cm, finished)", but none in "Length (in total)". */
function findRemarkUnit(title: string): InputUnit | undefined {
  return REMARK_PATTERN.exec(title)?.[0]
    .replace(/\bin (?=\w)/i, "")
    .split(/[ ()[\],]/)
    .map(parseUnitName)
    .find(Boolean);
}

export function parseColumnTitle(title: string): ColumnTitle | null {
  const text = title
    .replace(/([a-z])(Mm|Cm|In)$/, "$1 $2")
    .replace(/["″”]/, " in");
  const full = splitUnitSuffix(text);
  const bare = splitUnitSuffix(full.name.replace(REMARK_PATTERN, "").trim());
  const fullKeyword = normalizeKeyword(full.name);
  const bareKeyword = normalizeKeyword(bare.name);
  const candidates = [
    fullKeyword,
    fullKeyword.replace(QUALIFIER_PATTERN, ""),
    bareKeyword,
    bareKeyword.replace(QUALIFIER_PATTERN, ""),
    bareKeyword.replace(CUT_SIZE_PATTERN, ""),
  ];
  for (const [candidateIndex, keyword] of candidates.entries()) {
    const column = COLUMN_BY_KEYWORD.get(keyword);
    if (!column) continue;
    return {
      column,
      unit: full.unit ?? bare.unit ?? findRemarkUnit(title),
      rank: candidateIndex * KEYWORDS.length + KEYWORDS.indexOf(keyword),
      isCutSize: CUT_SIZE_PATTERN.test(fullKeyword),
    };
  }
  return null;
}

/** True for the title of a size column such as "Size (H × W)". */
export function listsHeightFirst(title: string): boolean {
  const column = title
    .match(FIRST_SIDE_PATTERN)
    ?.map((word) => COLUMN_BY_KEYWORD.get(normalizeKeyword(word)))
    .find(Boolean);
  return column === "length" || column === "height";
}
