import type { FileChooser, Page } from "@playwright/test";
import { clickButton } from "./preview";

/** Clicks the button `name` and answers the file picker that it opens. */
export async function pickFile(
  page: Page,
  name: string,
  file: Parameters<FileChooser["setFiles"]>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, name);
  await (await fileChooser).setFiles(file);
}
