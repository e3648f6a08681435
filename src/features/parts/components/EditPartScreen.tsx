import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useState } from "react";
import { Button } from "@/components/Button";
import { Footer } from "@/components/Footer";
import { IconButton } from "@/components/IconButton";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { CloseButton, Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { hasSameGeometry, type PartInput } from "@/core/model/part";
import { convertPartToDraft } from "@/core/model/partDraft";
import type { ProjectDetails } from "@/core/model/projectDetails";
import type { ResolvedPart } from "@/core/model/resolvedPart";
import { useUnsavedChangesGuard } from "@/lib/useUnsavedChangesGuard";
import { usePartForm } from "../hooks/usePartForm";
import {
  useDeleteParts,
  useRenamePart,
  useUpdateParts,
} from "../hooks/usePartMutations";
import { PartFields } from "./PartFields";

function EditPartForm({
  details,
  part,
}: {
  details: ProjectDetails;
  part: ResolvedPart;
}) {
  const { project } = details;
  const { form, isDirty, submit } = usePartForm(
    details,
    convertPartToDraft(part),
  );
  const { guard, closeScreen } = useUnsavedChangesGuard(isDirty);
  const updateParts = useUpdateParts(project.id);
  const renamePart = useRenamePart(project.id);
  const deleteParts = useDeleteParts(project.id);
  const closeOnSuccess = { onSuccess: closeScreen };

  function savePart(input: PartInput) {
    const editedPart = { ...input, id: part.id };
    if (!hasSameGeometry(part, input))
      updateParts.mutate([editedPart], closeOnSuccess);
    else if (input.name !== part.name)
      renamePart.mutate(editedPart, closeOnSuccess);
    else closeScreen();
  }

  return (
    <Screen
      title="Edit part"
      subtitle={project.name}
      leading={<CloseButton />}
      trailing={
        <IconButton
          icon={TrashIcon}
          label="Delete"
          onPress={() => deleteParts([part], closeScreen)}
        />
      }
    >
      <ScrollContent gap={8}>
        <PartFields form={form} details={details} partNumber={part.number} />
      </ScrollContent>
      <Footer>
        <Button label="Save" onPress={() => submit(savePart)} />
      </Footer>
      {guard}
    </Screen>
  );
}

export function EditPartScreen({
  details,
  partId,
}: {
  details: ProjectDetails;
  partId: string;
}) {
  // Read once, so that the form stays as it is while it closes.
  const [initialDetails] = useState(details);
  const part = initialDetails.parts.find(({ id }) => id === partId);
  return part ? (
    <EditPartForm details={initialDetails} part={part} />
  ) : (
    <NotFoundScreen title="This part no longer exists" />
  );
}
