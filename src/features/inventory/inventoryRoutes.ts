import { router } from "expo-router";
import { openProject } from "@/features/projects/projectRoutes";

export type StockFormParams = {
  /** The item to edit. Without it, the form adds an item. */
  itemId?: string;
  /** The initial material of a new item. */
  materialId?: string;
};

export function openStockForm(params: StockFormParams = {}): void {
  router.navigate({ pathname: "/stock-form", params });
}

export function openInventory(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate("/inventory");
}

/** Opens `screen` above the project's editor, to which Back then leads. */
export function openProjectScreen(
  projectId: string,
  screen: "results" | "calculation",
): void {
  openProject(projectId);
  router.push(`/projects/${projectId}/${screen}`);
}
