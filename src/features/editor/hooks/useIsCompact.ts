import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 740;

/** True on a short screen or with large text, where the canvas needs all the room it can get. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
