import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useMemo } from "react";
import { type FieldErrors, useForm } from "react-hook-form";
import { z } from "zod";
import type { PartInput } from "@/core/model/part";
import { convertDraftToPart, type PartDraft } from "@/core/model/partDraft";
import { createPartInputSchema } from "@/core/model/partValidation";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { showToast } from "@/lib/toastStore";

/** An invalid input scrolls into view by taking the focus, but a row cannot. */
function showRowError({ materialId, grooves }: FieldErrors<PartDraft>): void {
  const message = grooves
    ? "A groove no longer fits this part"
    : materialId?.message;
  if (message) showToast({ message, isError: true });
}

export function usePartForm(
  { catalog, project }: ProjectDetails,
  initialDraft: PartDraft,
) {
  const schema = useMemo(
    () =>
      z
        .custom<PartDraft>()
        .transform(convertDraftToPart)
        .pipe(createPartInputSchema(catalog, project.deductBandThickness)),
    [catalog, project.deductBandThickness],
  );
  const {
    control,
    formState,
    handleSubmit,
    setFocus,
    setValue,
    trigger,
    watch,
  } = useForm({
    resolver: zodResolver(schema),
    defaultValues: initialDraft,
  });
  const { isDirty, isSubmitted } = formState;
  // Errors describe the converted part, which also has `diameterMm`.
  const errors: FieldErrors<PartInput> = formState.errors;

  // Rules span fields, but react-hook-form revalidates only the changed one.
  useEffect(() => {
    if (isSubmitted) return watch(() => trigger()).unsubscribe;
  }, [isSubmitted, watch, trigger]);

  function updateDraft(changes: Partial<PartDraft>) {
    for (const [field, value] of Object.entries(changes)) {
      setValue(field as keyof PartDraft, value, { shouldDirty: true });
    }
  }

  function submit(onValid: (part: PartInput) => void) {
    handleSubmit(onValid, showRowError)();
  }

  return {
    draft: watch(),
    updateDraft,
    control,
    errors,
    isDirty,
    submit,
    setFocus,
  };
}

export type PartForm = ReturnType<typeof usePartForm>;
