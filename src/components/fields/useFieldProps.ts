import {
  type Control,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useController,
} from "react-hook-form";

/**
 * The stable props of a form's memoized fields. `useForm` renders its caller a
 * second time on mount, and again for each state of a submission.
 */
export type FieldGroupProps<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  "control" | "setFocus"
>;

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
