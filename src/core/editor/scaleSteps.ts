import type { Catalog } from "@/core/model/catalog";
import { createRangeSchema } from "@/core/model/fields";
import type { Size } from "@/core/model/layout";
import { createPartInputSchema } from "@/core/model/partValidation";
import {
  computeFinishedSize,
  type ResolvedPart,
} from "@/core/model/resolvedPart";
import { convertMmToTicks } from "@/core/units/ticks";
import { MM_PER_INCH, UNITS, type Unit } from "@/core/units/unit";

/** The finest setting of a saw's fence. */
const SAW_STEP_TICKS: Record<Unit, number> = {
  mm: convertMmToTicks(0.1),
  in: convertMmToTicks(MM_PER_INCH / 64),
};
const STEPPER_INCREMENT = 0.01;

function computeGcd(first: number, second: number): number {
  return second === 0 ? first : computeGcd(second, first % second);
}

/**
 * Both sides of `size` are whole saw steps exactly at the scales k ÷ result. A
 * size that is itself finer than a saw step keeps its own precision.
 */
function computeScaleDenominator(size: Size, unit: Unit): number {
  const commonTicks = computeGcd(
    convertMmToTicks(size.widthMm),
    convertMmToTicks(size.heightMm),
  );
  const sizeUnit =
    [unit, ...UNITS].find(
      (candidate) => commonTicks % SAW_STEP_TICKS[candidate] === 0,
    ) ?? unit;
  return commonTicks / computeGcd(commonTicks, SAW_STEP_TICKS[sizeUnit]);
}

/** Returns the positive scale nearest to `scale` at which `size` can be set on a saw. */
function roundScale(size: Size, scale: number, unit: Unit): number {
  const denominator = computeScaleDenominator(size, unit);
  return Math.max(1, Math.round(scale * denominator)) / denominator;
}

/** Returns the next such scale, about one percentage point or more from `scale`. */
export function stepScale(
  size: Size,
  scale: number,
  unit: Unit,
  direction: 1 | -1,
): number {
  const increment = Math.max(
    STEPPER_INCREMENT,
    1 / computeScaleDenominator(size, unit),
  );
  return roundScale(size, scale + direction * increment, unit);
}

/** Applies the part form's rules to the scaled part: size limits, bands and grooves. */
function findScaleError(
  part: ResolvedPart,
  scale: number,
  catalog: Catalog,
): string | undefined {
  const size = computeFinishedSize(part, scale);
  const diameterMm = part.shape === "circle" ? size.widthMm : null;
  const schema = createPartInputSchema(catalog, part.deductBandThickness);
  return schema.safeParse({ ...part, ...size, diameterMm }).error?.issues[0]
    .message;
}

/** Parses a percentage to the nearest scale that can be set on a saw. */
export function createScaleSchema(
  part: ResolvedPart,
  catalog: Catalog,
  unit: Unit,
) {
  return createRangeSchema("Scale", 1, 1000, "%")
    .transform((percent) => roundScale(part, percent / 100, unit))
    .superRefine((scale, context) => {
      const message = findScaleError(part, scale, catalog);
      if (message) context.addIssue({ code: "custom", message });
    });
}
