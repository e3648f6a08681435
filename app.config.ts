import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const config: ExpoConfig = {
  name: "Sawmap",
  slug: "sawmap",
  scheme: "sawmap",
  version,
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.sawmap", supportsTablet: true },
  android: { package: "app.sawmap" },
  plugins: ["expo-router", "expo-sqlite", "expo-font"],
};

export default config;
