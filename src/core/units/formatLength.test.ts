import { convertRangeInMessage, formatLength } from "./formatLength";

describe("formatLength", () => {
  it.each([
    [600, "600"],
    [412.5, "412.5"],
    [0.396875, "≈0.397"],
  ])("formats %d mm as %j in millimetres", (lengthMm, expectedText) => {
    expect(formatLength(lengthMm, "mm")).toBe(expectedText);
  });

  it.each([
    [1219.2, "48"],
    [596.9, "23 1/2"],
    [19.05, "3/4"],
    [600, "≈23 5/8"],
    [25.39, "≈1"],
  ])("formats %d mm as %j in inches", (lengthMm, expectedText) => {
    expect(formatLength(lengthMm, "in")).toBe(expectedText);
  });
});

describe("convertRangeInMessage", () => {
  it("rounds an inch range inwards, so that both bounds are valid", () => {
    expect(convertRangeInMessage("Width must be 1–10000 mm", "in")).toBe(
      "Width must be 0.04–393.7 in",
    );
  });
});
