import type { BackupData } from "./backupSchema";

export type RecordCounts = ReturnType<typeof countRecords>;

/** Counts as the menu does: without used-up stock and archived catalog entries. */
export function countRecords(data: BackupData) {
  const countActive = (entries: { isArchived: boolean }[]) =>
    entries.filter((entry) => !entry.isArchived).length;
  return {
    projectCount: data.projects.length,
    stockItemCount: data.stockItems.filter((item) => item.count > 0).length,
    materialCount: countActive(data.materials),
    edgeBandTypeCount: countActive(data.edgeBandTypes),
  };
}
