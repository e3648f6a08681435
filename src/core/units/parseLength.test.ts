import fc from "fast-check";
import { formatLength } from "./formatLength";
import { parseLength } from "./parseLength";
import { roundToTick } from "./ticks";

describe("parseLength", () => {
  it.each([
    ["600", 600],
    [" 600 ", 600],
    ["412,5", 412.5],
    ["412.5", 412.5],
    [".5", 0.5],
    ["1 200", 1200],
    ["1\u00a0200,5", 1200.5],
    ["1,200.5", 1200.5],
    ["1'200", 1200],
    ["295.275", 295.275],
    ["600mm", 600],
    ["600 мм", 600],
    ["60 CM", 600],
    ["1,2 m", 1200],
    ['24"', 609.6],
  ])("reads %j as %d mm when the unit is mm", (text, expectedMm) => {
    expect(parseLength(text, "mm")).toEqual({
      success: true,
      value: expectedMm,
    });
  });

  it.each([
    ["23 1/2", 596.9],
    ["11-7/8", 301.625],
    ["¾", 19.05],
    ["11¾", 298.45],
    ["1³⁄₁₆", 30.1625],
    ["23¹⁵⁄₁₆", 608.0125],
    ["1⅟16", 26.9875],
    ["23.5", 596.9],
    ["1.125", 28.575],
    ["2' 6\"", 762],
    ["2′-6½″", 774.7],
    ["2’ 6”", 762],
    ["8 ft", 2438.4],
    ["18 mm", 18],
  ])("reads %j as %d mm when the unit is inches", (text, expectedMm) => {
    expect(parseLength(text, "in")).toEqual({
      success: true,
      value: expectedMm,
    });
  });

  it.each(["1,200", "1.200"])("names both readings of %j", (text) => {
    expect(parseLength(text, "mm")).toEqual({
      success: false,
      message: `${text} is ambiguous. Write 1200 or 1.2`,
    });
  });

  it("reads three decimals when the maximum rules out thousands", () => {
    expect(parseLength("3.175", "mm", 20)).toEqual({
      success: true,
      value: 3.175,
    });
  });

  it("rejects a fraction in millimetres", () => {
    expect(parseLength("23 1/2", "mm").success).toBe(false);
  });

  it.each(["", "abc", "-5", "1/0", "1e3", "12 34", "1.2.3", "231/2", "60⁵"])(
    "rejects %j",
    (text) => {
      expect(parseLength(text, "in").success).toBe(false);
    },
  );

  it("reads back every formatted multiple of 0.001 mm", () => {
    const stepCountArbitrary = fc.oneof(fc.nat(10_000), fc.nat(10_000_000));
    fc.assert(
      fc.property(stepCountArbitrary, (stepCount) => {
        const lengthMm = stepCount / 1000;

        expect(parseLength(formatLength(lengthMm, "mm"), "mm")).toEqual({
          success: true,
          value: lengthMm,
        });
      }),
      { examples: [[1234]] },
    );
  });

  it("reads back every formatted multiple of 1/64 in", () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 25_000 }), (stepCount) => {
        const lengthMm = roundToTick((stepCount * 25.4) / 64);

        expect(parseLength(formatLength(lengthMm, "in"), "in")).toEqual({
          success: true,
          value: lengthMm,
        });
      }),
    );
  });
});
