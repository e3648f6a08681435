import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";

let tailwindCss: string | undefined;

/**
 * Adds the app's style sheets to each document that `page` loads, if the preview
 * is a production build: `expo start --no-dev` serves no CSS.
 */
export async function addProductionStyles(page: Page): Promise<void> {
  const html = await (await page.request.get("/")).text();
  if (!html.includes("dev=false")) return;

  tailwindCss ??= execSync("npx tailwindcss --input global.css", {
    encoding: "utf8",
    stdio: "pipe",
  });
  await page.addInitScript((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, tailwindCss + readFileSync("dev/preview.css", "utf8"));
}
