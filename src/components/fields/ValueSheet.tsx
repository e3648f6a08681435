import { type ReactNode, useState } from "react";
import type { ZodType } from "zod";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";

interface FieldProps<Draft> {
  value: Draft;
  onChange(value: Draft): void;
  onDone(): void;
  error: string | undefined;
  autoFocus: boolean;
}

type DraftOf<Value> = Value extends number ? number | null : Value;

interface ValueSheetProps<Value> {
  title: string;
  subtitle?: string;
  schema: ZodType<Value>;
  initialValue: DraftOf<Value>;
  renderField(props: FieldProps<DraftOf<Value>>): ReactNode;
  /** Receives a valid, changed value. `options` suits a mutation's `mutate`. */
  onSave(value: Value, options: { onSuccess(): void }): void;
  onClose(): void;
}

/** A bottom sheet that edits one value, and stays open if saving fails. */
export function ValueSheet<Value>({
  schema,
  initialValue,
  renderField,
  onSave,
  onClose,
  ...sheetProps
}: ValueSheetProps<Value>) {
  const [value, setValue] = useState(initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = schema.safeParse(value);
  const isChanged = value !== initialValue;

  function handleSave() {
    setIsSubmitted(true);
    if (!result.success) return;
    if (isChanged) onSave(result.data, { onSuccess: onClose });
    else onClose();
  }

  return (
    <BottomSheet
      {...sheetProps}
      hasUnsavedChanges={isChanged}
      onClose={onClose}
      footer={<Button label="Save" onPress={handleSave} />}
    >
      {renderField({
        value,
        onChange: setValue,
        onDone: handleSave,
        error: isSubmitted ? result.error?.issues[0].message : undefined,
        autoFocus: true,
      })}
    </BottomSheet>
  );
}
