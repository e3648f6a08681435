import { z } from "zod";
import {
  createLengthSchema,
  createQuantitySchema,
  idSchema,
  optionalNameSchema,
} from "./fields";
import { MAX_THICKNESS_MM } from "./limits";

export const SHAPES = ["rect", "square", "triangle", "circle"] as const;
export type Shape = (typeof SHAPES)[number];

export const SIDES = ["top", "right", "bottom", "left"] as const;
export type Side = (typeof SIDES)[number];

/** A bandable edge: a side of a rectangle or square, or a circle's perimeter. */
export const EDGES = [...SIDES, "perimeter"] as const;
export type Edge = (typeof EDGES)[number];

export const BAND_FIELD_BY_EDGE = {
  top: "edgeTop",
  right: "edgeRight",
  bottom: "edgeBottom",
  left: "edgeLeft",
  perimeter: "edgePerimeter",
} as const;

/** A groove runs parallel to `side`, over the part's whole length. */
export const grooveSchema = z.object({
  side: z.enum(SIDES),
  /** From the finished edge to the groove's near side. */
  offsetMm: createLengthSchema("Offset", 0),
  widthMm: createLengthSchema("Width", 0.1),
  depthMm: createLengthSchema("Depth", 0.1, MAX_THICKNESS_MM),
});
export type Groove = z.infer<typeof grooveSchema>;

/** Field rules only; `createPartInputSchema` adds the cross-field rules. */
export const partFieldsSchema = z.object({
  name: optionalNameSchema,
  shape: z.enum(SHAPES),
  /** Finished size of the bounding rectangle, for every shape. */
  widthMm: createLengthSchema("Width"),
  heightMm: createLengthSchema("Height"),
  diameterMm: createLengthSchema("Diameter").nullable(),
  quantity: createQuantitySchema("Quantity"),
  materialId: z.string().min(1, "Choose a material"),
  grainLocked: z.boolean(),
  edgeTop: idSchema.nullable(),
  edgeRight: idSchema.nullable(),
  edgeBottom: idSchema.nullable(),
  edgeLeft: idSchema.nullable(),
  edgePerimeter: idSchema.nullable(),
  grooves: z.array(grooveSchema),
});
export type PartInput = z.infer<typeof partFieldsSchema>;

export const partSchema = partFieldsSchema.extend({
  id: idSchema,
  projectId: idSchema,
  sortOrder: z.number().int(),
});
export type Part = z.infer<typeof partSchema>;

/** One unnamed rectangle without lock, bands or grooves. */
export const PART_DEFAULTS: Omit<
  PartInput,
  "widthMm" | "heightMm" | "materialId"
> = {
  name: "",
  shape: "rect",
  diameterMm: null,
  quantity: 1,
  grainLocked: false,
  edgeTop: null,
  edgeRight: null,
  edgeBottom: null,
  edgeLeft: null,
  edgePerimeter: null,
  grooves: [],
};

export function listBandableEdges(shape: Shape): readonly Edge[] {
  if (shape === "triangle") return [];
  return shape === "circle" ? ["perimeter"] : SIDES;
}

export type BandIds = Pick<PartInput, (typeof BAND_FIELD_BY_EDGE)[Edge]>;

export function listBandedEdges(part: BandIds): Edge[] {
  return EDGES.filter((edge) => part[BAND_FIELD_BY_EDGE[edge]] !== null);
}

/** True for the shapes that one length defines. */
export function hasSingleDimension(shape: Shape): boolean {
  return shape === "square" || shape === "circle";
}

export function canHaveGrooves(shape: Shape): boolean {
  return shape === "rect" || shape === "square";
}

const partGeometrySchema = partFieldsSchema.omit({ name: true });

/** True if two valid parts differ in nothing but `name`. */
export function hasSameGeometry(first: PartInput, second: PartInput): boolean {
  // Parsing drops unknown keys and gives the others the schema's order.
  return (
    JSON.stringify(partGeometrySchema.parse(first)) ===
    JSON.stringify(partGeometrySchema.parse(second))
  );
}
