import { getRequired } from "@/core/collections";

export interface ModelSheet {
  itemId: string;
  widthMm: number;
}

export interface ModelItem {
  id: string;
  kind: "sheet" | "remnant";
  widthMm: number;
  /** Everything ever added, less what was deleted. Cutting does not change it. */
  totalCount: number;
  source: { project: ModelProject; remnantNumber: number } | null;
}

export interface ModelProject {
  id: string;
  options: ModelSheet[][];
  selectedIndex: number;
  isCut: boolean;
  reservedSheets: ModelSheet[];
}

function countSheets(sheets: ModelSheet[], itemId: string): number {
  return sheets.filter((sheet) => sheet.itemId === itemId).length;
}

export function listSelectedSheets(project: ModelProject): ModelSheet[] {
  return project.options[project.selectedIndex] ?? [];
}

/**
 * The stock rules without SQL. It stores no count on hand but derives it from
 * the cut projects, so it cannot lose or duplicate stock.
 */
export class StockModel {
  readonly items = new Map<string, ModelItem>();
  readonly projects: ModelProject[] = [];
  readonly deletedProjects: ModelProject[] = [];

  countUsed(itemId: string): number {
    const sheets = [...this.projects, ...this.deletedProjects]
      .filter((project) => project.isCut)
      .flatMap(listSelectedSheets);
    return countSheets(sheets, itemId);
  }

  countOnHand(itemId: string): number {
    return getRequired(this.items, itemId).totalCount - this.countUsed(itemId);
  }

  countReserved(itemId: string, excludedProject?: ModelProject): number {
    const sheets = this.projects
      .filter((project) => project !== excludedProject)
      .flatMap((project) => project.reservedSheets);
    return countSheets(sheets, itemId);
  }

  isPendingCut(itemId: string): boolean {
    return this.items.get(itemId)?.source?.project.isCut === false;
  }

  isAvailable(project: ModelProject, { itemId, widthMm }: ModelSheet): boolean {
    return (
      this.items.get(itemId)?.widthMm === widthMm &&
      countSheets(listSelectedSheets(project), itemId) <=
        this.countOnHand(itemId) - this.countReserved(itemId, project)
    );
  }

  listSavedRemnants(project: ModelProject): ModelItem[] {
    return [...this.items.values()].filter(
      (item) => item.source?.project === project,
    );
  }

  unlinkStock(project: ModelProject): void {
    project.reservedSheets = [];
    for (const item of this.listSavedRemnants(project)) item.source = null;
  }
}
