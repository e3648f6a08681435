import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";
import { MoonIcon } from "phosphor-react-native/src/icons/Moon";
import { SunIcon } from "phosphor-react-native/src/icons/Sun";
import { memo, useState } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { Row } from "@/components/Row";
import { SegmentedControl } from "@/components/SegmentedControl";
import type { Settings } from "@/core/model/settings";
import { saveSettings } from "../saveSettings";

const APPEARANCE_OPTIONS = [
  { value: "system", label: "Match phone", icon: DeviceMobileIcon },
  { value: "light", label: "Light", icon: SunIcon },
  { value: "dark", label: "Dark", icon: MoonIcon },
] as const;

export const AppearanceRow = memo(function AppearanceRow({
  appearance,
}: Pick<Settings, "appearance">) {
  const [isEditing, setIsEditing] = useState(false);
  const selectedOption = APPEARANCE_OPTIONS.find(
    ({ value }) => value === appearance,
  );
  return (
    <>
      <Row
        label="Appearance"
        value={selectedOption?.label}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <BottomSheet
          title="Choose an appearance"
          onClose={() => setIsEditing(false)}
        >
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            className="mb-3"
            onChange={(value) => saveSettings({ appearance: value })}
          />
        </BottomSheet>
      )}
    </>
  );
});
