import { Circle, G, Path } from "react-native-svg";
import type { Box, Extent } from "@/core/drawing/figures";
import { useTheme } from "@/lib/theme";

const HANDLE_RADIUS_RANGE = { min: 2.5, max: 4.5 };
const BADGE_RADIUS = 10;
/** Keeps the badge off a corner handle. */
const BADGE_INSET = 16;

export function CornerHandles({ box: { x, y, width, height } }: { box: Box }) {
  const { card, selection } = useTheme().colors;
  const radius = Math.max(
    HANDLE_RADIUS_RANGE.min,
    Math.min(HANDLE_RADIUS_RANGE.max, width / 5, height / 5),
  );
  return (
    <G fill={card} stroke={selection} strokeWidth={0.45 * radius}>
      <Circle cx={x} cy={y} r={radius} />
      <Circle cx={x + width} cy={y} r={radius} />
      <Circle cx={x} cy={y + height} r={radius} />
      <Circle cx={x + width} cy={y + height} r={radius} />
    </G>
  );
}

/** An exclamation mark on the top edge of `box`, so that no error depends on colour. */
export function ErrorBadge({ box, viewport }: { box: Box; viewport: Extent }) {
  const { card, error } = useTheme().colors;
  const x =
    Math.min(box.x + box.width, viewport.width) -
    Math.min(BADGE_INSET, box.width / 2);
  const y = Math.max(box.y, 3 * BADGE_RADIUS);
  return (
    <G stroke={card} strokeLinecap="round">
      <Circle cx={x} cy={y} r={BADGE_RADIUS} fill={error} strokeWidth={1.5} />
      <Path d={`M${x} ${y - 4.5}v5m0 4v0.1`} strokeWidth={2.4} />
    </G>
  );
}
