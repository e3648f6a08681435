import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

/** Permissions that the Expo template or a library declares and Sawmap never uses. */
const UNUSED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

// A debug build needs the network to reach Metro.
const isDebugBuild = process.env.APP_VARIANT === "debug";

const config: ExpoConfig = {
  name: "Sawmap",
  slug: "sawmap",
  scheme: "sawmap",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  updates: { enabled: false },
  ios: {
    bundleIdentifier: "app.sawmap",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: "app.sawmap",
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: "#FF8B1F",
    },
    blockedPermissions: isDebugBuild
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, "android.permission.INTERNET"],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-sqlite",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#F6F4EF",
        dark: { backgroundColor: "#141311" },
      },
    ],
  ],
};

export default config;
