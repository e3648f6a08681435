import { formatEditTime, formatPeriod } from "./formatDate";

const NOW = Date.parse("2027-03-13T12:00");

describe("formatEditTime", () => {
  it.each([
    ["2027-03-13T10:12", "Today, 10:12"],
    ["2027-03-12T23:59", "Yesterday"],
    ["2027-01-06T08:00", "6 Jan"],
    ["2026-12-18T08:00", "18 Dec 2026"],
  ])("formats %s as %j", (time, expectedText) => {
    expect(formatEditTime(Date.parse(time), NOW)).toBe(expectedText);
  });
});

describe("formatPeriod", () => {
  it.each([
    ["2027-03-08T00:00", "This week"],
    ["2027-03-07T23:59", "March"],
    ["2026-12-18T08:00", "December 2026"],
  ])("puts %s under %j", (time, expectedText) => {
    expect(formatPeriod(Date.parse(time), NOW)).toBe(expectedText);
  });
});
