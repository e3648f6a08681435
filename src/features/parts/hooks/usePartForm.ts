import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useMemo } from "react";
import {
  type Control,
  type FieldErrors,
  type UseFormSetFocus,
  useForm,
  useFormState,
  useWatch,
} from "react-hook-form";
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

/** Its identity is stable, so that saving does not render the fields again. */
export interface PartForm {
  control: Control<PartDraft, unknown, PartInput>;
  setFocus: UseFormSetFocus<PartDraft>;
  updateDraft(changes: Partial<PartDraft>): void;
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

  // Rules span fields, but react-hook-form revalidates only the changed one.
  useEffect(() => {
    if (isSubmitted) return watch(() => trigger()).unsubscribe;
  }, [isSubmitted, watch, trigger]);

  const form = useMemo(
    (): PartForm => ({
      control,
      setFocus,
      updateDraft(changes) {
        for (const [field, value] of Object.entries(changes)) {
          setValue(field as keyof PartDraft, value, { shouldDirty: true });
        }
      },
    }),
    [control, setFocus, setValue],
  );

  function submit(onValid: (part: PartInput) => void) {
    handleSubmit(onValid, showRowError)();
  }

  return { form, isDirty, submit };
}

/** Subscribes the caller to the values of a part form. */
export function usePartDraft({ control }: PartForm): PartDraft {
  // Every field has a default value, so the watched values are not partial.
  return useWatch({ control }) as PartDraft;
}

/** The errors describe the converted part, which also has `diameterMm`. */
export function usePartErrors({ control }: PartForm): FieldErrors<PartInput> {
  return useFormState({ control }).errors;
}
