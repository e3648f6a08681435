import { ListNumbersIcon } from "phosphor-react-native/src/icons/ListNumbers";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FirstFrameProvider } from "@/components/FirstFrame";
import { IconButton } from "@/components/IconButton";
import { Overlay } from "@/components/Overlay";
import { CloseButton, Screen } from "@/components/Screen";
import { MAX_CONTROL_FONT_SCALE, Text } from "@/components/Text";
import type { Extent } from "@/core/drawing/figures";
import { useBackButton } from "@/lib/useBackButton";
import { useScreenInsets } from "@/lib/useScreenInsets";

const MAP_MARGIN = 4;

interface FullScreenMapProps {
  title: string;
  subtitle: string;
  renderMap(viewport: Extent): ReactNode;
  pager: ReactNode;
  onOpenParts(): void;
  onClose(): void;
}

/** Covers the screen with a map; open while mounted. */
export function FullScreenMap({
  title,
  subtitle,
  renderMap,
  pager,
  onOpenParts,
  onClose,
}: FullScreenMapProps) {
  const { bottom } = useScreenInsets();
  const { left, right } = useSafeAreaInsets();
  const [viewport, setViewport] = useState<Extent | null>(null);
  useBackButton(onClose);

  return (
    <Overlay>
      <Screen
        title={title}
        subtitle={subtitle}
        leading={<CloseButton onPress={onClose} />}
        trailing={
          <IconButton
            icon={ListNumbersIcon}
            label="Parts on this sheet"
            onPress={onOpenParts}
          />
        }
      >
        <FirstFrameProvider isMeasured={viewport !== null}>
          <View
            className="mt-3 flex-1 border-gray-4 border-y bg-card"
            style={{
              paddingVertical: MAP_MARGIN,
              paddingHorizontal: Math.max(left, right, MAP_MARGIN),
            }}
          >
            <View
              testID="full-screen-map"
              className="flex-1 overflow-hidden"
              onLayout={({ nativeEvent: { layout } }) =>
                setViewport({ width: layout.width, height: layout.height })
              }
            >
              {viewport && renderMap(viewport)}
            </View>
          </View>
          <View className="gap-2.5 pt-2.5" style={{ paddingBottom: bottom }}>
            <Text
              variant="caption"
              tone="secondary"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              className="px-4 text-center"
            >
              Pinch or double-tap to zoom. Tap a part for details.
            </Text>
            {pager}
          </View>
        </FirstFrameProvider>
      </Screen>
    </Overlay>
  );
}
