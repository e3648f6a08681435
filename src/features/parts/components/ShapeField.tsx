import { CircleIcon } from "phosphor-react-native/src/icons/Circle";
import { RectangleIcon } from "phosphor-react-native/src/icons/Rectangle";
import { SquareIcon } from "phosphor-react-native/src/icons/Square";
import { memo } from "react";
import { useWatch } from "react-hook-form";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SHAPES } from "@/core/model/part";
import type { PartForm } from "../hooks/usePartForm";
import { SHAPE_NAMES } from "../partText";
import { RightTriangleIcon } from "./RightTriangleIcon";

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

export const ShapeField = memo(function ShapeField({
  form: { control, updateDraft },
}: {
  form: PartForm;
}) {
  return (
    <SegmentedControl
      label="Shape"
      options={SHAPE_OPTIONS}
      value={useWatch({ control, name: "shape" })}
      onChange={(shape) => updateDraft({ shape })}
    />
  );
});
