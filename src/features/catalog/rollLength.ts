import { type ParseResult, parseNumber } from "@/core/units/parseNumber";
import { roundToTick } from "@/core/units/ticks";
import { getRunningUnit, type Unit } from "@/core/units/unit";

/** Parses metres or feet, depending on `unit`, to metres. */
export function parseRollLength(text: string, unit: Unit): ParseResult {
  const result = parseNumber(text);
  if (!result.success) return result;
  const lengthMm = result.value * getRunningUnit(unit).lengthM * 1000;
  return { success: true, value: roundToTick(lengthMm) / 1000 };
}

/** Formats in metres or feet, without the symbol: "50" or "164.04". */
export function formatRollLength(rollLengthM: number, unit: Unit): string {
  const length = rollLengthM / getRunningUnit(unit).lengthM;
  return String(Number(length.toFixed(2)));
}

/** Restates the "1–10000 m" range of a validation message in metres or feet. */
export function convertRollLengthMessage(message: string, unit: Unit): string {
  const { symbol, lengthM } = getRunningUnit(unit);
  return message.replace(
    /(\d+)–(\d+) m$/,
    (_, minM, maxM) =>
      `${Math.ceil(Number(minM) / lengthM)}–${Math.floor(Number(maxM) / lengthM)} ${symbol}`,
  );
}
