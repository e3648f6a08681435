import { buildEdgeBandType, buildPart } from "@test/builders";
import {
  buildDocumentSource,
  MARKUP_NAME,
  UNICODE_NAME,
} from "@test/documents/builders";
import fc from "fast-check";
import { parsePartList } from "@/core/part-list/parsePartList";
import { convertTicksToMm, TICKS_PER_MM } from "@/core/units/ticks";
import { UNITS, type Unit } from "@/core/units/unit";
import { renderPartsCsv } from "./partsCsv";

function renderPart(
  part: Parameters<typeof buildPart>[0],
  unit: Unit = "mm",
): string {
  return renderPartsCsv(
    buildDocumentSource({ parts: [buildPart(part)] }).details,
    unit,
  );
}

describe("renderPartsCsv", () => {
  it("starts with a byte order mark and the header", () => {
    expect(renderPart({}).split("\r\n")[0]).toBe(
      "\uFEFFName,Shape,Width (mm),Height (mm),Quantity,Material,Thickness (mm),Grain lock,Band top,Band right,Band bottom,Band left,Band perimeter,Cut width (mm),Cut height (mm),Grooves",
    );
  });

  it("writes a part with its bands, cut size and grooves", () => {
    const csv = renderPart({
      name: "Side",
      quantity: 2,
      grainLocked: true,
      bands: { left: buildEdgeBandType() },
      grooves: [{ side: "right", offsetMm: 20, widthMm: 4, depthMm: 8 }],
    });

    expect(csv.split("\r\n")[1]).toBe(
      "Side,Rectangle,600,400,2,Chipboard,18,Yes,,,,ABS 2 mm,,598,400,4 wide × 8 deep at 20 from right",
    );
  });

  it("writes inches as decimals", () => {
    expect(renderPart({ widthMm: 596.9, heightMm: 19.05 }, "in")).toContain(
      "Rectangle,23.5,0.75,",
    );
  });

  it("never writes exactly three decimals", () => {
    expect(renderPart({ widthMm: 3.175 })).toContain("Rectangle,3.1750,");
  });

  it("keeps a spreadsheet from evaluating a name", () => {
    expect(renderPart({ name: "=A1" })).toContain(`"'=A1"`);
  });
});

describe("a parts list that Add set reads back", () => {
  it.each([MARKUP_NAME, UNICODE_NAME, "=A1", "Door, left"])(
    "keeps the name %s",
    (name) => {
      expect(parsePartList(renderPart({ name }), "mm").parts).toMatchObject([
        { name },
      ]);
    },
  );

  it.each(UNITS)("keeps every length in %s", (unit) => {
    const lengthMm = fc
      .integer({ min: TICKS_PER_MM, max: 10_000 * TICKS_PER_MM })
      .map(convertTicksToMm);

    fc.assert(
      fc.property(lengthMm, lengthMm, (widthMm, heightMm) => {
        const csv = renderPart({ widthMm, heightMm }, unit);

        expect(parsePartList(csv, "mm").parts).toMatchObject([
          { widthMm, heightMm },
        ]);
      }),
    );
  });
});
