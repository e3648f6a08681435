import { parsePartList } from "./parsePartList";
import {
  appendLines,
  extractInvalidLines,
  findTypedLineNumber,
} from "./textEdits";

describe("extractInvalidLines", () => {
  it.each([
    [
      "typed lines as they were",
      "600×400\r\nHinges \r\n\r\n300×200\r\n0×1",
      "Hinges \n0×1",
    ],
    [
      "the header of invalid rows",
      "Order\nQty;W;H\n1;600;0\n1;600;400\n1;0;400",
      "Qty;W;H\n1;600;0\n1;0;400",
    ],
    [
      "a header together with its row of units",
      "L;W;Qty\ncm;cm;pcs\n72;56;1\n72;56;0",
      "L;W;Qty\ncm;cm;pcs\n72;56;0",
    ],
    [
      "the note that names the unit",
      "Sizes in cm\nW;H\n72;56\n72;0",
      "Sizes in cm\nW;H\n72;0",
    ],
    [
      "no header without invalid rows",
      "W;H\n600;400\nL,W\n0,400\nH|W\n1|1",
      "L,W\n0,400",
    ],
    [
      "every line of a quoted cell",
      'W,H,Name\n0,400,"Left\nside"\n1,1,Top',
      'W,H,Name\n0,400,"Left\nside"',
    ],
  ])("keeps %s", (_description, text, expected) => {
    expect(extractInvalidLines(text, parsePartList(text, "mm"))).toBe(expected);
  });
});

describe("appendLines", () => {
  it.each([
    ["", "2×2"],
    ["1×1", "1×1\n2×2"],
    ["1×1\n", "1×1\n2×2"],
  ])("appends to %j", (text, expected) => {
    expect(appendLines(text, "2×2")).toBe(expected);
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
