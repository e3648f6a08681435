import { memo } from "react";
import { useWatch } from "react-hook-form";
import { Divider } from "@/components/Card";
import { MaterialRow } from "@/components/fields/MaterialRow";
import { SwitchRow } from "@/components/SwitchRow";
import type { Material } from "@/core/model/catalog";
import { createMaterialChanges } from "@/core/model/partDraft";
import { type PartForm, usePartErrors } from "../hooks/usePartForm";
import { RowError } from "./RowError";

/** A part's material, and its grain lock, whose default follows the material. */
export const MaterialRows = memo(function MaterialRows({
  form,
  materials,
}: {
  form: PartForm;
  materials: Material[];
}) {
  const { control, updateDraft } = form;
  const errors = usePartErrors(form);
  const materialId = useWatch({ control, name: "materialId" });
  const grainLocked = useWatch({ control, name: "grainLocked" });
  const material = materials.find(({ id }) => id === materialId);

  return (
    <>
      <MaterialRow
        materials={materials}
        materialId={materialId}
        onChange={(nextMaterial) =>
          updateDraft(
            createMaterialChanges(grainLocked, material, nextMaterial),
          )
        }
      />
      <RowError message={errors.materialId?.message} />
      <Divider />
      <SwitchRow
        label="Lock grain"
        description={
          grainLocked
            ? "The height runs along the grain"
            : "The part may be rotated"
        }
        value={grainLocked}
        onChange={(isLocked) => updateDraft({ grainLocked: isLocked })}
      />
    </>
  );
});
