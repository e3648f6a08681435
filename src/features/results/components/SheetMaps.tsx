import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { SheetPager } from "@/components/sheet-map/SheetPager";
import { ZoomableSheetMap } from "@/components/sheet-map/ZoomableSheetMap";
import { getRequired, indexById } from "@/core/collections";
import type { Extent } from "@/core/drawing/figures";
import { computeMapHeight } from "@/core/drawing/projection";
import {
  formatStackName,
  listSheetStacks,
  type SheetStack,
} from "@/core/drawing/sheetStacks";
import type { StockRequirement } from "@/core/inventory/stockRequirements";
import { formatCatalogName } from "@/core/model/displayNames";
import type { LayoutSheet, Placement } from "@/core/model/layout";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { formatSize } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { FullScreenMap } from "./FullScreenMap";
import { PieceDetailsSheet } from "./PieceDetailsSheet";
import { MAP_CARD_INSET, SheetCard } from "./SheetCard";
import { SheetCarousel } from "./SheetCarousel";
import { SheetPartsSheet } from "./SheetPartsSheet";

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
  const { contentWidth, horizontal } = useScreenInsets();
  const stacks = useMemo(() => listSheetStacks(sheets), [sheets]);
  const partsById = useMemo(() => indexById(parts), [parts]);
  const [requestedIndex, setStackIndex] = useState(0);
  const [selectedPlacements, setSelectedPlacements] = useState<Placement[]>([]);
  const [isPartsListOpen, setIsPartsListOpen] = useState(false);
  const [isFullScreen, setIsFullScreen] = useState(false);

  const stackIndex = Math.min(requestedIndex, stacks.length - 1);
  const currentStack = stacks[stackIndex];
  const mapWidth = contentWidth - MAP_CARD_INSET;
  const cardViewport = {
    width: mapWidth,
    height: computeMapHeight(sheets, mapWidth),
  };

  function describeStack(stack: SheetStack) {
    const material = getRequired(
      indexById(catalog.materials),
      stack.sheet.materialId,
    );
    return {
      title: `${formatStackName(stack)} of ${sheets.length}`,
      subtitle: `${formatSize(stack.sheet, unit)} · ${formatCatalogName(material, unit)}`,
      hasGrain: material.hasGrain,
    };
  }

  const renderMap = (stack: SheetStack, viewport: Extent) => (
    <ZoomableSheetMap
      // A zoom is valid for one sheet and one viewport only.
      key={`${stack.sheetIndex} ${viewport.width} ${viewport.height}`}
      testID={`sheet-map-${stack.sheetIndex}`}
      sheet={stack.sheet}
      remnants={stack.remnants}
      partsById={partsById}
      selectedPlacements={stack === currentStack ? selectedPlacements : []}
      onPiecePress={(placement) => setSelectedPlacements([placement])}
      {...viewport}
    />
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
      <SheetCarousel
        stacks={stacks}
        stackIndex={stackIndex}
        onStackIndexChange={setStackIndex}
        renderPage={(stack) => (
          <SheetCard
            stack={stack}
            isCurrent={stack === currentStack}
            {...describeStack(stack)}
            requirement={requirements.find(
              ({ stockItemId }) => stockItemId === stack.sheet.stockItemId,
            )}
            onOpenParts={() => setIsPartsListOpen(true)}
            onOpenFullScreen={() => setIsFullScreen(true)}
          >
            {renderMap(stack, cardViewport)}
          </SheetCard>
        )}
      />
      {pager && <View style={{ marginHorizontal: -horizontal }}>{pager}</View>}
      {renderActions(currentStack.sheetIndex)}
      {isFullScreen && (
        <FullScreenMap
          {...describeStack(currentStack)}
          renderMap={(viewport) => renderMap(currentStack, viewport)}
          pager={pager}
          onOpenParts={() => setIsPartsListOpen(true)}
          onClose={() => setIsFullScreen(false)}
        />
      )}
      {isPartsListOpen && (
        <SheetPartsSheet
          stack={currentStack}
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
