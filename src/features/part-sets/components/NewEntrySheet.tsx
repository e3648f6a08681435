import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import {
  type FieldPath,
  type UseFormReturn,
  useController,
  useForm,
} from "react-hook-form";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FieldRow } from "@/components/fields/FieldRow";
import { LengthField } from "@/components/fields/LengthField";
import { TextField } from "@/components/fields/TextField";
import {
  useNumberFieldProps,
  useTextFieldProps,
} from "@/components/fields/useFieldProps";
import { SwitchRow } from "@/components/SwitchRow";
import {
  type EdgeBandTypeInput,
  edgeBandTypeInputSchema,
  type MaterialInput,
  materialInputSchema,
} from "@/core/model/catalog";
import { MAX_THICKNESS_MM } from "@/core/model/limits";

export interface NewEntrySheetProps<Values> {
  initialValues: Partial<Values>;
  onSave(values: Partial<Values>): void;
  onClose(): void;
}

interface EntryFormSheetProps<Values extends MaterialInput | EdgeBandTypeInput>
  extends Omit<NewEntrySheetProps<Values>, "initialValues"> {
  title: string;
  form: UseFormReturn<Values>;
  /** The first field of `children`, which follow the name and the thickness. */
  nextField: FieldPath<Values>;
  children: ReactNode;
}

function EntryFormSheet<Values extends MaterialInput | EdgeBandTypeInput>({
  title,
  form: { control, formState, handleSubmit, setFocus },
  nextField,
  onSave,
  onClose,
  children,
}: EntryFormSheetProps<Values>) {
  // TypeScript cannot derive the paths of a generic type from its constraint.
  const nameField = "name" as FieldPath<Values>;
  const thicknessField = "thicknessMm" as FieldPath<Values>;
  const { value: name, ...nameProps } = useTextFieldProps(control, nameField);
  const thicknessProps = useNumberFieldProps(control, thicknessField);

  return (
    <BottomSheet
      title={title}
      subtitle="Created when you add the parts."
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={() => handleSubmit(onSave)()} />}
    >
      <TextField
        label="Name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(thicknessField)}
        value={String(name)}
        {...nameProps}
      />
      <LengthField
        label="Thickness"
        maxMm={MAX_THICKNESS_MM}
        onNext={() => setFocus(nextField)}
        {...thicknessProps}
      />
      {children}
    </BottomSheet>
  );
}

export function NewMaterialSheet({
  initialValues,
  ...sheetProps
}: NewEntrySheetProps<MaterialInput>) {
  const form = useForm<MaterialInput>({
    resolver: zodResolver(materialInputSchema),
    defaultValues: initialValues,
  });
  const { control, setFocus } = form;
  const widthProps = useNumberFieldProps(control, "sheetWidthMm");
  const heightProps = useNumberFieldProps(control, "sheetHeightMm");
  const { field: grainField } = useController({ control, name: "hasGrain" });
  return (
    <EntryFormSheet
      title="New material"
      form={form}
      nextField="sheetWidthMm"
      {...sheetProps}
    >
      <FieldRow>
        <LengthField
          label="Sheet width"
          onNext={() => setFocus("sheetHeightMm")}
          {...widthProps}
        />
        <LengthField label="Sheet height" {...heightProps} />
      </FieldRow>
      <Card>
        <SwitchRow
          label="Has grain"
          value={grainField.value}
          onChange={grainField.onChange}
        />
      </Card>
    </EntryFormSheet>
  );
}

export function NewBandSheet({
  initialValues,
  ...sheetProps
}: NewEntrySheetProps<EdgeBandTypeInput>) {
  const form = useForm<EdgeBandTypeInput>({
    resolver: zodResolver(edgeBandTypeInputSchema),
    defaultValues: initialValues,
  });
  const widthProps = useNumberFieldProps(form.control, "widthMm");
  return (
    <EntryFormSheet
      title="New band"
      form={form}
      nextField="widthMm"
      {...sheetProps}
    >
      <LengthField label="Width" maxMm={MAX_THICKNESS_MM} {...widthProps} />
    </EntryFormSheet>
  );
}
