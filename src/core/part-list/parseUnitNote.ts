import type { InputUnit } from "@/core/units/parseLength";
import { LETTER } from "./patterns";
import { parseUnitName } from "./unitNames";

/** Matches a last word that follows a preposition, a colon or a bracket. */
const LAST_WORD_PATTERN = new RegExp(
  String.raw`(?:(?:^| )(?:in|en|em|w|в|are) |[:=([] ?)(${LETTER}{1,12})[\s).,;:|!"\]]*$`,
  "i",
);

/** A line about a thickness or a band says nothing about the sizes. */
const OTHER_SUBJECT_PATTERN =
  /\d|thick|band|edg|kerf|dicke|stärke|kante|épaisseur|espesor|spessore|толщин|кромк/i;

/** The other units are also words: "Bed (foot)", "Material: DM", "Rack: M". */
const UNAMBIGUOUS_UNITS: InputUnit[] = ["mm", "cm", "in"];
const SIZE_SUBJECT_PATTERN =
  /sizes|dimensi|measure|\bunits?\b ?[:=]|maße|medidas|misure|wymiar|размер/i;

/** Reads the unit of a line such as "All sizes in cm" or "Cut list (inches)". */
export function parseUnitNote(line: string): InputUnit | null {
  const word = OTHER_SUBJECT_PATTERN.test(line)
    ? undefined
    : LAST_WORD_PATTERN.exec(line)?.[1];
  const unit = word && parseUnitName(word);
  if (!unit) return null;
  return UNAMBIGUOUS_UNITS.includes(unit) || SIZE_SUBJECT_PATTERN.test(line)
    ? unit
    : null;
}
