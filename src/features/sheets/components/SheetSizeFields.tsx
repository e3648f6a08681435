import { View } from "react-native";
import { LengthField } from "@/components/fields/LengthField";
import type { NumberFieldProps } from "@/components/fields/NumberField";
import { Pill } from "@/components/Pill";
import type { Material } from "@/core/model/catalog";
import { useUnit } from "@/lib/settingsStore";
import { isSameSize, listSizePresets } from "../sizePresets";

interface SheetSizeFieldsProps {
  widthProps: Omit<NumberFieldProps, "label">;
  heightProps: Omit<NumberFieldProps, "label">;
  /** Its standard size becomes the first preset. */
  material?: Material;
  hasPresets?: boolean;
}

/** Width and height fields, with presets that fill both. */
export function SheetSizeFields({
  widthProps,
  heightProps,
  material,
  hasPresets = true,
}: SheetSizeFieldsProps) {
  const presets = listSizePresets(useUnit(), material);
  const currentSize = {
    widthMm: widthProps.value ?? 0,
    heightMm: heightProps.value ?? 0,
  };

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <LengthField {...widthProps} label="Width" className="flex-1" />
        <LengthField {...heightProps} label="Height" className="flex-1" />
      </View>
      {hasPresets && (
        <View
          role="radiogroup"
          aria-label="Common sizes"
          className="flex-row flex-wrap gap-1.5"
        >
          {presets.map(({ label, size }) => (
            <Pill
              key={label}
              role="radio"
              label={label}
              aria-checked={isSameSize(size, currentSize)}
              isActive={isSameSize(size, currentSize)}
              className="grow"
              onPress={() => {
                widthProps.onChange(size.widthMm);
                heightProps.onChange(size.heightMm);
              }}
            />
          ))}
        </View>
      )}
    </View>
  );
}
