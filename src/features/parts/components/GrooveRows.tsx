import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { Fragment, useState } from "react";
import { Keyboard } from "react-native";
import { Divider } from "@/components/Card";
import { Icon } from "@/components/Icon";
import type { NumberedPart } from "@/components/PartGlyph";
import { Row } from "@/components/Row";
import type { Material } from "@/core/model/catalog";
import type { Groove } from "@/core/model/part";
import { formatLength, formatLengthWithUnit } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";
import { type PartForm, usePartErrors } from "../hooks/usePartForm";
import { EDGE_NAMES } from "../partText";
import { GrooveSheet } from "./GrooveSheet";
import { RowError } from "./RowError";

interface GrooveRowsProps {
  form: PartForm;
  part: NumberedPart;
  material: Material | undefined;
  /** Fills in a new groove, since a project's grooves are usually alike. */
  lastGroove: Groove | undefined;
}

export function GrooveRows({
  form,
  part,
  material,
  lastGroove,
}: GrooveRowsProps) {
  const unit = useUnit();
  const errors = usePartErrors(form);
  const { grooves } = part;
  // An index of `grooves.length` stands for a new groove.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function openSheet(index: number) {
    Keyboard.dismiss();
    setEditedIndex(index);
  }

  function replaceGroove(index: number, replacements: Groove[]) {
    form.updateDraft({
      grooves: [
        ...grooves.slice(0, index),
        ...replacements,
        ...grooves.slice(index + 1),
      ],
    });
    setEditedIndex(null);
  }

  return (
    <>
      {grooves.map((groove, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a groove has no id, and its row has no state.
        <Fragment key={index}>
          <Row
            label={`${EDGE_NAMES[groove.side]} groove`}
            description={`Offset ${formatLengthWithUnit(groove.offsetMm, unit)}`}
            value={`${formatLength(groove.widthMm, unit)} × ${formatLengthWithUnit(groove.depthMm, unit)}`}
            onPress={() => openSheet(index)}
          />
          <RowError message={errors.grooves?.[index]?.offsetMm?.message} />
          <RowError message={errors.grooves?.[index]?.depthMm?.message} />
          <Divider />
        </Fragment>
      ))}
      <Row
        label="Add groove"
        trailing={<Icon icon={PlusIcon} tone="muted" size={16} weight="bold" />}
        onPress={() => openSheet(grooves.length)}
      />
      {editedIndex !== null && (
        <GrooveSheet
          part={part}
          material={material}
          initialGroove={grooves.at(editedIndex) ?? lastGroove}
          onSave={(groove) => replaceGroove(editedIndex, [groove])}
          onRemove={
            editedIndex < grooves.length
              ? () => replaceGroove(editedIndex, [])
              : undefined
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
