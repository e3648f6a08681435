import { calculateProject } from "@test/acceptance/steps";
import { buildEdgeBandType, buildLayout } from "@test/builders";
import {
  insertCalculatedProject,
  insertProject,
  openTestDatabase,
  rejectWrites,
} from "@test/database";
import { flushUpdates, pressButton } from "@test/interactions";
import { createTestWorkers } from "@test/optimizer/testWorkers";
import { findHeading, getHeading } from "@test/queries";
import { renderApp } from "@test/renderApp";
import { renderProject } from "@test/renderProject";
import { act, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";
import type { OptimizerWorker } from "@/core/calculation/types";
import type { Database } from "@/db/database";
import {
  createEdgeBandType,
  updateEdgeBandType,
} from "@/db/repositories/catalogWrites";
import { markAsCut } from "@/db/repositories/cutProjects";
import {
  findLayoutOption,
  listLayoutOptionSummaries,
} from "@/db/repositories/layoutReads";
import { saveCalculatedLayouts } from "@/db/repositories/layoutWrites";
import { createProject, duplicateProject } from "@/db/repositories/projects";

/**
 * Workers that report as usual, then stay pending until a pending search is
 * stopped. A search that the optimizer stops by itself completes as usual.
 */
function createPendingWorkers(): OptimizerWorker[] {
  let resolveStop: () => void;
  const firstStop = new Promise<void>((resolve) => {
    resolveStop = resolve;
  });
  return createTestWorkers().map((worker) => ({
    startSearch(request, onReport) {
      const search = worker.startSearch(request, onReport);
      let status: "running" | "pending" | "stopped" = "running";
      return {
        completion: search.completion.then(async () => {
          if (status === "stopped") return;
          status = "pending";
          await firstStop;
        }),
        stop() {
          search.stop();
          if (status === "pending") resolveStop();
          status = "stopped";
        },
      };
    },
  }));
}

async function renderCalculation(optimizerWorkers: OptimizerWorker[]) {
  const database = await openTestDatabase();
  const projectId = insertCalculatedProject(database);
  const readOptionId = () =>
    listLayoutOptionSummaries(database, projectId)[0].id;
  const previousOptionId = readOptionId();
  const app = await renderApp({
    database,
    url: `/projects/${projectId}/settings`,
    services: { optimizerWorkers },
  });
  await pressButton("Recalculate");
  return { ...app, hasNewLayouts: () => readOptionId() !== previousOptionId };
}

async function setAppState(state: AppStateStatus) {
  act(() => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock
      .calls) {
      if (type === "change") listener(state);
    }
  });
  await flushUpdates();
}

describe("Calculating", () => {
  it("saves the layouts and opens Results", async () => {
    const { hasNewLayouts } = await renderCalculation(createTestWorkers());

    await findHeading("Results");

    expect(hasNewLayouts()).toBe(true);
  });

  it("applies the Smallest remnant setting", async () => {
    const { database, projectId } = await renderProject(
      "parts",
      insertProject,
      { settings: { minRemnantMm: 300 } },
    );

    await calculateProject();

    expect(findLayoutOption(database, projectId, 0)?.minRemnantMm).toBe(300);
  });

  it("is skipped when going back from Results", async () => {
    const { getPathname } = await renderCalculation(createTestWorkers());
    await findHeading("Results");

    await pressButton("Back");

    expect(getPathname()).toMatch(/settings$/);
  });

  it("shows a draft as Calculated after going back from Results", async () => {
    await renderProject("parts", insertProject);
    await calculateProject();

    await pressButton("Back");

    expect(screen.getByText("Calculated · 1 part")).toBeOnTheScreen();
  });

  it("shows the best layout during the search", async () => {
    await renderCalculation(createPendingWorkers());

    await findHeading("Best so far");

    expect(screen.getByText("4.1%")).toBeOnTheScreen();
  });

  it("ends early with the best layout so far", async () => {
    const { hasNewLayouts } = await renderCalculation(createPendingWorkers());

    await pressButton("Use best so far");

    await findHeading("Results");
    expect(hasNewLayouts()).toBe(true);
  });

  it("keeps the previous layouts on cancel", async () => {
    const { hasNewLayouts } = await renderCalculation(createPendingWorkers());

    await pressButton("Cancel");

    await findHeading("Kitchen");
    expect(hasNewLayouts()).toBe(false);
  });

  it("does not save a search that the background interrupted", async () => {
    const { hasNewLayouts } = await renderCalculation(createPendingWorkers());

    await setAppState("background");

    expect(hasNewLayouts()).toBe(false);
  });

  it("restarts on return from the background", async () => {
    await renderCalculation(createPendingWorkers());
    await setAppState("background");

    await setAppState("active");

    expect(await findHeading("Results")).toBeOnTheScreen();
  });

  it("offers a retry after a worker failure", async () => {
    const workers = createTestWorkers();
    jest.spyOn(workers[0], "startSearch").mockImplementationOnce(() => ({
      completion: Promise.reject(new Error("Worker out of memory")),
      stop: jest.fn(),
    }));
    await renderCalculation(workers);
    await findHeading("The calculation failed");

    await pressButton("Try again");

    expect(await findHeading("Results")).toBeOnTheScreen();
  });

  it("retries a failed save without searching again", async () => {
    const workers = createPendingWorkers();
    const { database } = await renderCalculation(workers);
    rejectWrites(database);
    await pressButton("Use best so far");
    await findHeading("Couldn’t save the layouts");
    database.connection.executeStatement("PRAGMA query_only = OFF", []);
    const startSearch = jest.spyOn(workers[0], "startSearch");

    await pressButton("Try again");

    await findHeading("Results");
    expect(startSearch).not.toHaveBeenCalled();
  });

  it("redirects a project without parts to its editor", async () => {
    const { projectId, getPathname } = await renderProject(
      "calculation",
      createProject,
    );

    expect(getPathname()).toBe(`/projects/${projectId}/parts`);
  });
});

/** Cuts a 10 mm strip with two bands, thickens them to 5 mm, and duplicates the project. */
function insertInvalidDuplicate(database: Database): string {
  const bandId = createEdgeBandType(database, buildEdgeBandType());
  const projectId = insertProject(database, [
    { name: "Strip", widthMm: 10, edgeLeft: bandId, edgeRight: bandId },
  ]);
  saveCalculatedLayouts(database, projectId, [buildLayout({ sheets: [] })]);
  markAsCut(database, projectId, 10);
  updateEdgeBandType(database, bandId, buildEdgeBandType({ thicknessMm: 5 }));
  return duplicateProject(database, projectId);
}

describe("Calculating with a part whose cut size is 0", () => {
  it("names the part and the cause", async () => {
    await renderProject("calculation", insertInvalidDuplicate);

    expect(getHeading("Check “Strip” first")).toBeOnTheScreen();
    expect(
      screen.getByText(/^The edge bands leave nothing to cut/),
    ).toBeOnTheScreen();
  });

  it("starts no search", async () => {
    const optimizerWorkers = createTestWorkers();
    const startSearch = jest.spyOn(optimizerWorkers[0], "startSearch");

    await renderProject("calculation", insertInvalidDuplicate, {
      services: { optimizerWorkers },
    });

    expect(startSearch).not.toHaveBeenCalled();
  });

  it("links to the form of the part", async () => {
    await renderProject("calculation", insertInvalidDuplicate);

    await pressButton("Edit part");

    expect(await screen.findByDisplayValue("Strip")).toBeOnTheScreen();
  });
});
