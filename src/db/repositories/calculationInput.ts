import { listStockSupplies } from "@/core/calculation/stockSupply";
import type { CalculationInput } from "@/core/calculation/types";
import type { ProjectDetails } from "@/core/model/projectDetails";
import type { Database } from "@/db/database";
import { listAvailableStock } from "./availableStock";

/** Joins `details` with the stock that the project may use at this moment. */
export function getCalculationInput(
  database: Database,
  details: ProjectDetails,
  minRemnantMm: number,
): CalculationInput {
  const { id, cutMode, kerfMm } = details.project;
  return {
    parts: details.parts,
    supplies: listStockSupplies(details, listAvailableStock(database, id)),
    cutMode,
    kerfMm,
    minRemnantMm,
  };
}
