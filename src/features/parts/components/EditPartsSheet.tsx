import { useMemo, useState } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { MaterialRow } from "@/components/fields/MaterialRow";
import { SegmentedControl } from "@/components/SegmentedControl";
import { type PartInput, SIDES } from "@/core/model/part";
import { findSharedValues, type PartChanges } from "@/core/model/partChanges";
import { createBandChanges } from "@/core/model/partDraft";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { formatPieceCount } from "../formatPieceCount";
import { SideBandsField } from "./SideBandsField";

const LOCK_OPTIONS = [
  { value: true, label: "Lock grain" },
  { value: false, label: "May rotate" },
];

interface EditPartsSheetProps {
  parts: PartInput[];
  details: ProjectDetails;
  onApply(changes: PartChanges): void;
  onClose(): void;
}

/** Shows the values that `parts` share, and applies only those that the user sets. */
export function EditPartsSheet({
  parts,
  details,
  onApply,
  onClose,
}: EditPartsSheetProps) {
  const [changes, setChanges] = useState<PartChanges>({});
  const sharedValues = useMemo(() => findSharedValues(parts), [parts]);
  const values = { ...sharedValues, ...changes };
  const isChanged = Object.keys(changes).length > 0;
  const addChanges = (nextChanges: PartChanges) =>
    setChanges({ ...changes, ...nextChanges });

  return (
    <BottomSheet
      title={`Edit ${formatPieceCount(parts)}`}
      subtitle="Only what you set here changes."
      hasUnsavedChanges={isChanged}
      onClose={onClose}
      footer={
        <Button
          label="Apply"
          disabled={!isChanged}
          onPress={() => onApply(changes)}
        />
      }
    >
      <RowGroup>
        <MaterialRow
          materials={details.catalog.materials}
          materialId={values.materialId}
          onChange={({ id, hasGrain }) =>
            addChanges({
              materialId: id,
              ...(hasGrain && { grainLocked: changes.grainLocked ?? true }),
            })
          }
        />
      </RowGroup>
      <SegmentedControl
        label="Grain"
        options={LOCK_OPTIONS}
        value={values.grainLocked}
        onChange={(grainLocked) => addChanges({ grainLocked })}
      />
      <SideBandsField
        bandIds={values}
        details={details}
        onChange={addChanges}
      />
      <Button
        label="Remove all bands"
        variant="plain"
        size="small"
        onPress={() => addChanges(createBandChanges(SIDES, null))}
      />
    </BottomSheet>
  );
}
