import { mergeByFence } from "./fenceOrder";

function mergeSettings(...sequences: number[][]): number[] {
  return mergeByFence(
    sequences.map((sequence) => sequence.map((fenceMm) => ({ fenceMm }))),
  ).map((step) => step.fenceMm);
}

describe("mergeByFence", () => {
  it("defers a setting until every sequence that needs it is ready", () => {
    expect(mergeSettings([700], [300, 700])).toEqual([300, 700, 700]);
  });

  it("returns to a setting when the sequences need opposite orders", () => {
    expect(mergeSettings([300, 700], [700, 300])).toEqual([700, 300, 300, 700]);
  });

  it("never reorders a sequence", () => {
    expect(mergeSettings([300, 700, 300])).toEqual([300, 700, 300]);
  });
});
