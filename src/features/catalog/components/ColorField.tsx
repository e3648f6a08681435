import clsx from "clsx";
import { useState } from "react";
import { Keyboard, Pressable, View } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { MaterialSwatch } from "@/components/MaterialSwatch";
import { MATERIAL_COLORS } from "@/components/materialColors";
import { Row } from "@/components/Row";

interface ColorFieldProps {
  value: string;
  hasGrain: boolean;
  onChange(color: string): void;
}

function ColorGrid({ value, hasGrain, onChange }: ColorFieldProps) {
  return (
    <View
      role="radiogroup"
      aria-label="Colour"
      className="flex-row flex-wrap gap-y-2 pb-2"
    >
      {MATERIAL_COLORS.map(({ name, color }) => (
        <Pressable
          key={color}
          role="radio"
          aria-label={name}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          className="grow basis-[15%] items-center active:opacity-70"
        >
          <View
            className={clsx(
              "rounded-card border-2 p-0.5",
              color === value ? "border-accent-8" : "border-transparent",
            )}
          >
            <MaterialSwatch material={{ color, hasGrain }} size={44} />
          </View>
        </Pressable>
      ))}
    </View>
  );
}

/** A row that opens the material colours in a bottom sheet. */
export function ColorField({ value, hasGrain, onChange }: ColorFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectColor(color: string) {
    setIsOpen(false);
    onChange(color);
  }

  return (
    <>
      <Row
        label="Colour"
        value={
          MATERIAL_COLORS.find(({ color }) => color === value)?.name ?? value
        }
        valueIcon={
          <MaterialSwatch material={{ color: value, hasGrain }} size={32} />
        }
        onPress={openSheet}
      />
      {isOpen && (
        <BottomSheet title="Choose a colour" onClose={() => setIsOpen(false)}>
          <ColorGrid value={value} hasGrain={hasGrain} onChange={selectColor} />
        </BottomSheet>
      )}
    </>
  );
}
