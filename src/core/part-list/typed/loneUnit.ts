import { MAX_DIMENSION_MM } from "@/core/model/limits";
import { type InputUnit, parseLength } from "@/core/units/parseLength";
import { LETTER } from "../patterns";
import { hasUnit, parseUnitName } from "../unitNames";
import type { SizeMatch } from "./findSize";

/** Matches the "cm" of "(cm)", but not the "mm" of "18 mm ply" or the "M" of "M8". */
const LONE_WORD_PATTERN = new RegExp(
  String.raw`(?<!${LETTER}|[\d¼-¾⅐-⅞][ -]?)${LETTER}{1,12}(?!${LETTER}|\d)`,
  "gi",
);
/** These units also occur in names: "Foot", "Yard sign", or "DM", the Spanish for MDF. */
const NAME_WORD_PATTERN = /^(?:in|[mм]|dm|f(?:oo|ee)t|meter|yard)$/i;

/** The range of a usual part's longer side. */
const USUAL_SIDE_MM = { min: 30, max: 4000 };

/** An invalid length counts as 0; `parsePartCells` reports it. */
function parseSidesMm({ width, height }: SizeMatch, unit: InputUnit): number[] {
  return [width, height]
    .map((length) => parseLength(length, unit))
    .map((result) => (result.success ? result.value : 0));
}

/** Formats `size` so that a typed line reads it in `unit`. */
function formatTypedSize(size: SizeMatch, unit: InputUnit): string {
  if (unit === "dm") return `${parseSidesMm(size, unit).join("×")} mm`;
  if (unit === "ft") return `${size.width}'×${size.height}'`;
  return `${size.width}×${size.height} ${unit}`;
}

/** Returns a message if another unit stands apart from the lengths, as in "72×56 (cm)". */
export function checkLoneUnit(
  size: SizeMatch,
  unit: InputUnit,
): string | false {
  if (hasUnit(size.width) || hasUnit(size.height)) return false;
  const text = `${size.prefix},${size.suffix}`;
  const getLongerSideMm = (sideUnit: InputUnit) =>
    Math.max(...parseSidesMm(size, sideUnit));

  function canBeUnit(word: string, wordUnit: InputUnit): boolean {
    if (!NAME_WORD_PATTERN.test(word))
      return getLongerSideMm(wordUnit) <= MAX_DIMENSION_MM;
    return (
      getLongerSideMm(wordUnit) <= USUAL_SIDE_MM.max &&
      (getLongerSideMm(unit) < USUAL_SIDE_MM.min || text.includes(`(${word})`))
    );
  }

  for (const word of text.match(LONE_WORD_PATTERN) ?? []) {
    const wordUnit = parseUnitName(word);
    if (wordUnit && wordUnit !== unit && canBeUnit(word, wordUnit))
      return `If “${word}” is the unit, write ${formatTypedSize(size, wordUnit)}. If not, write ${formatTypedSize(size, unit)}`;
  }
  return false;
}
