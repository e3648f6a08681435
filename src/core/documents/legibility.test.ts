import { buildEdgeBandType, buildMaterial, buildProject } from "@test/builders";
import {
  calculateDocumentSource,
  MARKUP_NAME,
  UNICODE_NAME,
} from "@test/documents/builders";
import { listLegibilityErrors } from "@test/documents/pageTexts";
import { buildSupply } from "@test/optimizer/builders";
import fc from "fast-check";
import { MAX_NAME_LENGTH } from "@/core/model/limits";
import { SIDES } from "@/core/model/part";
import { UNITS } from "@/core/units/unit";
import { drawSheetPages } from "./cutting-map/sheetPages";
import { type DocumentSource, listSheetSources } from "./documentSource";
import { generateLabelPages } from "./labels/labelSheets";
import { getLandscapePaper, PORTRAIT_PAPERS } from "./page/paper";
import { drawQuotePages } from "./quotePages";

const RUN_COUNT = Number(process.env.DOCUMENT_RUN_COUNT ?? 40);

const name = fc.constantFrom(
  "Door",
  "Side panel with ventilation slots",
  "W".repeat(MAX_NAME_LENGTH),
  MARKUP_NAME,
  UNICODE_NAME,
);
const lengthMm = fc.oneof(
  fc.integer({ min: 15, max: 60 }),
  fc.integer({ min: 60, max: 250 }),
  fc.integer({ min: 250, max: 1200 }),
);
const band = fc.option(
  fc
    .record({ id: fc.constantFrom("a", "b", "c", "d"), name })
    .map(buildEdgeBandType),
  { freq: 2 },
);
const groove = fc.record({
  side: fc.constantFrom(...SIDES),
  offsetMm: fc.integer({ min: 0, max: 10 }),
  widthMm: fc.constant(4),
  depthMm: fc.constant(8),
});
const sharedFields = {
  name: fc.oneof(name, fc.constant("")),
  widthMm: lengthMm,
  heightMm: lengthMm,
  quantity: fc.constantFrom(1, 1, 1, 2, 9),
  grainLocked: fc.boolean(),
};
const part = fc.oneof(
  fc.record(sharedFields),
  fc.record({
    ...sharedFields,
    bands: fc.record({ top: band, right: band, bottom: band, left: band }),
    grooves: fc.array(groove, { maxLength: 1 }),
  }),
  fc.record({ ...sharedFields, shape: fc.constant("triangle" as const) }),
  fc.record(sharedFields).map((fields) => ({
    ...fields,
    shape: "circle" as const,
    heightMm: fields.widthMm,
  })),
);

const job = fc.noBias(
  fc.record({
    parts: fc.oneof(
      fc.array(part, { minLength: 1, maxLength: 12 }),
      fc.array(part, { minLength: 20, maxLength: 110, size: "max" }),
    ),
    supply: fc
      .record({
        widthMm: fc.constantFrom(120, 700, 2438.4, 2800, 6000),
        heightMm: fc.constantFrom(120, 1219.2, 2070, 3210),
        trimMm: fc.constantFrom(0, 10),
      })
      .map(buildSupply),
    kerfMm: fc.constantFrom(0, 3.175, 4),
    unit: fc.constantFrom(...UNITS),
    project: fc.record({ name }).map(buildProject),
    material: fc
      .record({
        name,
        hasGrain: fc.boolean(),
        price: fc.constantFrom(null, 94, 99_999_999),
      })
      .map(buildMaterial),
  }),
);

function assertNoErrors(
  runCount: number,
  listErrors: (source: DocumentSource) => string[],
) {
  return fc.assert(
    fc.asyncProperty(job, async ({ parts, supply, kerfMm, ...overrides }) => {
      const source = await calculateDocumentSource(
        parts,
        { supplies: [supply], kerfMm },
        overrides,
      );
      fc.pre(source.option.sheets.length > 0);

      expect(listErrors(source)).toEqual([]);
    }),
    // Shrinking would run the optimizer thousands of times; the errors name the texts.
    { numRuns: runCount, endOnFailure: true },
  );
}

describe("text on the optimizer's layouts of random jobs", () => {
  it("is legible on cutting maps", () =>
    assertNoErrors(RUN_COUNT, (source) =>
      listSheetSources(source)
        .flatMap(drawSheetPages)
        .flatMap((page) =>
          listLegibilityErrors(page, getLandscapePaper(source.settings.unit)),
        ),
    ));

  it("is legible on labels", () =>
    assertNoErrors(10, (source) =>
      [...generateLabelPages(listSheetSources(source))].flatMap((page) =>
        listLegibilityErrors(page, PORTRAIT_PAPERS[source.settings.unit]),
      ),
    ));

  it("is legible on quotes", () =>
    assertNoErrors(10, (source) =>
      drawQuotePages(source, {
        materialBasis: "sheets",
        markupPct: 15,
        customerName: source.details.project.name,
      }).flatMap((page) =>
        listLegibilityErrors(page, PORTRAIT_PAPERS[source.settings.unit]),
      ),
    ));
});
