import { MARKUP_NAME, UNICODE_NAME } from "@test/documents/builders";
import { formatFileName } from "./fileName";

describe("formatFileName", () => {
  it.each([
    ["Oak kitchen", "Oak kitchen - Quote.pdf"],
    [UNICODE_NAME, "Полка 🪚 - Quote.pdf"],
    [MARKUP_NAME, "_b_=A1&_B_b_ - Quote.pdf"],
    ["Order 12/2027", "Order 12_2027 - Quote.pdf"],
    [".hidden", "hidden - Quote.pdf"],
    ["...", "Project - Quote.pdf"],
  ])("names the file of %s as %s", (projectName, expected) => {
    expect(formatFileName(projectName, "Quote", "pdf")).toBe(expected);
  });

  it("keeps the longest name within 255 bytes", () => {
    const fileName = formatFileName(
      "🪚".repeat(100),
      "Cutting maps 19501-20000",
      "pdf",
    );

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
});
