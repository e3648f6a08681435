import { BAND_FIELD_BY_EDGE, type PartInput, SIDES } from "./part";

const SIDE_BAND_FIELDS = SIDES.map((side) => BAND_FIELD_BY_EDGE[side]);
const SHARED_FIELDS = [
  "materialId",
  "grainLocked",
  ...SIDE_BAND_FIELDS,
] as const;

/** The values that can be set for several parts at once. */
export type PartChanges = Partial<
  Pick<PartInput, (typeof SHARED_FIELDS)[number]>
>;

/** Returns the values on which all of `parts` agree. */
export function findSharedValues(parts: PartInput[]): PartChanges {
  return Object.fromEntries(
    SHARED_FIELDS.flatMap((field) => {
      const values = new Set(parts.map((part) => part[field]));
      return values.size === 1 ? [[field, ...values]] : [];
    }),
  );
}

/** A triangle takes no band, and a circle takes one that is set on all four sides. */
export function applyPartChanges<Part extends PartInput>(
  part: Part,
  changes: PartChanges,
): Part {
  if (part.shape === "rect" || part.shape === "square")
    return { ...part, ...changes };

  const { edgeTop, edgeRight, edgeBottom, edgeLeft, ...otherChanges } = changes;
  const hasPerimeterChange =
    part.shape === "circle" &&
    edgeTop !== undefined &&
    [edgeRight, edgeBottom, edgeLeft].every((bandId) => bandId === edgeTop);
  return {
    ...part,
    ...otherChanges,
    edgePerimeter: hasPerimeterChange ? edgeTop : part.edgePerimeter,
  };
}
