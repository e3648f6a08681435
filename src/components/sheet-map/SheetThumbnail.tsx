import { memo } from "react";
import Svg from "react-native-svg";
import type { Extent } from "@/core/drawing/figures";
import { createMapView } from "@/core/drawing/projection";
import {
  drawPieces,
  type PartAppearance,
  THUMBNAIL_STYLE,
} from "@/core/drawing/sheetDrawing";
import type { LayoutSheet } from "@/core/model/layout";
import { PieceLayer, StockLayer } from "./MapLayers";

interface SheetThumbnailProps extends Extent {
  sheet: LayoutSheet;
  partsById: ReadonlyMap<string, PartAppearance>;
}

/** A map without labels, bands or grooves, centred in `width` × `height`. */
export const SheetThumbnail = memo(function SheetThumbnail({
  sheet,
  partsById,
  width,
  height,
}: SheetThumbnailProps) {
  const view = createMapView(sheet, { width, height });
  const pieces = drawPieces(sheet.placements, partsById, view, THUMBNAIL_STYLE);
  return (
    <Svg aria-hidden width={width} height={height}>
      <StockLayer sheet={sheet} view={view} mapStyle={THUMBNAIL_STYLE} />
      <PieceLayer pieces={pieces} mapStyle={THUMBNAIL_STYLE} />
    </Svg>
  );
});
