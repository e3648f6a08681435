import { memo } from "react";
import { RowGroup } from "@/components/Card";
import { canHaveGrooves } from "@/core/model/part";
import {
  convertDraftToPart,
  findLastGroove,
  swapDimensions,
} from "@/core/model/partDraft";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { type PartForm, usePartDraft } from "../hooks/usePartForm";
import { BandCard } from "./BandCard";
import { GrooveRows } from "./GrooveRows";
import { LabelRow } from "./LabelRow";
import { MaterialRows } from "./MaterialRows";
import { ShapeField } from "./ShapeField";
import { SizeFields } from "./SizeFields";

interface PartFieldsProps {
  form: PartForm;
  details: ProjectDetails;
  /** Selects the drawing's colour. */
  partNumber: number;
  autoFocus?: boolean;
}

export const PartFields = memo(function PartFields({
  form,
  details,
  partNumber,
  autoFocus = false,
}: PartFieldsProps) {
  const draft = usePartDraft(form);
  const { updateDraft } = form;
  const { materials } = details.catalog;
  const part = { ...convertDraftToPart(draft), number: partNumber };
  const material = materials.find(({ id }) => id === draft.materialId);

  return (
    <>
      <ShapeField form={form} />
      <SizeFields form={form} shape={draft.shape} autoFocus={autoFocus} />
      <BandCard
        part={part}
        details={details}
        onChange={updateDraft}
        onSwap={() => updateDraft(swapDimensions(draft))}
      />
      <RowGroup>
        <LabelRow form={form} />
        <MaterialRows form={form} materials={materials} />
        {canHaveGrooves(draft.shape) && (
          <GrooveRows
            form={form}
            part={part}
            material={material}
            lastGroove={findLastGroove([...details.parts, part])}
          />
        )}
      </RowGroup>
    </>
  );
});
