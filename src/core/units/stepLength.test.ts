import { stepLength } from "./stepLength";

describe("stepLength", () => {
  it.each([
    [4, "mm", 1, 4.2],
    [4, "mm", -1, 3.8],
    [3.175, "mm", 1, 3.2],
    [4, "in", -1, 3.96875],
    [3.96875, "in", -1, 3.175],
  ] as const)(
    "steps %d mm in %s by %d to %d mm",
    (lengthMm, unit, direction, expectedMm) => {
      expect(stepLength(lengthMm, unit, direction)).toBe(expectedMm);
    },
  );
});
