import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const SCREEN_MARGIN = 16;
const MAX_CONTENT_WIDTH = 680;
const FLOATING_BUTTON_CLEARANCE = 72;

/** The padding that keeps content inside the safe area and centres it on a tablet. */
export function useScreenInsets() {
  const safeArea = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const horizontal = Math.max(
    Math.max(safeArea.left, safeArea.right) + SCREEN_MARGIN,
    (width - MAX_CONTENT_WIDTH) / 2,
  );
  const bottom = Math.max(safeArea.bottom + 4, SCREEN_MARGIN);
  return {
    top: safeArea.top + 8,
    bottom,
    bottomWithFloatingButton: bottom + FLOATING_BUTTON_CLEARANCE,
    horizontal,
    contentWidth: width - 2 * horizontal,
    /** For the `contentContainerStyle` of a screen's list or scroll view. */
    contentPadding: {
      paddingTop: 12,
      paddingHorizontal: horizontal,
      paddingBottom: bottom,
    },
  };
}
