import { type ReactNode, useState } from "react";
import { AccessibilityInfo, Keyboard, Platform, View } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { RowGroup } from "@/components/Card";
import { CheckMark } from "@/components/CheckMark";
import { Overlay } from "@/components/Overlay";
import { Row } from "@/components/Row";
import { OptionList, type PickerOption } from "./OptionList";

/** VoiceOver reads the library's modal as one element and reaches no option. */
async function isVoiceOverEnabled(): Promise<boolean> {
  return Platform.OS === "ios" && AccessibilityInfo.isScreenReaderEnabled();
}

interface PickerProps<Value> {
  title: string;
  options: PickerOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  renderTrigger(openPicker: () => void): ReactNode;
  className?: string;
}

/** Opens a list of `options` from any control. */
export function Picker<Value>({
  title,
  options,
  value,
  onChange,
  renderTrigger,
  className,
}: PickerProps<Value>) {
  const [presentation, setPresentation] = useState<"list" | "sheet" | null>(
    null,
  );
  const closePicker = () => setPresentation(null);

  async function openPicker() {
    Keyboard.dismiss();
    setPresentation((await isVoiceOverEnabled()) ? "sheet" : "list");
  }

  function selectOption(option: PickerOption<Value>) {
    closePicker();
    onChange(option.value);
  }

  const renderOption = (option: PickerOption<Value>, index?: number) => (
    <Row
      key={index}
      role="radio"
      aria-checked={option.value === value}
      label={option.label}
      description={option.description}
      leading={option.leading}
      trailing={option.value === value ? <CheckMark isChecked /> : null}
      className={option.value === value ? "bg-accent-2" : "bg-card"}
      onPress={() => selectOption(option)}
    />
  );

  return (
    <View className={className}>
      {renderTrigger(openPicker)}
      {presentation === "list" && (
        <Overlay>
          <OptionList
            title={title}
            options={options}
            renderOption={renderOption}
            onSelect={selectOption}
            onClose={closePicker}
          />
        </Overlay>
      )}
      {presentation === "sheet" && (
        <BottomSheet title={title} onClose={closePicker}>
          <RowGroup>{options.map(renderOption)}</RowGroup>
        </BottomSheet>
      )}
    </View>
  );
}
