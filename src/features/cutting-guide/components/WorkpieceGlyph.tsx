import clsx from "clsx";
import { View } from "react-native";
import type { Size } from "@/core/model/layout";

export const GLYPH_SIZE = 40;
const SIDE_LENGTH = { min: 5, max: GLYPH_SIZE - 4 };

/** Each variant sets a border style, or Android keeps the dashes of the previous one. */
const VARIANT_CLASS_NAMES = {
  current: "border-2 border-selection border-solid bg-selection-tint",
  unfinished: "border border-gray-8 border-solid bg-gray-4",
  remnant: "border border-success border-dashed bg-success-tint",
  waste: "border border-gray-7 border-dashed",
};

/** A rectangle in the proportions and orientation that `size` has on the map. */
export function WorkpieceGlyph({
  size: { widthMm, heightMm },
  variant,
}: {
  size: Size;
  variant: keyof typeof VARIANT_CLASS_NAMES;
}) {
  const scale = SIDE_LENGTH.max / Math.max(widthMm, heightMm);
  return (
    <View
      className={clsx("rounded-[2px]", VARIANT_CLASS_NAMES[variant])}
      style={{
        width: Math.max(SIDE_LENGTH.min, widthMm * scale),
        height: Math.max(SIDE_LENGTH.min, heightMm * scale),
      }}
    />
  );
}
