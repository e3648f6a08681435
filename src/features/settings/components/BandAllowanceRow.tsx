import { useState } from "react";
import { NumberField } from "@/components/fields/NumberField";
import { ValueSheet } from "@/components/fields/ValueSheet";
import { Row } from "@/components/Row";
import { bandAllowanceSchema } from "@/core/model/project";
import { parseNumber } from "@/core/units/parseNumber";
import { useSettingsStore } from "@/lib/settingsStore";
import { saveSettings } from "../saveSettings";

const DESCRIPTION = "Added to the total length";

export function BandAllowanceRow() {
  const allowancePct = useSettingsStore(
    (settings) => settings.bandAllowancePct,
  );
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Row
        label="Edge band allowance"
        description={DESCRIPTION}
        value={`${allowancePct}%`}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ValueSheet
          title="Edit edge band allowance"
          subtitle={DESCRIPTION}
          schema={bandAllowanceSchema}
          initialValue={allowancePct}
          renderField={(fieldProps) => (
            <NumberField
              {...fieldProps}
              label="Allowance"
              suffix="%"
              parseText={(text) => parseNumber(text.replace(/%\s*$/, ""))}
            />
          )}
          onSave={(bandAllowancePct, options) =>
            saveSettings({ bandAllowancePct }, options)
          }
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
