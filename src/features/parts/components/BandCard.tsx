import type { ComponentProps } from "react";
import { RowGroup } from "@/components/Card";
import { resolveBands } from "@/core/model/resolvedPart";
import { BandPicker } from "./BandPicker";
import { CutSizeRow } from "./CutSizeRow";

export function BandCard(props: ComponentProps<typeof BandPicker>) {
  const { part, details } = props;
  return (
    <RowGroup>
      <BandPicker {...props} />
      <CutSizeRow
        part={part}
        bands={resolveBands(part, details.catalog.edgeBandTypes)}
        deductBandThickness={details.project.deductBandThickness}
      />
    </RowGroup>
  );
}
