import { ArrowsHorizontalIcon } from "phosphor-react-native/src/icons/ArrowsHorizontal";
import { ArrowsVerticalIcon } from "phosphor-react-native/src/icons/ArrowsVertical";
import { Section } from "@/components/SectionHeader";
import { SegmentedControl } from "@/components/SegmentedControl";
import { FieldError } from "./FieldError";

const LABEL = "Grain direction";
const OPTIONS = [
  { value: true, label: "Along width", icon: ArrowsHorizontalIcon },
  { value: false, label: "Along height", icon: ArrowsVerticalIcon },
];

interface GrainDirectionFieldProps {
  /** The stock's `grainAlongWidth`; undefined while nothing is chosen. */
  value: boolean | undefined;
  onChange(grainAlongWidth: boolean): void;
  error?: string;
}

export function GrainDirectionField({
  error,
  ...props
}: GrainDirectionFieldProps) {
  return (
    <Section title={LABEL}>
      <SegmentedControl label={LABEL} options={OPTIONS} {...props} />
      <FieldError message={error} />
    </Section>
  );
}
