import { and, eq, getTableColumns, gt, ne, sql } from "drizzle-orm";
import { indexById } from "@/core/collections";
import type { AvailableStockItem } from "@/core/model/stock";
import type { Database } from "@/db/database";
import { decodeRows } from "@/db/decodeRows";
import { locations, reservations, stockItems } from "@/db/schema";

/**
 * Lists the stock that `projectId` may use: what is on hand, less the
 * reservations of other projects and the remnants that it produced itself.
 */
export function listAvailableStock(
  { orm }: Database,
  projectId: string,
): AvailableStockItem[] {
  const reservedByOthers = orm
    .select({ quantity: sql`total(${reservations.quantity})` })
    .from(reservations)
    .where(
      and(
        eq(reservations.stockItemId, stockItems.id),
        eq(reservations.status, "reserved"),
        ne(reservations.projectId, projectId),
      ),
    );
  const availableCount = sql<number>`${stockItems.count} - ${reservedByOthers}`;
  const hasOtherSource = sql`${stockItems.sourceProjectId} is not ${projectId}`;
  const locationsById = indexById(orm.select().from(locations).all());

  const columns = getTableColumns(stockItems);
  const tuples = orm
    .select({ ...columns, availableCount })
    .from(stockItems)
    .where(and(gt(availableCount, 0), hasOtherSource))
    .orderBy(sql`${stockItems.widthMm} * ${stockItems.heightMm}`)
    .values();
  return decodeRows(columns, tuples).map((item, index) =>
    Object.assign(item, {
      availableCount: Number(tuples[index].at(-1)),
      location: locationsById.get(item.locationId ?? "") ?? null,
    }),
  );
}
