import "./preview.css";
import { registerRootComponent } from "expo";
import { App } from "@/App";
import { createBackHandler } from "./backHandler";
import { browserDatabaseFile } from "./browserDatabaseFile";
import { browserExporter } from "./browserExporter";
import { pickBrowserFile } from "./browserFilePicker";
import { suppressClicksAfterDrags } from "./dragClicks";
import { injectRequestedFault } from "./faults";
import { createInlineWorkers } from "./inlineWorkers";
import { nameModalsByHeading } from "./modalNames";
import { loadRequestedSample } from "./samples/loadRequestedSample";
import { limitSelectionToFields } from "./textSelection";

limitSelectionToFields();
nameModalsByHeading();
suppressClicksAfterDrags();

const sampleLoad = loadRequestedSample();

const backHandler = createBackHandler();
window.addEventListener("keyup", (event) => {
  if (event.key === "Escape") backHandler.pressBack();
});

const services = injectRequestedFault({
  databaseFile: {
    ...browserDatabaseFile,
    openConnection: () => sampleLoad.then(browserDatabaseFile.openConnection),
  },
  createId: () => crypto.randomUUID(),
  optimizerWorkers: createInlineWorkers(),
  exporter: browserExporter,
  pickFile: pickBrowserFile,
  backHandler,
});

registerRootComponent(() => <App services={services} />);
