import { getAreaUnit, getRunningUnit, type Unit } from "./unit";

const numberFormats = [0, 1, 2, 3].map(
  (digitCount) =>
    new Intl.NumberFormat("en-US", {
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    }),
);

type FractionDigitCount = 0 | 1 | 2 | 3;

export function formatNumber(
  value: number,
  digitCount: FractionDigitCount = 0,
): string {
  return numberFormats[digitCount].format(value);
}

/** Formats as "1 sheet" or "1,240 sheets". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatPercent(
  percent: number,
  digitCount: FractionDigitCount = 1,
): string {
  return `${formatNumber(percent, digitCount)}%`;
}

export function formatArea(
  areaM2: number,
  unit: Unit,
  digitCount: FractionDigitCount = 2,
): string {
  const areaUnit = getAreaUnit(unit);
  return `${formatNumber(areaM2 / areaUnit.areaM2, digitCount)} ${areaUnit.symbol}`;
}

/** Formats a running length, such as cut or band length, in m or ft. */
export function formatDistance(
  lengthM: number,
  unit: Unit,
  digitCount: FractionDigitCount = 2,
): string {
  const runningUnit = getRunningUnit(unit);
  return `${formatNumber(lengthM / runningUnit.lengthM, digitCount)} ${runningUnit.symbol}`;
}

/** A symbol such as "€" precedes the amount; letters such as "zł" follow it. */
export function formatMoney(amount: number, currencySymbol: string): string {
  const amountText = formatNumber(amount, 2);
  return /[\p{L}.₽₴]$/u.test(currencySymbol)
    ? `${amountText} ${currencySymbol}`
    : `${currencySymbol}${amountText}`;
}

/** Formats a price per metre as "€0.50 per m" or "€0.15 per ft". */
export function formatRunningPrice(
  pricePerM: number,
  currencySymbol: string,
  unit: Unit,
): string {
  const { symbol, lengthM } = getRunningUnit(unit);
  return `${formatMoney(pricePerM * lengthM, currencySymbol)} per ${symbol}`;
}
