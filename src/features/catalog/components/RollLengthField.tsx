import {
  NumberField,
  type NumberFieldProps,
} from "@/components/fields/NumberField";
import { getRunningUnit } from "@/core/units/unit";
import { useUnit } from "@/lib/settingsStore";
import {
  convertRollLengthMessage,
  formatRollLength,
  parseRollLength,
} from "../rollLength";

/** Edits a length in m or ft; `value` is always in metres. */
export function RollLengthField({ error, ...props }: NumberFieldProps) {
  const unit = useUnit();
  return (
    <NumberField
      suffix={getRunningUnit(unit).symbol}
      parseText={(text) => parseRollLength(text, unit)}
      formatValue={(rollLengthM) => formatRollLength(rollLengthM, unit)}
      error={error && convertRollLengthMessage(error, unit)}
      {...props}
    />
  );
}
