import { useState } from "react";
import { View } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { RowGroup } from "@/components/Card";
import { CheckMark } from "@/components/CheckMark";
import { Row } from "@/components/Row";
import type { DocumentSource } from "@/core/documents/documentSource";
import {
  formatRange,
  MAX_PDF_PAGE_COUNT,
  type SheetRange,
} from "@/core/documents/sheetRanges";
import { formatCount } from "@/core/units/formatNumber";
import { useExport } from "../hooks/useExport";
import type { SheetDocumentKind } from "../shareDocument";
import { ShareButton } from "./ShareButton";

export interface RangeChoice {
  kind: SheetDocumentKind;
  source: DocumentSource;
  ranges: SheetRange[];
}

/** Only labels have an `itemRange`: the map of a sheet takes a few pages. */
function describeRange({ pageCount, itemRange }: SheetRange): string {
  const pages = formatCount(pageCount, "page");
  return itemRange ? `Labels ${formatRange(itemRange)}, ${pages}` : pages;
}

function formatRangeName(range: SheetRange): string {
  const noun = range.firstNumber === range.lastNumber ? "Sheet" : "Sheets";
  return `${noun} ${formatRange(range)}`;
}

/** Shares a document that exceeds the page limit, one sheet range at a time. */
export function RangeSheet({
  kind,
  source,
  ranges,
  onClose,
}: RangeChoice & { onClose(): void }) {
  const [selectedRange, setSelectedRange] = useState(ranges[0]);
  const documentExport = useExport();
  return (
    <BottomSheet
      title="Choose sheets"
      subtitle={`One PDF holds up to ${MAX_PDF_PAGE_COUNT} pages, so this job takes ${ranges.length} files.`}
      onClose={onClose}
      footer={
        <ShareButton
          label={`Share ${formatRangeName(selectedRange).toLowerCase()}`}
          status={documentExport}
          onPress={() =>
            documentExport.mutate({ kind, source, range: selectedRange })
          }
        />
      }
    >
      <View role="radiogroup" aria-label="Sheets">
        <RowGroup>
          {ranges.map((range) => (
            <Row
              key={`${range.firstNumber} ${range.itemRange?.firstNumber}`}
              role="radio"
              aria-checked={range === selectedRange}
              label={formatRangeName(range)}
              description={describeRange(range)}
              trailing={<CheckMark isChecked={range === selectedRange} />}
              className={range === selectedRange ? "bg-accent-2" : "bg-card"}
              disabled={documentExport.isPending}
              onPress={() => setSelectedRange(range)}
            />
          ))}
        </RowGroup>
      </View>
    </BottomSheet>
  );
}
