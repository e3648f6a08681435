import { RowGroup } from "@/components/Card";
import type { NumberedPart } from "@/components/PartGlyph";
import { swapDimensions } from "@/core/model/partDraft";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { resolveBands } from "@/core/model/resolvedPart";
import type { PartForm } from "../hooks/usePartForm";
import { BandPicker } from "./BandPicker";
import { CutSizeRow } from "./CutSizeRow";

interface BandCardProps {
  form: PartForm;
  part: NumberedPart;
  details: ProjectDetails;
}

export function BandCard({ form, part, details }: BandCardProps) {
  return (
    <RowGroup>
      <BandPicker
        part={part}
        details={details}
        onChange={form.updateDraft}
        onSwap={() => form.updateDraft(swapDimensions(form.draft))}
      />
      <CutSizeRow
        part={part}
        bands={resolveBands(part, details.catalog.edgeBandTypes)}
        deductBandThickness={details.project.deductBandThickness}
      />
    </RowGroup>
  );
}
