import { buildLayout, buildMaterial } from "@test/builders";
import {
  buildDocumentSource,
  type SourceOverrides,
} from "@test/documents/builders";
import { PRINT_JOBS } from "@test/documents/jobs";
import { listTexts } from "@test/documents/pageTexts";
import { DEFAULT_QUOTE_TERMS } from "@/core/costing/quote";
import { drawQuotePages } from "./quotePages";

function listQuoteTexts(overrides: SourceOverrides): string[] {
  return drawQuotePages(
    buildDocumentSource(overrides),
    DEFAULT_QUOTE_TERMS,
  ).flatMap(listTexts);
}

describe("drawQuotePages", () => {
  it("marks the total as incomplete when a price is missing", () => {
    expect(
      listQuoteTexts({ material: buildMaterial({ price: null }) }),
    ).toContain("Total (incomplete)");
  });

  it("says that unplaced parts are not included", () => {
    const layout = buildLayout({
      unplacedParts: [{ partId: "part-1", quantity: 2, reason: "no-sheet" }],
    });

    expect(listQuoteTexts({ layout })).toContain(
      "Not included: 2 parts that could not be placed.",
    );
  });

  it("continues a long parts list on numbered pages", async () => {
    const [, secondPage] = drawQuotePages(
      await PRINT_JOBS.smallParts(),
      DEFAULT_QUOTE_TERMS,
    );

    expect(listTexts(secondPage)).toEqual(
      expect.arrayContaining(["Block 60", "Page 2 of 2"]),
    );
  });
});
