import { LinearGradient } from "expo-linear-gradient";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { memo, type ReactNode, useState } from "react";
import { View } from "react-native";
import { goBack } from "@/lib/navigation";
import { useTheme } from "@/lib/theme";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { FirstFrameProvider } from "./FirstFrame";
import { IconButton } from "./IconButton";
import { OverlayHost } from "./Overlay";
import { MAX_CONTROL_FONT_SCALE, Text } from "./Text";

const ICON_BUTTON_WIDTH = 44;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Defaults to a back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function CloseButton({ onPress = goBack }: { onPress?(): void }) {
  return <IconButton icon={XIcon} label="Close" onPress={onPress} />;
}

const HeaderFade = memo(function HeaderFade() {
  const backgroundColor = useTheme().colors.gray[1];
  return (
    <LinearGradient
      colors={[backgroundColor, `${backgroundColor}00`]}
      style={{
        position: "absolute",
        left: 0,
        right: 0,
        bottom: -12,
        height: 12,
        pointerEvents: "none",
      }}
    />
  );
});

function ScreenHeader({
  title,
  subtitle,
  leading = <IconButton icon={CaretLeftIcon} label="Back" onPress={goBack} />,
  trailing,
}: ScreenHeaderProps) {
  const { top, horizontal } = useScreenInsets();
  // Both sides are equally wide, which centres the title, until `trailing` needs more.
  const [trailingWidth, setTrailingWidth] = useState(ICON_BUTTON_WIDTH);
  return (
    <View className="z-10" style={{ paddingTop: top }}>
      <View
        className="min-h-11 flex-row items-center gap-2 pb-0.5"
        style={{ paddingHorizontal: horizontal }}
      >
        <View className="min-w-11 flex-1 flex-row gap-2">{leading}</View>
        <View className="max-w-[66%] shrink items-center">
          <Text
            role="heading"
            variant="header"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant="caption"
              tone="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </View>
        <View
          className="min-h-11 flex-1 flex-row items-center"
          style={{ minWidth: trailingWidth }}
        >
          {/* Absolute, because Yoga limits a child in the flow to its parent's width. */}
          <View
            className="absolute right-0 min-w-11 flex-row gap-2"
            onLayout={(event) =>
              setTrailingWidth(event.nativeEvent.layout.width)
            }
          >
            {trailing}
          </View>
        </View>
      </View>
      <HeaderFade />
    </View>
  );
}

/** The shell of every screen: background, floating header and overlay host. */
export function Screen({
  children,
  ...headerProps
}: ScreenHeaderProps & { children: ReactNode }) {
  return (
    <View className="flex-1 bg-gray-1">
      <OverlayHost>
        <ScreenHeader {...headerProps} />
        <FirstFrameProvider>{children}</FirstFrameProvider>
      </OverlayHost>
    </View>
  );
}
