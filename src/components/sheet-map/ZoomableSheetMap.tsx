import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";
import type { Point } from "@/core/drawing/figures";
import { findPieceAt } from "@/core/drawing/hitTest";
import { computeZoomLimits, createMapView } from "@/core/drawing/projection";
import { drawPieces } from "@/core/drawing/sheetDrawing";
import type { Zoom } from "@/core/drawing/zoom";
import type { Placement } from "@/core/model/layout";
import { formatCount } from "@/core/units/formatNumber";
import { useTheme } from "@/lib/theme";
import { Highlight } from "./MapLayers";
import { SheetMap, type SheetMapProps } from "./SheetMap";
import { useMapZoom } from "./useMapZoom";
import { ResetZoomButton, ZoomLayers } from "./ZoomLayers";

interface ZoomableSheetMapProps extends SheetMapProps {
  /** Prefixes the test ids of the gestures. */
  testID: string;
  /** A double tap zooms, so a single tap waits until none can follow. */
  hasDoubleTap?: boolean;
  selectedPlacements: Placement[];
  onPiecePress(placement: Placement): void;
}

/** A map on a card that zooms and reports taps on pieces. */
export function ZoomableSheetMap({
  testID,
  hasDoubleTap = false,
  selectedPlacements,
  onPiecePress,
  ...mapProps
}: ZoomableSheetMapProps) {
  const { sheet, remnants, partsById, width, height } = mapProps;
  const { colors } = useTheme();
  const limits = useMemo(
    () => computeZoomLimits(sheet, { width, height }),
    [sheet, width, height],
  );

  function handleTap(point: Point, tapZoom: Zoom) {
    const view = createMapView(sheet, limits.viewport, tapZoom);
    const placement = findPieceAt(sheet.placements, point, view);
    if (placement) onPiecePress(placement);
  }

  const { zoom, isZoomed, liveZoom, pressedPoint, gesture, resetZoom } =
    useMapZoom(limits, testID, hasDoubleTap, handleTap);
  const settledView = createMapView(sheet, limits.viewport, zoom);
  const pressedPlacement =
    pressedPoint && findPieceAt(sheet.placements, pressedPoint, settledView);
  const selectedPieces = drawPieces(
    pressedPlacement ? [pressedPlacement] : selectedPlacements,
    partsById,
    settledView,
  );

  return (
    <View style={{ width, height }}>
      <GestureDetector
        gesture={gesture}
        touchAction={isZoomed ? "none" : "manipulation"}
      >
        <View
          accessible
          role="img"
          aria-label={`Cutting map with ${formatCount(sheet.placements.length, "part")} and ${formatCount(remnants.length, "remnant")}`}
          collapsable={false}
          className="flex-1 overflow-hidden"
        >
          <ZoomLayers
            liveZoom={liveZoom}
            settledZoom={zoom}
            fittedMap={<SheetMap {...mapProps} />}
          >
            {isZoomed && (
              <View className="bg-card">
                <SheetMap {...mapProps} zoom={zoom} />
              </View>
            )}
            {selectedPieces.length > 0 && (
              <Svg
                testID="piece-highlight"
                width={width}
                height={height}
                style={StyleSheet.absoluteFill}
              >
                <Highlight
                  outlines={selectedPieces.map((piece) => piece.outline)}
                  color={colors.selection}
                />
              </Svg>
            )}
          </ZoomLayers>
        </View>
      </GestureDetector>
      {isZoomed && <ResetZoomButton onPress={resetZoom} />}
    </View>
  );
}
