import { useState } from "react";
import type { ZodNumber } from "zod";
import { Row } from "@/components/Row";
import { Stepper } from "@/components/Stepper";
import { formatLengthWithUnit } from "@/core/units/formatLength";
import { stepLength } from "@/core/units/stepLength";
import { useUnit } from "@/lib/settingsStore";
import { LengthField } from "./LengthField";
import { ValueSheet } from "./ValueSheet";

interface LengthRowProps {
  label: string;
  description: string;
  valueMm: number;
  schema: ZodNumber;
  hasStepper?: boolean;
  disabled?: boolean;
  onSave(valueMm: number, options?: { onSuccess(): void }): void;
}

/** A settings row whose length is typed in a bottom sheet. */
export function LengthRow({
  label,
  description,
  valueMm,
  schema,
  hasStepper = false,
  disabled,
  onSave,
}: LengthRowProps) {
  const unit = useUnit();
  const [isEditing, setIsEditing] = useState(false);
  const valueText = formatLengthWithUnit(valueMm, unit);

  function createStepHandler(direction: 1 | -1) {
    const nextMm = stepLength(valueMm, unit, direction);
    return schema.safeParse(nextMm).success ? () => onSave(nextMm) : undefined;
  }

  return (
    <>
      {hasStepper && !disabled ? (
        <Row
          label={label}
          description={description}
          trailing={
            <Stepper
              label={label.toLowerCase()}
              valueText={valueText}
              onDecrease={createStepHandler(-1)}
              onIncrease={createStepHandler(1)}
              onEdit={() => setIsEditing(true)}
            />
          }
        />
      ) : (
        <Row
          label={label}
          description={description}
          value={valueText}
          disabled={disabled}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && (
        <ValueSheet
          title={`Edit ${label.toLowerCase()}`}
          subtitle={description}
          schema={schema}
          initialValue={valueMm}
          renderField={(fieldProps) => (
            <LengthField
              {...fieldProps}
              label={label}
              maxMm={schema.maxValue ?? undefined}
            />
          )}
          onSave={onSave}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
