import {
  formatArea,
  formatCount,
  formatDistance,
  formatMoney,
} from "./formatNumber";

describe("formatMoney", () => {
  it.each([
    ["€", "€1,234.50"],
    ["R$", "R$1,234.50"],
    ["zł", "1,234.50 zł"],
  ])("formats an amount in %s as %j", (currencySymbol, expectedText) => {
    expect(formatMoney(1234.5, currencySymbol)).toBe(expectedText);
  });
});

describe("formatCount", () => {
  it.each([
    [1, "1 sheet"],
    [1240, "1,240 sheets"],
  ])("formats %d as %j", (count, expectedText) => {
    expect(formatCount(count, "sheet")).toBe(expectedText);
  });
});

describe("formatArea", () => {
  it("uses square feet when the unit is inches", () => {
    expect(formatArea(2.4384 * 1.2192, "in")).toBe("32.00 ft²");
  });
});

describe("formatDistance", () => {
  it("uses feet when the unit is inches", () => {
    expect(formatDistance(3.048, "in")).toBe("10.00 ft");
  });
});
