import { type ReactElement, type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { GroupedList } from "@/components/GroupedList";
import { SectionHeader } from "@/components/SectionHeader";
import { Text } from "@/components/Text";
import type { PartSet } from "@/core/part-list/set/createPartSet";
import { listPreviewLines } from "@/core/part-list/set/previewLines";
import { formatCount, formatNumber } from "@/core/units/formatNumber";
import { usePaintedValue } from "@/lib/usePaintedValue";
import { PreviewRow } from "./PreviewRow";

/** Fills the space below the form. The other lines of a paste follow after a frame. */
const MAX_IMMEDIATE_LINE_COUNT = 4;

function FormatHelp({ children }: { children: ReactNode }) {
  return (
    <View className="items-center gap-1 rounded-card border border-gray-6 border-dashed px-5 pt-5 pb-3">
      <Text weight="semibold" className="text-center">
        Type or paste your list
      </Text>
      <Text tone="secondary" className="text-center">
        A chat message, cells from a spreadsheet, or the CSV of another cutting
        program.
      </Text>
      {children}
    </View>
  );
}

interface SetPreviewProps {
  partSet: PartSet;
  firstPartNumber: number;
  /** The form, which scrolls with the list. */
  header: ReactElement;
  /** Offered while the list is empty. */
  emptyAction: ReactNode;
}

export function SetPreview({
  partSet,
  firstPartNumber,
  header,
  emptyAction,
}: SetPreviewProps) {
  const { parts, errors } = partSet;
  const lines = useMemo(
    () => listPreviewLines(partSet, firstPartNumber),
    [partSet, firstPartNumber],
  );
  const maxLineCount =
    (usePaintedValue(lines.length) ?? 0) + MAX_IMMEDIATE_LINE_COUNT;
  const lineCount = Math.min(lines.length, maxLineCount);
  const sections = useMemo(
    () => [{ key: "preview", items: lines.slice(0, lineCount) }],
    [lines, lineCount],
  );
  return (
    <GroupedList
      header={header}
      sections={sections}
      renderSectionHeader={({ items }) =>
        items.length === 0 ? (
          <FormatHelp>{emptyAction}</FormatHelp>
        ) : (
          <SectionHeader
            title="Preview"
            detail={`${formatNumber(parts.length)} of ${formatCount(parts.length + errors.length, "line")} ready`}
          />
        )
      }
      renderItem={(line) => <PreviewRow line={line} />}
    />
  );
}
