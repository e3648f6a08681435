import { useMemo, useState } from "react";
import { View } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import type { DocumentSource } from "@/core/documents/documentSource";
import { formatOptionName } from "@/core/model/layoutOption";
import { listDocumentChoices } from "../documentChoices";
import { useExport } from "../hooks/useExport";
import { DocumentRow } from "./DocumentRow";
import { QuoteSheet } from "./QuoteSheet";
import { RangeSheet } from "./RangeSheet";
import { ShareButton } from "./ShareButton";

export function ExportSheet({
  source,
  onClose,
}: {
  source: DocumentSource;
  onClose(): void;
}) {
  const choices = useMemo(() => listDocumentChoices(source), [source]);
  const [{ kind, title, ranges = [] }, setChoice] = useState(choices[0]);
  const [isNextStepOpen, setIsNextStepOpen] = useState(false);
  const documentExport = useExport();
  const openNextStep = () => setIsNextStepOpen(true);
  const closeNextStep = () => setIsNextStepOpen(false);

  if (isNextStepOpen) {
    return kind === "maps" || kind === "labels" ? (
      <RangeSheet
        kind={kind}
        source={source}
        ranges={ranges}
        onClose={closeNextStep}
      />
    ) : (
      <QuoteSheet source={source} onClose={closeNextStep} />
    );
  }

  function renderAction() {
    if (kind === "quote")
      return <Button label="Prepare quote" onPress={openNextStep} />;
    if (ranges.length > 1)
      return <Button label="Choose sheets" onPress={openNextStep} />;
    return (
      <ShareButton
        label={`Share ${title.toLowerCase()}`}
        status={documentExport}
        onPress={() => documentExport.mutate({ kind, source })}
      />
    );
  }

  return (
    <BottomSheet
      title="Export"
      subtitle={`${source.details.project.name} · ${formatOptionName(source.option.index)}`}
      onClose={onClose}
      footer={renderAction()}
    >
      <View role="radiogroup" aria-label="Document">
        <RowGroup>
          {choices.map((choice) => (
            <DocumentRow
              key={choice.kind}
              choice={choice}
              isSelected={choice.kind === kind}
              disabled={documentExport.isPending}
              onSelect={() => setChoice(choice)}
            />
          ))}
        </RowGroup>
      </View>
    </BottomSheet>
  );
}
