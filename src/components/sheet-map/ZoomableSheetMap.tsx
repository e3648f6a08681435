import { MagnifyingGlassMinusIcon } from "phosphor-react-native/src/icons/MagnifyingGlassMinus";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import Svg from "react-native-svg";
import type { Point } from "@/core/drawing/figures";
import { findPieceAt } from "@/core/drawing/hitTest";
import { computeZoomLimits, createMapView } from "@/core/drawing/projection";
import { drawPieces } from "@/core/drawing/sheetDrawing";
import type { Zoom } from "@/core/drawing/zoom";
import type { Placement } from "@/core/model/layout";
import { formatCount } from "@/core/units/formatNumber";
import { useTheme } from "@/lib/theme";
import { IconButton } from "../IconButton";
import { Highlight } from "./MapLayers";
import { SheetMap, type SheetMapProps } from "./SheetMap";
import { useMapZoom } from "./useMapZoom";

interface ZoomableSheetMapProps extends SheetMapProps {
  /** Prefixes the test ids of the gestures. */
  testID: string;
  selectedPlacements: Placement[];
  onPiecePress(placement: Placement): void;
}

function invertZoom({ factor, x, y }: Zoom) {
  return [{ scale: 1 / factor }, { translateX: -x }, { translateY: -y }];
}

/**
 * A map on a card that zooms and reports taps on pieces. No Svg outgrows the
 * viewport: gestures scale the fitted map, and a second map, drawn for the
 * settled zoom and counter-transformed, covers it with sharp, refitted detail.
 */
export function ZoomableSheetMap({
  testID,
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

  const { zoom, isZoomed, liveStyle, gesture, resetZoom } = useMapZoom(
    limits,
    testID,
    handleTap,
  );
  const selectedPieces = drawPieces(
    selectedPlacements,
    partsById,
    createMapView(sheet, limits.viewport, zoom),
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
          <Animated.View
            style={[{ width, height, pointerEvents: "none" }, liveStyle]}
          >
            <SheetMap {...mapProps} />
            <View
              style={[StyleSheet.absoluteFill, { transform: invertZoom(zoom) }]}
            >
              {isZoomed && (
                <View className="bg-card">
                  <SheetMap {...mapProps} zoom={zoom} />
                </View>
              )}
              {selectedPieces.length > 0 && (
                <Svg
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
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      {isZoomed && (
        <View className="absolute right-2 bottom-2">
          <IconButton
            icon={MagnifyingGlassMinusIcon}
            label="Show whole sheet"
            onPress={resetZoom}
          />
        </View>
      )}
    </View>
  );
}
