import { ArrowsLeftRightIcon } from "phosphor-react-native/src/icons/ArrowsLeftRight";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { useState } from "react";
import { Keyboard, View } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { Picker } from "@/components/fields/Picker";
import { Pill } from "@/components/Pill";
import type { ProjectDetails } from "@/core/model/projectDetails";
import type { SetOptions } from "@/core/part-list/set/setOptions";
import type { ListUnit } from "@/core/part-list/types";
import { formatCount } from "@/core/units/formatNumber";
import { SideBandsField } from "@/features/parts/components/SideBandsField";
import { useUnit } from "@/lib/settingsStore";

const UNIT_OPTIONS: { value: ListUnit; label: string }[] = [
  { value: "mm", label: "Millimetres" },
  { value: "cm", label: "Centimetres" },
  { value: "in", label: "Inches" },
];
const GRAIN_OPTIONS = [
  {
    value: null,
    label: "Automatic",
    description: "As the list says; otherwise locked on a grain material",
    pillLabel: "Grain",
  },
  {
    value: true,
    label: "Lock grain",
    description: "Every height runs along the grain",
    pillLabel: "Locked",
  },
  {
    value: false,
    label: "May rotate",
    description: "Every part may be rotated",
    pillLabel: "Free",
  },
];

interface SetOptionsBarProps {
  options: SetOptions;
  details: ProjectDetails;
  onChange(changes: Partial<SetOptions>): void;
}

function BandsPill({
  options: { bands },
  details,
  onChange,
}: SetOptionsBarProps) {
  const [isOpen, setIsOpen] = useState(false);
  const edgeCount = Object.values(bands).filter(Boolean).length;
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Pill
        label={edgeCount === 0 ? "Bands" : formatCount(edgeCount, "edge")}
        aria-label={`Bands, ${formatCount(edgeCount, "edge")}`}
        isActive={edgeCount > 0}
        className="grow"
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <BottomSheet
          title="Bands for every part"
          subtitle="Other sides stay as the list has them."
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <SideBandsField
            bandIds={bands}
            details={details}
            onChange={(changes) =>
              onChange({ bands: { ...bands, ...changes } })
            }
          />
        </BottomSheet>
      )}
    </>
  );
}

/** The options for the whole set; a pill is filled while it changes how lines are read. */
export function SetOptionsBar(props: SetOptionsBarProps) {
  const { options, onChange } = props;
  const appUnit = useUnit();
  const grain =
    GRAIN_OPTIONS.find(({ value }) => value === options.grainLocked) ??
    GRAIN_OPTIONS[0];
  return (
    <View
      role="group"
      aria-label="Options for every part"
      className="flex-row flex-wrap gap-1.5"
    >
      <Picker
        title="Sizes without a unit"
        className="grow"
        options={UNIT_OPTIONS}
        value={options.unit}
        onChange={(unit) => onChange({ unit })}
        renderTrigger={(openPicker) => (
          <Pill
            label={options.unit}
            aria-label={`Unit, ${options.unit}`}
            isActive={options.unit !== appUnit}
            trailingIcon={CaretDownIcon}
            onPress={openPicker}
          />
        )}
      />
      <Picker
        title="Grain"
        className="grow"
        options={GRAIN_OPTIONS}
        value={options.grainLocked}
        onChange={(grainLocked) => onChange({ grainLocked })}
        renderTrigger={(openPicker) => (
          <Pill
            label={grain.pillLabel}
            aria-label={`Grain, ${grain.label}`}
            isActive={grain.value !== null}
            onPress={openPicker}
          />
        )}
      />
      <BandsPill {...props} />
      <Pill
        role="switch"
        label="Swap"
        aria-label="Swap width and height"
        aria-checked={options.isSwapped}
        isActive={options.isSwapped}
        trailingIcon={ArrowsLeftRightIcon}
        className="grow"
        onPress={() => onChange({ isSwapped: !options.isSwapped })}
      />
    </View>
  );
}
