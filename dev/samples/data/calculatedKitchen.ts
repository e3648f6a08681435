import type { Database } from "@/db/database";
import { calculateSample } from "../calculateSample";
import { setSamplePrices } from "../setSamplePrices";
import { insertSample as insertKitchen } from "./kitchen";

/** Inserts the kitchen with prices and layouts, and returns its project id. */
export async function insertSample(database: Database): Promise<string> {
  setSamplePrices(database);
  const projectId = insertKitchen(database);
  await calculateSample(database, projectId, 600);
  return projectId;
}
