import { registerRootComponent } from "expo";
import { App } from "@/App";
import type { Services } from "@/platform/services";
import { createBackHandler } from "./backHandler";
import { browserDatabaseFile } from "./browserDatabaseFile";
import { createInlineWorkers } from "./inlineWorkers";
import { loadRequestedSample } from "./samples/loadRequestedSample";

const sampleLoad = loadRequestedSample();

const backHandler = createBackHandler();
window.addEventListener("keyup", (event) => {
  if (event.key === "Escape") backHandler.pressBack();
});

const services: Services = {
  databaseFile: {
    ...browserDatabaseFile,
    openConnection: () => sampleLoad.then(browserDatabaseFile.openConnection),
  },
  createId: () => crypto.randomUUID(),
  optimizerWorkers: createInlineWorkers(),
  backHandler,
};

registerRootComponent(() => <App services={services} />);
