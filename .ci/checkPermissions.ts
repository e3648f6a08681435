// Checks that the generated release configuration requests only VIBRATE.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, { encoding: "utf8" });
}

/** Gradle merges each library's manifest into the app's. */
function listLibraryPermissions(): string[] {
  return runCommand("npm", ["ls", "--all", "--parseable", "--omit=dev"])
    .split("\n")
    .map((directory) =>
      path.join(directory, "android/src/main/AndroidManifest.xml"),
    )
    .filter(existsSync)
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, "utf8").matchAll(
        /<uses-permission[^>]*android:name="([^"]+)"/g,
      ),
    ])
    .map((match) => match[1]);
}

const { android, ios } = JSON.parse(
  runCommand("npx", ["expo", "config", "--type", "introspect", "--json"]),
)._internal.modResults;

const permissions = new Set(listLibraryPermissions());
for (const { $: attributes } of android.manifest.manifest["uses-permission"]) {
  if (attributes["tools:node"] === "remove")
    permissions.delete(attributes["android:name"]);
  else permissions.add(attributes["android:name"]);
}

assert.deepEqual([...permissions], ["android.permission.VIBRATE"]);
assert.deepEqual(
  Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription")),
  [],
);
console.log("Permissions: VIBRATE on Android, none on iOS");
