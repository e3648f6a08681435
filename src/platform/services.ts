import { createContext, use } from "react";
import type { BackHandler } from "react-native";
import type { OptimizerWorker } from "@/core/calculation/types";
import type { SqliteConnection } from "@/db/database";

export interface DatabaseFile {
  openConnection(): Promise<SqliteConnection>;
  /** Reads the file as it is, even if SQLite cannot open it. */
  readBytes(): Promise<Uint8Array>;
}

export interface PdfExport {
  fileName: string;
  html: string;
  /** Both page dimensions are integers. */
  pageWidthPt: number;
  pageHeightPt: number;
}

export interface FileExport {
  fileName: string;
  content: string | Uint8Array;
  mimeType: string;
}

/** Each call resolves when the share sheet closes, also after Cancel. */
export interface Exporter {
  sharePdf(pdf: PdfExport): Promise<void>;
  shareFile(file: FileExport): Promise<void>;
}

export type PickedFile = Pick<Blob, "size" | "text">;

/** What the entry point hands to `App`; tests and the preview pass stand-ins. */
export interface Services {
  databaseFile: DatabaseFile;
  createId(): string;
  optimizerWorkers: OptimizerWorker[];
  exporter: Exporter;
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  backHandler: Pick<typeof BackHandler, "addEventListener">;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services)
    throw new Error("useServices requires a ServicesContext provider");
  return services;
}
