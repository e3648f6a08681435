import type { Material } from "@/core/model/catalog";
import type { Size } from "@/core/model/layout";
import { formatSize } from "@/core/units/formatLength";
import type { Unit } from "@/core/units/unit";

interface SizePreset {
  label: string;
  size: Size;
}

function createMetricPreset(widthMm: number, heightMm: number): SizePreset {
  const size = { widthMm, heightMm };
  return { label: formatSize(size, "mm"), size };
}

const FOUR_BY_EIGHT_FEET = {
  label: "4 × 8 ft",
  size: { widthMm: 2438.4, heightMm: 1219.2 },
};

/** The most common size comes first. The longer side is always the width. */
const COMMON_PRESETS: Record<Unit, SizePreset[]> = {
  mm: [
    createMetricPreset(2800, 2070),
    createMetricPreset(2440, 1220),
    createMetricPreset(2500, 1250),
    createMetricPreset(1525, 1525),
    FOUR_BY_EIGHT_FEET,
  ],
  in: [
    FOUR_BY_EIGHT_FEET,
    { label: "4 × 10 ft", size: { widthMm: 3048, heightMm: 1219.2 } },
    { label: "5 × 5 ft", size: { widthMm: 1524, heightMm: 1524 } },
  ],
};

export function isSameSize(first: Size, second: Size): boolean {
  return first.widthMm === second.widthMm && first.heightMm === second.heightMm;
}

export function getMostCommonSize(unit: Unit): Size {
  return COMMON_PRESETS[unit][0].size;
}

/** Lists the standard size of `material`, if given, and the other common sizes. */
export function listSizePresets(unit: Unit, material?: Material): SizePreset[] {
  if (!material) return COMMON_PRESETS[unit];
  const size = {
    widthMm: material.sheetWidthMm,
    heightMm: material.sheetHeightMm,
  };
  return [
    { label: `Standard ${formatSize(size, unit)}`, size },
    ...COMMON_PRESETS[unit].filter((preset) => !isSameSize(preset.size, size)),
  ];
}
