import { parsePartList } from "../parsePartList";

const SHELVES = { widthMm: 600, heightMm: 400, quantity: 2, name: "Shelf" };

describe("typed lines", () => {
  it.each([
    "600×400×2 Shelf",
    "\uFEFF 600\u00A0×\u00A0400 ×  2\tShelf ",
    "６００ｘ４００ｘ２ Shelf",
    "600mm x 400 MM x2 Shelf",
    "600mmx400mmx2 Shelf",
    "60×40 cm × 2 Shelf",
    "0,6 x 0,4 m 2 pcs Shelf",
    "600 by 400, 2 off, Shelf",
    "600×400×2 - Shelf",
    "600×400×2, Shelf",
    "600x400x2шт Shelf",
    "600x400x2 pcs Shelf",
    "600x400 2 Shelf",
    "600x400 Shelf x2",
    "600 400 2 Shelf",
    "Shelf 600 400 2",
    "Shelf 600x400x2",
    "Shelf: 600x400 x2",
    "Shelf 600 x 400 - 2 pcs",
    "Shelf 600х400-2шт.",
    "Shelf 600x400 = 2",
    "Shelf 600x400 (2)",
    "Shelf 600x400 (2 Stk.)",
    "Shelf 600x400 2x",
    "Shelf (600x400) QTY: 2",
    "Shelf, 600x400, 2",
    "Shelf\t600x400\t2",
    "Shelf x2 - 600x400",
    "Shelf x2 600x400",
    "Shelf (2) 600x400",
    "2 @ 600x400 Shelf",
    "2@600x400 Shelf",
    "2 pcs 600x400 Shelf",
    "2 pieces of 600 x 400 Shelf",
    "2x 600x400 Shelf",
    "2x 600 x 400 Shelf",
    "2 x 600x400 Shelf",
    "2 x 600mm x 400mm Shelf",
    "Qty 2 600x400 Shelf",
    "Shelf 600x400/2",
    "Shelf 600x400 / 2 pcs",
    "600x400x2Shelf",
    "2 x Shelf 600x400",
    "Shelf 2 x 600x400",
    "1. Shelf 600x400x2",
    "12) 600x400x2 Shelf",
    "#3 600x400x2 Shelf",
    "- Shelf 600x400x2;",
    "• 600x400x2 Shelf",
    "* 600*400*2 Shelf",
    '"600x400x2 Shelf"',
    "\u200e[12.03.26, 14:05:11] Anna B: Shelf 600x400x2",
    "3/12/26, 2:05\u202fPM - +44 7700 900123: 600x400x2 Shelf",
    "[14:05, 12/03/2026] Anna: 1. Shelf: 600x400 - 2 pcs",
    "14:05 600x400: 2 pcs Shelf",
    "600x400x2 Shelf 14:05",
  ])("reads %j as two 600 × 400 shelves", (text) => {
    expect(parsePartList(text, "mm")).toMatchObject({
      parts: [SHELVES],
      errors: [],
    });
  });

  it.each([
    ["1000*600", 1, ""],
    ["600×400, Shelf", 1, "Shelf"],
    ["600×400 Middle shelf", 1, "Middle shelf"],
    ["600×400 X-brace", 1, "X-brace"],
    ['600×400 "Top"', 1, '"Top"'],
    ["600×400 2nd shelf", 1, "2nd shelf"],
    ["600×400×4 Back in 1/4-inch ply", 4, "Back in 1/4-inch ply"],
    ["600×400 18 mm ply", 1, "18 mm ply"],
    ["600×400×4 Drawer 2 front", 4, "Drawer 2 front"],
    ["Drawer 2 front 600×400", 1, "Drawer 2 front"],
    ["Drawer 2: 600×400", 1, "Drawer 2"],
    ["Drawer 12 600×400×4", 4, "Drawer 12"],
    ["Door #1 600×400", 1, "Door #1"],
    ["A1 600×400×4", 4, "A1"],
    ["Box 600×400×4", 4, "Box"],
    ["600×400×4 Box 30x20", 4, "Box 30x20"],
    ["600×400×4 Box 30 x 20", 4, "Box 30 x 20"],
    ["600×400×4 12", 4, "12"],
    ["600×400×4 X1-left", 4, "X1-left"],
    ["600×400×4 Piece 1", 4, "Piece 1"],
    ["600×400×4 in oak", 4, "in oak"],
    ["Дверь 396х716 - 2 шт.", 2, "Дверь"],
    ["20×600×400 pcs", 400, ""],
  ])("reads %j as quantity %d and name %j", (text, quantity, name) => {
    expect(parsePartList(text, "mm").parts).toMatchObject([{ quantity, name }]);
  });

  it.each([
    ["412,5×300.5", "mm", 412.5, 300.5],
    ["412,5 300,5 2", "mm", 412.5, 300.5],
    ["400×1 200", "mm", 400, 1200],
    ["1\u00a0200 × 400", "mm", 1200, 400],
    ["70x50 cm 2 pcs", "mm", 700, 500],
    ["70x50", "cm", 700, 500],
    ['24×12"', "mm", 609.6, 304.8],
    ["23 1/2 x 11-7/8 x 2 Side", "in", 596.9, 301.625],
    ["11½ × 3 ⅝ Cleat", "in", 292.1, 92.075],
    ['2’ 6” x 14" x 3 Top', "in", 762, 355.6],
    ["24×8'", "in", 609.6, 2438.4],
    ["2 @ 23 1/2 x 12", "in", 596.9, 304.8],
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
    ["600×400×18 mm", 1],
    ["600×400×18 - 2 pcs", 2],
    ["600x400x18 x2", 2],
    ["600 x 400 x 18mm x 2", 2],
    ["2 x 600x400x18", 2],
    ["18×600×400, 2 pcs", 2],
    ["60×40×1,8 cm 2", 2],
  ])("reads the thickness in %j", (text, quantity) => {
    expect(parsePartList(text, "mm").parts).toMatchObject([
      { widthMm: 600, heightMm: 400, thicknessMm: 18, quantity },
    ]);
  });

  it("reads a diameter as a circle", () => {
    expect(parsePartList("Table top Ø800 x2", "mm").parts).toMatchObject([
      { shape: "circle", widthMm: 800, heightMm: 800, quantity: 2 },
    ]);
  });

  it("skips a line that has only a sender and a timestamp", () => {
    expect(
      parsePartList("Anna, [12.03.2026 14:05]\n600x400", "mm"),
    ).toMatchObject({
      skippedLines: [{ lineNumber: 1 }],
      errors: [],
    });
  });

  it.each([
    ["Hinges", "No size found"],
    ["600×", "No size found"],
    ["600×40O Shelf", "No size found"],
    ["6O0×400 Shelf", "Width"],
    ["60O×400×2 Shelf", "Width"],
    ["0×400", "Width must be 1–10000 mm"],
    ["600×10001×8", "Height must be 1–10000 mm"],
    ["-600×400", "Remove the minus sign"],
    ["600×400×", "Quantity: Enter a number"],
    ["600×400×-2", "Quantity: Enter a number"],
    ["600×400×0", "Quantity must be 1–9999"],
    ["600×400×10000", "Quantity must be 1–9999"],
    ["600×400×1.5", "Quantity must be a whole number"],
  ])("rejects the invalid line %j with %j", (text, message) => {
    expect(parsePartList(text, "mm").errors).toEqual([
      { lineNumber: 1, message: expect.stringContaining(message) },
    ]);
  });

  it.each([
    ["1,200×400", "mm", "Width: 1,200 is ambiguous. Write 1200 or 1.2"],
    ["1.200×400×1 Top", "mm", "1.200 is ambiguous"],
    ["12.600×400", "mm", "Put a space after the list number"],
    ["Side 2 100×580×2", "mm", "2 100 can be one number or two"],
    ["2x600x400", "mm", "Is the size 2×600 or 600×400?"],
    ["3/4 x 11 1/4 x 36", "in", "Is the size"],
    ["2 - 600x400", "mm", "Is 2 the quantity?"],
    ["2 Shelves 600x400", "mm", "Is 2 the quantity?"],
    ["Shelf 2 1200x400", "mm", "Is 2 the quantity?"],
    ["24 x 12x2", "in", "Is the quantity the first number or the last?"],
    ["600×400×18 - 2", "mm", "Is the quantity 18 or 2?"],
    ["Shelf 600x400, 18, 2", "mm", "Is the quantity 18 or 2?"],
    ["600x400 Shelf - 2", "mm", "Is 2 the quantity?"],
    ["2 x 600 x 400 mm", "mm", "Is 2 the quantity?"],
    ["600x400 2units", "mm", "Is 2 the quantity?"],
    ["600x400 two pcs", "mm", "Is two the quantity?"],
    ["600x400x4 Panel X2", "mm", "two quantities"],
    ["600 400 18 2", "mm", "Is the quantity 18 or 2?"],
    ["600×400×18×2", "mm", "four numbers"],
    ["600 X 400 X 18 X2", "mm", "four numbers"],
    ["600×400×2 3 pcs", "mm", "two quantities"],
    ["600x400x2, 500x300x1", "mm", "two sizes"],
    ["600x400,2,Shelf", "mm", "can be a decimal mark"],
    ["300x200 in oak", "mm", "can mean inches"],
    ["24 x 12 x 2 3/4 ply", "in", "can be a thickness"],
    ["72x56 (cm)", "mm", "If “cm” is the unit, write 72×56 cm"],
    ["30x12 ins", "mm", "write 30×12 in. If not, write 30×12 mm"],
    ["24x12 Zoll", "mm", "write 24×12 in"],
    ["48x12 (in)", "mm", "write 48×12 in"],
    ["60x40 centímetros", "mm", "write 60×40 cm"],
    ["2x1 meters", "mm", "write 2×1 m"],
    ["4x8x2 ft", "in", "write 4'×8'"],
    ["6x4 dm", "mm", "write 600×400 mm"],
    ["4x8 ft", "in", "Is 4 in inches or feet?"],
    ["48 x 24 x 18mm", "in", "Write their unit"],
  ] as const)(
    "rejects %j in %s, which has two readings, with %j",
    (text, unit, message) => {
      expect(parsePartList(text, unit).errors).toEqual([
        { lineNumber: 1, message: expect.stringContaining(message) },
      ]);
    },
  );

  it("states a range in the unit of the list", () => {
    expect(parsePartList("400×12", "in").errors).toMatchObject([
      { message: "Width must be 0.04–393.7 in" },
    ]);
  });
});
