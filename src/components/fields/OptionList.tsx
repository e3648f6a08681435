import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import {
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Dropdown, type IDropdownRef } from "react-native-element-dropdown";
import { RowGroupItem } from "@/components/Card";
import { FirstFrameProvider } from "@/components/FirstFrame";
import { CloseButton } from "@/components/Screen";
import { MAX_CONTROL_FONT_SCALE, Text } from "@/components/Text";
import { useTheme } from "@/lib/theme";
import { useScreenInsets } from "@/lib/useScreenInsets";

const MAX_LIST_WIDTH = 560;

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface ListPanelProps extends ScrollViewProps {
  title: string;
  onClose(): void;
}

/** Sets the theme variables again, since the list is in a modal window. */
function ListPanel({ title, onClose, ...scrollProps }: ListPanelProps) {
  return (
    <View className="shrink" style={useTheme().variables}>
      <View className="flex-row items-center gap-3 pt-5 pr-4 pb-4 pl-5">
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
      <FirstFrameProvider>
        <ScrollView {...scrollProps} />
      </FirstFrameProvider>
    </View>
  );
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
export function OptionList<Value>({
  title,
  options,
  renderOption,
  onSelect,
  onClose,
}: OptionListProps<Value>) {
  const { colors } = useTheme();
  const { bottom } = useScreenInsets();
  const width = Math.min(useWindowDimensions().width, MAX_LIST_WIDTH);
  const dropdownRef = useRef<IDropdownRef>(null);
  useEffect(() => dropdownRef.current?.open(), []);

  // The library renders again after each measurement; React skips an unchanged element.
  const items = options.map((option, index) => ({
    ...option,
    row: (
      <RowGroupItem isFirst={index === 0} isLast={index === options.length - 1}>
        {renderOption(option)}
      </RowGroupItem>
    ),
  }));

  return (
    <Dropdown
      ref={dropdownRef}
      mode="modal"
      data={items}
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
        initialNumToRender: 20,
        contentContainerStyle: { paddingHorizontal: 16, paddingBottom: bottom },
        renderScrollComponent: (scrollProps) => (
          <ListPanel {...scrollProps} title={title} onClose={onClose} />
        ),
      }}
      renderRightIcon={() => null}
      renderItem={({ row }) => row}
      onChange={onSelect}
      onBlur={onClose}
    />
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
