import { RowGroup } from "@/components/Card";
import { CutModeField } from "@/components/fields/CutModeField";
import { LengthRow } from "@/components/fields/LengthRow";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/SectionHeader";
import { SwitchRow } from "@/components/SwitchRow";
import { cutSettingsSchema, type Project } from "@/core/model/project";
import { useUpdateCutSettings } from "../hooks/useProjectMutations";
import { CutCostRow } from "./CutCostRow";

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
      <Section title="Edges">
        <RowGroup>
          <LengthRow
            label="Trim"
            description="Taken off every sheet edge"
            valueMm={project.trimMm}
            schema={cutSettingsSchema.shape.trimMm}
            disabled={disabled}
            onSave={(trimMm, options) => updateCutSettings({ trimMm }, options)}
          />
          <SwitchRow
            label="Trim remnants"
            description="Turn off if their edges are already clean"
            value={project.trimRemnants}
            disabled={disabled}
            onChange={(trimRemnants) => updateCutSettings({ trimRemnants })}
          />
          <SwitchRow
            label="Deduct band thickness"
            description="Turn off if your edge bander pre-mills"
            value={project.deductBandThickness}
            disabled={disabled}
            onChange={(deductBandThickness) =>
              updateCutSettings({ deductBandThickness })
            }
          />
        </RowGroup>
      </Section>
    </ScrollContent>
  );
}
