import type { Catalog } from "@/core/model/catalog";
import { createRangeSchema } from "@/core/model/fields";
import { createPartInputSchema } from "@/core/model/partValidation";
import {
  computeFinishedSize,
  type ResolvedPart,
} from "@/core/model/resolvedPart";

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

/** Parses a percentage to a scale at which `part` is still valid. */
export function createScaleSchema(part: ResolvedPart, catalog: Catalog) {
  return createRangeSchema("Scale", 1, 1000, "%")
    .transform((percent) => percent / 100)
    .superRefine((scale, context) => {
      const message = findScaleError(part, scale, catalog);
      if (message) context.addIssue({ code: "custom", message });
    });
}
