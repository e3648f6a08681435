import { z } from "zod";
import { idSchema } from "./fields";
import { stockKindSchema } from "./stock";

// Layout coordinates start at the untrimmed sheet's top left corner, and the x
// axis runs along the sheet's grain. Every length is a whole number of ticks.

const indexSchema = z.number().int().nonnegative();

const sizeSchema = z.object({
  widthMm: z.number().positive(),
  heightMm: z.number().positive(),
});
export type Size = z.infer<typeof sizeSchema>;

const rectSchema = sizeSchema.extend({ xMm: z.number(), yMm: z.number() });
export type Rect = z.infer<typeof rectSchema>;

/** A horizontal cut is parallel to the x axis. */
export type CutDirection = "horizontal" | "vertical";

/**
 * The children of a split span their parent along `direction`, in ascending
 * position and at least one kerf apart. A residual no wider than the kerf has
 * no node. A cluster is a region whose pieces no guillotine cut separates.
 */
export type CutNode = Rect &
  (
    | { kind: "split"; direction: CutDirection; children: CutNode[] }
    | { kind: "piece"; placementIndex: number }
    | { kind: "cluster"; placementIndexes: number[] }
    | { kind: "offcut" }
  );

const cutNodeSchema: z.ZodType<CutNode> = z.discriminatedUnion("kind", [
  rectSchema.extend({
    kind: z.literal("split"),
    direction: z.enum(["horizontal", "vertical"]),
    children: z.lazy(() => z.array(cutNodeSchema)),
  }),
  rectSchema.extend({ kind: z.literal("piece"), placementIndex: indexSchema }),
  rectSchema.extend({
    kind: z.literal("cluster"),
    placementIndexes: z.array(indexSchema),
  }),
  rectSchema.extend({ kind: z.literal("offcut") }),
]);

/** The rectangle is the piece's cut size as it lies on the sheet. */
const placementSchema = rectSchema.extend({
  partId: idSchema,
  /** 0-based index among the pieces of the part. */
  instance: indexSchema,
  /** False when the part's height runs along the grain, that is along x. */
  rotated: z.boolean(),
  scale: z.number().positive(),
});
export type Placement = z.infer<typeof placementSchema>;

const offcutSchema = rectSchema.extend({ reusable: z.boolean() });
export type Offcut = z.infer<typeof offcutSchema>;

/** A copy of the stock that a layout sheet is cut from; `widthMm` is along x. */
const sheetStockSchema = sizeSchema.extend({
  materialId: idSchema,
  kind: stockKindSchema,
  /** Null for a sheet to buy. The stock item may since have been deleted. */
  stockItemId: idSchema.nullable(),
  trimMm: z.number().nonnegative(),
});
export type SheetStock = z.infer<typeof sheetStockSchema>;

const layoutSheetSchema = sheetStockSchema.extend({
  /** The root covers the trimmed sheet. */
  cutTree: cutNodeSchema,
  placements: z.array(placementSchema),
  offcuts: z.array(offcutSchema),
});
export type LayoutSheet = z.infer<typeof layoutSheetSchema>;

const unplacedPartSchema = z.object({
  partId: idSchema,
  quantity: z.number().int().positive(),
  reason: z.enum([
    "larger-than-sheet",
    "too-large-after-trim",
    "too-large-when-locked",
    "no-sheet",
    "not-enough-sheets",
    "removed-in-editor",
  ]),
});
export type UnplacedPart = z.infer<typeof unplacedPartSchema>;

export const layoutSchema = z.object({
  kerfMm: z.number().nonnegative(),
  minRemnantMm: z.number().positive(),
  sheets: z.array(layoutSheetSchema),
  unplacedParts: z.array(unplacedPartSchema),
});
export type Layout = z.infer<typeof layoutSchema>;
