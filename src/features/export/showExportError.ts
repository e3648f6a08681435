import { MutationCancelledError } from "@/lib/queryClient";
import { showToast } from "@/lib/toastStore";

export function showExportError(error: unknown): void {
  if (error instanceof MutationCancelledError) return;
  showToast({ message: "Export failed, try again", isError: true });
}
