import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { App } from "@/App";
import { deleteExportedFiles } from "@/platform/phoneExporter";
import { phoneServices } from "@/platform/phoneServices";

preventAutoHideAsync();
deleteExportedFiles();

registerRootComponent(() => <App services={phoneServices} />);
