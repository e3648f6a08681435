import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { startCalculation } from "@/core/calculation/calculateLayouts";
import type { CalculationProgress } from "@/core/calculation/types";
import type { Layout } from "@/core/model/layout";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { getCalculationInput } from "@/db/repositories/calculationInput";
import { useDatabase } from "@/lib/databaseHooks";
import { useSettingsStore } from "@/lib/settingsStore";
import { useServices } from "@/platform/services";
import { useIsInBackground } from "./useIsInBackground";

export interface SearchCallbacks {
  onSuccess(layouts: Layout[]): void;
  onError(): void;
}

/**
 * Runs the optimizer while the caller is on screen; leaving discards the search.
 * The background discards it too, and returning restarts it: a suspended app
 * would spend its time limit without searching and save a poor layout.
 */
export function useLayoutSearch(
  details: ProjectDetails,
  { onSuccess, onError }: SearchCallbacks,
) {
  const database = useDatabase();
  const { optimizerWorkers } = useServices();
  const { minRemnantMm } = useSettingsStore();
  const isInBackground = useIsInBackground();
  const isOnScreen = useIsFocused() && !isInBackground;
  const [progress, setProgress] = useState<CalculationProgress | null>(null);
  const [status, setStatus] = useState<"searching" | "stopping" | "done">(
    "searching",
  );
  const calculationRef = useRef<ReturnType<typeof startCalculation>>(null);

  const runSearch = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const input = getCalculationInput(database, details, minRemnantMm);
      setStatus("searching");
      calculationRef.current = startCalculation(input, optimizerWorkers, {
        onProgress(nextProgress) {
          if (!signal.aborted) setProgress(nextProgress);
        },
      });
      const layouts = await calculationRef.current.layouts;
      if (signal.aborted) return;
      setStatus("done");
      onSuccess(layouts);
    } catch {
      if (!signal.aborted) onError();
    }
  });

  const shouldRun = isOnScreen && status !== "done";
  useEffect(() => {
    if (!shouldRun) return;
    const controller = new AbortController();
    runSearch(controller.signal);
    return () => {
      controller.abort();
      calculationRef.current?.cancel();
    };
  }, [shouldRun]);

  /** Ends the search early; `onSuccess` then receives the best layouts so far. */
  function finishSearch() {
    setStatus("stopping");
    calculationRef.current?.stop();
  }

  return { progress, isFinishing: status !== "searching", finishSearch };
}
