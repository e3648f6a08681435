import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from "react-hook-form";

/** Connects a react-hook-form field to a `NumberField` or a `LengthField`. */
export function useNumberFieldProps<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
) {
  const { field, fieldState } = useController({ control, name });
  return {
    ref: field.ref,
    value: field.value ?? null,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}

/** Connects a react-hook-form field to a `TextField`. */
export function useTextFieldProps<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>(control: Control<Values, unknown, Output>, name: Name) {
  const { field, fieldState } = useController({ control, name });
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    error: fieldState.error?.message,
  };
}
