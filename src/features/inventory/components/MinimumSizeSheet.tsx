import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { useNumberFieldProps } from "@/components/fields/useFieldProps";
import { SwitchRow } from "@/components/SwitchRow";
import type { MinimumSize } from "@/core/inventory/stockFilter";
import { stockItemInputSchema } from "@/core/model/stock";
import { SheetSizeFields } from "@/features/sheets/components/SheetSizeFields";

const minimumSizeSchema = stockItemInputSchema
  .pick({ widthMm: true, heightMm: true })
  .extend({ grainLocked: z.boolean() });

interface MinimumSizeSheetProps {
  onApply(minimumSize: MinimumSize): void;
  onClose(): void;
}

export function MinimumSizeSheet({ onApply, onClose }: MinimumSizeSheetProps) {
  const { control, handleSubmit, setFocus } = useForm<MinimumSize>({
    resolver: zodResolver(minimumSizeSchema),
    defaultValues: { grainLocked: true },
  });
  const widthProps = useNumberFieldProps(control, "widthMm");
  const heightProps = useNumberFieldProps(control, "heightMm");
  const grainField = useController({ control, name: "grainLocked" }).field;
  const handleApply = handleSubmit((minimumSize) => onApply(minimumSize));

  return (
    <BottomSheet
      title="Minimum size"
      subtitle="Find stock that a part of this size fits on."
      onClose={onClose}
      footer={<Button label="Show stock" onPress={() => handleApply()} />}
    >
      <SheetSizeFields
        hasPresets={false}
        widthProps={{
          ...widthProps,
          autoFocus: true,
          onNext: () => setFocus("heightMm"),
        }}
        heightProps={{ ...heightProps, onDone: () => handleApply() }}
      />
      <Card>
        <SwitchRow
          label="Lock grain"
          description="On a grain material, the height runs along the grain"
          value={grainField.value}
          onChange={grainField.onChange}
        />
      </Card>
    </BottomSheet>
  );
}
