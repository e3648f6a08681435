import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { StackPlusIcon } from "phosphor-react-native/src/icons/StackPlus";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useState } from "react";
import { NumberField } from "@/components/fields/NumberField";
import { ValueSheet } from "@/components/fields/ValueSheet";
import { SelectionBar } from "@/components/SelectionBar";
import { createRangeSchema } from "@/core/model/fields";
import { MAX_QUANTITY } from "@/core/model/limits";
import { applyPartChanges } from "@/core/model/partChanges";
import type { ProjectDetails } from "@/core/model/projectDetails";
import type { ResolvedPart } from "@/core/model/resolvedPart";
import { showToast } from "@/lib/toastStore";
import type { Selection } from "@/lib/useSelection";
import { formatPieceCount } from "../formatPieceCount";
import {
  useAddParts,
  useDeleteParts,
  useUpdateParts,
} from "../hooks/usePartMutations";
import { EditPartsSheet } from "./EditPartsSheet";

const factorSchema = createRangeSchema("The factor", 1, MAX_QUANTITY).int(
  "Enter a whole number",
);

interface PartSelectionBarProps {
  details: ProjectDetails;
  selection: Selection;
}

export function PartSelectionBar({
  details,
  selection,
}: PartSelectionBarProps) {
  const [openSheet, setOpenSheet] = useState<"edit" | "multiply" | null>(null);
  const addParts = useAddParts(details.project.id);
  const updateParts = useUpdateParts(details.project.id);
  const deleteParts = useDeleteParts(details.project.id);
  const parts = details.parts.filter(({ id }) => selection.selectedIds.has(id));
  const closeSheet = () => setOpenSheet(null);

  function updateEachPart(updatePart: (part: ResolvedPart) => ResolvedPart) {
    updateParts.mutate(parts.map(updatePart), { onSuccess: selection.exit });
  }

  function duplicateParts() {
    addParts.mutate(parts, {
      onSuccess: () => {
        selection.exit();
        showToast({ message: `Duplicated ${formatPieceCount(parts)}` });
      },
    });
  }

  return (
    <>
      <SelectionBar
        selection={selection}
        actions={[
          {
            label: "Edit",
            icon: PencilSimpleIcon,
            onPress: () => setOpenSheet("edit"),
          },
          {
            label: "Multiply",
            icon: StackPlusIcon,
            onPress: () => setOpenSheet("multiply"),
          },
          { label: "Duplicate", icon: CopyIcon, onPress: duplicateParts },
          {
            label: "Delete",
            icon: TrashIcon,
            onPress: () => deleteParts(parts, selection.exit),
          },
        ]}
      />
      {openSheet === "edit" && (
        <EditPartsSheet
          parts={parts}
          details={details}
          onApply={(changes) =>
            updateEachPart((part) => applyPartChanges(part, changes))
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === "multiply" && (
        <ValueSheet
          title="Multiply quantities"
          subtitle={`How many sets do you need? One set is ${formatPieceCount(parts)}.`}
          schema={factorSchema}
          initialValue={1}
          renderField={(fieldProps) => (
            <NumberField
              label="Multiply by"
              keyboardType="number-pad"
              {...fieldProps}
            />
          )}
          onSave={(factor) =>
            updateEachPart((part) => ({
              ...part,
              quantity: part.quantity * factor,
            }))
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
