import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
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

function prepareExportFile(fileName: string): File {
  deleteExportedFiles();
  const directory = getExportDirectory();
  directory.create();
  return new File(directory, fileName);
}

export const phoneExporter: Exporter = {
  async sharePdf({ fileName, html, pageWidthPt, pageHeightPt }) {
    const file = prepareExportFile(fileName);
    const { uri } = await printToFileAsync({
      html,
      width: pageWidthPt,
      height: pageHeightPt,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      textZoom: 100,
    });
    await new File(uri).move(file);
    await shareAsync(file.uri, {
      mimeType: "application/pdf",
      dialogTitle: fileName,
    });
  },

  async shareFile({ fileName, content, mimeType }) {
    const file = prepareExportFile(fileName);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
