import { z } from "zod";
import { sumBy } from "@/core/collections";
import type { Material } from "./catalog";
import {
  createLengthSchema,
  createQuantitySchema,
  idSchema,
  nameSchema,
  optionalNameSchema,
  timestampSchema,
} from "./fields";

/** An empty `rack` or `shelf` means the zone or rack itself. */
const locationNamesSchema = z.object({
  zone: nameSchema,
  rack: optionalNameSchema,
  shelf: optionalNameSchema,
});

export const locationInputSchema = locationNamesSchema.refine(
  ({ rack, shelf }) => rack !== "" || shelf === "",
  { path: ["rack"], message: "Enter the rack that this shelf is in" },
);
export type LocationInput = z.infer<typeof locationInputSchema>;

export const locationSchema = locationNamesSchema.extend({ id: idSchema });
export type Location = z.infer<typeof locationSchema>;

export const stockKindSchema = z.enum(["sheet", "remnant"]);
export type StockKind = z.infer<typeof stockKindSchema>;

export const stockItemInputSchema = z.object({
  materialId: z.string().min(1, "Choose a material"),
  kind: stockKindSchema,
  widthMm: createLengthSchema("Width"),
  heightMm: createLengthSchema("Height"),
  count: createQuantitySchema("Count"),
  grainAlongWidth: z.boolean("Choose the grain direction"),
  locationId: idSchema.nullable(),
});
export type StockItemInput = z.infer<typeof stockItemInputSchema>;

export const stockItemSchema = stockItemInputSchema.extend({
  id: idSchema,
  /** Quantity on hand: reserved stock is included, used stock is not. */
  count: createQuantitySchema("Count", 0),
  createdAt: timestampSchema,
  /** Short code to write on a remnant. */
  code: z.string().nullable(),
  sourceProjectId: idSchema.nullable(),
  /** The remnant's number (R1, R2) in the source project's selected option. */
  sourceRemnantNumber: z.number().int().positive().nullable(),
  /** "Not cut yet": the source project has not been marked as cut. */
  isPendingCut: z.boolean(),
});
export type StockItem = z.infer<typeof stockItemSchema>;

/** A quantity of one stock item that a project has reserved or used. */
export const reservationSchema = z.object({
  id: idSchema,
  stockItemId: idSchema,
  /** Null once the project that used the stock is deleted. */
  projectId: idSchema.nullable(),
  quantity: createQuantitySchema("Quantity"),
  status: z.enum(["reserved", "used"]),
});
export type Reservation = z.infer<typeof reservationSchema>;

export function sumQuantities(
  reservations: Pick<Reservation, "quantity">[],
): number {
  return sumBy(reservations, ({ quantity }) => quantity);
}

/** A stock item as one project sees it. */
export interface AvailableStockItem extends StockItem {
  /** `count` minus the reservations of other projects. */
  availableCount: number;
  location: Location | null;
}

export interface ProjectReference {
  id: string;
  name: string;
}

/** A reservation joined with its project, which is null once deleted. */
export interface StockAllocation {
  id: string;
  project: ProjectReference | null;
  quantity: number;
}

/** A stock item joined with the records that describe it. */
export interface InventoryItem extends StockItem {
  material: Material;
  location: Location | null;
  sourceProject: ProjectReference | null;
  reservations: StockAllocation[];
  usages: StockAllocation[];
}
