"worklet";

/** Returns a number in the open interval (0, 1). */
export type Random = () => number;

/** Xorshift32: a seed gives the same sequence on every engine. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed + 1, 0x9e3779b1) | 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 0x1_0000_0000;
  };
}

/** Both bounds are inclusive. */
export function drawInteger(random: Random, min: number, max: number): number {
  return min + ((random() * (max - min + 1)) | 0);
}
