import { createUniqueName } from "./uniqueName";

describe("createUniqueName", () => {
  it.each([
    ["Desk", [], "Desk"],
    ["Desk", ["Desk"], "Desk (2)"],
    ["Desk (2)", ["Desk", "Desk (2)"], "Desk (3)"],
  ])("turns %j beside %j into %j", (name, existingNames, expectedName) => {
    expect(createUniqueName(name, existingNames)).toBe(expectedName);
  });

  it("stays within the name limit", () => {
    const longName = "a".repeat(200);

    expect(createUniqueName(longName, [longName])).toHaveLength(200);
  });
});
