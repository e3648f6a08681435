import { parsePartList } from "./parsePartList";
import {
  extractInvalidLines,
  findTypedLineNumber,
  listPreviewLines,
} from "./partSet";

const TEXT = "600×400\r\nHinges \r\n\r\n300×200\r\n0×1";
const OPTIONS = { materialId: "material-1", grainLocked: false };

describe("listPreviewLines", () => {
  it("lists parts and errors in line order", () => {
    const lines = listPreviewLines(parsePartList(TEXT, "mm"), OPTIONS, 1);

    expect(lines.map((line) => line.kind)).toEqual([
      "part",
      "error",
      "part",
      "error",
    ]);
  });

  it("numbers only the valid lines, from firstPartNumber", () => {
    const lines = listPreviewLines(parsePartList(TEXT, "mm"), OPTIONS, 7);

    expect(lines).toMatchObject([
      { part: { number: 7 } },
      {},
      { part: { number: 8 } },
      {},
    ]);
  });
});

describe("extractInvalidLines", () => {
  it("returns the invalid lines as they were typed", () => {
    const { errors } = parsePartList(TEXT, "mm");

    expect(extractInvalidLines(TEXT, errors)).toBe("Hinges \n0×1");
  });
});

describe("findTypedLineNumber", () => {
  it.each([
    ["a typed character", "1×1\n60", "1×1\n600", 2],
    ["a deleted character", "1×1\n600", "1×1\n60", 2],
    ["a line break", "600", "600\n", 2],
    ["an edit of an earlier line", "1×1\n60", "1×12\n60", null],
    ["a paste", "", "1×1\n600", null],
  ])("handles %s", (_edit, previousText, text, expected) => {
    expect(findTypedLineNumber(previousText, text)).toBe(expected);
  });
});
