import {
  buildCabinetParts,
  buildSizedPart,
  calculateCheckedLayouts,
} from "@test/optimizer/builders";
import { buildSearchRequest } from "@test/optimizer/searchBuilders";
import { createWorkletRuntime, runOnRuntimeAsync } from "react-native-worklets";
import { createWorkletWorkers } from "./workletWorkers";

// The library's own mock has no working Synchronizable.
jest.mock("react-native-worklets", () => ({
  createWorkletRuntime: jest.fn((config) => config),
  runOnRuntimeAsync: jest.fn(async (_runtime, worklet, ...args) => {
    await Promise.resolve();
    return worklet(...args);
  }),
  scheduleOnRN: jest.fn((callback, ...args) => callback(...args)),
  createSynchronizable: jest.fn((initialValue) => {
    const getBlocking = jest.fn(() => initialValue);
    return { getBlocking, setBlocking: getBlocking.mockReturnValue };
  }),
}));

const singlePiece = { parts: [buildSizedPart(600, 400)] };

beforeEach(() => {
  jest.clearAllMocks();
});

describe("worklet workers", () => {
  it("create no runtime before the first calculation", () => {
    createWorkletWorkers();

    expect(createWorkletRuntime).not.toHaveBeenCalled();
  });

  it("reuse three runtimes for every calculation", async () => {
    const workers = createWorkletWorkers();

    await calculateCheckedLayouts(singlePiece, workers);
    await calculateCheckedLayouts(singlePiece, workers);

    expect(createWorkletRuntime).toHaveBeenCalledTimes(3);
  });

  it("end a stopped search after its first pass", async () => {
    const [worker] = createWorkletWorkers();
    const request = buildSearchRequest({ parts: buildCabinetParts(2) });
    let iterationCount = 0;
    const search = worker.startSearch(
      { ...request, goal: "waste" },
      (report) => {
        iterationCount += report.iterationCount;
      },
    );

    search.stop();
    await search.completion;

    expect(iterationCount).toBe(1);
  });

  it("pass on a runtime's error", async () => {
    jest
      .mocked(runOnRuntimeAsync)
      .mockRejectedValueOnce(new Error("Out of memory"));

    await expect(
      calculateCheckedLayouts(singlePiece, createWorkletWorkers()),
    ).rejects.toThrow("Out of memory");
  });
});
