import { format } from "date-fns/format";
import type { Backup } from "@/core/backup/backupSchema";
import { countRecords, type RecordCounts } from "@/core/backup/countRecords";
import { formatDate } from "@/core/units/formatDate";
import { requestConfirmation } from "@/lib/confirmationStore";
import { CountComparison } from "./components/CountComparison";

export function confirmRestore(
  backup: Backup,
  currentCounts: RecordCounts,
): Promise<boolean> {
  const { createdAt } = backup;
  return requestConfirmation({
    title: "Restore this backup?",
    message: `It was made on ${formatDate(createdAt)} at ${format(createdAt, "HH:mm")}, and replaces all your data and settings in Sawmap. This can’t be undone.`,
    content: (
      <CountComparison
        currentCounts={currentCounts}
        backupCounts={countRecords(backup)}
      />
    ),
    confirmLabel: "Replace everything",
    isDestructive: true,
  });
}
