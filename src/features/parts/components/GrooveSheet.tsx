import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FieldRow } from "@/components/fields/FieldRow";
import { LengthField } from "@/components/fields/LengthField";
import { useNumberFieldProps } from "@/components/fields/useFieldProps";
import { type NumberedPart, PartGlyph } from "@/components/PartGlyph";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Text } from "@/components/Text";
import type { Material } from "@/core/model/catalog";
import { MAX_THICKNESS_MM } from "@/core/model/limits";
import { type Groove, SIDES } from "@/core/model/part";
import { createGrooveSchema } from "@/core/model/partValidation";
import { formatLengthWithUnit } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";
import { EDGE_NAMES } from "../partText";

const SIDE_OPTIONS = SIDES.map((side) => ({
  value: side,
  label: EDGE_NAMES[side],
}));

interface GrooveSheetProps {
  part: NumberedPart;
  material: Material | undefined;
  initialGroove: Groove | undefined;
  onSave(groove: Groove): void;
  /** Omitted for a new groove. */
  onRemove?(): void;
  onClose(): void;
}

export function GrooveSheet({
  part,
  material,
  initialGroove,
  onSave,
  onRemove,
  onClose,
}: GrooveSheetProps) {
  const unit = useUnit();
  const {
    control,
    formState: { dirtyFields },
    handleSubmit,
    setFocus,
  } = useForm({
    resolver: zodResolver(createGrooveSchema(part, material)),
    defaultValues: initialGroove ?? { side: "right" },
  });
  const side = useController({ control, name: "side" }).field;
  const offsetProps = useNumberFieldProps(control, "offsetMm");
  const widthProps = useNumberFieldProps(control, "widthMm");
  const depthProps = useNumberFieldProps(control, "depthMm");
  const saveGroove = handleSubmit((groove) => onSave(groove));
  const drawnGroove = {
    side: side.value,
    offsetMm: Number(offsetProps.value) || 0,
    widthMm: Number(widthProps.value) || 0,
    depthMm: 0,
  };

  return (
    <BottomSheet
      title={onRemove ? "Edit groove" : "New groove"}
      hasUnsavedChanges={Object.keys(dirtyFields).length > 0}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {onRemove && (
            <Button
              label="Remove"
              aria-label="Remove groove"
              variant="secondary"
              className="grow"
              onPress={onRemove}
            />
          )}
          <Button
            label="Save groove"
            className="grow-[2]"
            onPress={() => saveGroove()}
          />
        </View>
      }
    >
      <SegmentedControl
        label="Side"
        options={SIDE_OPTIONS}
        value={side.value}
        onChange={side.onChange}
      />
      <FieldRow>
        <LengthField
          {...offsetProps}
          label="Offset"
          onNext={() => setFocus("widthMm")}
        />
        <LengthField
          {...widthProps}
          label="Width"
          aria-label="Groove width"
          maxMm={MAX_THICKNESS_MM}
          onNext={() => setFocus("depthMm")}
        />
        <LengthField
          {...depthProps}
          label="Depth"
          maxMm={MAX_THICKNESS_MM}
          onDone={saveGroove}
        />
      </FieldRow>
      <Card className="flex-row items-center gap-4 px-4 py-3">
        <PartGlyph
          part={{ ...part, grooves: [drawnGroove] }}
          size={84}
          isNumberVisible={false}
        />
        <Text variant="caption" tone="secondary" className="flex-1">
          The offset runs from the finished edge to the near side of the groove.
          {material &&
            ` The material is ${formatLengthWithUnit(material.thicknessMm, unit)} thick.`}
        </Text>
      </Card>
    </BottomSheet>
  );
}
