import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { expect, type Page, test } from "@playwright/test";
import { renderCuttingMaps } from "@/core/documents/cutting-map/cuttingMaps";
import { listSheetSources } from "@/core/documents/documentSource";
import { renderLabels } from "@/core/documents/labels/labelSheets";
import { embedFonts, type PrintDocument } from "@/core/documents/page/html";
import { renderQuote } from "@/core/documents/quotePages";
import { MARKUP_NAME } from "../documents/builders";
import { PRINT_JOBS } from "../documents/jobs";
import { listOverlaps } from "../documents/textOverlaps";
import { clickButton, openPreview } from "./preview";

function readFontDataUrl(name: string): string {
  return `data:font/otf;base64,${readFileSync(`assets/fonts/${name}.otf`, "base64")}`;
}

const FONT_URLS = {
  regular: readFontDataUrl("OpenRunde-Regular"),
  bold: readFontDataUrl("OpenRunde-Semibold"),
};

/** Prints into the test's output directory, and reads the PDF back with poppler. */
async function printDocument(
  page: Page,
  { html }: Pick<PrintDocument, "html">,
) {
  const path = test.info().outputPath("document.pdf");
  await page.setContent(embedFonts(html, FONT_URLS));
  await page.pdf({ path, preferCSSPageSize: true });
  const info = execFileSync("pdfinfo", [path], { encoding: "utf8" });
  return {
    pageCount: Number(/Pages: +(\d+)/.exec(info)?.[1]),
    paperName: /Page size:.*\((\w+)\)/.exec(info)?.[1],
    text: execFileSync("pdftotext", [path, "-"], { encoding: "utf8" }),
    imageList: execFileSync("pdfimages", ["-list", path], { encoding: "utf8" }),
  };
}

/** Measures each text with the browser's own glyph widths, from cap height to descender. */
function measureTexts(page: Page) {
  return page.locator("text").evaluateAll((elements: SVGTextElement[]) =>
    elements.map((element) => {
      const { x, width } = element.getBBox();
      const baseline = Number(element.getAttribute("y"));
      const fontSize = Number(element.getAttribute("font-size"));
      const matrix = element.getScreenCTM() ?? undefined;
      const start = new DOMPoint(x, baseline - 0.75 * fontSize).matrixTransform(
        matrix,
      );
      const end = new DOMPoint(
        x + width,
        baseline + 0.2 * fontSize,
      ).matrixTransform(matrix);
      return {
        text: element.textContent,
        x: Math.min(start.x, end.x),
        y: Math.min(start.y, end.y),
        width: Math.abs(end.x - start.x),
        height: Math.abs(end.y - start.y),
      };
    }),
  );
}

async function renderJob(
  jobName: keyof typeof PRINT_JOBS,
  render = renderCuttingMaps,
) {
  return render(listSheetSources(await PRINT_JOBS[jobName]()));
}

for (const [jobName, calculateJob] of Object.entries(PRINT_JOBS)) {
  test(`${jobName} prints one map page per sheet`, async ({ page }) => {
    const sheets = listSheetSources(await calculateJob());
    const extraPageCount = jobName === "longTable" ? 1 : 0;

    const pdf = await printDocument(page, await renderCuttingMaps(sheets));

    expect(pdf.pageCount).toBe(sheets.length + extraPageCount);
  });

  test(`${jobName} has no overlapping text in the app's font or the fallback`, async ({
    page,
  }) => {
    const sheets = listSheetSources(await calculateJob());
    const documents = [
      await renderCuttingMaps(sheets),
      await renderLabels(sheets),
    ];

    for (const content of documents.flatMap(({ html }) => [
      html,
      embedFonts(html, FONT_URLS),
    ])) {
      await page.setContent(content);
      await page.evaluate(() => document.fonts.ready);

      expect(listOverlaps(await measureTexts(page))).toEqual([]);
    }
  });
}

test("a map carries its labels, dimensions and title block as text", async ({
  page,
}) => {
  const { text } = await printDocument(page, await renderJob("kitchen"));

  for (const expected of [
    "Sawmap",
    "Oak kitchen",
    "Base door",
    "592 × 712",
    "2800",
    "2070",
    "1 of 2",
  ]) {
    expect(text).toContain(expected);
  }
});

test("a map contains no raster image", async ({ page }) => {
  const { imageList } = await printDocument(page, await renderJob("kitchen"));

  expect(imageList).not.toContain("image");
});

test("names with markup or in Cyrillic print as text", async ({ page }) => {
  const { text } = await printDocument(page, await renderJob("shapes"));

  expect(text).toContain(MARKUP_NAME);
  expect(text).toContain("Полка");
});

test("A4 labels print 21 to a page", async ({ page }) => {
  const pdf = await printDocument(
    page,
    await renderJob("kitchen", renderLabels),
  );

  expect(pdf).toMatchObject({ paperName: "A4", pageCount: 2 });
});

test("Letter labels print 30 to a page", async ({ page }) => {
  const pdf = await printDocument(
    page,
    await renderJob("roundedInches", renderLabels),
  );

  expect(pdf).toMatchObject({ paperName: "letter", pageCount: 1 });
});

test("a quote prints with its customer on one page", async ({ page }) => {
  const quote = renderQuote(await PRINT_JOBS.kitchen(), {
    materialBasis: "sheets",
    markupPct: 20,
    customerName: "Anna Berg",
  });

  const pdf = await printDocument(page, quote);

  expect(pdf).toMatchObject({
    pageCount: 1,
    text: expect.stringContaining("For Anna Berg"),
  });
});

test("the app's Export PDF prints a sheet range of a large job", async ({
  page,
}) => {
  await openPreview(page, "/?sample=largeOrder");
  await clickButton(page, /^Hotel partitions/);
  await clickButton(page, "View results");
  await clickButton(page, "Export PDF");
  await page.getByRole("radio", { name: "Sheets 501–520" }).click();
  await clickButton(page, "Share sheets 501–520");
  const html = await page
    .locator("iframe#print")
    .evaluate((frame: HTMLIFrameElement) => frame.srcdoc);

  const pdf = await printDocument(await page.context().newPage(), { html });

  expect(pdf).toMatchObject({
    pageCount: 20,
    text: expect.stringContaining("520 of 520"),
  });
});
