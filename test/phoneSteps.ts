import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import {
  KeyboardController,
  useKeyboardState,
} from "react-native-keyboard-controller";
import type { Settings } from "@/core/model/settings";
import { insertCalculatedProject, openTestDatabase } from "./database";
import { pressButton, pushRoute } from "./interactions";
import { renderApp } from "./renderApp";

type Element = ReturnType<typeof screen.getByRole>;

/** Pushes `path` above Projects; ":id" stands for a calculated project. */
export async function openScreen(path: string, settings?: Partial<Settings>) {
  const database = await openTestDatabase();
  const projectId = insertCalculatedProject(database);
  const app = await renderApp({ database, settings });
  await pushRoute(path.replace(":id", projectId));
  return app;
}

export async function openRenameSheet() {
  const app = await openScreen("/projects/:id/parts");
  await pressButton("Project menu");
  await pressButton("Rename");
  return app;
}

function listHostAncestors({ parent }: Element): Element[] {
  if (!parent) return [];
  const ancestors = listHostAncestors(parent);
  return typeof parent.type === "string" ? [parent, ...ancestors] : ancestors;
}

export function getLargestPadding(
  element: Element,
  side: "paddingTop" | "paddingBottom",
): number {
  return Math.max(
    ...listHostAncestors(element).map(
      ({ props }) => StyleSheet.flatten(props.style)?.[side] ?? 0,
    ),
  );
}

/** Returns the props that the native stack receives for the visible screen. */
export function getNativeScreenProps() {
  return listHostAncestors(screen.getAllByRole("heading")[0]).find(
    ({ props }) => "stackAnimation" in props,
  )?.props;
}

export function setKeyboardVisible(isVisible: boolean) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((select) =>
      select?.({ ...KeyboardController.state(), isVisible }),
    );
}
