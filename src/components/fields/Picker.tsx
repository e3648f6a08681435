import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from "react";
import {
  AccessibilityInfo,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Dropdown, type IDropdownRef } from "react-native-element-dropdown";
import { BottomSheet } from "@/components/BottomSheet";
import { RowGroup, RowGroupItem } from "@/components/Card";
import { CheckMark } from "@/components/CheckMark";
import { Overlay } from "@/components/Overlay";
import { Row } from "@/components/Row";
import { CloseButton } from "@/components/Screen";
import { MAX_CONTROL_FONT_SCALE, Text } from "@/components/Text";
import { useTheme } from "@/lib/theme";
import { useScreenInsets } from "@/lib/useScreenInsets";

const MAX_LIST_WIDTH = 560;

interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionListProps<Value> {
  title: string;
  options: PickerOption<Value>[];
  renderOption(option: PickerOption<Value>): ReactElement;
  onSelect(option: PickerOption<Value>): void;
  onClose(): void;
}

/**
 * Open while mounted. The library's own trigger has no accessibility role, so it
 * stays invisible at the top of the screen, which leaves the list most room.
 */
function OptionList<Value>({
  title,
  options,
  renderOption,
  onSelect,
  onClose,
}: OptionListProps<Value>) {
  const { colors, variables } = useTheme();
  const { bottom } = useScreenInsets();
  const width = Math.min(useWindowDimensions().width, MAX_LIST_WIDTH);
  const dropdownRef = useRef<IDropdownRef>(null);
  useEffect(() => dropdownRef.current?.open(), []);

  // The list is in a modal window, outside the view that holds the theme variables.
  const header = (
    <View style={variables}>
      <View className="flex-row items-center gap-3 bg-overlay pt-5 pr-4 pb-4 pl-5">
        <Text
          role="heading"
          variant="figure"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="flex-1"
        >
          {title}
        </Text>
        <CloseButton onPress={onClose} />
      </View>
    </View>
  );

  return (
    <Dropdown
      ref={dropdownRef}
      mode="modal"
      data={options}
      labelField="label"
      valueField="value"
      placeholder=""
      autoScroll={false}
      dropdownPosition="bottom"
      backgroundColor={colors.scrim}
      activeColor={colors.overlay}
      style={styles.trigger}
      containerStyle={[
        styles.list,
        { width, backgroundColor: colors.overlay, borderColor: colors.gray[6] },
      ]}
      flatListProps={{
        accessibilityLabel: title,
        role: "radiogroup",
        ListHeaderComponent: header,
        stickyHeaderIndices: [0],
        initialNumToRender: 20,
        contentContainerStyle: { paddingBottom: bottom },
      }}
      renderRightIcon={() => null}
      renderItem={(option) => (
        <View style={variables}>
          <View className="px-4">
            <RowGroupItem
              isFirst={option.value === options[0].value}
              isLast={option.value === options[options.length - 1].value}
            >
              {renderOption(option)}
            </RowGroupItem>
          </View>
        </View>
      )}
      onChange={onSelect}
      onBlur={onClose}
    />
  );
}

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

const styles = StyleSheet.create({
  trigger: { height: 1, opacity: 0, overflow: "hidden" },
  list: {
    left: 0,
    alignSelf: "center",
    marginTop: "auto",
    maxHeight: "92%",
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    overflow: "hidden",
  },
});
