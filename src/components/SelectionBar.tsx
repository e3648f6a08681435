import { Pressable, View } from "react-native";
import { formatNumber } from "@/core/units/formatNumber";
import { RAISED_SHADOW } from "@/lib/theme";
import { useBackButton } from "@/lib/useBackButton";
import type { Selection } from "@/lib/useSelection";
import { Button } from "./Button";
import { Footer } from "./Footer";
import { Icon, type IconComponent } from "./Icon";
import { CloseButton, type ScreenHeaderProps } from "./Screen";
import { MAX_CONTROL_FONT_SCALE, Text } from "./Text";

interface SelectionAction {
  label: string;
  icon: IconComponent;
  onPress(): void;
}

/** The header of a `Screen` in selection mode; `ids` are the selectable rows. */
export function getSelectionHeader(
  selection: Selection,
  ids: string[],
): ScreenHeaderProps {
  const isAllSelected = ids.every((id) => selection.selectedIds.has(id));
  return {
    title: `${formatNumber(selection.selectedIds.size)} selected`,
    leading: <CloseButton onPress={selection.exit} />,
    trailing: (
      <Button
        label={isAllSelected ? "None" : "All"}
        aria-label={isAllSelected ? "Select none" : "Select all"}
        variant="secondary"
        size="small"
        onPress={() => selection.select(isAllSelected ? [] : ids)}
      />
    ),
  };
}

interface SelectionBarProps {
  selection: Selection;
  actions: SelectionAction[];
}

/**
 * Takes the place of a screen's main action in selection mode, which Android's
 * back button ends while the bar is mounted.
 */
export function SelectionBar({ selection, actions }: SelectionBarProps) {
  useBackButton(selection.exit);
  const isEmpty = selection.selectedIds.size === 0;
  const tone = isEmpty ? "muted" : "primary";

  return (
    <Footer>
      <View
        role="toolbar"
        aria-label="Selection"
        className="flex-row rounded-full border border-gray-5 bg-card p-1"
        style={RAISED_SHADOW}
      >
        {actions.map(({ label, icon, onPress }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            disabled={isEmpty}
            onPress={onPress}
            className="min-h-[52px] flex-1 items-center justify-center rounded-full px-1 active:bg-gray-3"
          >
            <Icon icon={icon} tone={tone} size={22} />
            <Text
              variant="caption"
              weight="medium"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              adjustsFontSizeToFit
            >
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </Footer>
  );
}
