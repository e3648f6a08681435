import { memo } from "react";
import { useController, useWatch } from "react-hook-form";
import { RowGroup } from "@/components/Card";
import { GrainDirectionField } from "@/components/fields/GrainDirectionField";
import { MaterialRow } from "@/components/fields/MaterialRow";
import { NumberField } from "@/components/fields/NumberField";
import {
  type FieldGroupProps,
  useNumberFieldProps,
} from "@/components/fields/useFieldProps";
import { SegmentedControl } from "@/components/SegmentedControl";
import {
  isGrainChoiceMissing,
  resolveStockDraft,
  type StockDraft,
} from "@/core/inventory/stockDraft";
import type { Material } from "@/core/model/catalog";
import type { Location } from "@/core/model/stock";
import { SheetPreview } from "@/features/sheets/components/SheetPreview";
import { SheetSizeFields } from "@/features/sheets/components/SheetSizeFields";
import { LocationRow } from "./LocationRow";

const KIND_OPTIONS = [
  { value: "sheet", label: "Sheet" },
  { value: "remnant", label: "Remnant" },
] as const;

interface StockFieldsProps extends FieldGroupProps<StockDraft> {
  materials: Material[];
  locations: Location[];
}

export const StockFields = memo(function StockFields({
  control,
  setFocus,
  materials,
  locations,
}: StockFieldsProps) {
  const kindField = useController({ control, name: "kind" }).field;
  const materialField = useController({ control, name: "materialId" }).field;
  const locationField = useController({ control, name: "locationId" }).field;
  const grain = useController({ control, name: "grainAlongWidth" });
  const widthProps = useNumberFieldProps(control, "widthMm");
  const heightProps = useNumberFieldProps(control, "heightMm");
  const countProps = useNumberFieldProps(control, "count");

  // Every field has a default value, so the watched values are not partial.
  const draft = useWatch({ control }) as StockDraft;
  const stock = resolveStockDraft(draft);
  const material = materials.find(({ id }) => id === draft.materialId);
  const isGrainUnknown = isGrainChoiceMissing(draft, materials);

  function changeMaterial({ id, hasGrain }: Material) {
    materialField.onChange(id);
    // A direction that the form did not show is no choice of the user's.
    if (hasGrain !== material?.hasGrain) grain.field.onChange(null);
  }

  return (
    <>
      <SegmentedControl
        label="Kind"
        options={KIND_OPTIONS}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <RowGroup>
        <MaterialRow
          materials={materials}
          materialId={materialField.value}
          onChange={changeMaterial}
        />
        <LocationRow
          locations={locations}
          locationId={locationField.value}
          onChange={locationField.onChange}
        />
        {material && (
          <SheetPreview
            sheet={stock}
            material={
              isGrainUnknown ? { ...material, hasGrain: false } : material
            }
          />
        )}
      </RowGroup>
      {/* This field takes no focus, so its error must be visible without scrolling. */}
      {material?.hasGrain && (
        <GrainDirectionField
          value={isGrainUnknown ? undefined : stock.grainAlongWidth}
          onChange={grain.field.onChange}
          error={isGrainUnknown ? grain.fieldState.error?.message : undefined}
        />
      )}
      <SheetSizeFields
        material={material}
        hasPresets={draft.kind === "sheet"}
        widthProps={{ ...widthProps, onNext: () => setFocus("heightMm") }}
        heightProps={{ ...heightProps, onNext: () => setFocus("count") }}
      />
      <NumberField {...countProps} label="Count" keyboardType="number-pad" />
    </>
  );
});
