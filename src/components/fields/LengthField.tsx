import { formatLength } from "@/core/units/formatLength";
import { parseLength } from "@/core/units/parseLength";
import { useUnit } from "@/lib/settingsStore";
import { NumberField, type NumberFieldProps } from "./NumberField";

/** Fits "≈23 15/32" into a third of a phone's width. */
const FRACTION_STYLE = { fontSize: 17, paddingRight: 0 };

interface LengthFieldProps extends NumberFieldProps {
  /** See `parseLength`; pass it for small lengths such as a kerf or a thickness. */
  maxMm?: number;
}

/** Edits a length in the user's unit; `value` is always in millimetres. */
export function LengthField({ maxMm, ...props }: LengthFieldProps) {
  const unit = useUnit();
  return (
    <NumberField
      key={unit}
      suffix={unit}
      style={unit === "in" && FRACTION_STYLE}
      hasFractionKeys={unit === "in"}
      parseText={(text) => parseLength(text, unit, maxMm)}
      formatValue={(lengthMm) => formatLength(lengthMm, unit)}
      {...props}
    />
  );
}
