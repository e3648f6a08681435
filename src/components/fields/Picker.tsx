import { type ReactNode, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Dropdown, type IDropdownRef } from "react-native-element-dropdown";
import { CheckMark } from "@/components/CheckMark";
import { Row } from "@/components/Row";
import { CloseButton } from "@/components/Screen";
import { Text } from "@/components/Text";
import { SCRIM_COLOR, useTheme } from "@/lib/theme";

interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface PickerProps<Value> {
  title: string;
  options: PickerOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  renderTrigger(openPicker: () => void): ReactNode;
  className?: string;
}

/**
 * Opens a list of `options` from any control. The library's own trigger stays
 * invisible, since it has no accessibility role.
 */
export function Picker<Value>({
  title,
  options,
  value,
  onChange,
  renderTrigger,
  className,
}: PickerProps<Value>) {
  const { colors, variables } = useTheme();
  const dropdownRef = useRef<IDropdownRef>(null);
  const closePicker = () => dropdownRef.current?.close();

  function openPicker() {
    Keyboard.dismiss();
    dropdownRef.current?.open();
  }

  function selectOption(option: PickerOption<Value>) {
    closePicker();
    onChange(option.value);
  }

  // The list is in a modal window, outside the view that holds the theme variables.
  const header = (
    <View
      style={variables}
      className="flex-row items-center gap-3 border-gray-4 border-b bg-card py-3 pr-3 pl-4"
    >
      <Text role="heading" variant="header" className="flex-1">
        {title}
      </Text>
      <CloseButton onPress={closePicker} />
    </View>
  );
  const renderOption = (option: PickerOption<Value>) => (
    <View style={variables}>
      <Row
        role="radio"
        aria-checked={option.value === value}
        label={option.label}
        description={option.description}
        leading={option.leading}
        trailing={option.value === value ? <CheckMark isChecked /> : null}
        className={option.value === value ? "bg-accent-2" : "bg-card"}
        onPress={() => selectOption(option)}
      />
    </View>
  );

  return (
    <View className={className}>
      <Dropdown
        ref={dropdownRef}
        mode="modal"
        data={options}
        labelField="label"
        valueField="value"
        placeholder=""
        autoScroll={false}
        inverted={false}
        maxHeight={520}
        backgroundColor={SCRIM_COLOR}
        activeColor={colors.card}
        style={styles.anchor}
        containerStyle={[
          styles.list,
          { backgroundColor: colors.card, borderColor: colors.gray[4] },
        ]}
        flatListProps={{
          accessibilityLabel: title,
          role: "radiogroup",
          ListHeaderComponent: header,
          stickyHeaderIndices: [0],
          initialNumToRender: 20,
        }}
        renderRightIcon={() => null}
        renderItem={renderOption}
        onChange={selectOption}
      />
      {renderTrigger(openPicker)}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    left: 0,
    right: 0,
    height: 1,
    opacity: 0,
    overflow: "hidden",
  },
  list: {
    left: 0,
    alignSelf: "center",
    width: "90%",
    maxWidth: 400,
    maxHeight: "80%",
    borderRadius: 24,
    overflow: "hidden",
  },
});
