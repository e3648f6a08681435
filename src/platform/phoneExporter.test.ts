import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { phoneExporter } from "./phoneExporter";

// expo-file-system runs on its own in-memory mock.
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PDF = {
  fileName: "Kitchen.pdf",
  html: "<style></style>",
  pageWidthPt: 842,
  pageHeightPt: 595,
};

function writeFile(file: File, content: string): string {
  file.create({ overwrite: true });
  file.write(content);
  return file.uri;
}

beforeEach(() => {
  const localUri = writeFile(new File(Paths.document, "font.otf"), "font");
  jest.spyOn(Asset, "loadAsync").mockResolvedValue([{ localUri } as Asset]);
  jest.mocked(shareAsync).mockReset();
  jest.mocked(printToFileAsync).mockImplementation(async () => ({
    uri: writeFile(new File(Paths.cache, "printed.pdf"), "%PDF"),
    numberOfPages: 1,
  }));
});

describe("phoneExporter", () => {
  it("shares the printed PDF under its file name", async () => {
    await phoneExporter.sharePdf(PDF);

    const file = new File(jest.mocked(shareAsync).mock.calls[0][0]);
    expect([file.name, await file.text()]).toEqual(["Kitchen.pdf", "%PDF"]);
  });

  it("embeds the app's font", async () => {
    await phoneExporter.sharePdf(PDF);

    expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]?.html).toContain(
      `base64,${btoa("font")}`,
    );
  });

  it("removes the previous export", async () => {
    await phoneExporter.sharePdf(PDF);
    const [[pdfUri]] = jest.mocked(shareAsync).mock.calls;

    await phoneExporter.shareFile({
      fileName: "Parts.csv",
      content: "Name",
      mimeType: "text/csv",
    });

    expect(new File(pdfUri).exists).toBe(false);
  });

  it.each([
    { step: "printing", mock: jest.mocked(printToFileAsync) },
    { step: "sharing", mock: jest.mocked(shareAsync) },
  ])("rejects and leaves no file when $step fails", async ({ mock }) => {
    mock.mockRejectedValueOnce(new Error("Failed"));

    await expect(phoneExporter.sharePdf(PDF)).rejects.toThrow("Failed");
    expect(Paths.cache.list()).toEqual([]);
  });
});
