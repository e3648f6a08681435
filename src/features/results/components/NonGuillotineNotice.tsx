import { Notice } from "@/components/Notice";
import { isGuillotine } from "@/core/layout/cutTree";
import type { LayoutSheet } from "@/core/model/layout";

/** Marks the saved sheets that break the guillotine rule; renders nothing if there are none. */
export function NonGuillotineNotice({ sheets }: { sheets: LayoutSheet[] }) {
  const sheetNumbers = sheets.flatMap(({ cutTree }, index) =>
    isGuillotine(cutTree) ? [] : index + 1,
  );
  if (sheetNumbers.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`Not for a panel saw: ${sheetNumbers.length === 1 ? "sheet" : "sheets"} ${sheetNumbers.join(", ")}`}
      message="Some cuts can’t run edge to edge, so the cut length is an estimate."
    />
  );
}
