import { Notice } from "@/components/Notice";
import type { StockRequirement } from "@/core/inventory/stockRequirements";
import { describeConflicts } from "@/core/inventory/stockText";
import type { Project } from "@/core/model/project";
import { showStockConflict } from "@/features/inventory/conflictDialogs";
import { useUnit } from "@/lib/settingsStore";

interface StockNoticeProps {
  project: Project;
  requirements: StockRequirement[];
}

/** Warns, before anything is cut, when the layout's stock is not ready. */
export function StockNotice({ project, requirements }: StockNoticeProps) {
  const description = describeConflicts(requirements, useUnit());
  if (!description) return null;
  const title =
    description.conflict.reason === "pending-cut"
      ? "Waiting for a remnant"
      : "The stock has changed";
  return (
    <Notice
      tone="warning"
      title={title}
      message={description.message}
      onPress={() => showStockConflict(title, project, requirements)}
    />
  );
}
