import { memo } from "react";
import { computeMapHeight } from "@/core/drawing/projection";
import type { SheetStack } from "@/core/drawing/sheetStacks";
import type { StockRequirement } from "@/core/inventory/stockRequirements";
import type { Material } from "@/core/model/catalog";
import type { LayoutSheet, Placement } from "@/core/model/layout";
import type { PartsById } from "@/core/model/resolvedPart";
import { useUnit } from "@/lib/settingsStore";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { describeStack } from "../describeStack";
import { MAP_CARD_INSET, SheetCard } from "./SheetCard";
import { SheetCarousel } from "./SheetCarousel";
import { StackMap } from "./StackMap";

interface SheetCardsProps {
  sheets: LayoutSheet[];
  stacks: SheetStack[];
  stackIndex: number;
  partsById: PartsById;
  materials: Material[];
  requirements: StockRequirement[];
  onStackIndexChange(stackIndex: number): void;
  onSelect(placements: Placement[]): void;
  onOpenParts(): void;
  onOpenFullScreen(): void;
}

/** Memoized, so that opening a view above the cards does not render them. */
export const SheetCards = memo(function SheetCards({
  sheets,
  stacks,
  stackIndex,
  partsById,
  materials,
  requirements,
  onStackIndexChange,
  onSelect,
  ...cardActions
}: SheetCardsProps) {
  const unit = useUnit();
  const mapWidth = useScreenInsets().contentWidth - MAP_CARD_INSET;
  const mapHeight = computeMapHeight(sheets, mapWidth);
  return (
    <SheetCarousel
      stacks={stacks}
      stackIndex={stackIndex}
      onStackIndexChange={onStackIndexChange}
      renderPage={(stack, isCurrent) => (
        <SheetCard
          stack={stack}
          isCurrent={isCurrent}
          requirement={requirements.find(
            ({ stockItemId }) => stockItemId === stack.sheet.stockItemId,
          )}
          {...describeStack(stack, sheets.length, materials, unit)}
          {...cardActions}
        >
          <StackMap
            isCurrent={isCurrent}
            stack={stack}
            partsById={partsById}
            width={mapWidth}
            height={mapHeight}
            onSelect={onSelect}
          />
        </SheetCard>
      )}
    />
  );
});
