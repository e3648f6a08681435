import { useMemo, useState } from "react";
import { View } from "react-native";
import { RowGroup } from "@/components/Card";
import { MaterialRow } from "@/components/fields/MaterialRow";
import { Text } from "@/components/Text";
import type { Material } from "@/core/model/catalog";
import type { ProjectDetails } from "@/core/model/projectDetails";
import {
  canAddPartSet,
  createPartSet,
} from "@/core/part-list/set/createPartSet";
import {
  createSetOptions,
  type SetOptions,
} from "@/core/part-list/set/setOptions";
import { appendLines, extractInvalidLines } from "@/core/part-list/textEdits";
import { CopyPartsButton } from "@/features/parts/components/CopyPartsButton";
import { formatPieceCount } from "@/features/parts/formatPieceCount";
import { useUnit } from "@/lib/settingsStore";
import { showToast } from "@/lib/toastStore";
import { useUnsavedChangesGuard } from "@/lib/useUnsavedChangesGuard";
import { useAddPartSet } from "../hooks/useAddPartSet";
import { usePartListText } from "../hooks/usePartListText";
import { AddSetFooter } from "./AddSetFooter";
import { NameMappings } from "./NameMappings";
import { PartListField } from "./PartListField";
import { PasteButton } from "./PasteButton";
import { SetOptionsBar } from "./SetOptionsBar";
import { SetPreview } from "./SetPreview";
import { ThirdNumberAnswer } from "./ThirdNumberQuestion";

interface AddSetFormProps {
  details: ProjectDetails;
  initialMaterial: Material;
}

export function AddSetForm({ details, initialMaterial }: AddSetFormProps) {
  const { project, catalog } = details;
  const appUnit = useUnit();
  const [options, setOptions] = useState(() =>
    createSetOptions(initialMaterial, appUnit),
  );
  const {
    text,
    parsedList,
    parseCurrentText,
    editText,
    replaceText,
    finishTyping,
  } = usePartListText(options.unit);
  const partSet = useMemo(
    () => createPartSet(parsedList, options, details),
    [parsedList, options, details],
  );
  const { guard, closeScreen } = useUnsavedChangesGuard(text.trim() !== "");
  const addPartSet = useAddPartSet(project.id, partSet.parts.length);

  function changeOptions(changes: Partial<SetOptions>) {
    setOptions((previousOptions) => ({ ...previousOptions, ...changes }));
  }

  function handleAdd() {
    const currentList = parseCurrentText();
    const currentSet =
      currentList === parsedList
        ? partSet
        : createPartSet(currentList, options, details);
    if (!canAddPartSet(currentSet)) return;
    addPartSet.mutate(currentSet, {
      onSuccess: () => {
        if (currentSet.errors.length === 0) return closeScreen();
        replaceText(extractInvalidLines(text, currentSet));
        showToast({ message: `Added ${formatPieceCount(currentSet.parts)}` });
      },
    });
  }

  const form = (
    <View className="gap-2 pb-4">
      {partSet.usesSetMaterial && (
        <RowGroup>
          <MaterialRow
            materials={catalog.materials}
            materialId={options.material.id}
            onChange={(material) =>
              changeOptions({ material, thirdNumberMeaning: null })
            }
          />
        </RowGroup>
      )}
      <View className="flex-row items-center gap-2 pt-1 pl-1">
        <View className="flex-1">
          <Text role="heading" weight="semibold">
            One part per line
          </Text>
          <Text variant="caption" weight="mono" tone="secondary">
            W×H×qty name
          </Text>
        </View>
        <PasteButton
          onPaste={(pastedText) => replaceText(appendLines(text, pastedText))}
        />
      </View>
      <PartListField
        text={text}
        unit={options.unit}
        errors={partSet.errors}
        onChangeText={editText}
        onBlur={finishTyping}
      />
      <SetOptionsBar
        options={options}
        details={details}
        onChange={changeOptions}
      />
      {options.thirdNumberMeaning !== null &&
        partSet.doubtfulQuantities.length > 0 && (
          <ThirdNumberAnswer
            numbers={partSet.doubtfulQuantities}
            meaning={options.thirdNumberMeaning}
            onReset={() => changeOptions({ thirdNumberMeaning: null })}
          />
        )}
      <NameMappings
        partSet={partSet}
        catalog={catalog}
        options={options}
        onChange={changeOptions}
      />
    </View>
  );

  return (
    <>
      <SetPreview
        header={form}
        partSet={partSet}
        firstPartNumber={details.parts.length + 1}
        emptyAction={
          <CopyPartsButton projectId={project.id} onCopied={closeScreen} />
        }
      />
      <AddSetFooter
        partSet={partSet}
        isAdding={addPartSet.isPending}
        onAnswer={(thirdNumberMeaning) => changeOptions({ thirdNumberMeaning })}
        onAdd={handleAdd}
      />
      {guard}
    </>
  );
}
