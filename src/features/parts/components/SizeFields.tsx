import { FieldRow } from "@/components/fields/FieldRow";
import { LengthField } from "@/components/fields/LengthField";
import { NumberField } from "@/components/fields/NumberField";
import { useNumberFieldProps } from "@/components/fields/useFieldProps";
import { hasSingleDimension } from "@/core/model/part";
import type { PartForm } from "../hooks/usePartForm";

export function SizeFields({
  form,
  autoFocus,
}: {
  form: PartForm;
  autoFocus: boolean;
}) {
  const { control, draft, errors, setFocus } = form;
  const widthProps = useNumberFieldProps(control, "widthMm");
  const heightProps = useNumberFieldProps(control, "heightMm");
  const quantityProps = useNumberFieldProps(control, "quantity");
  const hasHeight = !hasSingleDimension(draft.shape);
  const widthError = hasHeight
    ? errors.widthMm
    : (errors.diameterMm ?? errors.widthMm ?? errors.heightMm);

  return (
    <FieldRow>
      <LengthField
        {...widthProps}
        label={draft.shape === "circle" ? "Diameter" : "Width"}
        error={widthError?.message}
        autoFocus={autoFocus}
        onNext={() => setFocus(hasHeight ? "heightMm" : "quantity")}
      />
      {hasHeight && (
        <LengthField
          {...heightProps}
          label="Height"
          onNext={() => setFocus("quantity")}
        />
      )}
      <NumberField
        {...quantityProps}
        label="Quantity"
        keyboardType="number-pad"
      />
    </FieldRow>
  );
}
