import fc from "fast-check";
import { parsePartList, splitLines } from "./parsePartList";

const SHELF = {
  widthMm: 600,
  heightMm: 400,
  quantity: 2,
  name: "Shelf",
  lineNumber: 1,
};

describe("parsePartList", () => {
  it.each([
    "600×400×2 Shelf",
    "600x400x2 Shelf",
    "600 X 400 X 2 Shelf",
    "600*400*2 Shelf",
    "600х400Х2 Shelf",
    "\uFEFF 600\u00A0×\u00A0400 ×  2\tShelf ",
    "600mm x 400 MM x2 Shelf",
    "60×40 cm × 2 Shelf",
    "600×400×2 - Shelf",
    "600×400×2, Shelf",
  ])("reads %j as two 600 × 400 shelves", (text) => {
    expect(parsePartList(text, "mm")).toEqual({ parts: [SHELF], errors: [] });
  });

  it.each([
    ["1000*600", 1, ""],
    ["600×400 Shelf", 1, "Shelf"],
    ["600×400, Shelf", 1, "Shelf"],
    ["600×400 Middle shelf", 1, "Middle shelf"],
    ["600×400 X-brace", 1, "X-brace"],
    ['600×400 "Top"', 1, '"Top"'],
    ["600×400×4 Drawer 2 front", 4, "Drawer 2 front"],
    ["600×400×4 Box 30x20", 4, "Box 30x20"],
    ["600×400×4 12", 4, "12"],
    ["600×400×4 X1-left", 4, "X1-left"],
    ["600×400×4 Верх", 4, "Верх"],
  ])("reads %j as quantity %d and name %j", (text, quantity, name) => {
    expect(parsePartList(text, "mm").parts).toMatchObject([{ quantity, name }]);
  });

  it.each([
    ["412,5×300.5", "mm", 412.5, 300.5],
    ["1 200×400", "mm", 1200, 400],
    ['24×12"', "mm", 609.6, 304.8],
    ["23 1/2 x 11-7/8 x 2 Side", "in", 596.9, 301.625],
    ["11½ × 3 ⅝ Cleat", "in", 292.1, 92.075],
    ['2’ 6” x 14" x 3 Top', "in", 762, 355.6],
    ["24×8'", "in", 609.6, 2438.4],
    ["600×400 mm", "in", 600, 400],
  ] as const)(
    "reads %j in %s as %d × %d mm",
    (text, unit, widthMm, heightMm) => {
      expect(parsePartList(text, unit).parts).toMatchObject([
        { widthMm, heightMm },
      ]);
    },
  );

  it.each([
    ["Hinges", "Start with a size, such as 600×400"],
    ["600×", "Start with a size, such as 600×400"],
    ["600×40O Shelf", "Start with a size, such as 600×400"],
    ["0×400", "Width must be 1–10000 mm"],
    ["600×30000×8", "Height must be 1–10000 mm"],
    ["-600×400", "Width “-600”: Enter a number"],
    ["1,200×400", "Width: 1,200 is ambiguous. Write 1200 or 1.2"],
    ["600×400×", "Quantity: Enter a number"],
    ["600×400×0", "Quantity must be 1–9999"],
    ["600×400×10000", "Quantity must be 1–9999"],
    ["600×400×1.5", "Quantity must be a whole number"],
    ["600×400 2pcs", "Put × before the quantity"],
    ["600×400 2 Shelf", "Put × before the quantity"],
    [
      "600×400×18×2",
      "The third number is the quantity. Leave out the thickness",
    ],
    [
      "600 X 400 X 18 X2",
      "The third number is the quantity. Leave out the thickness",
    ],
    [
      "600×400×18 mm Shelf",
      "The third number is the quantity. Leave out the thickness",
    ],
  ])("rejects %j with %j", (text, message) => {
    expect(parsePartList(text, "mm")).toEqual({
      parts: [],
      errors: [{ lineNumber: 1, message }],
    });
  });

  it.each([
    [201, "A name can have up to 200 characters"],
    [1001, "A line can have up to 1000 characters"],
  ])("rejects a name of %d characters", (length, message) => {
    const { errors } = parsePartList(`600×400 ${"a".repeat(length)}`, "mm");

    expect(errors).toMatchObject([{ message }]);
  });

  it("states a range in the unit of the list", () => {
    expect(parsePartList("400×12", "in").errors).toMatchObject([
      { message: "Width must be 0.04–393.7 in" },
    ]);
  });

  it.each(["\n", "\r\n", "\r"])(
    "counts blank lines that end in %j",
    (lineEnd) => {
      const text = ["600×400", "", "  ", "600×", "300×200", ""].join(lineEnd);

      expect(parsePartList(text, "mm")).toMatchObject({
        parts: [{ lineNumber: 1 }, { lineNumber: 5 }],
        errors: [{ lineNumber: 4 }],
      });
    },
  );

  it("gives one part or one error for every line that is not blank", () => {
    const token = fc.constantFrom(
      "600",
      "4",
      "x",
      "×",
      " ",
      "\n",
      ",",
      "/",
      "½",
      "'",
      "mm",
      "-",
      "Top",
    );

    fc.assert(
      fc.property(fc.string({ unit: token, size: "medium" }), (text) => {
        const { parts, errors } = parsePartList(text, "mm");
        const filledLines = splitLines(text).filter((line) => line.trim());

        expect(parts.length + errors.length).toBe(filledLines.length);
      }),
    );
  });
});
