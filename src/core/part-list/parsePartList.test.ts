import fc from "fast-check";
import Papa from "papaparse";
import { parsePartList } from "./parsePartList";

const listedPartArbitrary = fc.record(
  {
    widthMm: fc
      .integer({ min: 260, max: 100_000 })
      .map((tenths) => tenths / 10),
    heightMm: fc
      .integer({ min: 10, max: 100_000 })
      .map((tenths) => tenths / 10),
    quantity: fc.integer({ min: 1, max: 9999 }),
    name: fc.constantFrom(
      "",
      "Shelf",
      "Drawer 2 front",
      "Side, left",
      "A1",
      "Дверь",
    ),
  },
  { noNullPrototype: true },
);
const listedPartsArbitrary = fc.array(listedPartArbitrary, { minLength: 1 });
const lineEndArbitrary = fc.constantFrom(
  "\n",
  "\r\n",
  "\r",
  "\n\n",
  "\r\n \r\n",
);

function readValues(text: string) {
  return parsePartList(text, "mm").parts.map(
    ({ widthMm, heightMm, quantity, name }) => ({
      widthMm,
      heightMm,
      quantity,
      name,
    }),
  );
}

describe("parsePartList", () => {
  it("reads the same typed parts with any separator, line end and title", () => {
    fc.assert(
      fc.property(
        listedPartsArbitrary,
        fc.constantFrom("×", "x", "X", "*", "х", "Х", " x ", "\u00a0×\u00a0"),
        lineEndArbitrary,
        fc.constantFrom("", "Hall wardrobe"),
        (parts, separator, lineEnd, title) => {
          const lines = parts.map(
            ({ widthMm, heightMm, quantity, name }) =>
              `${[widthMm, heightMm, quantity].join(separator)} ${name}`,
          );

          expect(readValues([title, ...lines].join(lineEnd))).toEqual(parts);
        },
      ),
    );
  });

  it("reads the same cells without a header with any delimiter and line end", () => {
    fc.assert(
      fc.property(
        listedPartsArbitrary,
        fc.constantFrom("\t", ";", ",", "|"),
        lineEndArbitrary,
        (parts, delimiter, newline) => {
          const text = Papa.unparse(parts, {
            delimiter,
            newline,
            header: false,
          });

          expect(readValues(text)).toEqual(parts);
        },
      ),
    );
  });

  it("reads the same table with any column order, delimiter, quoting, case and title", () => {
    const columns = ["widthMm", "heightMm", "quantity", "name"];
    fc.assert(
      fc.property(
        listedPartsArbitrary,
        fc.record({
          columns: fc.shuffledSubarray(columns, { minLength: columns.length }),
          delimiter: fc.constantFrom("\t", ";", ",", "|"),
          newline: lineEndArbitrary,
          quotes: fc.boolean(),
        }),
        fc.boolean(),
        fc.constantFrom("", "Hall wardrobe", "Order 12, sheet 2800x2070"),
        (parts, config, isUpperCase, title) => {
          const header = config.columns
            .join(config.delimiter)
            .replaceAll("Mm", "");
          const rows = Papa.unparse(parts, { ...config, header: false });
          const lines = [
            title,
            isUpperCase ? header.toUpperCase() : header,
            rows,
          ];

          expect(readValues(lines.join(config.newline))).toEqual(parts);
        },
      ),
    );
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

  it("accounts once for every line that has a digit", () => {
    const token = fc.constantFrom(
      ...`600 4 x × , ; / ½ ' mm - Top pcs @ ( . Ø`.split(" "),
      " ",
      "\t",
      "\n",
      "\nWidth;Height\n",
    );

    fc.assert(
      fc.property(fc.string({ unit: token, size: "medium" }), (text) => {
        const lines = text.split("\n");
        const hasDigit = (line: string) => /\d/.test(line);
        const reportedLines = Object.values(parsePartList(text, "mm"))
          .flat()
          .map(({ lineNumber }) => lines[lineNumber - 1]);

        expect(reportedLines.filter(hasDigit).sort()).toEqual(
          lines.filter(hasDigit).sort(),
        );
      }),
      { numRuns: 500 },
    );
  });

  it("never throws on arbitrary text, with or without a header", () => {
    fc.assert(
      fc.property(
        fc.constantFrom("", "Size,Qty\n", "Length,Width,Grain,Grooves\n1,1,"),
        fc.oneof(
          fc.string({ unit: "binary" }),
          fc.string({ unit: "binary-ascii", size: "medium" }),
        ),
        fc.constantFrom("mm", "in"),
        (header, text, unit) => {
          expect(() => parsePartList(header + text, unit)).not.toThrow();
        },
      ),
      { numRuns: 500 },
    );
  });

  it.each(["1", "1 ", "1x", ',"a', "-"])(
    "refuses a 1 MB line of %j unread",
    (token) => {
      const { errors } = parsePartList(
        token.repeat(1_000_000 / token.length),
        "mm",
      );

      expect(errors).toMatchObject([
        { message: "A line can have up to 2,000 characters" },
      ]);
    },
  );

  it.each([
    ["name", `600×400 ${"a".repeat(201)}`, "up to 200 characters"],
    [
      "material name",
      `Width,Height,Material\n600,400,${"a".repeat(201)}`,
      "up to 200 characters",
    ],
    ["text size", "я".repeat(600_000), "up to 1 MB"],
    ["line count", "1×1\n".repeat(10_001), "up to 2,000 parts"],
  ])("names the limit of the %s", (_limit, text, message) => {
    expect(parsePartList(text, "mm")).toMatchObject({
      parts: [],
      errors: [{ message: expect.stringContaining(message) }],
    });
  });
});

describe("a note that names the unit", () => {
  it.each([
    ["All sizes in cm\nWidth;Height\n72;56", 720],
    ["Alle Maße in cm;;\nBreite;Höhe;Anzahl\n72;56;1", 720],
    ["Размеры в см:\n72×56", 720],
    ["Units: cm\n72×56", 720],
    ["Cut list (inches)\n10×12", 254],
    ["All sizes in feet\n4×8×2 Banner", 1219.2],
    ["Dimensions (m)\n1.2×0.6×2 Sign", 1200],
    ["Units: dm\n12×14", 1200],
    ["All sizes in yards\n2×1", 1828.8],
    ["Sizes in cm\nSizes in mm\n72×56", 72],
  ])("applies to the lines below it in %j", (text, widthMm) => {
    expect(readValues(text)).toMatchObject([{ widthMm }]);
  });

  it.each([
    "Sizes in cm\n72×56 mm",
    "Sizes in cm\nWidth (mm);Height (mm)\n72;56",
  ])("yields to the unit of a line or a column in %j", (text) => {
    expect(readValues(text)).toMatchObject([{ widthMm: 72 }]);
  });

  it.each([
    "Doors in oak",
    "Built in",
    "Back panel: 3 mm",
    "Thickness in mm",
    "Bed (foot)",
    "Material: DM",
    "Rack: M",
  ])("is not found in %j", (line) => {
    expect(parsePartList(`${line}\n72×56`, "cm").headers).toEqual([]);
  });
});

it.each([
  ["600×400 Puerta (DM)", "mm", 600, "Puerta (DM)"],
  ["300×200 Meter box", "mm", 300, "Meter box"],
  ["Door FT 600×400", "mm", 600, "Door FT"],
  ["8×10 Yard sign", "in", 203.2, "Yard sign"],
  ["Foot 3×3", "in", 76.2, "Foot"],
] as const)(
  "keeps the unit word of %j in the name",
  (text, unit, widthMm, name) => {
    expect(parsePartList(text, unit).parts).toMatchObject([{ widthMm, name }]);
  },
);

it.each(["2×1 yd", "Name;Length (yd);Width (yards)\nBanner;1;2"])(
  "reads the yards of %j",
  (text) => {
    expect(readValues(text)).toMatchObject([
      { widthMm: 1828.8, heightMm: 914.4 },
    ]);
  },
);

it("reads a fraction in superscript and subscript digits", () => {
  expect(parsePartList("20 x 1³⁄₁₆ Rail", "in").parts).toMatchObject([
    { heightMm: 30.1625, name: "Rail" },
  ]);
});
