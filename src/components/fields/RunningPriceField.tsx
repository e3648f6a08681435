import { parseNumber } from "@/core/units/parseNumber";
import { getRunningUnit } from "@/core/units/unit";
import { useSettingsStore } from "@/lib/settingsStore";
import { NumberField, type NumberFieldProps } from "./NumberField";

/** Edits a price per m or per ft; `value` is always per metre. */
export function RunningPriceField(props: NumberFieldProps) {
  const { unit, currencySymbol } = useSettingsStore();
  const { symbol, lengthM } = getRunningUnit(unit);

  function parseText(text: string) {
    const result = parseNumber(text);
    return result.success
      ? { ...result, value: result.value / lengthM }
      : result;
  }

  return (
    <NumberField
      suffix={`${currencySymbol} per ${symbol}`}
      parseText={parseText}
      formatValue={(pricePerM) =>
        String(Number((pricePerM * lengthM).toFixed(4)))
      }
      {...props}
    />
  );
}
