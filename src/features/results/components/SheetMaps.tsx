import { type ReactNode, useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { SheetPager } from "@/components/sheet-map/SheetPager";
import { indexById } from "@/core/collections";
import { listSheetStacks } from "@/core/drawing/sheetStacks";
import type { StockRequirement } from "@/core/inventory/stockRequirements";
import type { LayoutSheet, Placement } from "@/core/model/layout";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { useUnit } from "@/lib/settingsStore";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { describeStack } from "../describeStack";
import { FullScreenMap } from "./FullScreenMap";
import { PieceDetailsSheet } from "./PieceDetailsSheet";
import { SheetCards } from "./SheetCards";
import { SheetPartsSheet } from "./SheetPartsSheet";
import { SelectedPlacementsContext, StackMap } from "./StackMap";

/** The maps of `sheets`, which must not be empty, and the views that they open. */
export function SheetMaps({
  details: { parts, catalog },
  sheets,
  requirements,
  renderActions,
}: {
  details: ProjectDetails;
  sheets: LayoutSheet[];
  requirements: StockRequirement[];
  /** Receives the index of the visible sheet. */
  renderActions(sheetIndex: number): ReactNode;
}) {
  const unit = useUnit();
  const { horizontal } = useScreenInsets();
  const stacks = useMemo(() => listSheetStacks(sheets), [sheets]);
  const partsById = useMemo(() => indexById(parts), [parts]);
  const [requestedIndex, setStackIndex] = useState(0);
  const [selectedPlacements, setSelectedPlacements] = useState<Placement[]>([]);
  const [isPartsListOpen, setIsPartsListOpen] = useState(false);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const openPartsList = useCallback(() => setIsPartsListOpen(true), []);
  const openFullScreen = useCallback(() => setIsFullScreen(true), []);

  const stackIndex = Math.min(requestedIndex, stacks.length - 1);
  const stack = stacks[stackIndex];
  const actions = useMemo(
    () => renderActions(stack.sheetIndex),
    [renderActions, stack],
  );

  const pager = sheets.length > 1 && (
    <SheetPager
      stacks={stacks}
      partsById={partsById}
      stackIndex={stackIndex}
      onSelect={setStackIndex}
      paddingHorizontal={horizontal}
    />
  );

  return (
    <View className="gap-2">
      <SelectedPlacementsContext value={selectedPlacements}>
        <SheetCards
          sheets={sheets}
          stacks={stacks}
          stackIndex={stackIndex}
          partsById={partsById}
          materials={catalog.materials}
          requirements={requirements}
          onStackIndexChange={setStackIndex}
          onSelect={setSelectedPlacements}
          onOpenParts={openPartsList}
          onOpenFullScreen={openFullScreen}
        />
      </SelectedPlacementsContext>
      {pager && <View style={{ marginHorizontal: -horizontal }}>{pager}</View>}
      {actions}
      {isFullScreen && (
        <FullScreenMap
          {...describeStack(stack, sheets.length, catalog.materials, unit)}
          renderMap={(viewport) => (
            <SelectedPlacementsContext value={selectedPlacements}>
              <StackMap
                isCurrent
                hasDoubleTap
                stack={stack}
                partsById={partsById}
                onSelect={setSelectedPlacements}
                {...viewport}
              />
            </SelectedPlacementsContext>
          )}
          pager={pager}
          onOpenParts={openPartsList}
          onClose={() => setIsFullScreen(false)}
        />
      )}
      {isPartsListOpen && (
        <SheetPartsSheet
          stack={stack}
          partsById={partsById}
          onSelect={setSelectedPlacements}
          onClose={() => setIsPartsListOpen(false)}
        />
      )}
      {selectedPlacements.length > 0 && (
        <PieceDetailsSheet
          placements={selectedPlacements}
          partsById={partsById}
          onClose={() => setSelectedPlacements([])}
        />
      )}
    </View>
  );
}
