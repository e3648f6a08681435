import { router } from "expo-router";

export type SheetFormParams = {
  /** The sheet to edit. Without it, the form adds a sheet. */
  sheetId?: string;
  /** The initial material of a new sheet. */
  materialId?: string;
};

export function openSheetForm(
  projectId: string,
  params: SheetFormParams = {},
): void {
  router.navigate({
    pathname: "/projects/[projectId]/sheet-form",
    params: { projectId, ...params },
  });
}
