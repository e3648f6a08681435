import { sql } from "drizzle-orm";
import type { Catalog } from "@/core/model/catalog";
import type { Database } from "@/db/database";
import { edgeBandTypes, materials } from "@/db/schema";

/** Returns every entry in creation order, archived ones included. */
export function getCatalog({ orm }: Database): Catalog {
  return {
    materials: orm.select().from(materials).orderBy(sql`rowid`).all(),
    edgeBandTypes: orm.select().from(edgeBandTypes).orderBy(sql`rowid`).all(),
  };
}
