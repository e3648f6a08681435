import { RowGroup } from "@/components/Card";
import { DeferredContent } from "@/components/DeferredContent";
import { CutModeField } from "@/components/fields/CutModeField";
import { LengthRow } from "@/components/fields/LengthRow";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/SectionHeader";
import { SegmentedControl } from "@/components/SegmentedControl";
import { kerfSchema } from "@/core/model/project";
import { minRemnantSchema } from "@/core/model/settings";
import { BackupSection } from "@/features/backup/components/BackupSection";
import { DrawerButton } from "@/features/navigation/components/DrawerButton";
import { useSettingsStore } from "@/lib/settingsStore";
import { saveSettings } from "../saveSettings";
import { AppearanceRow } from "./AppearanceRow";
import { BandAllowanceRow } from "./BandAllowanceRow";
import { CurrencyRow } from "./CurrencyRow";
import { VersionFooter } from "./VersionFooter";

const UNIT_OPTIONS = [
  { value: "mm", label: "mm" },
  { value: "in", label: "inches" },
] as const;

export function SettingsScreen() {
  const settings = useSettingsStore();
  return (
    <Screen title="Settings" leading={<DrawerButton />}>
      <ScrollContent>
        <Section title="General">
          <RowGroup>
            <Row
              label="Units"
              trailing={
                <SegmentedControl
                  label="Units"
                  options={UNIT_OPTIONS}
                  value={settings.unit}
                  className="w-[164px]"
                  onChange={(unit) => saveSettings({ unit })}
                />
              }
            />
            <CurrencyRow currencySymbol={settings.currencySymbol} />
            <AppearanceRow appearance={settings.appearance} />
          </RowGroup>
        </Section>
        <Section title="New projects">
          <RowGroup>
            <LengthRow
              hasStepper
              label="Default kerf"
              description="Width of the saw cut"
              valueMm={settings.defaultKerfMm}
              schema={kerfSchema}
              onSave={(defaultKerfMm, options) =>
                saveSettings({ defaultKerfMm }, options)
              }
            />
            <CutModeField
              label="Default cut mode"
              value={settings.defaultCutMode}
              onChange={(defaultCutMode) => saveSettings({ defaultCutMode })}
            />
          </RowGroup>
        </Section>
        <Section title="Remnants and banding">
          <RowGroup>
            <LengthRow
              label="Smallest remnant"
              description="Smaller offcuts count as waste"
              valueMm={settings.minRemnantMm}
              schema={minRemnantSchema}
              onSave={(minRemnantMm, options) =>
                saveSettings({ minRemnantMm }, options)
              }
            />
            <BandAllowanceRow allowancePct={settings.bandAllowancePct} />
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
