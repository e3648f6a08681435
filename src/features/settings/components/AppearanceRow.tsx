import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";
import { MoonIcon } from "phosphor-react-native/src/icons/Moon";
import { SunIcon } from "phosphor-react-native/src/icons/Sun";
import { useState } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { Row } from "@/components/Row";
import { useSettingsStore } from "@/lib/settingsStore";
import { saveSettings } from "../saveSettings";
import { SettingControl } from "./SettingControl";

const APPEARANCE_OPTIONS = [
  { value: "system", label: "Match phone", icon: DeviceMobileIcon },
  { value: "light", label: "Light", icon: SunIcon },
  { value: "dark", label: "Dark", icon: MoonIcon },
] as const;

export function AppearanceRow() {
  const appearance = useSettingsStore((settings) => settings.appearance);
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
          <SettingControl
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
}
