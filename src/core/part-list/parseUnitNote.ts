import { LETTER } from "./patterns";
import type { ListUnit } from "./types";
import { parseUnitName } from "./unitNames";

/** Matches a last word that follows a preposition, a colon or a bracket. */
const LAST_WORD_PATTERN = new RegExp(
  String.raw`(?:(?:^| )(?:in|en|em|w|в|are) |[:=([] ?)(${LETTER}{2,12})[\s).,;:|!"\]]*$`,
  "i",
);

/** A line about a thickness or a band says nothing about the sizes. */
const OTHER_SUBJECT_PATTERN =
  /\d|thick|band|edg|kerf|dicke|stärke|kante|épaisseur|espesor|spessore|толщин|кромк/i;

/** Reads the unit of a line such as "All sizes in cm" or "Cut list (inches)". */
export function parseUnitNote(line: string): ListUnit | null {
  const word = OTHER_SUBJECT_PATTERN.test(line)
    ? undefined
    : LAST_WORD_PATTERN.exec(line)?.[1];
  const unit = word && parseUnitName(word);
  return unit === "mm" || unit === "cm" || unit === "in" ? unit : null;
}
