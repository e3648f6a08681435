/** Advance widths of Open Runde Semibold in em, rounded to 0.05. */
const CHARACTERS_BY_WIDTH: [widthEm: number, characters: string][] = [
  [0.25, " 'Iijl"],
  [0.3, "!,.:;"],
  [0.4, '"()/[\\]frt{|}'],
  [0.45, "-_г"],
  [0.5, "1^`з"],
  [0.55, "*?JLaksxzавктхэя"],
  [0.6, "27EFcehnopquvyГЕбеийлнопрсучь"],
  [0.65, "#$&+0345689<=>BPRSTZbdg~×≈БВЗРТУЬдц"],
  [0.7, "ADKVXYАКЛХЭЯъ"],
  [0.75, "CGHNOUØИЙНОПСЧмф"],
  [0.8, "Q…ДЦЪыю"],
  [0.85, "%wФжш"],
  [0.9, "MmМЫщ"],
  [1.05, "@WШЖЩЮ"],
];

const WIDTH_BY_CHARACTER = new Map(
  CHARACTERS_BY_WIDTH.flatMap(([widthEm, characters]) =>
    [...characters].map((character) => [character, widthEm] as const),
  ),
);

/** Symbols, CJK and emoji start here; alphabets lie below. */
const FIRST_WIDE_CHARACTER = "\u2190";
const UNLISTED_WIDTH_EM = { narrow: 0.7, wide: 1.25 };

export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm +=
      WIDTH_BY_CHARACTER.get(character) ??
      UNLISTED_WIDTH_EM[character < FIRST_WIDE_CHARACTER ? "narrow" : "wide"];
  }
  return widthEm * fontSize;
}
