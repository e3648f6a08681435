import type { Settings } from "@/core/model/settings";
import { showWriteError } from "@/lib/queryClient";
import { updateSettings } from "@/lib/settingsStore";

/** Behaves like a mutation's `mutate`: a failure shows a message. */
export function saveSettings(
  changes: Partial<Settings>,
  options?: { onSuccess(): void },
): void {
  updateSettings(changes).then(options?.onSuccess, showWriteError);
}
