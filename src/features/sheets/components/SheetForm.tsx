import { zodResolver } from "@hookform/resolvers/zod";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useController, useForm } from "react-hook-form";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { Footer } from "@/components/Footer";
import { FieldError } from "@/components/fields/FieldError";
import { GrainDirectionField } from "@/components/fields/GrainDirectionField";
import { MaterialRow } from "@/components/fields/MaterialRow";
import { NumberField } from "@/components/fields/NumberField";
import { useNumberFieldProps } from "@/components/fields/useFieldProps";
import { IconButton } from "@/components/IconButton";
import { CloseButton, Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Text } from "@/components/Text";
import { formatCatalogName } from "@/core/model/displayNames";
import type { ProjectSheet } from "@/core/model/project";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { formatSize } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";
import { useUnsavedChangesGuard } from "@/lib/useUnsavedChangesGuard";
import { useDeleteSheet, useSaveSheet } from "../hooks/useSheetMutations";
import {
  createNewSheetValues,
  resolveGrainDirection,
  type SheetFormValues,
  sheetFormSchema,
} from "../sheetFormValues";
import { SheetPreview } from "./SheetPreview";
import { SheetSizeFields } from "./SheetSizeFields";

interface SheetFormProps {
  details: ProjectDetails;
  /** Undefined for a new sheet. */
  sheet: ProjectSheet | undefined;
  initialMaterialId: string | undefined;
}

export function SheetForm({
  details: { project, sheets, catalog },
  sheet,
  initialMaterialId,
}: SheetFormProps) {
  const unit = useUnit();
  const { control, formState, handleSubmit, setFocus, watch } =
    useForm<SheetFormValues>({
      resolver: zodResolver(sheetFormSchema),
      defaultValues:
        sheet ?? createNewSheetValues(catalog.materials, initialMaterialId),
    });
  const materialField = useController({ control, name: "materialId" }).field;
  const grainField = useController({ control, name: "grainAlongWidth" }).field;
  const widthProps = useNumberFieldProps(control, "widthMm");
  const heightProps = useNumberFieldProps(control, "heightMm");
  const countProps = useNumberFieldProps(control, "count");
  const { guard, closeScreen } = useUnsavedChangesGuard(formState.isDirty);
  const saveSheet = useSaveSheet(project.id, sheet?.id);
  const deleteSheet = useDeleteSheet(project.id);

  const material = catalog.materials.find(
    ({ id }) => id === materialField.value,
  );
  const draft = resolveGrainDirection(watch(), material);
  const automaticSheet = sheets.find(
    ({ isAutomatic, materialId }) => isAutomatic && materialId === material?.id,
  );

  const handleSave = handleSubmit((values) => {
    if (sheet && !formState.isDirty) return closeScreen();
    saveSheet.mutate(resolveGrainDirection(values, material), {
      onSuccess: closeScreen,
    });
  });

  return (
    <Screen
      title={sheet ? "Edit sheet" : "New size"}
      subtitle={
        sheet && material ? formatCatalogName(material, unit) : project.name
      }
      leading={<CloseButton />}
      trailing={
        sheet && (
          <IconButton
            icon={TrashIcon}
            label="Delete sheet"
            onPress={() =>
              deleteSheet.mutate(sheet.id, { onSuccess: closeScreen })
            }
          />
        )
      }
    >
      <ScrollContent>
        <RowGroup>
          {!sheet && (
            <MaterialRow
              materials={catalog.materials}
              materialId={materialField.value}
              onChange={({ id }) => materialField.onChange(id)}
            />
          )}
          {material && <SheetPreview sheet={draft} material={material} />}
        </RowGroup>
        <FieldError message={formState.errors.materialId?.message} />
        <SheetSizeFields
          material={material}
          widthProps={{ ...widthProps, onNext: () => setFocus("heightMm") }}
          heightProps={{ ...heightProps, onNext: () => setFocus("count") }}
        />
        <NumberField
          {...countProps}
          label="Count"
          suffix="Empty for no limit"
          placeholder="As many as needed"
          keyboardType="number-pad"
        />
        {material?.hasGrain && (
          <GrainDirectionField
            value={draft.grainAlongWidth}
            onChange={grainField.onChange}
          />
        )}
      </ScrollContent>
      <Footer>
        {!sheet && automaticSheet && (
          <Text variant="caption" tone="secondary" className="text-center">
            Replaces the standard {formatSize(automaticSheet, unit)} sheet
          </Text>
        )}
        <Button
          label="Save"
          isLoading={saveSheet.isPending || saveSheet.isSuccess}
          onPress={() => handleSave()}
        />
      </Footer>
      {guard}
    </Screen>
  );
}
