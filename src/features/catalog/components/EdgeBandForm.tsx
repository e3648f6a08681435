import { zodResolver } from "@hookform/resolvers/zod";
import { memo } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { LengthField } from "@/components/fields/LengthField";
import { RunningPriceField } from "@/components/fields/RunningPriceField";
import {
  type FieldGroupProps,
  useNumberFieldProps,
  useTextFieldProps,
} from "@/components/fields/useFieldProps";
import { Section } from "@/components/SectionHeader";
import { Text } from "@/components/Text";
import {
  type EdgeBandType,
  type EdgeBandTypeInput,
  edgeBandTypeInputSchema,
} from "@/core/model/catalog";
import { MAX_THICKNESS_MM } from "@/core/model/limits";
import type { Unit } from "@/core/units/unit";
import { useUnit } from "@/lib/settingsStore";
import { useSaveEdgeBandType } from "../hooks/useCatalogMutations";
import { CatalogFormScreen } from "./CatalogFormScreen";
import { NameField } from "./NameField";
import { RollLengthField } from "./RollLengthField";

const EMPTY_VALUES = { name: "", thicknessMm: undefined, pricePerM: null };

/** A common roll: 22 mm × 50 m, or 7/8 in × 250 ft. */
const NEW_BAND_VALUES: Record<Unit, Partial<EdgeBandTypeInput>> = {
  mm: { ...EMPTY_VALUES, widthMm: 22, rollLengthM: 50 },
  in: { ...EMPTY_VALUES, widthMm: 22.225, rollLengthM: 76.2 },
};

const EdgeBandFields = memo(function EdgeBandFields({
  control,
  setFocus,
  autoFocus,
}: FieldGroupProps<EdgeBandTypeInput> & { autoFocus: boolean }) {
  const nameProps = useTextFieldProps(control, "name");
  const thicknessProps = useNumberFieldProps(control, "thicknessMm");
  const widthProps = useNumberFieldProps(control, "widthMm");
  const rollLengthProps = useNumberFieldProps(control, "rollLengthM");
  const priceProps = useNumberFieldProps(control, "pricePerM");

  return (
    <>
      <NameField
        {...nameProps}
        autoFocus={autoFocus}
        onNext={() => setFocus("thicknessMm")}
      />
      <Section title="Size">
        <View className="flex-row gap-2">
          <LengthField
            {...thicknessProps}
            label="Thickness"
            maxMm={MAX_THICKNESS_MM}
            className="flex-1"
            onNext={() => setFocus("widthMm")}
          />
          <LengthField
            {...widthProps}
            label="Width"
            maxMm={MAX_THICKNESS_MM}
            className="flex-1"
            onNext={() => setFocus("rollLengthM")}
          />
        </View>
        <Text variant="caption" tone="secondary" className="px-1">
          The thickness is deducted from each banded side, unless a project
          turns that off.
        </Text>
      </Section>
      <Section title="Roll and cost">
        <View className="flex-row gap-2">
          <RollLengthField
            {...rollLengthProps}
            label="Roll length"
            className="flex-1"
            onNext={() => setFocus("pricePerM")}
          />
          <RunningPriceField
            {...priceProps}
            label="Price"
            placeholder="No price"
            className="flex-1"
          />
        </View>
      </Section>
    </>
  );
});

/** Creates an edge band type when `band` is undefined. */
export function EdgeBandForm({ band }: { band: EdgeBandType | undefined }) {
  const unit = useUnit();
  const saveBand = useSaveEdgeBandType(band?.id);
  const form = useForm<EdgeBandTypeInput>({
    resolver: zodResolver(edgeBandTypeInputSchema),
    defaultValues: band ?? NEW_BAND_VALUES[unit],
  });

  return (
    <CatalogFormScreen
      kind="edgeBandTypes"
      entry={band}
      form={form}
      saveMutation={saveBand}
    >
      <EdgeBandFields
        control={form.control}
        setFocus={form.setFocus}
        autoFocus={!band}
      />
    </CatalogFormScreen>
  );
}
