import { zodResolver } from "@hookform/resolvers/zod";
import { useMemo } from "react";
import { useController, useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { FieldRow } from "@/components/fields/FieldRow";
import { NumberField } from "@/components/fields/NumberField";
import { TextField } from "@/components/fields/TextField";
import {
  useNumberFieldProps,
  useTextFieldProps,
} from "@/components/fields/useFieldProps";
import { SegmentedControl } from "@/components/SegmentedControl";
import {
  computeQuote,
  DEFAULT_QUOTE_TERMS,
  listQuoteLines,
  type QuoteTerms,
  quoteTermsSchema,
} from "@/core/costing/quote";
import type { DocumentSource } from "@/core/documents/documentSource";
import { useExport } from "../hooks/useExport";
import { QuoteSummary } from "./QuoteSummary";
import { ShareButton } from "./ShareButton";

const BASIS_OPTIONS = [
  { value: "sheets", label: "Whole sheets" },
  { value: "area", label: "Parts area" },
] as const;

export function QuoteSheet({
  source,
  onClose,
}: {
  source: DocumentSource;
  onClose(): void;
}) {
  const { option, details, settings } = source;
  const { control, formState, handleSubmit, reset, setFocus } =
    useForm<QuoteTerms>({
      resolver: zodResolver(quoteTermsSchema),
      defaultValues: DEFAULT_QUOTE_TERMS,
      mode: "onChange",
    });
  const { dirtyFields } = formState;
  const customerProps = useTextFieldProps(control, "customerName");
  const markupProps = useNumberFieldProps(control, "markupPct");
  const { field: basis } = useController({ control, name: "materialBasis" });
  const documentExport = useExport();

  const costLines = useMemo(
    () => listQuoteLines(option, details, settings, basis.value),
    [option, details, settings, basis.value],
  );
  const validMarkupPct = quoteTermsSchema.shape.markupPct
    .catch(null)
    .parse(markupProps.value);

  const handleShare = handleSubmit((terms) => {
    Keyboard.dismiss();
    documentExport.mutate(
      { kind: "quote", source, terms },
      { onSuccess: () => reset(terms) },
    );
  });

  return (
    <BottomSheet
      title="Quote"
      subtitle="Your markup goes into each line, so the customer doesn’t see it."
      hasUnsavedChanges={dirtyFields.customerName || dirtyFields.markupPct}
      onClose={onClose}
      footer={
        <ShareButton
          label="Share quote"
          status={documentExport}
          onPress={handleShare}
        />
      }
    >
      <FieldRow>
        <TextField
          {...customerProps}
          label="Customer"
          placeholder="Optional"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("markupPct")}
        />
        <NumberField
          {...markupProps}
          label="Markup"
          suffix="%"
          placeholder="0"
        />
      </FieldRow>
      <SegmentedControl
        label="Charge material by"
        options={BASIS_OPTIONS}
        value={basis.value}
        onChange={basis.onChange}
      />
      <QuoteSummary
        quote={computeQuote(costLines, validMarkupPct)}
        currencySymbol={settings.currencySymbol}
      />
    </BottomSheet>
  );
}
