import { FieldRow } from "@/components/fields/FieldRow";
import { LengthField } from "@/components/fields/LengthField";
import { NumberField } from "@/components/fields/NumberField";
import { useNumberFieldProps } from "@/components/fields/useFieldProps";
import type { Shape } from "@/core/model/part";
import { hasSingleDimension } from "@/core/model/part";
import { type PartForm, usePartErrors } from "../hooks/usePartForm";

export function SizeFields({
  form,
  shape,
  autoFocus,
}: {
  form: PartForm;
  shape: Shape;
  autoFocus: boolean;
}) {
  const { control, setFocus } = form;
  const errors = usePartErrors(form);
  const widthProps = useNumberFieldProps(control, "widthMm");
  const heightProps = useNumberFieldProps(control, "heightMm");
  const quantityProps = useNumberFieldProps(control, "quantity");
  const hasHeight = !hasSingleDimension(shape);
  const widthError = hasHeight
    ? errors.widthMm
    : (errors.diameterMm ?? errors.widthMm ?? errors.heightMm);

  return (
    <FieldRow>
      <LengthField
        {...widthProps}
        label={shape === "circle" ? "Diameter" : "Width"}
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
