import type { ComponentProps } from "react";
import { TextField } from "./TextField";
import { ValueSheet } from "./ValueSheet";

interface TextSheetProps
  extends Omit<ComponentProps<typeof ValueSheet<string>>, "renderField"> {
  label: string;
}

/** A `ValueSheet` for one line of text. */
export function TextSheet({ label, ...sheetProps }: TextSheetProps) {
  return (
    <ValueSheet
      {...sheetProps}
      renderField={({ onChange, onDone, ...fieldProps }) => (
        <TextField
          {...fieldProps}
          label={label}
          selectTextOnFocus
          returnKeyType="done"
          onChangeText={onChange}
          onSubmitEditing={onDone}
        />
      )}
    />
  );
}
