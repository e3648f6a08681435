import { useWindowDimensions } from "react-native";
import { computeMapHeight } from "@/core/drawing/projection";
import type { Size } from "@/core/model/layout";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { MAP_MARGIN } from "../stepDrawing";

const CARD_BORDERS = 2;
/** The header, progress strip, fence caption, step rows, footer and the gaps between them. */
const FIXED_HEIGHT = 366;
const MIN_MAP_HEIGHT = 150;
const FENCE_FONT_SIZE = { min: 64, max: 120 };
/** The fence setting's share of the height that it and the map divide. */
const FENCE_HEIGHT_RATIO = 0.32;

/** Sizes the map and the fence setting so that a step needs no scrolling. */
export function useGuideDimensions(sheet: Size) {
  const { top, bottom, contentWidth } = useScreenInsets();
  const freeHeight = useWindowDimensions().height - top - bottom - FIXED_HEIGHT;
  const fenceFontSize = Math.max(
    FENCE_FONT_SIZE.min,
    Math.min(FENCE_FONT_SIZE.max, Math.round(FENCE_HEIGHT_RATIO * freeHeight)),
  );
  const width = contentWidth - CARD_BORDERS;
  const height = Math.min(
    computeMapHeight([sheet], width - 2 * MAP_MARGIN) + 2 * MAP_MARGIN,
    Math.max(MIN_MAP_HEIGHT, freeHeight - fenceFontSize),
  );
  return { mapViewport: { width, height }, fenceFontSize };
}
