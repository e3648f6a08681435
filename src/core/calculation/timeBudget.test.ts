import { buildSizedPart } from "@test/optimizer/builders";
import { buildSearchRequest } from "@test/optimizer/searchBuilders";
import { computeTimeBudget } from "./timeBudget";

describe("computeTimeBudget", () => {
  it.each([
    [20, 10_000, 1000],
    [100, 10_000, 4000],
    [9999, 10_000, 10_000],
    [100, 2500, 2500],
  ])(
    "ends the search of %i pieces with timeoutMs=%i shortly before %i ms",
    (quantity, timeoutMs, limitMs) => {
      const { tasks } = buildSearchRequest({
        parts: [buildSizedPart(600, 400, quantity)],
      });

      const { searchDeadlineMs } = computeTimeBudget(tasks, timeoutMs);

      expect(searchDeadlineMs).toBeLessThan(limitMs);
      expect(searchDeadlineMs).toBeGreaterThan(0.6 * limitMs);
    },
  );
});
