import type { StockRequirement } from "@/core/inventory/stockRequirements";
import {
  describeConflicts,
  formatStockName,
  quoteProject,
} from "@/core/inventory/stockText";
import type { Project } from "@/core/model/project";
import type { InventoryItem, ProjectReference } from "@/core/model/stock";
import { requestConfirmation } from "@/lib/confirmationStore";
import { useSettingsStore } from "@/lib/settingsStore";
import { showToast } from "@/lib/toastStore";
import { openProjectScreen } from "./inventoryRoutes";

async function offerToOpenProject(
  title: string,
  message: string,
  project: ProjectReference,
): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title,
    message,
    confirmLabel: "Open that project",
    cancelLabel: "Not now",
  });
  if (isConfirmed) openProjectScreen(project.id, "results");
}

async function offerToRecalculate(
  title: string,
  cause: string,
  project: Project,
): Promise<void> {
  const warning =
    project.status === "edited" ? " This replaces your manual edits." : "";
  const isConfirmed = await requestConfirmation({
    title,
    message: `${cause}\n\nRecalculate to use the stock that is available now.${warning}`,
    confirmLabel: "Recalculate",
    cancelLabel: "Not now",
  });
  if (isConfirmed) openProjectScreen(project.id, "calculation");
}

/** Names the first conflict among `requirements` and offers its fix. */
export function showStockConflict(
  title: string,
  project: Project,
  requirements: StockRequirement[],
): void {
  const { unit } = useSettingsStore.getState();
  const description = describeConflicts(requirements, unit);
  if (!description) return;
  const { conflict, message } = description;
  if (conflict.reason === "pending-cut" && conflict.project) {
    const advice = "Mark that project as cut first.";
    offerToOpenProject(title, `${message}\n\n${advice}`, conflict.project);
  } else {
    offerToRecalculate(title, message, project);
  }
}

/** Names the reserved or used `remnant` that prevents undoing a cut. */
export function showUndoConflict(remnant: InventoryItem): void {
  const isUsed = remnant.usages.length > 0;
  const [{ project }] = isUsed ? remnant.usages : remnant.reservations;
  const name = formatStockName(remnant, useSettingsStore.getState().unit);
  const cause = `${name} ${isUsed ? "was used in" : "is reserved for"} ${quoteProject(project)}.`;
  if (!project) {
    showToast({ message: `Can’t undo. ${cause}`, isError: true });
    return;
  }
  const advice = isUsed
    ? "Undo that project’s cut first."
    : "Release that project’s stock first.";
  offerToOpenProject("Can’t undo yet", `${cause}\n\n${advice}`, project);
}
