import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { createProgressHandler } from "@/lib/progressHandler";
import { MutationCancelledError } from "@/lib/queryClient";
import { hideToast } from "@/lib/toastStore";
import { useServices } from "@/platform/services";
import { type ExportRequest, shareDocument } from "../shareDocument";
import { showExportError } from "../showExportError";

/**
 * Builds a document and opens the share sheet. Unmounting cancels the build.
 * `progressPct` is null except while a large document is being built.
 */
export function useExport() {
  const { exporter } = useServices();
  const [progressPct, setProgressPct] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn(request: ExportRequest) {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const reportProgress = createProgressHandler((fraction) =>
        setProgressPct(Math.floor(100 * fraction)),
      );
      return shareDocument(exporter, request, async (fraction) => {
        await reportProgress(fraction);
        if (signal.aborted) throw new MutationCancelledError();
        // The system reports no progress while it prints.
        if (fraction === 1) setProgressPct(null);
      });
    },
    onMutate: hideToast,
    onError: showExportError,
    onSettled: () => setProgressPct(null),
  });
  return { ...mutation, progressPct };
}
