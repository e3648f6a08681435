import { eq } from "drizzle-orm";
import type { Database } from "@/db/database";
import { edgeBandTypes, materials } from "@/db/schema";

const MATERIAL_PRICES = {
  "white-chipboard": 66.5,
  "oak-chipboard": 94,
  mdf: 57,
  plywood: 78,
  glass: 29,
  mirror: 36,
  acrylic: 54,
  "composite-panel": 86,
};
const BAND_PRICES_PER_M = { "abs-1": 0.45, "abs-2": 0.9 };

export function setSamplePrices({ orm }: Database): void {
  for (const [id, price] of Object.entries(MATERIAL_PRICES)) {
    orm.update(materials).set({ price }).where(eq(materials.id, id)).run();
  }
  for (const [id, pricePerM] of Object.entries(BAND_PRICES_PER_M)) {
    orm
      .update(edgeBandTypes)
      .set({ pricePerM })
      .where(eq(edgeBandTypes.id, id))
      .run();
  }
}
