import { TextField, type TextFieldProps } from "@/components/fields/TextField";

interface NameFieldProps extends Omit<TextFieldProps, "label"> {
  onNext(): void;
}

export function NameField({ onNext, ...props }: NameFieldProps) {
  return (
    <TextField
      label="Name"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={onNext}
      {...props}
    />
  );
}
