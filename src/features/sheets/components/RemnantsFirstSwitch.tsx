import { Card } from "@/components/Card";
import { SwitchRow } from "@/components/SwitchRow";
import type { Project } from "@/core/model/project";
import { useUpdateCutSettings } from "@/features/projects/hooks/useProjectMutations";

export function RemnantsFirstSwitch({ project }: { project: Project }) {
  const { mutate: updateCutSettings } = useUpdateCutSettings(project.id);
  return (
    <Card className="mb-3">
      <SwitchRow
        label="Use remnants first"
        description="Fill remnants before new sheets"
        value={project.useRemnantsFirst}
        disabled={project.cutAt !== null}
        onChange={(useRemnantsFirst) => updateCutSettings({ useRemnantsFirst })}
      />
    </Card>
  );
}
