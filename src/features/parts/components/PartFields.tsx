import { CircleIcon } from "phosphor-react-native/src/icons/Circle";
import { RectangleIcon } from "phosphor-react-native/src/icons/Rectangle";
import { SquareIcon } from "phosphor-react-native/src/icons/Square";
import { memo } from "react";
import { View } from "react-native";
import { RowGroup } from "@/components/Card";
import { MaterialRow } from "@/components/fields/MaterialRow";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SwitchRow } from "@/components/SwitchRow";
import { canHaveGrooves, SHAPES } from "@/core/model/part";
import {
  convertDraftToPart,
  createMaterialChanges,
  findLastGroove,
  swapDimensions,
} from "@/core/model/partDraft";
import type { ProjectDetails } from "@/core/model/projectDetails";
import {
  type PartForm,
  usePartDraft,
  usePartErrors,
} from "../hooks/usePartForm";
import { SHAPE_NAMES } from "../partText";
import { BandCard } from "./BandCard";
import { GrooveRows } from "./GrooveRows";
import { LabelRow } from "./LabelRow";
import { RightTriangleIcon } from "./RightTriangleIcon";
import { RowError } from "./RowError";
import { SizeFields } from "./SizeFields";

const SHAPE_ICONS = {
  rect: RectangleIcon,
  square: SquareIcon,
  triangle: RightTriangleIcon,
  circle: CircleIcon,
};
const SHAPE_OPTIONS = SHAPES.map((shape) => ({
  value: shape,
  label: SHAPE_NAMES[shape],
  icon: SHAPE_ICONS[shape],
}));

function MaterialError({ form }: { form: PartForm }) {
  return <RowError message={usePartErrors(form).materialId?.message} />;
}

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
      <SegmentedControl
        label="Shape"
        options={SHAPE_OPTIONS}
        value={draft.shape}
        onChange={(shape) => updateDraft({ shape })}
      />
      <SizeFields form={form} shape={draft.shape} autoFocus={autoFocus} />
      <BandCard
        part={part}
        details={details}
        onChange={updateDraft}
        onSwap={() => updateDraft(swapDimensions(draft))}
      />
      <RowGroup>
        <LabelRow form={form} />
        <View>
          <MaterialRow
            materials={materials}
            materialId={draft.materialId}
            onChange={(nextMaterial) =>
              updateDraft(
                createMaterialChanges(
                  draft.grainLocked,
                  material,
                  nextMaterial,
                ),
              )
            }
          />
          <MaterialError form={form} />
        </View>
        <SwitchRow
          label="Lock grain"
          description={
            draft.grainLocked
              ? "The height runs along the grain"
              : "The part may be rotated"
          }
          value={draft.grainLocked}
          onChange={(grainLocked) => updateDraft({ grainLocked })}
        />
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
