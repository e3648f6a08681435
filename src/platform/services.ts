import { createContext, use } from "react";
import type { BackHandler } from "react-native";
import type { OptimizerWorker } from "@/core/calculation/types";
import type { SqliteConnection } from "@/db/database";

export interface DatabaseFile {
  openConnection(): Promise<SqliteConnection>;
}

/** What the entry point hands to `App`; tests and the preview pass stand-ins. */
export interface Services {
  databaseFile: DatabaseFile;
  createId(): string;
  optimizerWorkers: OptimizerWorker[];
  backHandler: Pick<typeof BackHandler, "addEventListener">;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services)
    throw new Error("useServices requires a ServicesContext provider");
  return services;
}
