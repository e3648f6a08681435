import { Card } from "@/components/Card";
import { SwitchRow } from "@/components/SwitchRow";
import type { Project } from "@/core/model/project";
import { formatCount } from "@/core/units/formatNumber";
import { useUpdateCutSettings } from "@/features/projects/hooks/useProjectMutations";

interface RemnantsFirstSwitchProps {
  project: Project;
  /** Available remnants of the project's materials. */
  remnantCount: number;
}

function formatDescription(remnantCount: number): string {
  if (remnantCount === 0) return "Fill remnants before new sheets";
  const verb = remnantCount === 1 ? "matches" : "match";
  return `${formatCount(remnantCount, "remnant")} in stock ${verb} this project`;
}

export function RemnantsFirstSwitch({
  project,
  remnantCount,
}: RemnantsFirstSwitchProps) {
  const { mutate: updateCutSettings } = useUpdateCutSettings(project.id);
  return (
    <Card className="mb-3">
      <SwitchRow
        label="Use remnants first"
        description={formatDescription(remnantCount)}
        value={project.useRemnantsFirst}
        disabled={project.cutAt !== null}
        onChange={(useRemnantsFirst) => updateCutSettings({ useRemnantsFirst })}
      />
    </Card>
  );
}
