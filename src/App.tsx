import "../global.css";
import { ExpoRoot } from "expo-router";
import { type Services, ServicesContext } from "@/platform/services";

const routes = require.context("./app", true, /\.tsx$/);

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
