import { useState } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Button } from "@/components/Button";
import { Footer } from "@/components/Footer";
import { Notice } from "@/components/Notice";
import type { NumberedPart } from "@/components/PartGlyph";
import { CloseButton, Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { formatShapeSize } from "@/core/drawing/labelForms";
import { formatPartName } from "@/core/model/displayNames";
import {
  createEmptyDraft,
  createNextDraft,
  findDefaultMaterial,
} from "@/core/model/partDraft";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { useUnit } from "@/lib/settingsStore";
import { useUnsavedChangesGuard } from "@/lib/useUnsavedChangesGuard";
import { usePartForm } from "../hooks/usePartForm";
import { useAddParts } from "../hooks/usePartMutations";
import { PartFields } from "./PartFields";

function formatAddedMessage(part: NumberedPart): string {
  return `Added ${formatPartName(part)}`;
}

interface NewPartFormProps {
  details: ProjectDetails;
  /** The part that "Save and add another" saved last. */
  previousPart: NumberedPart | null;
  onAddAnother(savedPart: NumberedPart): void;
}

function NewPartForm({
  details,
  previousPart,
  onAddAnother,
}: NewPartFormProps) {
  const unit = useUnit();
  const { form, isDirty, submit } = usePartForm(
    details,
    previousPart
      ? createNextDraft(previousPart)
      : createEmptyDraft(findDefaultMaterial(details)),
  );
  const { guard, closeScreen } = useUnsavedChangesGuard(isDirty);
  const addParts = useAddParts(details.project.id);
  const [partNumber] = useState(
    (previousPart?.number ?? details.parts.length) + 1,
  );

  function savePart(onSaved: (savedPart: NumberedPart) => void) {
    // A second tap while the screen closes must not add the part twice.
    if (addParts.isPending || addParts.isSuccess) return;
    submit((part) =>
      addParts.mutate([part], {
        onSuccess: () => onSaved({ ...part, number: partNumber }),
      }),
    );
  }

  return (
    <Screen
      title="New part"
      subtitle={details.project.name}
      leading={<CloseButton />}
    >
      <ScrollContent gap={8}>
        {previousPart && (
          <Notice
            tone="success"
            title={formatAddedMessage(previousPart)}
            message={`${formatShapeSize(previousPart.shape, previousPart, unit)} ${unit} · Quantity ${previousPart.quantity}`}
          />
        )}
        <PartFields
          autoFocus
          form={form}
          details={details}
          partNumber={partNumber}
        />
      </ScrollContent>
      <Footer>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Save and add another"
            variant="secondary"
            className="max-w-full grow"
            onPress={() => savePart(onAddAnother)}
          />
          <Button
            label="Save"
            className="grow-[3]"
            onPress={() => savePart(closeScreen)}
          />
        </View>
      </Footer>
      {guard}
    </Screen>
  );
}

export function NewPartScreen({ details }: { details: ProjectDetails }) {
  const [previousPart, setPreviousPart] = useState<NumberedPart | null>(null);

  function handleAddAnother(savedPart: NumberedPart) {
    setPreviousPart(savedPart);
    AccessibilityInfo.announceForAccessibility(formatAddedMessage(savedPart));
  }

  // The key gives each part a new form: scrolled to the top, with Width focused.
  return (
    <NewPartForm
      key={previousPart?.number}
      details={details}
      previousPart={previousPart}
      onAddAnother={handleAddAnother}
    />
  );
}
