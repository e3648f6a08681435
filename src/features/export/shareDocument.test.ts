import { buildDocumentSource } from "@test/documents/builders";
import { createFakeExporter } from "@test/fakeExporter";
import { buildInventoryItem } from "@test/inventory/buildInventoryItem";
import { shareDocument } from "./shareDocument";

/** Shares the two remnant labels of a sheet whose first label is "Shelf". */
async function shareLastLabels() {
  const exporter = createFakeExporter();
  const source = buildDocumentSource({
    savedRemnants: [1, 2].map((sourceRemnantNumber) =>
      buildInventoryItem({ sourceRemnantNumber }),
    ),
  });
  const itemRange = { firstNumber: 2, lastNumber: 3 };
  const range = { firstNumber: 1, lastNumber: 1, pageCount: 1, itemRange };
  await shareDocument(exporter, { kind: "labels", source, range }, jest.fn());
  return exporter.sharePdf.mock.calls[0][0];
}

describe("a PDF with some of a sheet's labels", () => {
  it("has only the labels of its range", async () => {
    const { html } = await shareLastLabels();

    expect(html.match(/>(Shelf|R\d)</g)).toEqual([">R1<", ">R2<"]);
  });

  it("is named after the sheet and the labels", async () => {
    const { fileName } = await shareLastLabels();

    expect(fileName).toBe("Kitchen - Labels 1 (2-3).pdf");
  });
});
