import type { Material } from "@/core/model/catalog";
import type { Unit } from "@/core/units/unit";

type PriceUnit = Material["priceUnit"];

export const PRICE_UNIT_NAMES: Record<PriceUnit, string> = {
  sheet: "sheet",
  m2: "m²",
  ft2: "ft²",
};

const AREA_PRICE_UNITS: Record<Unit, PriceUnit> = { mm: "m2", in: "ft2" };

/** A price keeps the unit it was typed in; without one, the area unit follows `unit`. */
export function getInitialPriceUnit(
  material: Material | undefined,
  unit: Unit,
): PriceUnit {
  if (!material || material.priceUnit === "sheet") return "sheet";
  return material.price === null ? AREA_PRICE_UNITS[unit] : material.priceUnit;
}

export function listPriceUnits(
  material: Material | undefined,
  unit: Unit,
): PriceUnit[] {
  const initialPriceUnit = getInitialPriceUnit(material, unit);
  return [
    ...new Set<PriceUnit>(["sheet", AREA_PRICE_UNITS[unit], initialPriceUnit]),
  ];
}
