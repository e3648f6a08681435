import { insertSample as insertLargeOrder } from "@dev/samples/data/largeOrder";
import { setSamplePrices } from "@dev/samples/setSamplePrices";
import { insertCalculatedProject } from "@test/database";
import { fillField, pressButton, pressControl } from "@test/interactions";
import { getButton, getHeading } from "@test/queries";
import { renderProject } from "@test/renderProject";
import { screen } from "@testing-library/react-native";
import type { Database } from "@/db/database";

async function renderResults(
  insertData: (database: Database) => string = insertCalculatedProject,
) {
  const { exporter } = await renderProject("results", (database) => {
    setSamplePrices(database);
    return insertData(database);
  });
  return exporter;
}

async function chooseDocument(name: string) {
  const exporter = await renderResults();
  await pressButton("Export");
  await pressControl("radio", name);
  return exporter;
}

async function openQuote() {
  const exporter = await chooseDocument("Quote, PDF");
  await pressButton("Prepare quote");
  return exporter;
}

describe("the export sheet", () => {
  it.each([
    {
      title: "Cutting maps",
      format: "PDF",
      method: "sharePdf",
      fileName: "Kitchen - Cutting maps.pdf",
    },
    {
      title: "Part labels",
      format: "PDF",
      method: "sharePdf",
      fileName: "Kitchen - Labels.pdf",
    },
    {
      title: "Parts list",
      format: "CSV",
      method: "shareFile",
      fileName: "Kitchen - Parts.csv",
    },
    {
      title: "Outlines",
      format: "DXF",
      method: "shareFile",
      fileName: "Kitchen - Outlines.dxf",
    },
  ] as const)(
    "shares $fileName",
    async ({ title, format, method, fileName }) => {
      const exporter = await chooseDocument(`${title}, ${format}`);

      await pressButton(`Share ${title.toLowerCase()}`);

      expect(exporter[method].mock.calls).toMatchObject([[{ fileName }]]);
    },
  );

  it("clears the failure message when a retry succeeds", async () => {
    const exporter = await chooseDocument("Parts list, CSV");
    exporter.shareFile.mockRejectedValueOnce(new Error("Disk full"));
    await pressButton("Share parts list");
    expect(screen.getByText("Export failed, try again")).toBeOnTheScreen();

    await pressButton("Share parts list");

    expect(screen.queryByText("Export failed, try again")).toBeNull();
  });

  it("ignores a second press while an export is under way", async () => {
    const exporter = await chooseDocument("Cutting maps, PDF");
    exporter.sharePdf.mockReturnValue(new Promise(() => undefined));

    await pressButton("Share cutting maps");
    await pressButton("Preparing…");

    expect(exporter.sharePdf).toHaveBeenCalledTimes(1);
  });
});

describe("the quote", () => {
  it("carries the customer and the marked-up total", async () => {
    const exporter = await openQuote();
    await fillField("Customer", "Anna Berg");
    await fillField("Markup", "20");

    await pressButton("Share quote");

    expect(exporter.sharePdf.mock.calls[0][0].html).toMatch(
      /For Anna Berg.*€79\.80/,
    );
  });

  it("previews the total by parts area", async () => {
    await openQuote();

    await pressControl("radio", "Parts area");

    expect(screen.getAllByText("€2.75")).toHaveLength(2);
  });

  it("refuses a markup past the limit", async () => {
    const exporter = await openQuote();
    await fillField("Markup", "5000");

    await pressButton("Share quote");

    expect(screen.getByText("Markup must be 0–1000%")).toBeOnTheScreen();
    expect(exporter.sharePdf).not.toHaveBeenCalled();
  });

  it("asks before it discards text that was not shared", async () => {
    await openQuote();
    await fillField("Customer", "Anna Berg");

    await pressButton("Close");

    expect(getButton("Discard")).toBeOnTheScreen();
  });

  it("closes without a question after it is shared", async () => {
    await openQuote();
    await fillField("Customer", "Anna Berg ");
    await pressButton("Share quote");

    await pressButton("Close");

    expect(getHeading("Export")).toBeOnTheScreen();
  });
});

describe("a job of more than 500 pages", () => {
  it("is shared by sheet range", async () => {
    const exporter = await renderResults(insertLargeOrder);
    await pressButton("Export PDF");
    await pressControl("radio", "Sheets 501–520");

    await pressButton("Share sheets 501–520");

    const [[{ html }]] = exporter.sharePdf.mock.calls;
    expect(html.match(/\d+(?= of 520)/g)).toEqual(
      Array.from({ length: 20 }, (_, index) => String(501 + index)),
    );
  });
});
