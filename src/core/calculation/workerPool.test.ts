import { createWorkerPool } from "./workerPool";

function createIdlePool(hardDeadlineMs: number) {
  return createWorkerPool([], {
    tasks: [],
    hardDeadlineTimestamp: Date.now() + hardDeadlineMs,
  });
}

describe("getRemainingMs", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it("gives the search time while the hard deadline is further away", () => {
    const pool = createIdlePool(10_000);

    jest.advanceTimersByTime(5000);

    expect(pool.getRemainingMs(4000)).toBe(4000);
  });

  it("ends at the hard deadline, however much search time is left", () => {
    const pool = createIdlePool(10_000);

    jest.advanceTimersByTime(9000);

    expect(pool.getRemainingMs(4000)).toBe(1000);
  });
});
