import type { UseMutationResult } from "@tanstack/react-query";
import { ArchiveIcon } from "phosphor-react-native/src/icons/Archive";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";
import { Button } from "@/components/Button";
import { Footer } from "@/components/Footer";
import { IconButton } from "@/components/IconButton";
import { CloseButton, Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import type { CatalogKind } from "@/db/repositories/catalogUsage";
import { useUnsavedChangesGuard } from "@/lib/useUnsavedChangesGuard";
import { type CatalogEntry, formatFormTitle } from "../catalogEntries";
import { useRemoveCatalogEntry } from "../hooks/useCatalogMutations";
import { useIsCatalogEntryInUse } from "../hooks/useCatalogQueries";

interface RemoveButtonProps {
  kind: CatalogKind;
  entry: CatalogEntry;
  onRemoved(): void;
}

function RemoveButton({ kind, entry, onRemoved }: RemoveButtonProps) {
  const { data: isInUse } = useIsCatalogEntryInUse(kind, entry.id);
  const removeEntry = useRemoveCatalogEntry(kind);

  if (isInUse === undefined || (isInUse && entry.isArchived)) return null;
  return (
    <IconButton
      icon={isInUse ? ArchiveIcon : TrashIcon}
      label={isInUse ? "Archive" : "Delete"}
      onPress={() => removeEntry.mutate(entry, { onSuccess: onRemoved })}
    />
  );
}

interface CatalogFormScreenProps<Input extends FieldValues> {
  kind: CatalogKind;
  /** Undefined for a new entry. */
  entry: CatalogEntry | undefined;
  form: UseFormReturn<Input>;
  saveMutation: UseMutationResult<void, Error, Input>;
  children: ReactNode;
}

/** The screen around a catalog entry's fields; it saves, removes and closes. */
export function CatalogFormScreen<Input extends FieldValues>({
  kind,
  entry,
  form,
  saveMutation,
  children,
}: CatalogFormScreenProps<Input>) {
  const { isDirty } = useFormState({ control: form.control });
  const { guard, closeScreen } = useUnsavedChangesGuard(isDirty);
  const handleSave = form.handleSubmit((input) => {
    if (entry && !isDirty) closeScreen();
    else saveMutation.mutate(input, { onSuccess: closeScreen });
  });

  return (
    <Screen
      title={formatFormTitle(kind, entry?.id)}
      subtitle={entry?.isArchived ? "Archived" : undefined}
      leading={<CloseButton />}
      trailing={
        entry && (
          <RemoveButton kind={kind} entry={entry} onRemoved={closeScreen} />
        )
      }
    >
      <ScrollContent>{children}</ScrollContent>
      <Footer>
        <Button
          label="Save"
          isLoading={saveMutation.isPending || saveMutation.isSuccess}
          onPress={() => handleSave()}
        />
      </Footer>
      {guard}
    </Screen>
  );
}
