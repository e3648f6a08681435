// Sources of the case-insensitive patterns that find values in a line. They only
// locate a length; `parseLength` decides whether it is valid. Repetitions are
// bounded, so that matching takes linear time.

export const LETTER = "[a-zà-öø-žα-ωа-яёіїєґ]";
/** Includes the Latin and the Cyrillic letter x. */
export const TIMES = "[×*xх✕✖]";
export const FRACTION = String.raw`(?:\d{1,4}[/⁄]\d{1,3}|[¼-¾⅐-⅞])`;
export const AMOUNT = String.raw`(?:(?:\d{1,4}(?: ?[-–] ?| )?)?${FRACTION}|\d{1,9}(?:[.,]\d{1,16}){0,2}|(?<!${LETTER})\.\d{1,16})`;
export const INCH_MARK = `(?:["″“”]|['′‘’]{2})`;

/** Ends a word. An "x" before a digit is a multiplication sign, not a letter. */
export const WORD_END = String.raw`(?:(?!${LETTER})|(?=${TIMES} ?\d))`;
const UNIT = String.raw`(?:${INCH_MARK}| ?(?:mm|cm|m|мм|см|м|inches|inch|in|yds?)${WORD_END}\.?)`;
const FEET = String.raw`(?:['′‘’]| ?(?:feet|foot|ft)\.?)`;
/** The "1 " of "1 200", but not the "2 " of "Shelf x2 600×400". */
const THOUSANDS = String.raw`(?=\d\d? \d)(?<!qty:? )(?<=^|[ (]|(?:\d |\S)${TIMES})(?:[1-9] (?=\d{3}(?!\d))|10 (?=000))`;
export const LENGTH = `(?:[≈~] ?)?(?:${THOUSANDS})?${AMOUNT}(?:${UNIT}|${FEET}(?:[ -]?${AMOUNT}${UNIT}?)?)?`;

export const PIECES_WORD = String.raw`(?:pcs|pces?|pieces|pièces|штук[аи]?|шт|stück|stck|stk|stuks|szt|ks|pzas|pzs?|pezzi|piezas|uds?|kpl)(?!${LETTER})\.?`;
/** Also has the words that can start a name, as in "PC stand" or "Off cut". */
export const ANY_PIECES_WORD = String.raw`(?:${PIECES_WORD}|(?:pc|piece|pièce|off|ea|st)(?!${LETTER}|-)\.?)`;
