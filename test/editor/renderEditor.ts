import {
  type SampleSheet,
  saveSampleLayout,
} from "@dev/samples/saveSampleLayout";
import { fireEvent, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";
import type { PartInput } from "@/core/model/part";
import type { Settings } from "@/core/model/settings";
import { findProjectResults } from "@/db/repositories/projectResults";
import { THEMES } from "@/lib/theme";
import { insertProject } from "../database";
import { flushUpdates, pushRoute } from "../interactions";
import { renderProject } from "../renderProject";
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
  const app = await renderProject(
    "results",
    (database) => {
      const projectId = insertProject(database, parts);
      saveSampleLayout(database, projectId, sheets);
      return projectId;
    },
    { settings },
  );
  await pushRoute(`/projects/${app.projectId}/editor${query}`);
  reportLayout("editor-canvas", CANVAS_Y);
  reportLayout("editor-tray", CANVAS_Y + TRAY_TOP);
  await flushUpdates();
  return {
    ...app,
    readResults: () => findProjectResults(app.database, app.projectId),
  };
}

/** Counts the closed figures that the map strokes in the error colour. */
export function countRedOutlines(): number {
  return screen
    .getByRole("img", { name: /^Cutting map/ })
    .findAllByType(Path)
    .filter(({ props }) => props.stroke === THEMES.light.colors.error)
    .flatMap(({ props }) => props.d.match(/z/g) ?? []).length;
}
