import { buildCabinetParts, buildSupply } from "@test/optimizer/builders";
import {
  buildSearchRequest,
  collectReports,
} from "@test/optimizer/searchBuilders";

describe("runSearch", () => {
  const request = buildSearchRequest({
    parts: buildCabinetParts(3),
    supplies: [buildSupply(), buildSupply({ widthMm: 2440, heightMm: 1220 })],
  });

  it("ends at the lower bound", () => {
    expect(
      collectReports(buildSearchRequest({})).at(-1)?.elapsedMs,
    ).toBeLessThan(0.1 * request.timeoutMs);
  });

  it("ends when its work is done while real time stands still", () => {
    const elapsedMs = collectReports(request).at(-1)?.elapsedMs ?? 0;

    expect(elapsedMs / request.timeoutMs).toBeCloseTo(1, 0);
  });

  it("ends at the deadline on a slow device", () => {
    let timeMs = 0;

    collectReports(request, {
      workUnitsPerMs: Infinity,
      getTimeMs: () => timeMs++,
    });

    expect(timeMs / request.timeoutMs).toBeCloseTo(1, 1);
  });

  it("does only the first pass after a stop", () => {
    const reports = collectReports(request, { isStopRequested: () => true });

    expect(reports.map((report) => report.iterationCount)).toEqual([1, 0]);
  });

  it("gives the same reports for the same seed", () => {
    expect(collectReports(request)).toEqual(collectReports(request));
  });
});
