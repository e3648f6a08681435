// The alphabets omit what is easily misread in handwriting. They also omit R,
// which numbers the remnants of a map, and X, which separates a size.
const LETTERS = "ACDEFHJKLMNPTVWY";
const DIGITS = "23456789";
const MIN_LENGTH = 4;
const ATTEMPTS_PER_LENGTH = 8;

function createRandomCode(length: number, getRandom: () => number): string {
  return Array.from({ length }, (_, index) => {
    const alphabet = index % 2 === 0 ? LETTERS : DIGITS;
    return alphabet[Math.floor(getRandom() * alphabet.length)];
  }).join("");
}

/**
 * Returns a generator of unused codes such as "K7M4". They are random, because
 * a sequence would reissue the code of a deleted remnant that is still marked.
 */
export function createCodeGenerator(
  existingCodes: (string | null)[],
  getRandom = Math.random,
): () => string {
  const takenCodes = new Set(existingCodes);
  return () => {
    for (let attempt = 0; ; attempt += 1) {
      const length = MIN_LENGTH + Math.floor(attempt / ATTEMPTS_PER_LENGTH);
      const code = createRandomCode(length, getRandom);
      if (takenCodes.has(code)) continue;
      takenCodes.add(code);
      return code;
    }
  };
}
