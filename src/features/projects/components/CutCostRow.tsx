import { useState } from "react";
import { RunningPriceField } from "@/components/fields/RunningPriceField";
import { ValueSheet } from "@/components/fields/ValueSheet";
import { Row } from "@/components/Row";
import { priceSchema } from "@/core/model/fields";
import type { Project } from "@/core/model/project";
import { formatRunningPrice } from "@/core/units/formatNumber";
import { useSettingsStore } from "@/lib/settingsStore";
import { useSetCutCost } from "../hooks/useProjectMutations";

const DESCRIPTION = "Trim cuts count too";

export function CutCostRow({ project }: { project: Project }) {
  const [isEditing, setIsEditing] = useState(false);
  const { unit, currencySymbol } = useSettingsStore();
  const setCutCost = useSetCutCost(project.id);

  return (
    <>
      <Row
        label="Cutting cost"
        description={DESCRIPTION}
        value={formatRunningPrice(project.cutCostPerM, currencySymbol, unit)}
        disabled={project.cutAt !== null}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ValueSheet
          title="Edit cutting cost"
          subtitle={DESCRIPTION}
          schema={priceSchema}
          initialValue={project.cutCostPerM}
          renderField={(fieldProps) => (
            <RunningPriceField {...fieldProps} label="Cutting cost" />
          )}
          onSave={setCutCost.mutate}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
