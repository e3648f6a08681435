import { useState } from "react";
import { Keyboard, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { MaterialRow } from "@/components/fields/MaterialRow";
import { CloseButton, Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { sumBy } from "@/core/collections";
import {
  findDefaultMaterial,
  getMaterialDefaults,
} from "@/core/model/partDraft";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { parsePartList } from "@/core/part-list/parsePartList";
import {
  createSetPart,
  extractInvalidLines,
  type SetOptions,
} from "@/core/part-list/partSet";
import { formatCount } from "@/core/units/formatNumber";
import { useAddParts } from "@/features/parts/hooks/usePartMutations";
import { useUnit } from "@/lib/settingsStore";
import { showToast } from "@/lib/toastStore";
import { useUnsavedChangesGuard } from "@/lib/useUnsavedChangesGuard";
import { usePartListText } from "../hooks/usePartListText";
import { AddSetFooter } from "./AddSetFooter";
import { PartListField } from "./PartListField";
import { SetPreview } from "./SetPreview";

/** The return key of a multiline input cannot close the keyboard. */
function DismissKeyboardButton() {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!isKeyboardVisible) return null;
  return (
    <Button label="Done" size="small" onPress={() => Keyboard.dismiss()} />
  );
}

export function AddSetScreen({ details }: { details: ProjectDetails }) {
  const unit = useUnit();
  const { text, parsedList, editText, replaceText, finishTyping } =
    usePartListText(unit);
  const [options, setOptions] = useState<SetOptions>(() =>
    getMaterialDefaults(findDefaultMaterial(details)),
  );
  const closeScreen = useUnsavedChangesGuard(text.trim() !== "");
  const addParts = useAddParts(details.project.id);

  function handleAdd() {
    // `parsedList` is debounced and may describe an earlier text.
    const { parts, errors } = parsePartList(text, unit);
    if (parts.length === 0) return;
    const inputs = parts.map((part) => createSetPart(part, options));
    addParts.mutate(inputs, {
      onSuccess: () => {
        replaceText(extractInvalidLines(text, errors));
        if (errors.length === 0) return closeScreen();
        const pieceCount = sumBy(parts, (part) => part.quantity);
        showToast({ message: `Added ${formatCount(pieceCount, "part")}` });
      },
    });
  }

  const form = (
    <View className="gap-2 pb-4">
      <RowGroup>
        <MaterialRow
          materials={details.catalog.materials}
          materialId={options.materialId}
          onChange={(material) => setOptions(getMaterialDefaults(material))}
        />
      </RowGroup>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-1 pt-2">
        <Text role="heading" weight="semibold">
          One part per line
        </Text>
        <Text variant="caption" weight="mono" tone="secondary">
          W×H×qty name
        </Text>
      </View>
      <PartListField
        text={text}
        unit={unit}
        errors={parsedList.errors}
        onChangeText={editText}
        onBlur={finishTyping}
      />
    </View>
  );

  return (
    <Screen
      title="Add set"
      subtitle={details.project.name}
      leading={<CloseButton />}
      trailing={<DismissKeyboardButton />}
    >
      <SetPreview
        header={form}
        parsedList={parsedList}
        options={options}
        unit={unit}
        firstPartNumber={details.parts.length + 1}
      />
      <AddSetFooter
        parsedList={parsedList}
        isAdding={addParts.isPending}
        onAdd={handleAdd}
      />
    </Screen>
  );
}
