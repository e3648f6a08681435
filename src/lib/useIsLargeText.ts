import { useWindowDimensions } from "react-native";

const MAX_REGULAR_FONT_SCALE = 1.25;

/** True when the phone's text size leaves no room for two columns of text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
