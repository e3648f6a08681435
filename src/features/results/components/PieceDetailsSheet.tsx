import { View } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { RowGroup } from "@/components/Card";
import { Text } from "@/components/Text";
import { getRequired } from "@/core/collections";
import { formatPartName } from "@/core/model/displayNames";
import type { Placement } from "@/core/model/layout";
import type { PartsById } from "@/core/model/resolvedPart";
import { formatNumber } from "@/core/units/formatNumber";
import { useUnit } from "@/lib/settingsStore";
import { listPieceFacts } from "../pieceFacts";

interface PieceDetailsSheetProps {
  /** One or more equal pieces of one part. */
  placements: Placement[];
  partsById: PartsById;
  onClose(): void;
}

export function PieceDetailsSheet({
  placements,
  partsById,
  onClose,
}: PieceDetailsSheetProps) {
  const part = getRequired(partsById, placements[0].partId);
  const facts = listPieceFacts(part, placements, useUnit());
  return (
    <BottomSheet
      title={formatPartName(part)}
      subtitle={`No. ${part.number} · ${formatNumber(part.quantity)} in this project`}
      onClose={onClose}
    >
      <RowGroup>
        {facts.map(({ label, lines }, index) => (
          <View
            key={label}
            accessible
            className="flex-row flex-wrap items-baseline gap-x-3 px-4 py-3"
          >
            <Text tone="secondary">{label}</Text>
            <Text
              variant={index === 0 ? "figure" : "body"}
              weight={index === 0 ? "bold" : "medium"}
              className="shrink grow text-right"
            >
              {lines.join("\n")}
            </Text>
          </View>
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
