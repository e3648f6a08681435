import { createContext, use } from "react";
import { ZoomableSheetMap } from "@/components/sheet-map/ZoomableSheetMap";
import type { Extent } from "@/core/drawing/figures";
import type { SheetStack } from "@/core/drawing/sheetStacks";
import type { Placement } from "@/core/model/layout";
import type { PartsById } from "@/core/model/resolvedPart";

/** Reaches the current map without rendering the cards around it. */
export const SelectedPlacementsContext = createContext<Placement[]>([]);

interface StackMapProps extends Extent {
  stack: SheetStack;
  partsById: PartsById;
  /** False for the mounted neighbours of the visible map. */
  isCurrent: boolean;
  hasDoubleTap?: boolean;
  onSelect(placements: Placement[]): void;
}

export function StackMap({
  stack,
  isCurrent,
  onSelect,
  ...mapProps
}: StackMapProps) {
  return (
    <ZoomableSheetMap
      // A zoom is valid for one sheet and one viewport only.
      key={`${stack.sheetIndex} ${mapProps.width} ${mapProps.height}`}
      testID={`sheet-map-${stack.sheetIndex}`}
      sheet={stack.sheet}
      remnants={stack.remnants}
      selectedPlacements={isCurrent ? use(SelectedPlacementsContext) : []}
      onPiecePress={(placement) => onSelect([placement])}
      {...mapProps}
    />
  );
}
