import { memo } from "react";
import { RowGroup } from "@/components/Card";
import { CutModeField } from "@/components/fields/CutModeField";
import { LengthRow } from "@/components/fields/LengthRow";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/SectionHeader";
import { SwitchRow } from "@/components/SwitchRow";
import {
  type CutSettings,
  cutSettingsSchema,
  type Project,
} from "@/core/model/project";
import { useUpdateCutSettings } from "../hooks/useProjectMutations";
import { CutCostRow } from "./CutCostRow";

interface EdgeSettingsProps
  extends Pick<Project, "trimMm" | "trimRemnants" | "deductBandThickness"> {
  disabled: boolean;
  onChange(
    changes: Partial<CutSettings>,
    options?: { onSuccess(): void },
  ): void;
}

const EdgeSettings = memo(function EdgeSettings({
  trimMm,
  trimRemnants,
  deductBandThickness,
  disabled,
  onChange,
}: EdgeSettingsProps) {
  return (
    <Section title="Edges">
      <RowGroup>
        <LengthRow
          label="Trim"
          description="Taken off every sheet edge"
          valueMm={trimMm}
          schema={cutSettingsSchema.shape.trimMm}
          disabled={disabled}
          onSave={(valueMm, options) => onChange({ trimMm: valueMm }, options)}
        />
        <SwitchRow
          label="Trim remnants"
          description="Turn off if their edges are already clean"
          value={trimRemnants}
          disabled={disabled}
          onChange={(isOn) => onChange({ trimRemnants: isOn })}
        />
        <SwitchRow
          label="Deduct band thickness"
          description="Turn off if your edge bander pre-mills"
          value={deductBandThickness}
          disabled={disabled}
          onChange={(isOn) => onChange({ deductBandThickness: isOn })}
        />
      </RowGroup>
    </Section>
  );
});

export function ProjectSettingsTab({ project }: { project: Project }) {
  const { mutate: updateCutSettings } = useUpdateCutSettings(project.id);
  const disabled = project.cutAt !== null;

  return (
    <ScrollContent>
      <RowGroup>
        <CutModeField
          label="Cut mode"
          value={project.cutMode}
          disabled={disabled}
          onChange={(cutMode) => updateCutSettings({ cutMode })}
        />
        <LengthRow
          hasStepper
          label="Kerf"
          description="Width of the saw cut, or 0 for glass"
          valueMm={project.kerfMm}
          schema={cutSettingsSchema.shape.kerfMm}
          disabled={disabled}
          onSave={(kerfMm, options) => updateCutSettings({ kerfMm }, options)}
        />
        <CutCostRow project={project} />
      </RowGroup>
      <EdgeSettings
        trimMm={project.trimMm}
        trimRemnants={project.trimRemnants}
        deductBandThickness={project.deductBandThickness}
        disabled={disabled}
        onChange={updateCutSettings}
      />
    </ScrollContent>
  );
}
