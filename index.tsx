import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { App } from "@/App";
import { phoneServices } from "@/platform/phoneServices";

preventAutoHideAsync();

registerRootComponent(() => <App services={phoneServices} />);
