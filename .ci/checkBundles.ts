// Exports both phone bundles and checks their sources and size.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist/release";
const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|bench)\/|^\/src\/.*\.test\.tsx?$/;

function readJson(relativePath: string) {
  return JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"),
  );
}

execFileSync(
  "npx",
  ["expo", "export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY],
  { stdio: "inherit" },
);

const { fileMetadata } = readJson("metadata.json");
for (const platform of ["ios", "android"]) {
  const bundlePath: string = fileMetadata[platform].bundle;
  const sources: string[] = readJson(`${bundlePath}.map`).sources;
  const sizeBytes = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size;

  assert(
    sources.includes("/src/App.tsx"),
    `${platform} source map does not list /src/App.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  assert(
    sizeBytes < MAX_BYTECODE_BYTES,
    `${platform} bundle has ${sizeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
  );
  console.log(
    `${platform}: ${sizeBytes} bytes of bytecode, no development source`,
  );
}
