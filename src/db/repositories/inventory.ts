import { desc, eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import { getRequired, groupBy, indexById } from "@/core/collections";
import type { InventoryItem, Location } from "@/core/model/stock";
import type { Database } from "@/db/database";
import { decodeRows } from "@/db/decodeRows";
import { locations, projects, reservations, stockItems } from "@/db/schema";
import { getCatalog } from "./catalog";
import { listLocations } from "./locations";

const PROJECT_REFERENCE = { id: projects.id, name: projects.name };

function listAllocations({ orm }: Database, itemCondition: SQL | undefined) {
  return orm
    .select({
      id: reservations.id,
      stockItemId: reservations.stockItemId,
      status: reservations.status,
      quantity: reservations.quantity,
      project: PROJECT_REFERENCE,
    })
    .from(reservations)
    .innerJoin(stockItems, eq(stockItems.id, reservations.stockItemId))
    .leftJoin(projects, eq(projects.id, reservations.projectId))
    .where(itemCondition)
    .orderBy(sql`${reservations}.rowid`)
    .all();
}

/**
 * Lists the items that match `condition`, used ones included: sheets before
 * remnants, by material, largest first. Items share their joined objects.
 */
export function listInventoryItems(
  database: Database,
  condition?: SQL,
): InventoryItem[] {
  const { orm } = database;
  const columns = getTableColumns(stockItems);
  const tuples = orm
    .select(columns)
    .from(stockItems)
    .where(condition)
    .orderBy(
      desc(stockItems.kind),
      stockItems.materialId,
      desc(sql`${stockItems.widthMm} * ${stockItems.heightMm}`),
    )
    .values();
  if (tuples.length === 0) return [];

  const materialsById = indexById(getCatalog(database).materials);
  const locationsById = indexById(orm.select().from(locations).all());
  const projectsById = indexById(
    orm.select(PROJECT_REFERENCE).from(projects).all(),
  );
  const allocations = listAllocations(database, condition);
  const [reservationsByItem, usagesByItem] = ["reserved", "used"].map(
    (status) =>
      groupBy(
        allocations.filter((allocation) => allocation.status === status),
        (allocation) => allocation.stockItemId,
      ),
  );

  return decodeRows(columns, tuples).map((item) =>
    Object.assign(item, {
      material: getRequired(materialsById, item.materialId),
      location: locationsById.get(item.locationId ?? "") ?? null,
      sourceProject: projectsById.get(item.sourceProjectId ?? "") ?? null,
      reservations: reservationsByItem.get(item.id) ?? [],
      usages: usagesByItem.get(item.id) ?? [],
    }),
  );
}

export function findInventoryItem(
  database: Database,
  itemId: string,
): InventoryItem | null {
  return listInventoryItems(database, eq(stockItems.id, itemId)).at(0) ?? null;
}

export interface Inventory {
  items: InventoryItem[];
  locations: Location[];
}

export function getInventory(database: Database): Inventory {
  return {
    items: listInventoryItems(database),
    locations: listLocations(database),
  };
}
