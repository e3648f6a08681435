import { useWindowDimensions } from "react-native";
import { computeMapHeight } from "@/core/drawing/projection";
import type { Size } from "@/core/model/layout";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { MAP_MARGIN } from "../stepDrawing";

const CARD_BORDERS = 2;
/** The header, progress strip, fence caption, step rows, footer and the gaps between them. */
const FIXED_HEIGHT = 378;
const REPEAT_BUTTON_HEIGHT = 52;
const MIN_MAP_HEIGHT = 120;
const MIN_FENCE_FONT_SIZE = 64;
/** Limits the font size to about 120 on a phone. */
const FENCE_WIDTH_RATIO = 1 / 3;
/** The fence setting's share of the height that it and the map divide. */
const FENCE_HEIGHT_RATIO = 0.32;

/** Sizes the map and the fence setting so that a step needs no scrolling. */
export function useGuideDimensions(sheet: Size, hasRepeatButton: boolean) {
  const { top, bottom, contentWidth } = useScreenInsets();
  const freeHeight =
    useWindowDimensions().height -
    top -
    bottom -
    FIXED_HEIGHT -
    (hasRepeatButton ? REPEAT_BUTTON_HEIGHT : 0);
  const fenceFontSize = Math.max(
    MIN_FENCE_FONT_SIZE,
    Math.round(
      Math.min(
        FENCE_WIDTH_RATIO * contentWidth,
        FENCE_HEIGHT_RATIO * freeHeight,
      ),
    ),
  );
  const width = contentWidth - CARD_BORDERS;
  const height = Math.min(
    computeMapHeight([sheet], width - 2 * MAP_MARGIN) + 2 * MAP_MARGIN,
    Math.max(MIN_MAP_HEIGHT, freeHeight - fenceFontSize),
  );
  return { mapViewport: { width, height }, fenceFontSize };
}
