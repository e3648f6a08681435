import { convertMmToTicks } from "./ticks";
import { MM_PER_INCH, type Unit } from "./unit";

const INCH_DENOMINATOR = 64;
const TICKS_PER_STEP = {
  mm: convertMmToTicks(0.001),
  in: convertMmToTicks(MM_PER_INCH / INCH_DENOMINATOR),
};

function formatInchFraction(stepCount: number): string {
  const whole = Math.floor(stepCount / INCH_DENOMINATOR);
  let numerator = stepCount % INCH_DENOMINATOR;
  if (numerator === 0) return String(whole);

  let denominator = INCH_DENOMINATOR;
  while (numerator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  const fraction = `${numerator}/${denominator}`;
  return whole === 0 ? fraction : `${whole} ${fraction}`;
}

/** "1.234" could be read as 1234 mm, so it becomes "1.2340". */
function formatMillimetres(stepCount: number): string {
  const text = String(stepCount / 1000);
  return /^[1-9]\.\d{3}$/.test(text) ? `${text}0` : text;
}

/** Formats without a unit: "412.5" or "23 1/2". "≈" marks a rounded value. */
export function formatLength(lengthMm: number, unit: Unit): string {
  const ticks = convertMmToTicks(lengthMm);
  const stepCount = Math.round(Math.abs(ticks) / TICKS_PER_STEP[unit]);
  const roundingMark = ticks % TICKS_PER_STEP[unit] === 0 ? "" : "≈";
  const sign = ticks < 0 ? "−" : "";
  const magnitude =
    unit === "mm"
      ? formatMillimetres(stepCount)
      : formatInchFraction(stepCount);
  return `${roundingMark}${sign}${magnitude}`;
}

/** Formats as "18 mm" or "3/4 in". */
export function formatLengthWithUnit(lengthMm: number, unit: Unit): string {
  return `${formatLength(lengthMm, unit)} ${unit}`;
}

/** Formats as "600 × 400", width first. */
export function formatSize(
  size: { widthMm: number; heightMm: number },
  unit: Unit,
): string {
  return `${formatLength(size.widthMm, unit)} × ${formatLength(size.heightMm, unit)}`;
}

/** Restates the "1–10000 mm" range of a validation message in `unit`. */
export function convertRangeInMessage(message: string, unit: Unit): string {
  if (unit === "mm") return message;
  return message.replace(/([\d.]+)–([\d.]+) mm/, (_, minMm, maxMm) => {
    const minInches = Math.ceil((Number(minMm) / MM_PER_INCH) * 100) / 100;
    const maxInches = Math.floor((Number(maxMm) / MM_PER_INCH) * 100) / 100;
    return `${minInches}–${maxInches} in`;
  });
}
