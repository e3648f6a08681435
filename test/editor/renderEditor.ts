import {
  type SampleSheet,
  saveSampleLayout,
} from "@dev/samples/saveSampleLayout";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Path } from "react-native-svg";
import type { PartInput } from "@/core/model/part";
import type { Settings } from "@/core/model/settings";
import { findProjectResults } from "@/db/repositories/projectResults";
import { THEMES } from "@/lib/theme";
import { insertProject, openTestDatabase } from "../database";
import { flushUpdates } from "../interactions";
import { renderApp } from "../renderApp";
import { CANVAS_SIZE, TRAY_TOP } from "./builders";

const CANVAS_Y = 120;

export interface EditorFixture {
  parts: Partial<PartInput>[];
  sheets: SampleSheet[];
  query?: string;
  settings?: Partial<Settings>;
}

/** The test renderer has no layout engine. */
function reportLayout(testId: string, y: number): void {
  fireEvent(screen.getByTestId(testId), "layout", {
    nativeEvent: { layout: { ...CANVAS_SIZE, x: 0, y } },
  });
}

/** Opens the editor on 2800 × 2070 sheets with a 4 mm kerf and no trim. */
export async function renderEditor({
  parts,
  sheets,
  query = "",
  settings,
}: EditorFixture) {
  const database = await openTestDatabase();
  const projectId = insertProject(database, parts);
  saveSampleLayout(database, projectId, sheets);
  const app = await renderApp({
    database,
    settings,
    url: `/projects/${projectId}/results`,
  });
  act(() => router.push(`/projects/${projectId}/editor${query}`));
  await flushUpdates();
  reportLayout("editor-canvas", CANVAS_Y);
  reportLayout("editor-tray", CANVAS_Y + TRAY_TOP);
  await flushUpdates();
  return { ...app, readResults: () => findProjectResults(database, projectId) };
}

/** Counts the closed figures that the map strokes in the error colour. */
export function countRedOutlines(): number {
  return screen
    .getByRole("img", { name: /^Cutting map/ })
    .findAllByType(Path)
    .filter(({ props }) => props.stroke === THEMES.light.colors.error)
    .flatMap(({ props }) => props.d.match(/z/g) ?? []).length;
}
