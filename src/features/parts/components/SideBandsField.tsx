import { Card } from "@/components/Card";
import { type BandIds, PART_DEFAULTS } from "@/core/model/part";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { BandPicker } from "./BandPicker";

/** Stands for every part that the bands apply to. */
const GENERIC_PART = {
  ...PART_DEFAULTS,
  widthMm: 600,
  heightMm: 450,
  materialId: "",
  number: 1,
};

interface SideBandsFieldProps {
  bandIds: Partial<BandIds>;
  details: ProjectDetails;
  onChange(changes: Partial<BandIds>): void;
}

/** Picks the bands of several parts at once. */
export function SideBandsField({
  bandIds,
  ...pickerProps
}: SideBandsFieldProps) {
  return (
    <Card>
      <BandPicker part={{ ...GENERIC_PART, ...bandIds }} {...pickerProps} />
    </Card>
  );
}
