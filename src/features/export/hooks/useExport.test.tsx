import { QueryClientProvider } from "@tanstack/react-query";
import { buildLayout, buildLayoutSheet } from "@test/builders";
import { buildDocumentSource } from "@test/documents/builders";
import { createFakeExporter } from "@test/fakeExporter";
import { flushUpdates } from "@test/interactions";
import { act, renderHook } from "@testing-library/react-native";
import { createQueryClient } from "@/lib/queryClient";
import { type Services, ServicesContext } from "@/platform/services";
import { useExport } from "./useExport";

/** Starts an export of four sheets, which waits for a timer after the first. */
async function startSlowExport() {
  jest.useFakeTimers();
  let timeMs = 0;
  jest.spyOn(Date, "now").mockImplementation(() => {
    timeMs += 1000;
    return timeMs;
  });
  const exporter = createFakeExporter();
  const services: Partial<Services> = { exporter };
  const queryClient = createQueryClient();
  const hook = renderHook(useExport, {
    wrapper: ({ children }) => (
      <ServicesContext value={services as Services}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </ServicesContext>
    ),
  });
  const layout = buildLayout({
    sheets: Array.from({ length: 4 }, () => buildLayoutSheet()),
  });
  await act(async () =>
    hook.result.current.mutate({
      kind: "maps",
      source: buildDocumentSource({ layout }),
    }),
  );
  return { ...hook, exporter };
}

describe("useExport on a slow phone", () => {
  it("yields the thread with its progress", async () => {
    const { result } = await startSlowExport();

    expect(result.current.progressPct).toBe(25);
  });

  it("shares the document once it is complete", async () => {
    const { exporter } = await startSlowExport();

    await flushUpdates();

    expect(exporter.sharePdf).toHaveBeenCalledTimes(1);
  });

  it("shares nothing after it is unmounted", async () => {
    const { exporter, unmount } = await startSlowExport();

    unmount();
    await flushUpdates();

    expect(exporter.sharePdf).not.toHaveBeenCalled();
  });
});
