import { Asset } from "expo-asset";
import { embedFonts } from "@/core/documents/page/html";
import { FONT_ASSETS, FONT_FAMILIES } from "@/lib/fonts";
import type { Exporter } from "@/platform/services";

function getFontUrl(fontFamily: string): string {
  return Asset.fromModule(FONT_ASSETS[fontFamily]).uri;
}

/** Opens the browser's print dialog for a PDF, and downloads any other file. */
export const browserExporter: Exporter = {
  async sharePdf({ fileName, html }) {
    document.querySelector("iframe#print")?.remove();
    const frame = Object.assign(document.createElement("iframe"), {
      id: "print",
      title: fileName,
      srcdoc: embedFonts(html, {
        regular: getFontUrl(FONT_FAMILIES.regular),
        bold: getFontUrl(FONT_FAMILIES.semibold),
      }),
      hidden: true,
    });
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },

  async shareFile({ fileName, content, mimeType }) {
    const href = URL.createObjectURL(
      new Blob([content.slice()], { type: mimeType }),
    );
    Object.assign(document.createElement("a"), {
      href,
      download: fileName,
    }).click();
    URL.revokeObjectURL(href);
  },
};
