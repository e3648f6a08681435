import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { embedFonts } from "@/core/documents/page/html";
import { FONT_ASSETS, FONT_FAMILIES } from "@/lib/fonts";
import type { Exporter } from "./services";

const getExportDirectory = () => new Directory(Paths.cache, "exports");

/**
 * Runs at start-up and before each export, not after sharing: on Android the
 * receiving app may still read the file when `shareAsync` has resolved.
 */
export function deleteExportedFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

async function shareNewFile(
  fileName: string,
  mimeType: string,
  writeFile: (file: File) => Promise<void> | void,
): Promise<void> {
  deleteExportedFiles();
  const directory = getExportDirectory();
  directory.create();
  const file = new File(directory, fileName);
  try {
    await writeFile(file);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  } catch (error) {
    deleteExportedFiles();
    throw error;
  }
}

/** The web view that prints cannot read the app's files. */
async function readFontDataUrl(fontFamily: string): Promise<string> {
  const [{ localUri }] = await Asset.loadAsync(FONT_ASSETS[fontFamily]);
  if (localUri === null)
    throw new Error(`Font ${fontFamily} has no local file`);
  return `data:font/otf;base64,${await new File(localUri).base64()}`;
}

export const phoneExporter: Exporter = {
  sharePdf: ({ fileName, html, pageWidthPt, pageHeightPt }) =>
    shareNewFile(fileName, "application/pdf", async (file) => {
      const { uri } = await printToFileAsync({
        html: embedFonts(html, {
          regular: await readFontDataUrl(FONT_FAMILIES.regular),
          bold: await readFontDataUrl(FONT_FAMILIES.semibold),
        }),
        width: pageWidthPt,
        height: pageHeightPt,
        margins: { top: 0, right: 0, bottom: 0, left: 0 },
        textZoom: 100,
      });
      const printedFile = new File(uri);
      try {
        await printedFile.move(file);
      } catch (error) {
        printedFile.delete();
        throw error;
      }
    }),

  shareFile: ({ fileName, content, mimeType }) =>
    shareNewFile(fileName, mimeType, (file) => {
      file.create();
      file.write(content);
    }),
};
