import { MagnifyingGlassMinusIcon } from "phosphor-react-native/src/icons/MagnifyingGlassMinus";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import type { Zoom } from "@/core/drawing/zoom";
import { IconButton } from "../IconButton";

interface ZoomLayersProps {
  /** Follows the fingers, on the UI thread. */
  liveZoom: SharedValue<Zoom>;
  /** The zoom at the end of the last gesture, which `children` are drawn for. */
  settledZoom: Zoom;
  /** The whole sheet, drawn without zoom. */
  fittedMap: ReactNode;
  children: ReactNode;
}

/**
 * Zooms without an Svg that outgrows the viewport: gestures scale `fittedMap`,
 * and `children`, counter-transformed, cover it with sharp detail.
 */
export function ZoomLayers({
  liveZoom,
  settledZoom,
  fittedMap,
  children,
}: ZoomLayersProps) {
  const liveStyle = useAnimatedStyle(() => {
    const { x, y, factor } = liveZoom.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: factor }],
    };
  });
  const inverseTransform = [
    { scale: 1 / settledZoom.factor },
    { translateX: -settledZoom.x },
    { translateY: -settledZoom.y },
  ];

  return (
    <Animated.View style={[styles.layer, liveStyle]}>
      {fittedMap}
      <View style={[styles.layer, { transform: inverseTransform }]}>
        {children}
      </View>
    </Animated.View>
  );
}

/** Floats in the bottom right corner of a zoomed map. */
export function ResetZoomButton({ onPress }: { onPress(): void }) {
  return (
    <View className="absolute right-3 bottom-2">
      <IconButton
        icon={MagnifyingGlassMinusIcon}
        label="Show whole sheet"
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
