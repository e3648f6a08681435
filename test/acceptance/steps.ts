import { fillField, flushUpdates, pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

/** Opens a fresh install and creates a project with the default settings. */
export async function startProject() {
  const app = await renderApp();
  await pressButton("Create project");
  return app;
}

/** Opens the part form and fills its size fields, without saving. */
export async function enterPartSize(
  width: string,
  height: string,
  quantity = "1",
): Promise<void> {
  await pressButton("Add part");
  await fillField("Width", width);
  await fillField("Height", height);
  await fillField("Quantity", quantity);
}

export async function addPart(
  width: string,
  height: string,
  quantity = "1",
): Promise<void> {
  await enterPartSize(width, height, quantity);
  await pressButton("Save");
}

export async function calculateProject(): Promise<void> {
  await pressButton("Calculate");
  await screen.findByRole("heading", { name: "Results" });
  await flushUpdates();
}
