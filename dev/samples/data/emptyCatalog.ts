import type { Database } from "@/db/database";
import { edgeBandTypes, materials } from "@/db/schema";

/** Deletes the default materials and edge bands. */
export function insertSample({ orm }: Database): void {
  orm.delete(materials).run();
  orm.delete(edgeBandTypes).run();
}
