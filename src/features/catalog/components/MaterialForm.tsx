import { zodResolver } from "@hookform/resolvers/zod";
import { memo } from "react";
import { useController, useForm } from "react-hook-form";
import { RowGroup } from "@/components/Card";
import { LengthField } from "@/components/fields/LengthField";
import { NumberField } from "@/components/fields/NumberField";
import {
  type FieldGroupProps,
  useNumberFieldProps,
  useTextFieldProps,
} from "@/components/fields/useFieldProps";
import { MATERIAL_COLORS } from "@/components/materialColors";
import { Section } from "@/components/SectionHeader";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SwitchRow } from "@/components/SwitchRow";
import {
  type Material,
  type MaterialInput,
  materialInputSchema,
} from "@/core/model/catalog";
import { MAX_THICKNESS_MM } from "@/core/model/limits";
import type { Unit } from "@/core/units/unit";
import { SheetSizeFields } from "@/features/sheets/components/SheetSizeFields";
import { getMostCommonSize } from "@/features/sheets/sizePresets";
import { useSettingsStore, useUnit } from "@/lib/settingsStore";
import { useSaveMaterial } from "../hooks/useCatalogMutations";
import {
  getInitialPriceUnit,
  listPriceUnits,
  PRICE_UNIT_NAMES,
} from "../priceUnits";
import { CatalogFormScreen } from "./CatalogFormScreen";
import { ColorField } from "./ColorField";
import { NameField } from "./NameField";

function createInitialValues(
  material: Material | undefined,
  unit: Unit,
): Partial<MaterialInput> {
  const sheetSize = getMostCommonSize(unit);
  return {
    name: "",
    thicknessMm: undefined,
    hasGrain: false,
    color: MATERIAL_COLORS[0].color,
    sheetWidthMm: sheetSize.widthMm,
    sheetHeightMm: sheetSize.heightMm,
    price: null,
    ...material,
    priceUnit: getInitialPriceUnit(material, unit),
  };
}

const MaterialFields = memo(function MaterialFields({
  control,
  setFocus,
  material,
}: FieldGroupProps<MaterialInput> & { material: Material | undefined }) {
  const { unit, currencySymbol } = useSettingsStore();
  const nameProps = useTextFieldProps(control, "name");
  const thicknessProps = useNumberFieldProps(control, "thicknessMm");
  const widthProps = useNumberFieldProps(control, "sheetWidthMm");
  const heightProps = useNumberFieldProps(control, "sheetHeightMm");
  const priceProps = useNumberFieldProps(control, "price");
  const grainField = useController({ control, name: "hasGrain" }).field;
  const colorField = useController({ control, name: "color" }).field;
  const priceUnitField = useController({ control, name: "priceUnit" }).field;

  return (
    <>
      <NameField
        {...nameProps}
        autoFocus={!material}
        onNext={() => setFocus("thicknessMm")}
      />
      <LengthField
        {...thicknessProps}
        label="Thickness"
        maxMm={MAX_THICKNESS_MM}
        onNext={() => setFocus("sheetWidthMm")}
      />
      <RowGroup>
        <SwitchRow
          label="Has grain"
          description="New parts start with the grain locked"
          value={grainField.value}
          onChange={grainField.onChange}
        />
        <ColorField
          value={colorField.value}
          hasGrain={grainField.value}
          onChange={colorField.onChange}
        />
      </RowGroup>
      <Section title="Standard sheet">
        <SheetSizeFields
          widthProps={{
            ...widthProps,
            onNext: () => setFocus("sheetHeightMm"),
          }}
          heightProps={{ ...heightProps, onNext: () => setFocus("price") }}
        />
      </Section>
      <Section title="Cost">
        <NumberField
          {...priceProps}
          label="Price"
          placeholder="No price"
          suffix={`${currencySymbol} per ${PRICE_UNIT_NAMES[priceUnitField.value]}`}
        />
        <SegmentedControl
          label="Price unit"
          options={listPriceUnits(material, unit).map((priceUnit) => ({
            value: priceUnit,
            label: `Per ${PRICE_UNIT_NAMES[priceUnit]}`,
          }))}
          value={priceUnitField.value}
          onChange={priceUnitField.onChange}
        />
      </Section>
    </>
  );
});

/** Creates a material when `material` is undefined. */
export function MaterialForm({ material }: { material: Material | undefined }) {
  const unit = useUnit();
  const saveMaterial = useSaveMaterial(material?.id);
  const form = useForm<MaterialInput>({
    resolver: zodResolver(materialInputSchema),
    defaultValues: createInitialValues(material, unit),
  });

  return (
    <CatalogFormScreen
      kind="materials"
      entry={material}
      form={form}
      saveMutation={saveMaterial}
    >
      <MaterialFields
        control={form.control}
        setFocus={form.setFocus}
        material={material}
      />
    </CatalogFormScreen>
  );
}
