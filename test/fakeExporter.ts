import type { Exporter, FileExport, PdfExport } from "@/platform/services";

/** Records what reaches the share sheet; `mockRejectedValue` makes a call fail. */
export function createFakeExporter() {
  return {
    sharePdf: jest.fn(async (_pdf: PdfExport) => {}),
    shareFile: jest.fn(async (_file: FileExport) => {}),
  } satisfies Exporter;
}
