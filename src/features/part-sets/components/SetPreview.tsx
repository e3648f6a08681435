import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { GroupedList } from "@/components/GroupedList";
import { SectionHeader } from "@/components/SectionHeader";
import { Text } from "@/components/Text";
import type { ParsedPartList } from "@/core/part-list/parsePartList";
import { listPreviewLines, type SetOptions } from "@/core/part-list/partSet";
import { formatCount, formatNumber } from "@/core/units/formatNumber";
import type { Unit } from "@/core/units/unit";
import { PreviewRow } from "./PreviewRow";

function FormatHelp({ unit }: { unit: Unit }) {
  return (
    <View className="items-center gap-1 rounded-card border border-gray-6 border-dashed px-5 py-6">
      <Text weight="semibold" className="text-center">
        Type or paste your list
      </Text>
      <Text tone="secondary" className="text-center">
        {`Width and height in ${unit === "mm" ? "millimetres" : "inches"}, then quantity and name. The letter x works as ×.`}
      </Text>
    </View>
  );
}

interface SetPreviewProps {
  parsedList: ParsedPartList;
  options: SetOptions;
  unit: Unit;
  firstPartNumber: number;
  /** The form, which scrolls with the list. */
  header: ReactElement;
}

export function SetPreview({
  parsedList,
  options,
  unit,
  firstPartNumber,
  header,
}: SetPreviewProps) {
  const sections = useMemo(
    () => [
      {
        key: "preview",
        items: listPreviewLines(parsedList, options, firstPartNumber),
      },
    ],
    [parsedList, options, firstPartNumber],
  );
  return (
    <GroupedList
      header={header}
      sections={sections}
      renderSectionHeader={({ items }) =>
        items.length === 0 ? (
          <FormatHelp unit={unit} />
        ) : (
          <SectionHeader
            title="Preview"
            detail={`${formatNumber(parsedList.parts.length)} of ${formatCount(items.length, "line")} ready`}
          />
        )
      }
      renderItem={(line) => <PreviewRow line={line} />}
    />
  );
}
