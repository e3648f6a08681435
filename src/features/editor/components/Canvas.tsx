import { memo, useEffect, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { DotGrid } from "@/components/DotGrid";
import { ResetZoomButton, ZoomLayers } from "@/components/sheet-map/ZoomLayers";
import type { MapView } from "@/core/drawing/projection";
import { NO_ZOOM } from "@/core/drawing/zoom";
import {
  computeCanvasZoomLimits,
  createCanvasView,
} from "@/core/editor/canvasView";
import { formatCount } from "@/core/units/formatNumber";
import { useCanvasGesture } from "../hooks/useCanvasGesture";
import {
  useEditorSession,
  useEditorState,
  useVisibleSheet,
} from "../hooks/useEditor";
import type { PieceDrag } from "../hooks/usePieceDrag";
import { DraftMap } from "./DraftMap";
import { FeedbackLayer } from "./FeedbackLayer";
import { Ruler } from "./Ruler";

const FIT_TIMING = { duration: 220 };

/** `view` is the projection at the settled zoom. */
export const Canvas = memo(function Canvas({
  view,
  drag,
}: {
  view: MapView;
  drag: PieceDrag;
}) {
  const { width, height } = view;
  const { store } = useEditorSession();
  const sheet = useVisibleSheet();
  const zoom = useEditorState((state) => state.zoom);
  const isZoomed = zoom.factor > 1;
  const fittedView = useMemo(
    () => createCanvasView(sheet, { width, height }),
    [sheet, width, height],
  );
  const limits = useMemo(
    () => computeCanvasZoomLimits(sheet, fittedView),
    [sheet, fittedView],
  );
  const liveZoom = useSharedValue(zoom);
  const gesture = useCanvasGesture(drag, liveZoom, limits);

  useEffect(() => {
    if (zoom === NO_ZOOM) liveZoom.set(withTiming(NO_ZOOM, FIT_TIMING));
  }, [zoom, liveZoom]);

  const rulerStyle = useAnimatedStyle(() => {
    const live = liveZoom.get();
    const isSettled =
      live.factor === zoom.factor && live.x === zoom.x && live.y === zoom.y;
    return { opacity: isSettled ? 1 : 0 };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`Cutting map with ${formatCount(sheet.placements.length, "part")}`}
          collapsable={false}
          className="absolute inset-0 overflow-hidden"
        >
          <ZoomLayers
            liveZoom={liveZoom}
            settledZoom={zoom}
            fittedMap={<DraftMap sheet={sheet} view={fittedView} />}
          >
            {isZoomed && (
              <View className="absolute inset-0 bg-gray-1">
                <DotGrid />
                <DraftMap sheet={sheet} view={view} />
              </View>
            )}
            <FeedbackLayer sheet={sheet} view={view} />
          </ZoomLayers>
          <Animated.View style={[styles.layer, rulerStyle]}>
            <Ruler
              widthMm={sheet.widthMm}
              heightMm={sheet.heightMm}
              view={view}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      {isZoomed && (
        <ResetZoomButton onPress={() => store.setState({ zoom: NO_ZOOM })} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
