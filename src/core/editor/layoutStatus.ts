import type { DraftSheet } from "@/core/layout/draftSheet";
import {
  isPlacementError,
  type PlacementIssue,
  type SheetValidation,
  validateSheet,
} from "@/core/layout/validateSheet";
import { hasChanges } from "./changes";

type SheetValidator = (sheet: DraftSheet) => SheetValidation;

interface LayoutIssue extends PlacementIssue {
  sheetIndex: number;
}

export interface LayoutStatus {
  /** The issue to report first. */
  issue: LayoutIssue | undefined;
  isChanged: boolean;
  /** True if every piece is in the tray. */
  isEmpty: boolean;
  canSave: boolean;
}

/** Caches by the sheet's identity, so that an edit validates only the sheets that it changed. */
export function createSheetValidator(kerfMm: number): SheetValidator {
  const cache = new WeakMap<DraftSheet, SheetValidation>();
  return (sheet) => {
    const validation = cache.get(sheet) ?? validateSheet(sheet, kerfMm);
    cache.set(sheet, validation);
    return validation;
  };
}

/** Errors come before warnings, and the visible sheet before the others. */
function findMainIssue(
  sheets: DraftSheet[],
  visibleSheetIndex: number,
  getValidation: SheetValidator,
): LayoutIssue | undefined {
  const issues = sheets.flatMap((sheet, sheetIndex) =>
    getValidation(sheet).issues.map((issue) => ({ ...issue, sheetIndex })),
  );
  const errors = issues.filter(isPlacementError);
  const candidates = errors.length > 0 ? errors : issues;
  return (
    candidates.find(({ sheetIndex }) => sheetIndex === visibleSheetIndex) ??
    candidates.at(0)
  );
}

export function getLayoutStatus(
  savedSheets: DraftSheet[],
  sheets: DraftSheet[],
  visibleSheetIndex: number,
  getValidation: SheetValidator,
): LayoutStatus {
  const issue = findMainIssue(sheets, visibleSheetIndex, getValidation);
  const isChanged = hasChanges(savedSheets, sheets);
  const isEmpty = sheets.every(({ placements }) => placements.length === 0);
  const hasError = issue !== undefined && isPlacementError(issue);
  return {
    issue,
    isChanged,
    isEmpty,
    canSave: isChanged && !isEmpty && !hasError,
  };
}
