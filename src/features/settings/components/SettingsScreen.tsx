import { RowGroup } from "@/components/Card";
import { DeferredContent } from "@/components/DeferredContent";
import { CutModeField } from "@/components/fields/CutModeField";
import { LengthRow } from "@/components/fields/LengthRow";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/SectionHeader";
import { kerfSchema } from "@/core/model/project";
import { minRemnantSchema } from "@/core/model/settings";
import { BackupSection } from "@/features/backup/components/BackupSection";
import { DrawerButton } from "@/features/navigation/components/DrawerButton";
import { useSettingsStore, useUnit } from "@/lib/settingsStore";
import { saveSettings } from "../saveSettings";
import { AppearanceRow } from "./AppearanceRow";
import { BandAllowanceRow } from "./BandAllowanceRow";
import { CurrencyRow } from "./CurrencyRow";
import { SettingControl } from "./SettingControl";
import { VersionFooter } from "./VersionFooter";

const UNIT_OPTIONS = [
  { value: "mm", label: "mm" },
  { value: "in", label: "inches" },
] as const;

function UnitRow() {
  return (
    <Row
      label="Units"
      trailing={
        <SettingControl
          label="Units"
          options={UNIT_OPTIONS}
          value={useUnit()}
          className="w-[164px]"
          onChange={(unit) => saveSettings({ unit })}
        />
      }
    />
  );
}

function DefaultKerfRow() {
  return (
    <LengthRow
      hasStepper
      label="Default kerf"
      description="Width of the saw cut"
      valueMm={useSettingsStore((settings) => settings.defaultKerfMm)}
      schema={kerfSchema}
      onSave={(defaultKerfMm, options) =>
        saveSettings({ defaultKerfMm }, options)
      }
    />
  );
}

function DefaultCutModeField() {
  return (
    <CutModeField
      label="Default cut mode"
      value={useSettingsStore((settings) => settings.defaultCutMode)}
      onChange={(defaultCutMode) => saveSettings({ defaultCutMode })}
    />
  );
}

function SmallestRemnantRow() {
  return (
    <LengthRow
      label="Smallest remnant"
      description="Smaller offcuts count as waste"
      valueMm={useSettingsStore((settings) => settings.minRemnantMm)}
      schema={minRemnantSchema}
      onSave={(minRemnantMm, options) =>
        saveSettings({ minRemnantMm }, options)
      }
    />
  );
}

/** Each row subscribes to its own setting, so that a change renders no other. */
export function SettingsScreen() {
  return (
    <Screen title="Settings" leading={<DrawerButton />}>
      <ScrollContent>
        <Section title="General">
          <RowGroup>
            <UnitRow />
            <CurrencyRow />
            <AppearanceRow />
          </RowGroup>
        </Section>
        <Section title="New projects">
          <RowGroup>
            <DefaultKerfRow />
            <DefaultCutModeField />
          </RowGroup>
        </Section>
        <Section title="Remnants and banding">
          <RowGroup>
            <SmallestRemnantRow />
            <BandAllowanceRow />
          </RowGroup>
        </Section>
        <DeferredContent>
          <BackupSection />
          <VersionFooter />
        </DeferredContent>
      </ScrollContent>
    </Screen>
  );
}
