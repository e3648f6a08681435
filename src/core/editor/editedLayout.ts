import { listOffcuts } from "@/core/layout/cutTree";
import { deriveCutTree } from "@/core/layout/deriveCutTree";
import type { DraftSheet } from "@/core/layout/draftSheet";
import type { Layout, LayoutSheet } from "@/core/model/layout";
import type { ResolvedPart } from "@/core/model/resolvedPart";
import { hasSamePlacements } from "./changes";
import { listTrayEntries } from "./tray";

function createLayoutSheet(
  sheet: DraftSheet,
  savedSheet: LayoutSheet | undefined,
  savedLayout: Layout,
): LayoutSheet {
  if (savedSheet && hasSamePlacements(sheet.placements, savedSheet.placements))
    return savedSheet;
  // The saved first stage reflects the project's cut mode.
  const savedTree = (savedSheet ?? savedLayout.sheets[0]).cutTree;
  const direction =
    savedTree.kind === "split" ? savedTree.direction : "horizontal";
  const cutTree = deriveCutTree(sheet, savedLayout, direction);
  return {
    ...sheet,
    cutTree,
    offcuts: listOffcuts(cutTree, savedLayout.minRemnantMm),
  };
}

/**
 * Creates the layout to save. `sheets` has no placement errors, and starts with
 * the sheets of `savedLayout` in their order.
 */
export function createEditedLayout(
  savedLayout: Layout,
  sheets: DraftSheet[],
  parts: ResolvedPart[],
): Layout {
  const savedReasons = new Map(
    savedLayout.unplacedParts.map(({ partId, reason }) => [partId, reason]),
  );
  return {
    kerfMm: savedLayout.kerfMm,
    minRemnantMm: savedLayout.minRemnantMm,
    sheets: sheets.flatMap((sheet, index) =>
      sheet.placements.length > 0
        ? createLayoutSheet(sheet, savedLayout.sheets.at(index), savedLayout)
        : [],
    ),
    unplacedParts: listTrayEntries(sheets, parts).map(({ part, quantity }) => ({
      partId: part.id,
      quantity,
      reason: savedReasons.get(part.id) ?? "removed-in-editor",
    })),
  };
}
