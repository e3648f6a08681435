import { getRandomValues } from "expo-crypto";
import { BackHandler } from "react-native";
import { v4 as createUuid } from "uuid";
import { phoneDatabaseFile } from "./phoneDatabaseFile";
import { phoneExporter } from "./phoneExporter";
import { pickPhoneFile } from "./phoneFilePicker";
import type { Services } from "./services";
import { createWorkletWorkers } from "./workletWorkers";

export const phoneServices: Services = {
  databaseFile: phoneDatabaseFile,
  // Hermes has no global `crypto`, so uuid needs its random bytes passed in.
  createId: () => createUuid({ random: getRandomValues(new Uint8Array(16)) }),
  optimizerWorkers: createWorkletWorkers(),
  exporter: phoneExporter,
  pickFile: pickPhoneFile,
  backHandler: BackHandler,
};
