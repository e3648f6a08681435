import { memo } from "react";
import Svg from "react-native-svg";
import type { Extent } from "@/core/drawing/figures";
import { SCREEN_LABEL_METRICS } from "@/core/drawing/labelFit";
import { createMapView } from "@/core/drawing/projection";
import { drawPieces } from "@/core/drawing/sheetDrawing";
import { listPieceLabels, listRemnantLabels } from "@/core/drawing/sheetLabels";
import type { StackRemnant } from "@/core/drawing/sheetStacks";
import type { Zoom } from "@/core/drawing/zoom";
import type { LayoutSheet } from "@/core/model/layout";
import type { PartsById } from "@/core/model/resolvedPart";
import { useUnit } from "@/lib/settingsStore";
import { useTheme } from "@/lib/theme";
import { LabelLayer } from "./LabelLayer";
import { MarkLayer, PieceLayer, StockLayer } from "./MapLayers";

export interface SheetMapProps extends Extent {
  sheet: LayoutSheet;
  remnants: StackRemnant[];
  partsById: PartsById;
}

/** The labelled map of `sheet`, centred in `width` × `height`. */
export const SheetMap = memo(function SheetMap({
  sheet,
  remnants,
  partsById,
  width,
  height,
  zoom,
}: SheetMapProps & { zoom?: Zoom }) {
  const { colors } = useTheme();
  const unit = useUnit();
  const view = createMapView(sheet, { width, height }, zoom);
  const pieces = drawPieces(sheet.placements, partsById, view);
  return (
    <Svg aria-hidden width={width} height={height}>
      <StockLayer sheet={sheet} view={view} />
      <PieceLayer pieces={pieces} />
      <MarkLayer pieces={pieces} view={view} />
      <LabelLayer
        labels={listPieceLabels(pieces, view, unit, SCREEN_LABEL_METRICS)}
        color={colors.partText}
      />
      <LabelLayer
        labels={listRemnantLabels(remnants, view, unit, SCREEN_LABEL_METRICS)}
        color={colors.success}
      />
    </Svg>
  );
});
